import { AsyncLocalStorage } from 'node:async_hooks';
import { type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Log } from '../log';
import { UnitOfWork } from './unit-of-work';

const CASING = { casing: 'snake_case' } as const;
const dialect = new PgDialect(CASING);

export interface Connections {
  pool: pg.Pool;
  close(): Promise<void>;
}

export class Database {
  private readonly context = new AsyncLocalStorage<UnitOfWork>();
  /** Its queries, prepared ones too, join the caller's transaction when there is one. */
  readonly orm: Omit<NodePgDatabase, 'transaction'>;

  constructor(
    private readonly connections: Connections,
    private readonly log: Log,
  ) {
    const query = (config: pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> =>
      this.current?.query(config, values) ?? connections.pool.query(config, values);
    this.orm = drizzle({ query } as pg.Client, CASING);
  }

  /** Raw SQL. Cast counts to int; instants come back as text. */
  async rows<Row>(statement: SQL): Promise<Row[]> {
    return (await this.orm.execute(statement)).rows as Row[];
  }

  /** As `rows`, for a statement with placeholders that is built once and planned once on each connection. */
  prepare<Row>(name: string, statement: SQL): (values: Record<string, unknown>) => Promise<Row[]> {
    const query = this.orm._.session.prepareQuery(dialect.sqlToQuery(statement), undefined, name, false);
    return async (values) => ((await query.execute(values)) as pg.QueryResult).rows as Row[];
  }

  /** Runs `work` in one transaction, or as part of the one that is already open. */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.current) return work();
    const unit = new UnitOfWork(this.connections.pool);
    // Awaited inside the context, because Drizzle only sends a query once it is awaited.
    const result = await this.context
      .run(unit, async () => await work())
      .catch(async (error: unknown) => {
        await unit.rollBack();
        throw error;
      });
    await unit.commit();
    await Promise.all(unit.afterCommit.map((effect) => this.attempt(effect)));
    return result;
  }

  /** Makes transactions that name the same thing take turns, from here until they end. */
  async lock(name: string): Promise<void> {
    await this.rows(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
  }

  /** Delays an effect outside the database until the transaction commits, and drops it if that never happens. */
  afterCommit(effect: () => unknown): void {
    if (this.current) this.current.afterCommit.push(effect);
    else void this.attempt(effect);
  }

  close(): Promise<void> {
    return this.connections.close();
  }

  private get current(): UnitOfWork | undefined {
    const unit = this.context.getStore();
    return unit?.ended ? undefined : unit;
  }

  private async attempt(effect: () => unknown): Promise<void> {
    try {
      await effect();
    } catch (error) {
      this.log.failure('An effect after commit', error);
    }
  }
}
