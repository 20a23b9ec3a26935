import { OPPORTUNITY_STATUS_LABELS } from '@rung/shared/opportunities';
import { writeCsv } from '../tables';
import { CONTACTS, INTERVIEWS, TASKS, writeTime } from './record-cells';
import { TRACKER_COLUMNS } from './tracker-columns';
import type { ExportRow } from './tracker-files.queries';

const FIELDS = Object.keys(TRACKER_COLUMNS).filter((field) => field !== 'pay') as (keyof ExportRow)[];

export function writeTracker(rows: ExportRow[], timeZone: string): string {
  return writeCsv(
    FIELDS.map((field) => TRACKER_COLUMNS[field].label),
    rows.map((row) => {
      const cells = {
        ...row,
        status: OPPORTUNITY_STATUS_LABELS[row.status],
        tasks: TASKS.write(row.tasks, timeZone),
        contacts: CONTACTS.write(row.contacts, timeZone),
        interviews: INTERVIEWS.write(row.interviews, timeZone),
        offerDeadline: writeTime(row.offerDeadline, timeZone),
      };
      return FIELDS.map((field) => cells[field]).map((value) =>
        typeof value === 'boolean' ? (value ? 'Yes' : null) : value,
      );
    }),
  );
}
