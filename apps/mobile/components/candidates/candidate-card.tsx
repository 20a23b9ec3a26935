import type { Candidate } from '@rung/shared/candidates';
import type { ReactElement } from 'react';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { PersonHeading } from '../hiring/person-heading';
import { ReasonChips, reasonsFrom } from '../hiring/reason-chips';
import { SelectBox } from '../hiring/select-box';
import { Card } from '../kit';
import { CRITERION_LOOKS } from '../matching/match-parts';
import { CandidateMarks, describeCandidate } from './candidate-marks';

const REASONS_SHOWN = 4;

interface CandidateCardProps {
  candidate: Candidate;
  vacancyId?: string;
  selected: boolean;
  chosen: boolean;
  onPress: () => void;
  onChoose: () => void;
}

export function CandidateCard({
  candidate,
  vacancyId,
  selected,
  chosen,
  onPress,
  onChoose,
}: CandidateCardProps): ReactElement {
  const { displayName } = useShownPerson(candidate.member);
  const { criteria } = candidate.match;
  const reasons = vacancyId
    ? reasonsFrom(criteria)
    : [...new Set([...criteria.flatMap(({ evidence }) => evidence ?? []), ...candidate.skills])].map(
        (label) => ({
          label,
          ...(criteria.some(({ evidence }) => evidence === label) && CRITERION_LOOKS.met),
        }),
      );
  return (
    <Card
      label={`${displayName}, ${describeCandidate(candidate)}`}
      onPress={onPress}
      selected={selected}
      corner={<SelectBox who={displayName} chosen={chosen} onToggle={onChoose} />}
    >
      <PersonHeading person={candidate.member} detail={describeCandidate(candidate)} />
      <CandidateMarks candidate={candidate} vacancyId={vacancyId} />
      <ReasonChips reasons={reasons} most={REASONS_SHOWN} />
    </Card>
  );
}
