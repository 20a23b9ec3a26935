import type { Candidate } from '@rung/shared/candidates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { ReasonChips, reasonsFrom } from '../hiring/reason-chips';
import { SelectBox } from '../hiring/select-box';
import { Avatar, Card, Text } from '../kit';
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
  const { displayName, photoUrl, headline } = useShownPerson(candidate.member);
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
      <View className="flex-row items-center gap-3 pr-8">
        <Avatar name={displayName} url={photoUrl} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {displayName}
          </Text>
          {headline ? (
            <Text variant="caption" tone="body" numberOfLines={1}>
              {headline}
            </Text>
          ) : null}
          <Text variant="small" numberOfLines={1}>
            {describeCandidate(candidate)}
          </Text>
        </View>
      </View>
      <CandidateMarks candidate={candidate} vacancyId={vacancyId} />
      <ReasonChips reasons={reasons} most={REASONS_SHOWN} />
    </Card>
  );
}
