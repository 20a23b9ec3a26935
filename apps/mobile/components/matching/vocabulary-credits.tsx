import type { ReactElement } from 'react';
import { useVocabularyCredits } from '@/lib/matching';
import { Card, SectionHeading, Text } from '../kit';

export function VocabularyCredits(): ReactElement {
  return (
    <>
      <SectionHeading title="About matching" />
      <Card>
        <Text variant="caption">
          Fit comes from job titles, skills and years of experience. Names, photos, schools and gaps between
          jobs are never read.
        </Text>
        {useVocabularyCredits().map((credit) => (
          <Text key={credit} variant="caption">
            {credit}
          </Text>
        ))}
      </Card>
    </>
  );
}
