import { createHash } from 'node:crypto';
import { messagesByField } from '@rung/shared/core';
import { organizationName } from '@rung/shared/organizations';
import type { RowProblem } from '@rung/shared/tables';
import { type EmploymentType, type Pay, vacancyAd, type VacancyAd } from '@rung/shared/vacancies';
import type { VacancyImportChoices } from '@rung/shared/vacancy-import';
import { type Table, type TableRow, Unreadable } from '../tables';
import { fold } from '../text';
import { restoreLayout } from './ad-layout';
import { payReader } from './pay-reader';
import { separateNames, tagReader } from './tag-reader';
import { VACANCY_COLUMNS, type VacancyField } from './vacancy-columns';

export interface ReadVacancy {
  row: number;
  organization: string | null;
  /** The same for the same job in any file. */
  importKey: string;
  ad: VacancyAd & Pay & { location: string; remote: boolean; type: EmploymentType };
}

const TYPE_WORDS: [EmploymentType, RegExp][] = [
  ['internship', /^(intern|apprentice|trainee)/i],
  ['contract', /^(contract|temp|freelance|fixed|seasonal|casual)/i],
  ['part', /^(p$|p\/?t$|part)|part.?time/i],
  ['full', /^(f$|f\/?t$|full|permanent|$)/i],
];

function employmentType(written: string): EmploymentType {
  const type = TYPE_WORDS.find(([, words]) => words.test(written))?.[0];
  if (!type) throw new Unreadable('Employment type: use full-time, part-time, contract or internship.');
  return type;
}

function isRemote(written: string): boolean {
  if (/^(y|yes|true|1|x|(fully )?remote|telecommute)$/i.test(written)) return true;
  if (/^(n|no|false|0|on.?site|hybrid|(in.)?office|in.person)$/i.test(written)) return false;
  throw new Unreadable('Remote: use yes or no.');
}

/** Makes the last minute of a day in a time zone. */
function dayEnder(timeZone: string | undefined): (day: string) => string {
  const zone = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (day) => {
    if (day.length < 'YYYY-MM-DD'.length) throw new Unreadable('Closing date: give the day too.');
    const offset = /GMT(.+)/.exec(zone.format(new Date(`${day}T18:00Z`)))?.[1];
    return `${day}T23:59:00${offset ?? 'Z'}`;
  };
}

/** Several columns are joined, each under its own heading. */
function longText(table: Table<VacancyField>, row: TableRow, field: VacancyField): string {
  return table
    .values(row, field)
    .map(({ column, text }, place) => (place > 0 ? `${column}:\n` : '') + restoreLayout(text))
    .join('\n\n');
}

/** A reference is often only a row count, so it is not trusted without the title and place. */
function importKeyOf(reference: string | null, ad: ReadVacancy['ad']): string {
  const content = [ad.type, ad.remote, ad.salaryMin, ad.salaryMax, ad.description, ad.requirements];
  const identity = JSON.stringify([ad.title, ad.location, reference ?? content]);
  return createHash('sha256').update(identity.toLowerCase()).digest('base64url');
}

function rowReader(
  table: Table<VacancyField>,
  choices: VacancyImportChoices,
): (row: TableRow) => ReadVacancy {
  const pay = payReader(table, choices.currency);
  const tags = tagReader(table.rows.map((row) => table.value(row, 'fieldTags') ?? ''));
  const years = table.numbers('minYears');
  const closingDay = choices.ignoreClosingDates ? undefined : table.dates('closesAt');
  const endOf = dayEnder(choices.timeZone);

  return (row) => {
    const cell = (field: VacancyField): string => table.value(row, field) ?? '';
    const day = closingDay?.(row);
    const terms = {
      ...pay(row),
      location: cell('location'),
      remote: cell('remote') ? isRemote(fold(cell('remote'))) : /^remote\b/i.test(cell('location')),
      type: employmentType(fold(cell('type'))),
    };
    const parsed = vacancyAd.safeParse({
      ...terms,
      title: cell('title'),
      description: longText(table, row, 'description'),
      requirements: longText(table, row, 'requirements'),
      fieldTags: tags(cell('fieldTags')),
      mustHave: separateNames(cell('mustHave')),
      niceToHave: separateNames(cell('niceToHave')),
      minYears: years(row),
      closesAt: day && endOf(day),
    });
    if (!parsed.success) {
      const faults = Object.entries(messagesByField(parsed.error));
      const labelOf = (path: string): string => VACANCY_COLUMNS[path.split('.')[0] as VacancyField].label;
      throw new Unreadable(faults.map(([path, fault]) => `${labelOf(path)}: ${fault}`).join(' '));
    }
    const named = organizationName.nullable().safeParse(table.value(row, 'organization'));
    if (!named.success) throw new Unreadable(`Organization: ${named.error.issues[0]?.message}`);
    const ad = { ...terms, ...parsed.data };
    return {
      row: row.number,
      organization: named.data,
      importKey: importKeyOf(table.value(row, 'reference'), ad),
      ad,
    };
  };
}

export function readVacancies(
  table: Table<VacancyField>,
  choices: VacancyImportChoices,
): { read: ReadVacancy[]; problems: RowProblem[] } {
  const readRow = rowReader(table, choices);
  const read: ReadVacancy[] = [];
  const problems: RowProblem[] = [];
  for (const row of table.rows) {
    try {
      read.push(readRow(row));
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      problems.push({ row: row.number, cause: error.message });
    }
  }
  return { read, problems };
}
