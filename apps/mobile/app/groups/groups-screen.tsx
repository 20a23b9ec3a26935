import type { Group } from '@rung/shared/groups';
import { useState, type ReactElement } from 'react';
import { GroupCard } from '@/components/groups/group-card';
import { NewGroupSheet } from '@/components/groups/new-group-sheet';
import { Button, PagedList, Screen, ScreenHeading, SectionHeading } from '@/components/kit';
import { useJoinedGroups, useSuggestedGroups } from '@/lib/groups';

const section = (title: string, groups: Group[]): (string | Group)[] =>
  groups.length > 0 ? [title, ...groups] : [];

export default function GroupsScreen(): ReactElement {
  const joined = useJoinedGroups();
  const suggested = useSuggestedGroups();
  const [creating, setCreating] = useState(false);
  // One list: the joined groups to their end, and then the suggested ones.
  const allJoinedShown = joined.firstPage !== undefined && !joined.hasMore;
  const rows = [
    ...section('Joined', joined.items),
    ...section('Suggested', allJoinedShown ? suggested.items : []),
  ];
  const refetch = (): Promise<unknown> => Promise.all([joined.refetch(), suggested.refetch()]);

  return (
    <Screen scroll={false}>
      <PagedList
        list={{ ...(allJoinedShown ? suggested : joined), items: rows, refetch }}
        keyOf={(row) => (typeof row === 'string' ? row : `${row.role}${row.id}`)}
        kindOf={(row) => typeof row}
        renderItem={(row) =>
          typeof row === 'string' ? <SectionHeading title={row} /> : <GroupCard group={row} />
        }
        header={
          <ScreenHeading
            eyebrow="Network"
            title="Groups"
            action={<Button label="Create group" icon="add" size="small" onPress={() => setCreating(true)} />}
          />
        }
        empty={{
          icon: 'people-outline',
          title: 'No groups yet',
          message: 'Create the first one for your field.',
        }}
      />
      {creating && <NewGroupSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
