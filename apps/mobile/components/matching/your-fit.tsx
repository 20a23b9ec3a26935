import { type FieldMatch, isSkill } from '@rung/shared/matching';
import { type ReactElement, useState } from 'react';
import { useAddSkill } from '@/lib/matching';
import { Button, Card, SectionHeading, Text } from '../kit';
import { MatchCriteria, MatchPill } from './match-parts';

const SHOWN_AT_FIRST = 5;

/** How the member's best field meets a vacancy, as its employer would see it. */
export function YourFit({ match }: { match: FieldMatch }): ReactElement {
  const { add, isPending } = useAddSkill(match.fieldId, match.fieldName);
  const [expanded, setExpanded] = useState(match.criteria.length <= SHOWN_AT_FIRST + 1);
  return (
    <Card>
      <SectionHeading title="Your fit" action={<MatchPill match={match} />} />
      <Text variant="caption">From your field {match.fieldName}. The employer sees the same list.</Text>
      <MatchCriteria
        criteria={expanded ? match.criteria : match.criteria.slice(0, SHOWN_AT_FIRST)}
        actionFor={(criterion) =>
          isSkill(criterion) &&
          criterion.state !== 'met' && (
            <Button
              label="I have this"
              spokenLabel={`I have this: ${criterion.label}`}
              icon="add"
              variant="ghost"
              size="small"
              className="-mr-2"
              disabled={isPending}
              onPress={() => add(criterion.label)}
            />
          )
        }
      />
      {!expanded && (
        <Button
          label={`Show all ${match.criteria.length}`}
          variant="tinted"
          size="small"
          className="self-start"
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}
