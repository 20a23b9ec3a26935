import type { MemberSummary } from '@rung/shared/profiles';
import type { ReactElement, ReactNode } from 'react';
import type { PagedRead } from '@/lib/api';
import { Button, PagedList, type EmptyCardProps } from '../kit';
import { MemberRowCard } from './member-row-card';

interface BarredMembersProps {
  list: PagedRead<MemberSummary, unknown>;
  header: ReactNode;
  empty: EmptyCardProps;
  liftLabel: string;
  onLift: (member: MemberSummary) => unknown;
}

/** Members who are blocked or suspended, each with the button that lifts it. */
export function BarredMembers({ liftLabel, onLift, ...frame }: BarredMembersProps): ReactElement {
  return (
    <PagedList
      {...frame}
      keyOf={({ id }) => id}
      renderItem={(member) => (
        <MemberRowCard
          member={member}
          trailing={
            <Button
              label={liftLabel}
              spokenLabel={`${liftLabel} ${member.displayName}`}
              size="small"
              variant="secondary"
              onPress={() => onLift(member)}
            />
          }
        />
      )}
    />
  );
}
