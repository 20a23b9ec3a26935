import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { knownMigrations } from '../platform/database/migrate';
import { type Manifest, ROWS_AT_A_TIME, storedColumns } from './backup-format';

/** The database's own words for a failed query, without the query and its rows. */
export function reasonOf(error: Error): string {
  return (error.cause instanceof Error ? error.cause : error).message;
}

async function runAll(db: Database, statements: string[]): Promise<void> {
  for (const statement of statements) await db.rows(sql.raw(statement));
}

async function generated(db: Database, query: SQL): Promise<string[]> {
  return (await db.rows<{ statement: string }>(query)).map(({ statement }) => statement);
}

async function loadTable(db: Database, name: string, columns: SQL, path: string): Promise<number> {
  const table = sql.identifier(name);
  const insert = (lines: string[]): Promise<unknown> =>
    db.rows(sql`insert into ${table} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${table}, ${`[${lines.join(',')}]`}::json)`);
  const batch: string[] = [];
  let count = 0;
  for await (const line of (await open(path)).readLines()) {
    if (line.trim() === '') continue;
    count++;
    if (batch.push(line) === ROWS_AT_A_TIME) await insert(batch.splice(0));
  }
  await insert(batch);
  return count;
}

/**
 * Replaces the database with a backup's: it builds the schema as it was then, loads the rows, and migrates to today.
 * Run it in a transaction, and a failure at any point changes nothing.
 */
export async function loadTables(db: Database, contents: Manifest, folder: string): Promise<void> {
  const migrations = knownMigrations().map((migration) => migration.sql);
  const drops = sql`select format('drop table %I cascade', tablename) as statement from pg_tables where schemaname = current_schema()`;
  await runAll(db, [...(await generated(db, drops)), ...migrations.slice(0, contents.migrations).flat()]);

  // Foreign keys are set aside, so that tables load in any order, and putting them back checks every reference.
  const keys = sql`from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`;
  const putBack = await generated(
    db,
    sql`select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as statement ${keys}`,
  );
  await runAll(
    db,
    await generated(
      db,
      sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as statement ${keys}`,
    ),
  );

  for (const [name, columns] of await storedColumns(db)) {
    const count = await loadTable(db, name, columns, join(folder, 'tables', `${name}.jsonl`)).catch(
      (error: Error) => {
        throw new Error(`In the table ${name}: ${reasonOf(error)}`);
      },
    );
    if (count !== contents.tables[name]) throw new Error(`The table ${name} is incomplete`);
  }

  const advanceCounters = await generated(
    db,
    sql`select format('select setval(%L, max(%I)) from %I', counter, column_name, table_name) as statement
      from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) counter
      where table_schema = current_schema() and counter is not null`,
  );
  await runAll(db, [
    ...putBack,
    ...advanceCounters,
    ...migrations.slice(contents.migrations).flat(),
    'analyze',
  ]);
}
