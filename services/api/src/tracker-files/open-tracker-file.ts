import { readFile } from 'node:fs/promises';
import { basename } from 'node:path/posix';
import { TRACKER_FILE_LIMITS } from '@rung/shared/opportunities';
import type { TableChoices } from '@rung/shared/tables';
import { fileTypeFromBuffer } from 'file-type';
import { readTable, type Table, unzipChosen } from '../tables';
import { TRACKER_COLUMNS, type TrackerField } from './tracker-columns';

export interface TrackerTable {
  table: Table<TrackerField>;
  /** Its name, when it is one of the files in LinkedIn's archive. */
  file: string | null;
  isLinkedIn: boolean;
}

const RULES = { columns: TRACKER_COLUMNS, ...TRACKER_FILE_LIMITS };
const LINKEDIN_FILE = /(^|\/)(Job Applications|Saved Jobs)(_\d+)?\.csv$/i;
const LINKEDIN_DATES = { dateOrder: 'month-first' } as const;

function hasLinkedInHeader(table: Table<TrackerField>): boolean {
  const names = table.layout.columns.map(({ name }) => name.toLowerCase());
  return (
    names.includes('job url') &&
    (names.includes('resume name') || (names.includes('saved date') && !table.has('status')))
  );
}

/** The tables in an upload. Of LinkedIn's archive, only the applications and then the saved jobs are read. */
export async function openTrackerFile(path: string, choices: TableChoices): Promise<TrackerTable[]> {
  const bytes = await readFile(path);
  const isArchive = (await fileTypeFromBuffer(bytes))?.ext === 'zip';
  const parts = isArchive
    ? Object.entries(unzipChosen(bytes, (name) => LINKEDIN_FILE.test(name), RULES.maxBytes))
    : [];
  if (parts.length > 0) {
    const tables = parts.map(async ([name, part]) => ({
      table: await readTable(part, RULES, LINKEDIN_DATES),
      file: basename(name),
      isLinkedIn: true,
    }));
    return (await Promise.all(tables)).sort(
      (a, b) => Number(b.table.has('appliedAt')) - Number(a.table.has('appliedAt')),
    );
  }
  const table = await readTable(bytes, RULES, choices);
  return hasLinkedInHeader(table)
    ? [
        {
          table: await readTable(bytes, RULES, {
            ...choices,
            dateOrder: choices.dateOrder ?? LINKEDIN_DATES.dateOrder,
          }),
          file: null,
          isLinkedIn: true,
        },
      ]
    : [{ table, file: null, isLinkedIn: false }];
}
