import { tz } from '@date-fns/tz';
import {
  type ContactInput,
  contactInput,
  type InterviewInput,
  interviewInput,
  MAX_RECORDS_EACH,
  type TaskInput,
  taskInput,
} from '@rung/shared/opportunities';
import { format } from 'date-fns';
import Papa from 'papaparse';
import type { z } from 'zod';

// A job's tasks, contacts and interviews each fill one cell, with a line for each record: `Call Dana | Done`.

const DIALECT = { delimiter: ' | ', newline: '\n' } as const;
const [DONE, TO_DO] = ['Done', 'To do'];

type Part = string | null | undefined;
/** As the database's JSON gives it. */
export type Stored<Input> = { [Key in keyof Input]: Date extends Input[Key] ? string | null : Input[Key] };

/** The member's own time, with the offset that makes it the same instant for any reader. */
export function writeTime(instant: Part, timeZone: string): string | null {
  return instant ? format(instant, 'yyyy-MM-dd HH:mm xxx', { in: tz(timeZone) }) : null;
}

/** The ISO instant of a time that `writeTime` wrote. Any other text comes back as it is. */
export function readTime(written: Part): Part {
  return written?.replace(/^(\S+) (\d\d:\d\d) (\S+)$/, '$1T$2:00$3');
}

class RecordCell<Input> {
  constructor(
    private readonly input: z.ZodType<Input>,
    private readonly toParts: (record: Stored<Input>, timeZone: string) => Part[],
    private readonly fromParts: (parts: Part[]) => Record<keyof Input, unknown>,
  ) {}

  write(records: Stored<Input>[], timeZone: string): string {
    const lines = records
      .map((record) => this.toParts(record, timeZone))
      .map((parts) => parts.slice(0, parts.findLastIndex(Boolean) + 1));
    return Papa.unparse(lines, { ...DIALECT, quotes: (part: string) => part.includes('|') });
  }

  /** Undefined when any line is not a record. */
  read(cell: string): Input[] | undefined {
    const { data, errors } = Papa.parse<string[]>(cell, { ...DIALECT, skipEmptyLines: true });
    const records = data.map(this.fromParts);
    const isWhole = records.every((record, at) => Object.keys(record).length >= (data[at]?.length ?? 0));
    if (errors.length > 0 || !isWhole) return undefined;
    return this.input.array().max(MAX_RECORDS_EACH).safeParse(records).data;
  }
}

export const TASKS = new RecordCell<TaskInput>(
  taskInput,
  ({ title, done, dueAt }, timeZone) => [title, done ? DONE : TO_DO, writeTime(dueAt, timeZone)],
  ([title, state = TO_DO, dueAt]) => ({
    title,
    done: state === DONE || (state === TO_DO ? false : state),
    dueAt: readTime(dueAt),
  }),
);

export const CONTACTS = new RecordCell<ContactInput>(
  contactInput,
  ({ name, role, email, phone }) => [name, role, email, phone],
  ([name, role, email, phone]) => ({ name, role, email, phone }),
);

export const INTERVIEWS = new RecordCell<InterviewInput>(
  interviewInput,
  ({ startsAt, minutes, place, note }, timeZone) => [
    writeTime(startsAt, timeZone),
    `${minutes} minutes`,
    place,
    note,
  ],
  ([startsAt, length, place, note]) => ({
    startsAt: readTime(startsAt),
    minutes: length ? parseInt(length) : undefined,
    place,
    note,
  }),
);
