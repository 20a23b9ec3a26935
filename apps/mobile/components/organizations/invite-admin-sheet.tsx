import type { Team } from '@rung/shared/organizations';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Button, ErrorCard, IconRow, Sheet, Text } from '@/components/kit';
import { LiveSearchBox } from '@/components/search/live-search-box';
import { toast } from '@/lib/feedback';
import { useTeamWrite } from '@/lib/organizations';
import { useSearchResults } from '@/lib/search';

const MOST_SHOWN = 8;

interface InviteAdminSheetProps {
  orgId: string;
  team: Team;
  onClose: () => void;
}

export function InviteAdminSheet({ orgId, team, onClose }: InviteAdminSheetProps): ReactElement {
  const [name, setName] = useState('');
  const results = useSearchResults(name, 'person');
  const invite = useTeamWrite('invite', () => {
    toast('Invitation sent.');
    onClose();
  });
  const onTeam = new Set([...team.admins, ...team.invited].map(({ id }) => id));
  const people = name ? results.items.slice(0, MOST_SHOWN) : [];
  const nobody = name !== '' && people.length === 0 && !results.isFetching && !results.error;
  return (
    <Sheet title="Invite an admin" onClose={onClose}>
      <Text tone="muted">Once they accept, they can do all that you can, and see every applicant.</Text>
      <LiveSearchBox label="Their name" value={name} onChange={setName} autoFocus />
      {results.error ? <ErrorCard error={results.error} onRetry={results.refetch} /> : null}
      {nobody && <Text variant="caption">Nobody here has that name. Ask them to sign up first.</Text>}
      <View className="-mx-4">
        {people.map(({ id, title, subtitle, imageUrl }) => (
          <IconRow
            key={id}
            label={title}
            detail={subtitle}
            leading={<Avatar name={title} url={imageUrl} size={40} />}
            trailing={
              onTeam.has(id) ? (
                <Text variant="small">On the team</Text>
              ) : (
                <Button
                  label="Invite"
                  spokenLabel={`Invite ${title}`}
                  variant="tinted"
                  size="small"
                  disabled={invite.isPending}
                  onPress={() => invite.send({ params: { id: orgId }, body: { userId: id } })}
                />
              )
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
