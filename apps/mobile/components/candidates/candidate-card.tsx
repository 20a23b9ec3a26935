import type { Candidate } from '@rung/shared/candidates';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { Avatar, Card, Chip, ChipRow, Icon, Text } from '../kit';
import { CandidateMarks, describeCandidate } from './candidate-marks';
import { CRITERION_LOOKS } from '../matching/match-parts';

const REASONS_SHOWN = 4;

interface CandidateCardProps {
  candidate: Candidate;
  vacancyId?: string;
  selected: boolean;
  compared: boolean;
  onPress: () => void;
  onCompare: () => void;
}

export function CandidateCard({
  candidate,
  vacancyId,
  selected,
  compared,
  onPress,
  onCompare,
}: CandidateCardProps): ReactElement {
  const { displayName, photoUrl, headline } = useShownPerson(candidate.member);
  const { criteria } = candidate.match;
  const reasons = vacancyId
    ? criteria.map(({ label, state }) => ({ label, ...CRITERION_LOOKS[state] }))
    : [...new Set([...criteria.flatMap(({ evidence }) => evidence ?? []), ...candidate.skills])].map(
        (label) => ({
          label,
          ...(criteria.some(({ evidence }) => evidence === label) && CRITERION_LOOKS.met),
        }),
      );
  const checkbox = (
    <Pressable
      role="checkbox"
      aria-label={`Compare ${displayName}`}
      aria-checked={compared}
      onPress={onCompare}
      className="min-h-11 min-w-11 items-center justify-center rounded-md px-1 hover:bg-accent/10 active:bg-accent/20"
    >
      <Icon name={compared ? 'checkbox' : 'square-outline'} size={20} tone={compared ? 'accent' : 'input'} />
      <Text variant="small">Compare</Text>
    </Pressable>
  );
  return (
    <Card
      label={`${displayName}, ${describeCandidate(candidate)}`}
      onPress={onPress}
      selected={selected}
      corner={checkbox}
    >
      <View className="flex-row items-center gap-3 pr-14">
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
      {reasons.length > 0 && (
        <ChipRow>
          {reasons.slice(0, REASONS_SHOWN).map((reason, place) => (
            <Chip key={place} {...reason} />
          ))}
          {reasons.length > REASONS_SHOWN && <Text variant="small">+{reasons.length - REASONS_SHOWN}</Text>}
        </ChipRow>
      )}
    </Card>
  );
}
