import { and, getTableName, gt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import type { Database } from '../../platform/database/database';
import { onlyRow } from '../../platform/database/only-row';
import { type Posted, Postings } from './postings';

const BATCH = 1000;

type MirroredTable = PgTable & { postings: PgColumn; writtenIn: PgColumn };

/**
 * This node's copy of one table's postings. It takes in what has been committed since it last looked, so it is as
 * fresh as a query would be. Deleted rows linger until `tidy`: check what it finds against the table.
 */
export class Mirror {
  private postings = new Postings();
  /** The database's snapshot when it last looked, which tells the transactions that it has seen from the rest. */
  private seen: string | undefined;
  private readonly inTurn = pLimit(1);
  private readonly news;

  constructor(
    private readonly db: Database,
    private readonly table: MirroredTable,
    private readonly key: PgColumn,
  ) {
    this.news = db.prepare<{ snapshot: string; found: true | null }>(
      `${getTableName(table)}_news`,
      sql`select pg_current_snapshot()::text as snapshot, (select true from ${table}
        where ${this.writtenSince(sql`${sql.placeholder('seen')}`)} order by written_in desc limit 1) as found`,
    );
  }

  /** Never call it inside a transaction, whose own writes it would take for committed. */
  current(): Promise<Postings> {
    return this.inTurn(async () => {
      const { snapshot, found } = onlyRow(await this.news({ seen: this.seen ?? null }));
      if (!this.seen || found) await this.read(this.seen ? this.writtenSince(sql`${this.seen}`) : undefined);
      this.seen = snapshot;
      return this.postings;
    });
  }

  /** Forgets deleted rows, and starts afresh once most of its slots are waste. */
  async tidy(): Promise<void> {
    await this.inTurn(async () => {
      if (!this.seen) return;
      const { keys } = onlyRow(
        await this.db.rows<{ keys: number[] | null }>(
          sql`select json_agg(${this.key}) as keys from ${this.table}`,
        ),
      );
      const live = new Set(keys);
      this.postings.drop((key) => !live.has(key));
      if (this.postings.dropped > live.size) [this.postings, this.seen] = [new Postings(), undefined];
    });
    await this.current();
  }

  // The upper bound leaves out rows that were restored from a database whose transactions had counted further.
  private writtenSince(snapshot: SQL): SQL {
    return sql`written_in >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
      and written_in < pg_snapshot_xmax(pg_current_snapshot())
      and not pg_visible_in_snapshot(written_in, ${snapshot}::pg_snapshot)`;
  }

  private async read(which: SQL | undefined): Promise<void> {
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows = (await this.db.orm
        .select({ key: this.key, postings: this.table.postings })
        .from(this.table)
        .where(and(which, gt(this.key, after)))
        .orderBy(this.key)
        .limit(BATCH)) as Posted[];
      this.postings.put(rows);
      after = rows[BATCH - 1]?.key;
    }
  }
}
