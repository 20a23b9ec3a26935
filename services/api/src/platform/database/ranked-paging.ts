import type { Page, PageQuery } from '@rung/shared/core';
import { z } from 'zod';
import { cutPage, readCursor } from './paging';

const depth = z.int().min(0).max(100_000);

/** Pages a ranked list by position. `read` gives up to `limit` rows, after skipping `offset`. */
export async function pageByRank<Row>(
  query: PageQuery,
  read: (offset: number, limit: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const offset = query.cursor ? readCursor(query.cursor, depth) : 0;
  return cutPage(await read(offset, query.limit + 1), query, () => offset + query.limit);
}
