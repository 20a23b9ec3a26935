import type { ReactElement } from 'react';
import { MatchCriteria } from '@/components/matching/match-parts';
import { Card, Loaded, SectionHeading } from '@/components/kit';
import { useApplicationFit } from '@/lib/hiring';

export function FitCard({ applicationId }: { applicationId: string }): ReactElement {
  return (
    <Loaded read={useApplicationFit(applicationId)} skeletonRows={1}>
      {(match) => (
        <Card>
          <SectionHeading title="Fit" />
          <MatchCriteria criteria={match.criteria} />
        </Card>
      )}
    </Loaded>
  );
}
