import type { Candidate } from '@rung/shared/candidates';
import type { ReactElement } from 'react';
import { ComparisonTable } from '@/components/candidates/comparison-table';
import { Loaded, Screen } from '@/components/kit';
import { FieldFrame, Select } from '@/components/kit/fields';
import type { Read } from '@/lib/api';
import { useCandidate, useOpenVacancies } from '@/lib/candidates';
import { setScreenParams } from '@/lib/navigation';

interface CompareLink {
  orgId: string;
  /** `userId.fieldId` for each, between commas. */
  people: string;
  vacancyId?: string;
}

function useCompared(place: number, { people = '', ...yardstick }: CompareLink): Read<Candidate> | undefined {
  const [userId = '', fieldId] = people.split(',')[place]?.split('.') ?? [];
  const read = useCandidate({ ...yardstick, userId, fieldId }, userId !== '');
  return userId === '' ? undefined : read;
}

export default function CompareScreen(link: CompareLink): ReactElement {
  const { orgId, vacancyId } = link;
  const vacancies = useOpenVacancies(orgId).data?.items ?? [];
  const reads = [useCompared(0, link), useCompared(1, link), useCompared(2, link)].filter(
    (read) => read !== undefined,
  );
  const waiting = reads.find((read) => !read.data) ?? reads[0];
  return (
    <Screen eyebrow="Candidates" title="Compare" width="wide">
      {vacancies.length > 0 && (
        <FieldFrame label="Against" className="max-w-md">
          <Select
            label="Vacancy"
            placeholder="Choose a vacancy"
            options={vacancies.map(({ id, title }) => ({ value: id, label: title }))}
            value={vacancyId}
            onChange={(id) => setScreenParams({ vacancyId: id })}
          />
        </FieldFrame>
      )}
      {waiting && (
        <Loaded read={waiting}>
          {() => (
            <ComparisonTable
              candidates={reads.flatMap(({ data }) => data ?? [])}
              orgId={orgId}
              vacancyId={vacancyId}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
