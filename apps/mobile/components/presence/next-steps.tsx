import type { SuggestedPerson } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSuggestedGroups } from '@/lib/groups';
import { openPath } from '@/lib/navigation';
import { useRecommenders } from '@/lib/presence';
import { GroupCard } from '../groups/group-card';
import { Avatar, Button, Card, IconRow, Loaded, SectionHeading, Text } from '../kit';
import { RequestSheet } from '../recommendations/request-sheet';

const GROUPS_SHOWN = 3;

export function PeopleToAsk(): ReactElement {
  const read = useRecommenders();
  const [asked, setAsked] = useState<SuggestedPerson>();

  function close(): void {
    setAsked(undefined);
    void read.refetch();
  }

  return (
    <View className="gap-2">
      <SectionHeading title="Ask for a recommendation" />
      <Loaded read={read} skeletonRows={1}>
        {({ items }) => (
          <Card flush>
            {items.map((person) => (
              <IconRow
                key={person.id}
                label={person.displayName}
                detail={person.reason}
                leading={<Avatar name={person.displayName} url={person.photoUrl} />}
                onPress={() => openPath(appLinks.member(person.id))}
                trailing={
                  <Button
                    label="Ask"
                    spokenLabel={`Ask ${person.displayName}`}
                    variant="tinted"
                    size="small"
                    onPress={() => setAsked(person)}
                  />
                }
              />
            ))}
            {items.length === 0 && (
              <Text tone="muted" className="p-4">
                Followers who know your work will appear here. You can also ask anyone from their profile.
              </Text>
            )}
          </Card>
        )}
      </Loaded>
      {asked && <RequestSheet member={asked} onClose={close} />}
    </View>
  );
}

export function GroupsToJoin(): ReactElement | null {
  const { items } = useSuggestedGroups(GROUPS_SHOWN);
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="Groups to join" />
      {items.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
    </View>
  );
}
