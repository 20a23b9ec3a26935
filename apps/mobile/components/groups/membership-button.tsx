import type { Group } from '@rung/shared/groups';
import type { ReactElement } from 'react';
import { askToConfirm } from '@/lib/feedback';
import { useGroupWrite } from '@/lib/groups';
import { Button } from '../kit';

export function MembershipButton({ group: { id, name, role } }: { group: Group }): ReactElement {
  const write = useGroupWrite(role ? 'leave' : 'join');
  const label = role ? 'Leave' : 'Join';

  async function change(): Promise<void> {
    const confirmed =
      role !== 'owner' ||
      (await askToConfirm({
        title: `Leave ${name}?`,
        message: 'You own this group. It will pass to its longest-standing member.',
        confirmLabel: 'Leave',
        destructive: true,
      }));
    if (confirmed) write.send({ params: { id } });
  }

  return (
    <Button
      label={label}
      spokenLabel={`${label} ${name}`}
      size="small"
      variant={role ? 'secondary' : 'tinted'}
      loading={write.isPending}
      onPress={change}
    />
  );
}
