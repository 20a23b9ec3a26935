import type { Organization } from '@rung/shared/organizations';
import type { Vacancy } from '@rung/shared/vacancies';
import { useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { JobAd } from '@/components/jobs/job-ad';
import { JobSummary } from '@/components/jobs/job-summary';
import { previewOf, type AdControl, type AdValues } from '@/lib/vacancies';

interface AdPreviewProps {
  control: AdControl;
  organization: Organization;
  stored: Vacancy | undefined;
}

/** The ad as Job Detail will show it, following each keystroke. */
export function AdPreview({ control, organization, stored }: AdPreviewProps): ReactElement {
  const job = previewOf(useDeferredValue(useWatch({ control })) as AdValues, organization, stored);
  return (
    <>
      <JobSummary job={job} />
      <JobAd job={job} />
    </>
  );
}
