import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import { OperatorError } from '../operator-error';

const MIGRATION_LOCK = 0x72756e67;
const source = { migrationsFolder: MIGRATIONS_DIR };

export const NEWER_DATA = 'This data was written by a newer release of Rung. Upgrade Rung to open it.';

export function knownMigrations(): MigrationMeta[] {
  return readMigrationFiles(source);
}

/** Most often the database's user may not create tables, or an extension is not installed. */
function explainRefusal(error: Error): never {
  if (!(error.cause instanceof pg.DatabaseError)) throw error;
  throw new OperatorError(`Cannot bring the database up to date: ${error.cause.message}.`);
}

/** Applies what is missing, one node at a time, and refuses data that a later release wrote. */
export async function migrateForwards(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), source).catch(explainRefusal);
    const applied = await client.query('select 1 from drizzle.__drizzle_migrations');
    if (applied.rows.length > knownMigrations().length) throw new OperatorError(NEWER_DATA);
  } finally {
    await client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK]).finally(() => client.release());
  }
}
