import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Log } from '../log';
import { OperatorError } from '../operator-error';
import type { Scheduler } from '../scheduler';
import type { Settings } from '../settings';
import { type Connections, Database } from './database';
import { connectEmbedded } from './embedded/connect-embedded';
import { migrateForwards } from './migrate';

const UPKEEP_SECONDS = 600;

async function connectServer(url: string, log: Log): Promise<Connections> {
  const pool = new pg.Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 5000,
    // Compiling a query costs more than any of ours takes to run.
    options: '-c jit=off -c work_mem=16MB -c timezone=UTC',
  });
  // Without listeners, a connection that drops while idle or mid-transaction would end the process.
  pool.on('error', (error) => log.failure('An idle database connection', error));
  pool.on('connect', (client) => client.on('error', () => undefined));
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot reach the database at ${new URL(url).host}: ${error.message || error.code}`,
    );
  });
  return { pool, close: () => pool.end() };
}

export async function openDatabase(settings: Settings, log: Log, scheduler: Scheduler): Promise<Database> {
  const connections = settings.databaseUrl
    ? await connectServer(settings.databaseUrl, log)
    : await connectEmbedded(settings.scratchDir ? null : join(settings.dataDir, 'database'));
  await migrateForwards(connections.pool).catch(async (error: unknown) => {
    await connections.close();
    throw error;
  });

  const db = new Database(connections, log);
  if (!settings.databaseUrl) {
    // The embedded database has no background processes to do this.
    scheduler.every(UPKEEP_SECONDS, 'Database upkeep', async () => {
      await db.rows(sql`vacuum analyze`);
      await db.rows(sql`checkpoint`);
    });
  }
  return db;
}
