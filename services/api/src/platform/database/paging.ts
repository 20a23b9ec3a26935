import { type Page, type PageQuery, recordId } from '@rung/shared/core';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../http/refusals';

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'This list has changed. Load it again from the top.');
  }
}

/** Makes a page of rows that were read with a limit of `limit + 1`; the spare row shows that there are more. */
export function cutPage<Row>(
  rows: Row[],
  { limit }: PageQuery,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : writeCursor(positionOf(last)) };
}

const timePosition = z.tuple([z.iso.datetime().regex(/^[12]/), recordId]);

/** Pages by an instant and then an id, so that new rows cause no repeats or gaps. */
export class TimeOrder {
  readonly columns: SQL[];

  constructor(
    private readonly time: SQLWrapper,
    private readonly id: SQLWrapper,
    private readonly direction: 'newest' | 'oldest' = 'newest',
  ) {
    this.columns = [time, id].map((column) => (direction === 'newest' ? desc(column) : asc(column)));
  }

  after({ cursor }: PageQuery): SQL | undefined {
    if (!cursor) return undefined;
    const [time, id] = readCursor(cursor, timePosition);
    const beyond = sql.raw(this.direction === 'newest' ? '<' : '>');
    return sql`(${this.time}, ${this.id}) ${beyond} (${time}::timestamptz, ${id}::uuid)`;
  }
}

/** The cursor position for the usual `TimeOrder`. */
export function creationOf(row: { createdAt: Date; id: string }): [Date, string] {
  return [row.createdAt, row.id];
}
