import { counted } from '@rung/shared/core';
import type { Organization } from '@rung/shared/organizations';
import { VACANCY_IMPORT_LIMITS } from '@rung/shared/vacancy-import';
import { useState, type ReactElement } from 'react';
import { Banner, Button, EmptyCard, Screen } from '@/components/kit';
import { AsOrganization } from '@/components/organizations/as-organization';
import { ImportReport } from '@/components/vacancies/import-report';
import { ImportReview, type FinishedImport } from '@/components/vacancies/import-review';
import { FILE_KINDS, pickDocument, type PickedFile } from '@/lib/files';
import { go } from '@/lib/navigation';

const TITLE = 'Import vacancies';

function Importer({ organization }: { organization: Organization }): ReactElement {
  const [file, setFile] = useState<PickedFile>();
  const [finished, setFinished] = useState<FinishedImport>();
  const choose = async (): Promise<void> =>
    setFile(await pickDocument(FILE_KINDS.table, VACANCY_IMPORT_LIMITS.maxBytes));

  if (finished) {
    const { report, status } = finished;
    const done = `${counted(report.created, 'vacancy', 'vacancies')} ${status === 'open' ? 'published' : 'saved as drafts'}`;
    return (
      <Screen
        eyebrow={organization.name}
        title="Import finished"
        footer={
          <Button label="See vacancies" className="flex-1" onPress={() => go('Vacancies', { status })} />
        }
      >
        <ImportReport title={done} report={report} />
        {report.faulty > 0 && (
          <Banner message="Fix those rows and import the whole file again. Only they will be added." />
        )}
      </Screen>
    );
  }
  if (file) {
    return (
      <ImportReview
        organization={organization}
        file={file}
        onRemove={() => setFile(undefined)}
        onDone={setFinished}
      />
    );
  }
  return (
    <Screen
      eyebrow={organization.name}
      title={TITLE}
      subtitle="You will see what it adds before anything is saved."
    >
      <EmptyCard
        icon="grid-outline"
        title="Bring a spreadsheet"
        message={`A CSV or Excel file of up to ${counted(VACANCY_IMPORT_LIMITS.maxRows, 'row')}, one vacancy each. Only a title is needed; columns such as Description, Location and Salary are recognised.`}
        action={{ label: 'Choose a file', onPress: choose }}
      />
    </Screen>
  );
}

export default function ImportVacanciesScreen(): ReactElement {
  return (
    <AsOrganization title={TITLE}>
      {(organization) => <Importer organization={organization} />}
    </AsOrganization>
  );
}
