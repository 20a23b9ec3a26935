import type pg from 'pg';

/**
 * One transaction. It takes a connection only at its first query, so slow work before that, such as
 * resizing a photo, holds nothing: the embedded database has only one connection to give.
 */
export class UnitOfWork {
  private connection: Promise<pg.PoolClient> | undefined;
  private lastQuery: Promise<unknown> = Promise.resolve();
  readonly afterCommit: (() => unknown)[] = [];
  ended = false;

  constructor(private readonly pool: pg.Pool) {}

  query(config: pg.QueryConfig | string, values?: unknown[]): Promise<pg.QueryResult> {
    const connection = (this.connection ??= this.begin());
    // A connection runs one query at a time, whatever its callers start together.
    const result = this.lastQuery.then(async () => (await connection).query(config, values));
    this.lastQuery = result.catch(() => undefined);
    return result;
  }

  async commit(): Promise<void> {
    const outcome = await this.end('COMMIT');
    // After a failed statement whose error was swallowed, PostgreSQL answers COMMIT by rolling back.
    if (outcome?.command === 'ROLLBACK') throw new Error('The transaction had already failed.');
  }

  async rollBack(): Promise<void> {
    // If the connection is gone, so is the transaction.
    await this.end('ROLLBACK').catch(() => undefined);
  }

  private async begin(): Promise<pg.PoolClient> {
    const client = await this.pool.connect();
    await client.query('BEGIN').catch((error: Error) => {
      client.release(error);
      throw error;
    });
    return client;
  }

  private async end(statement: 'COMMIT' | 'ROLLBACK'): Promise<pg.QueryResult | undefined> {
    this.ended = true;
    if (!this.connection) return undefined;
    const client = await this.connection;
    return this.query(statement).finally(() => client.release());
  }
}
