import { counted } from '@rung/shared/core';
import type { Organization } from '@rung/shared/organizations';
import { isSettled, type TableChoices } from '@rung/shared/tables';
import { currencyCode, type VacancyStatus } from '@rung/shared/vacancies';
import type { VacancyImportReport } from '@rung/shared/vacancy-import';
import { useState, type ReactElement } from 'react';
import { Banner, Button, InputBox, Loaded, Screen } from '@/components/kit';
import { FieldFrame, FileRow, SwitchRow } from '@/components/kit/fields';
import { ColumnMapping } from '@/components/tables/column-mapping';
import type { PickedFile } from '@/lib/files';
import { useImportPreview, useVacancyImport } from '@/lib/vacancies';
import { formatBytes } from '@/lib/words';
import { FormSection } from './form-section';
import { ImportReport } from './import-report';

export interface FinishedImport {
  report: VacancyImportReport;
  status: VacancyStatus;
}

interface ImportReviewProps {
  organization: Organization;
  file: PickedFile;
  onRemove: () => void;
  onDone: (finished: FinishedImport) => void;
}

export function ImportReview({ organization, file, onRemove, onDone }: ImportReviewProps): ReactElement {
  const [choices, setChoices] = useState<TableChoices>({});
  const [typedCurrency, setTypedCurrency] = useState('');
  const [ignoreClosingDates, setIgnoreClosingDates] = useState(false);
  const [organizationsFromFile, setOrganizationsFromFile] = useState(false);
  const [publish, setPublish] = useState(false);
  const currency = currencyCode.safeParse(typedCurrency);
  const currencyError = typedCurrency ? currency.error?.issues[0]?.message : undefined;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const query = {
    ...choices,
    orgId: organization.id,
    currency: currency.data,
    ignoreClosingDates,
    organizationsFromFile,
    timeZone,
  };

  const preview = useImportPreview(file, query);
  const run = useVacancyImport((report) => onDone({ report, status: publish ? 'open' : 'draft' }));
  const count = preview.data && isSettled(preview.data.layout) ? preview.data.created : 0;
  const has = (name: string): boolean =>
    !!preview.data?.layout.fields.some(({ field, columns }) => field === name && columns.length > 0);
  const offer = publish
    ? `Publish ${counted(count, 'vacancy', 'vacancies')}`
    : `Import ${counted(count, 'draft')}`;

  return (
    <Screen
      eyebrow={organization.name}
      title="Import vacancies"
      footer={
        <Button
          label={preview.isFetching ? 'Reading the file' : count > 0 ? offer : 'Import'}
          className="flex-1"
          disabled={count === 0 || currencyError !== undefined}
          loading={run.isPending || preview.isFetching}
          onPress={() => run.send({ file, query: { ...query, publish } })}
        />
      }
    >
      <FileRow name={file.name} detail={formatBytes(file.bytes)} onRemove={onRemove} />
      {run.isPending && (
        <Banner icon="hourglass" message="Importing. A few thousand rows take up to a minute." />
      )}
      <Loaded read={preview}>
        {(report) => (
          <>
            {isSettled(report.layout) && (
              <ImportReport
                title={count > 0 ? `${counted(count, 'vacancy', 'vacancies')} to add` : 'Nothing to add'}
                report={report}
              />
            )}
            <ColumnMapping layout={report.layout} choices={choices} onChange={setChoices} />
            <FormSection title="Options">
              <SwitchRow
                label="Publish at once"
                hint="Otherwise they arrive as drafts."
                value={publish}
                onChange={setPublish}
              />
              {has('closesAt') && (
                <SwitchRow
                  label="Ignore closing dates"
                  hint="Adds the rows whose date has passed too, and none closes by itself."
                  value={ignoreClosingDates}
                  onChange={setIgnoreClosingDates}
                />
              )}
              {has('organization') && (
                <SwitchRow
                  label="Use the organizations in the file"
                  hint={`Any that you lack are created. Otherwise every row goes to ${organization.name}.`}
                  value={organizationsFromFile}
                  onChange={setOrganizationsFromFile}
                />
              )}
              <FieldFrame
                label="Currency"
                optional
                hint="For pay that the file gives none."
                error={currencyError}
              >
                <InputBox
                  label="Currency"
                  placeholder="e.g. USD"
                  autoCapitalize="characters"
                  value={typedCurrency}
                  onChangeText={setTypedCurrency}
                />
              </FieldFrame>
            </FormSection>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
