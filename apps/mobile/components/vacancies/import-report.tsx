import { counted } from '@rung/shared/core';
import { EMPLOYMENT_TYPE_LABELS, formatPay, formatPlace } from '@rung/shared/vacancies';
import type { VacancyImportReport } from '@rung/shared/vacancy-import';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Chip, ChipRow, Text } from '@/components/kit';
import { RowProblems } from '@/components/tables/row-problems';

/** What an import would do, or has done. */
export function ImportReport({
  title,
  report,
}: {
  title: string;
  report: VacancyImportReport;
}): ReactElement {
  const { created, alreadyImported, pastClosing, faulty, newOrganizations, examples } = report;
  return (
    <>
      <Card stripe={created > 0 ? 'success' : 'muted'}>
        <Text variant="heading" role="status">
          {title}
        </Text>
        <ChipRow>
          {newOrganizations > 0 && <Chip label={counted(newOrganizations, 'new organization')} />}
          {alreadyImported > 0 && (
            <Chip tone="muted" label={`${counted(alreadyImported, 'row')} already imported`} />
          )}
          {pastClosing > 0 && (
            <Chip tone="warning" label={`${counted(pastClosing, 'row')} past the closing date`} />
          )}
          {faulty > 0 && <Chip tone="danger" label={`${counted(faulty, 'row')} to fix`} />}
        </ChipRow>
        {examples.map((example) => (
          <View key={example.row} className="border-t border-line pt-2">
            <Text variant="strong">{example.title}</Text>
            <Text variant="caption">
              {[formatPlace(example), EMPLOYMENT_TYPE_LABELS[example.type], formatPay(example)]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </View>
        ))}
        {created > examples.length && (
          <Text variant="caption">and {counted(created - examples.length, 'other')}</Text>
        )}
      </Card>
      <RowProblems title="Left out until fixed" problems={report.problems} />
    </>
  );
}
