import { z } from 'zod';
import { queryFlag, route } from '../core';
import { rowProblem, tableChoices, tableLayout } from '../tables';
import { readersTimeZone } from './insights';
import { MAX_OPPORTUNITIES, opportunityStatus } from './opportunities';
import { OPPORTUNITY_STATUS_LABELS, OPPORTUNITY_STATUSES } from './statuses';

export const TRACKER_FILE_LIMITS = { maxBytes: 10 * 2 ** 20, maxRows: MAX_OPPORTUNITIES };

/** What a file's stage can mean: a status, or shortlisted with an interview or an offer. */
export const IMPORT_STAGES = [...OPPORTUNITY_STATUSES, 'interviewed', 'offered', 'archived'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export const IMPORT_STAGE_LABELS: Record<ImportStage, string> = {
  ...OPPORTUNITY_STATUS_LABELS,
  interviewed: 'Interviewed',
  offered: 'Offer received',
  archived: 'Archived',
};

const stageMapping = z
  .string()
  .max(300)
  .regex(
    new RegExp(`^(${IMPORT_STAGES.join('|')})=`),
    'Write a mapping as STAGE=NAME, such as rejected=Ghosted.',
  );

export const trackerImportQuery = tableChoices.extend({
  preview: queryFlag.default(false),
  /** `STAGE=NAME` says which of our stages a name in the file means. */
  stage: z.union([stageMapping.transform((one) => [one]), z.array(stageMapping).max(100)]).default([]),
  timeZone: readersTimeZone,
});
export type TrackerImportQuery = z.output<typeof trackerImportQuery>;

/** `file` names the part of an archive that the row is in. */
const remark = rowProblem.extend({ file: z.string().nullable() });
export type ImportRemark = z.output<typeof remark>;

export const trackerImport = z.object({
  created: z.int(),
  skipped: z.int(),
  /** Why each skipped row was left out. */
  problems: z.array(remark),
  /** Rows that go in with a value moved to their notes, because it could not be read. */
  warnings: z.array(remark),
  /** Null for LinkedIn's archive, whose columns are known. */
  layout: tableLayout.nullable(),
  /** Each stage that the file names, and what it is taken for; null until someone says. */
  stages: z.array(z.object({ name: z.string(), rows: z.int(), stage: z.enum(IMPORT_STAGES).nullable() })),
  /** The first jobs, as they would be added. */
  sample: z.array(
    z.object({
      title: z.string(),
      organization: z.string(),
      status: opportunityStatus,
      appliedOn: z.string().nullable(),
    }),
  ),
});
export type TrackerImport = z.output<typeof trackerImport>;

export const trackerFileRoutes = {
  import: route({
    method: 'POST',
    path: '/opportunities/import',
    summary:
      "Import a CSV, a workbook or LinkedIn's archive as outside jobs. With `preview`, nothing is saved",
    access: 'member',
    query: trackerImportQuery,
    upload: { maxBytes: TRACKER_FILE_LIMITS.maxBytes },
    response: trackerImport,
  }),
  export: route({
    method: 'GET',
    path: '/opportunities/export.csv',
    summary: 'Everything that you track, as CSV that imports back unchanged',
    access: 'member',
    query: z.object({ timeZone: readersTimeZone }),
    response: 'file',
  }),
};
