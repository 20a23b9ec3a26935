import { desc, getTableName, inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import type { EntriesTable } from './search-index.tables';

/** Up to this many matches are sorted. When there are more, they are dense enough to find by walking back in time. */
const MAX_SORTED = 1000;
const MAX_COUNTED = 200;

// Always true, and priced high by the planner. Long vectors are stored out of line, where it does not see their
// cost, so without this it would read every one of a few thousand rather than use the GIN index.
const costlyToScan = sql`to_tsvector('simple', left(id::text, 0)) is not null`;

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export interface Entry {
  id: string;
  listedAt: Date;
}

export interface Bounds {
  /** The entry that the previous page ended with. */
  after?: Entry;
  listedSince?: Date;
  minAmount?: number;
}

/** The statements for one table of entries. Each is prepared, and written so that it has only one sensible plan. */
export class EntryQueries {
  private readonly newestOfAll;
  private readonly newestMatching;
  private readonly countsOfMatches;

  constructor(
    private readonly db: Database,
    private readonly table: EntriesTable,
  ) {
    const name = getTableName(table);
    const entry = { id: sql<string>`id`, listedAt: sql`listed_at`.mapWith(table.listedAt) };
    const query = sql`${sql.placeholder('query')}::tsquery`;
    const inBounds = sql`(listed_at, id) < (${sql.placeholder('time')}::timestamptz, ${sql.placeholder('id')}::uuid)
      and listed_at >= ${sql.placeholder('since')} and amount >= ${sql.placeholder('minAmount')}`;
    const newest = (source: SQL | EntriesTable, condition: SQL): SQL =>
      sql`(select id, listed_at from ${source} where ${condition} and ${inBounds}
        order by listed_at desc, id desc limit (select ${sql.placeholder('limit')}::int))`;
    const maxSorted = sql.raw(String(MAX_SORTED));

    this.newestOfAll = db.orm
      .select(entry)
      .from(sql`${newest(table, sql`true`)} found`)
      .prepare(`${name}_newest`);

    // The sub-select hides the query from the planner, which then expects few rows and takes the GIN index;
    // ts_match_vq is `@@` as a function, for which it never can.
    this.newestMatching = db.orm
      .select(entry)
      .from(
        sql`(with some_matches as materialized (
            select id, listed_at, amount from ${table}
            where lexemes @@ (select ${query}) and ${costlyToScan} limit ${maxSorted})
          ${newest(sql`some_matches`, sql`(select count(*) from some_matches) < ${maxSorted}`)}
          union all
          ${newest(table, sql`(select count(*) from some_matches) = ${maxSorted} and ts_match_vq(lexemes, ${query})`)}
        ) found`,
      )
      .orderBy(desc(sql`listed_at`), desc(sql`id`))
      .prepare(`${name}_matching`);

    this.countsOfMatches = db.orm
      .select({
        count: sql<number>`(select count(*)::int from (
          select from ${table} where lexemes @@ query and ${costlyToScan}
          limit ${sql.raw(String(MAX_COUNTED))}) counted)`,
      })
      .from(sql`unnest(${sql.placeholder('queries')}::tsquery[]) with ordinality asked(query, place)`)
      .orderBy(sql`place`)
      .prepare(`${name}_counts`);
  }

  /** The newest entries that match a tsquery, or of all when it is null. */
  newest(query: string | null, limit: number, { after, listedSince, minAmount }: Bounds): Promise<Entry[]> {
    return (query === null ? this.newestOfAll : this.newestMatching).execute({
      query,
      limit,
      time: after?.listedAt ?? 'infinity',
      id: after?.id ?? LAST_ID,
      since: listedSince ?? '-infinity',
      minAmount: minAmount ?? 0,
    });
  }

  /** How many entries match each tsquery, counted only far enough to tell rare from common. */
  async counts(queries: string[]): Promise<number[]> {
    if (queries.length === 0) return [];
    return (await this.countsOfMatches.execute({ queries })).map(({ count }) => count);
  }

  async put(entries: EntriesTable['$inferInsert'][]): Promise<void> {
    await this.db.orm
      .insert(this.table)
      .values(entries)
      .onConflictDoUpdate({
        target: this.table.id,
        set: {
          listedAt: sql`excluded.listed_at`,
          amount: sql`excluded.amount`,
          lexemes: sql`excluded.lexemes`,
        },
      });
  }

  async remove(ids: string[]): Promise<void> {
    await this.db.orm.delete(this.table).where(inArray(this.table.id, ids));
  }
}
