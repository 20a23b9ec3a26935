import { z } from 'zod';
import { queryFlag, recordId, route } from '../core';
import { rowProblem, tableChoices, tableLayout } from '../tables';
import { currencyCode, vacancySummary } from '../vacancies';

export const VACANCY_IMPORT_LIMITS = { maxBytes: 30 * 2 ** 20, maxRows: 10_000 };
export const MAX_IMPORTED_ORGANIZATIONS = 500;
export const MAX_LISTED_PROBLEMS = 200;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** How to read a file, for the command and the app alike. */
export const vacancyImportChoices = tableChoices.extend({
  /** For pay that the file gives no currency. */
  currency: currencyCode.optional(),
  ignoreClosingDates: queryFlag.default(false),
  /** Where a closing date's day ends. The server's own zone, if left out. */
  timeZone: z.string().refine(isTimeZone, 'Use a time zone such as Europe/London.').optional(),
});
export type VacancyImportChoices = z.output<typeof vacancyImportChoices>;

const vacancyImportQuery = vacancyImportChoices.extend({
  orgId: recordId,
  /** A row that names an organization goes to yours of that name, which is created if need be. */
  organizationsFromFile: queryFlag.default(false),
  publish: queryFlag.default(false),
  preview: queryFlag.default(false),
});

export const vacancyImportReport = z.object({
  created: z.int(),
  /** The sum of the next three. */
  skipped: z.int(),
  alreadyImported: z.int(),
  pastClosing: z.int(),
  faulty: z.int(),
  problems: z.array(rowProblem),
  newOrganizations: z.int(),
  examples: z.array(
    vacancySummary
      .pick({
        title: true,
        location: true,
        remote: true,
        type: true,
        salaryMin: true,
        salaryMax: true,
        currency: true,
        salaryPeriod: true,
      })
      .extend({ row: z.int() }),
  ),
  layout: tableLayout,
});
export type VacancyImportReport = z.output<typeof vacancyImportReport>;

export const vacancyImportRoutes = {
  run: route({
    method: 'POST',
    path: '/vacancies/import',
    summary: 'Import a CSV or xlsx table of vacancies, or with `preview` see what that would do',
    access: 'admin',
    query: vacancyImportQuery,
    upload: { maxBytes: VACANCY_IMPORT_LIMITS.maxBytes },
    response: vacancyImportReport,
    ownTransactions: true,
  }),
};
