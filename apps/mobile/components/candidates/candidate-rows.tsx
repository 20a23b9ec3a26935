import type { Candidate } from '@rung/shared/candidates';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/lib/api';
import type { CandidateLink, Yardstick } from '@/lib/candidates';
import { PagedList, type EmptyCardProps } from '../kit';
import { CandidateCard } from './candidate-card';

/** What the panes of the Candidates screen share: who is open beside the list, and who is ticked. */
export interface Desk {
  orgId: string;
  openedId: string | undefined;
  chosenIds: string[];
  open: (link: CandidateLink) => void;
  toggleChosen: (candidate: Candidate, yardstick: Yardstick) => void;
}

interface CandidateRowsProps extends Omit<Yardstick, 'orgId'> {
  desk: Desk;
  list: PagedRead<Candidate>;
  header?: ReactNode;
  empty: EmptyCardProps;
}

export function CandidateRows({ desk, list, header, empty, ...against }: CandidateRowsProps): ReactElement {
  const yardstick = { orgId: desk.orgId, ...against };
  return (
    <PagedList
      list={list}
      keyOf={({ userId }) => userId}
      header={header && <View className="-mt-3 gap-2">{header}</View>}
      renderItem={(candidate) => (
        <CandidateCard
          candidate={candidate}
          vacancyId={against.vacancyId}
          selected={candidate.userId === desk.openedId}
          chosen={desk.chosenIds.includes(candidate.userId)}
          onPress={() => desk.open({ ...yardstick, userId: candidate.userId, fieldId: candidate.fieldId })}
          onChoose={() => desk.toggleChosen(candidate, yardstick)}
        />
      )}
      offlineTitle="Connect to search"
      width="full"
      empty={empty}
    />
  );
}
