import type { Candidate } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import { type Criterion, CRITERION_STATE_LABELS } from '@rung/shared/matching';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Yardstick } from '@/lib/candidates';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { go } from '@/lib/navigation';
import { useWide } from '@/lib/theme';
import { Avatar, Card, Icon, Text } from '../kit';
import { CandidateMarks } from './candidate-marks';
import { CRITERION_LOOKS } from '../matching/match-parts';

function Person({ candidate, ...yardstick }: Yardstick & { candidate: Candidate }): ReactElement {
  const { displayName, photoUrl } = useShownPerson(candidate.member);
  return (
    <View>
      <Avatar name={displayName} url={photoUrl} />
      <Pressable
        role="button"
        onPress={() =>
          go('Candidate', { ...yardstick, userId: candidate.userId, fieldId: candidate.fieldId })
        }
        className="min-h-11 justify-center rounded-sm active:opacity-70"
      >
        <Text variant="strong" tone="accent">
          {displayName}
        </Text>
      </Pressable>
      <CandidateMarks candidate={candidate} vacancyId={yardstick.vacancyId} />
    </View>
  );
}

function Verdict({ criterion: { state, evidence, label } }: { criterion: Criterion }): ReactElement {
  const { icon, tone } = CRITERION_LOOKS[state];
  return (
    <>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} tone={tone} size={16} />
        <Text variant="label" tone={tone}>
          {CRITERION_STATE_LABELS[state]}
        </Text>
      </View>
      {evidence && evidence !== label ? <Text variant="small">{evidence}</Text> : null}
    </>
  );
}

/** A row for each criterion and a column for each candidate. On a phone a row's name sits above its cells. */
export function ComparisonTable({
  candidates,
  ...yardstick
}: Yardstick & { candidates: Candidate[] }): ReactElement {
  const wide = useWide();
  const fact = (text: string | null): ReactElement => (
    <Text variant="caption" tone={text ? 'body' : 'muted'}>
      {text || 'Not given'}
    </Text>
  );
  const rows: { name: string; cell: (candidate: Candidate) => ReactNode }[] = [
    { name: 'Candidate', cell: (candidate) => <Person candidate={candidate} {...yardstick} /> },
    ...(candidates[0]?.match.criteria ?? []).map(({ label }, place) => ({
      name: label,
      cell: ({ match: { criteria } }: Candidate) =>
        criteria[place] && <Verdict criterion={criteria[place]} />,
    })),
    {
      name: 'Field',
      cell: ({ fieldName, years }) => fact(years > 0 ? `${fieldName}, ${counted(years, 'year')}` : fieldName),
    },
    { name: 'Location', cell: ({ location }) => fact(location) },
    { name: 'Skills listed first', cell: ({ skills }) => fact(skills.join(', ')) },
  ];
  return (
    <Card flush>
      <View role="table" aria-label="Candidates compared">
        {rows.map(({ name, cell }, place) => (
          <View
            key={place}
            role="row"
            className={`flex-row flex-wrap gap-x-3 gap-y-1 px-4 py-3 ${place > 0 ? 'border-t border-line' : ''}`}
          >
            <View role="rowheader" className={wide ? 'w-56' : 'w-full'}>
              <Text variant="label">{name}</Text>
            </View>
            {candidates.map((candidate) => (
              <View key={candidate.userId} role={place === 0 ? 'columnheader' : 'cell'} className="flex-1">
                {cell(candidate)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}
