import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { counted } from '@rung/shared/core';
import { DATE_ORDERS, DECIMAL_MARKS } from '@rung/shared/tables';
import { vacancyImportChoices, type VacancyImportReport } from '@rung/shared/vacancy-import';
import { Option } from 'commander';
import { memberNamed } from '../commands/member-argument';
import type { OperatorCommand } from '../commands/operator-command';
import { checked, Refusal } from '../platform/http/refusals';
import { OperatorError } from '../platform/operator-error';
import { VacancyImportService } from './vacancy-import.service';

/** The option that answers each of the table reader's refusals. */
const REMEDIES: Record<string, string> = {
  map: 'Name a column with --map FIELD=COLUMN.',
  dateOrder: `Choose with --date-order ${DATE_ORDERS.join(' or ')}.`,
  decimalMark: `Choose with --decimal-mark ${DECIMAL_MARKS.join(' or ')}.`,
};

function withRemedy(error: unknown): never {
  const remedy = error instanceof Refusal && REMEDIES[Object.keys(error.body.fields ?? {})[0] ?? ''];
  throw remedy ? new OperatorError(`${error.message} ${remedy}`) : error;
}

function summarise(report: VacancyImportReport): string[] {
  const { created, newOrganizations, alreadyImported, pastClosing, faulty, problems } = report;
  return [
    ...problems.map(({ row, cause }) => `Row ${row}: ${cause}`),
    `Published ${counted(created, 'vacancy', 'vacancies')}.`,
    newOrganizations > 0 && `Created ${counted(newOrganizations, 'organization')}.`,
    alreadyImported > 0 && `Skipped ${counted(alreadyImported, 'row')} already imported.`,
    pastClosing > 0 &&
      `Skipped ${counted(pastClosing, 'row')} whose closing date has passed. --ignore-closing-dates publishes those too.`,
    faulty > 0 && `Skipped ${counted(faulty, 'faulty row')}, listed above.`,
  ].filter((line) => line !== false);
}

export const importVacanciesCommand: OperatorCommand = {
  name: 'import-vacancies',
  summary: 'Publish the vacancies in a CSV or xlsx file, creating the organizations that it names',
  declare: (command) =>
    command
      .argument('<file>')
      .requiredOption('--admin <email>', 'the member who will administer the organizations')
      .option(
        '--map <field=column>',
        'read a field from this column; repeatable',
        (one, all: string[] = []) => [...all, one],
      )
      .option('--currency <code>', 'the currency of pay that the file gives none')
      .option('--ignore-closing-dates', 'publish every row, with no closing time')
      .addOption(new Option('--date-order <order>', 'how to read 03/04/2026').choices(DATE_ORDERS))
      .addOption(new Option('--decimal-mark <mark>', 'how to read 1.234').choices(DECIMAL_MARKS))
      .option('--time-zone <zone>', "where a closing date's day ends; the server's own by default"),
  async run({ args: [file = ''], options, cwd }, services, output) {
    const choices = checked(vacancyImportChoices, options);
    const admin = await memberNamed(services, options.admin);
    const path = resolve(cwd, file);
    if (!(await stat(path).catch(() => null))?.isFile()) throw new OperatorError(`There is no file ${path}.`);

    const order = { ...choices, organizationsFromFile: true, publish: true, preview: false };
    const report = await services
      .get(VacancyImportService)
      .run(admin.id, path, order, (done, total) => output.progress(done, total))
      .catch(withRemedy);
    for (const line of summarise(report)) output.print(line);
    if (report.faulty > 0 && report.faulty === report.created + report.skipped) {
      throw new OperatorError('No row could be imported.');
    }
  },
};
