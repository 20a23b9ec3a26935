import type { Organization } from '@rung/shared/organizations';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '@/components/kit';
import { AsOrganization } from '@/components/organizations/as-organization';
import { FirstHireSteps } from '@/components/organizations/first-hire-steps';
import { VacancyEditor } from '@/components/vacancies/vacancy-editor';
import { useJob } from '@/lib/jobs';
import { adOf, blankAd, useLatestVacancy } from '@/lib/vacancies';

const TITLE = 'New vacancy';

function BlankEditor({ organization }: { organization: Organization }): ReactElement {
  const read = useLatestVacancy(organization.id);
  const latest = read.data?.items[0];
  return (
    <Screen scroll={!read.data}>
      <Loaded read={read}>
        {({ counts }) => (
          <VacancyEditor
            title={TITLE}
            organization={organization}
            initial={blankAd(organization, latest)}
            draftKey={`vacancy/new/${organization.id}`}
            intro={counts.open + counts.closed === 0 && <FirstHireSteps current="Vacancy" />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function CopyEditor({ organization, copyOf }: { organization: Organization; copyOf: string }): ReactElement {
  const read = useJob(copyOf);
  return (
    <Screen scroll={!read.data}>
      <Loaded read={read}>
        {(original) => (
          <VacancyEditor
            title="Duplicate vacancy"
            organization={organization}
            initial={{ ...adOf(original), closesAt: null }}
            draftKey={`vacancy/copy/${copyOf}`}
          />
        )}
      </Loaded>
    </Screen>
  );
}

export default function NewVacancyScreen({ copyOf }: { copyOf?: string }): ReactElement {
  return (
    <AsOrganization title={TITLE}>
      {(organization) =>
        copyOf ? (
          <CopyEditor organization={organization} copyOf={copyOf} />
        ) : (
          <BlankEditor organization={organization} />
        )
      }
    </AsOrganization>
  );
}
