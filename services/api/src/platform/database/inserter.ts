import { type Column, getTableColumns, getTableName, SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgCustomColumn, type PgInsertOnConflictDoUpdateConfig, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';

interface Statement {
  execute(values: { rows: string }): Promise<unknown>;
}

function storedValue(column: Column, given: unknown): unknown {
  const value = given === undefined ? (column.defaultFn?.() ?? column.default) : given;
  if (value instanceof SQL) throw new Error(`An Inserter cannot compute the default of ${column.name}.`);
  // The database's JSON refuses half of a character, which text that was cut short can end in.
  if (typeof value === 'string' && !value.isWellFormed()) return value.toWellFormed();
  return value !== null && value !== undefined && column instanceof PgCustomColumn
    ? column.mapToDriverValue(value)
    : value;
}

/**
 * An insert of any number of rows that is built and planned once, for the busiest tables. Building an ordinary one
 * costs more than running it.
 */
export class Inserter<Table extends PgTable> {
  private readonly columns: [key: string, name: string, column: Column][];
  private readonly plain: Statement;
  private readonly returning: Statement;

  constructor(db: Database, table: Table, onConflict?: 'skip' | PgInsertOnConflictDoUpdateConfig<never>) {
    this.columns = Object.entries<Column>(getTableColumns(table)).map(([key, column]) => [
      key,
      column.keyAsName ? toSnakeCase(key) : column.name,
      column,
    ]);
    const names = sql.join(
      this.columns.map(([, name]) => sql.identifier(name)),
      sql`, `,
    );
    const insert = db.orm
      .insert(table as PgTable)
      .select(
        sql`select ${names} from json_populate_recordset(null::${table}, ${sql.placeholder('rows')}::json)`,
      )
      .$dynamic();
    if (onConflict === 'skip') void insert.onConflictDoNothing();
    else if (onConflict) void insert.onConflictDoUpdate(onConflict);
    this.plain = insert.prepare(`insert_${getTableName(table)}`);
    this.returning = insert.returning().prepare(`insert_${getTableName(table)}_returning`);
  }

  async add(rows: Table['$inferInsert'][]): Promise<void> {
    await this.plain.execute(this.values(rows));
  }

  addAndRead(rows: Table['$inferInsert'][]): Promise<Table['$inferSelect'][]> {
    return this.returning.execute(this.values(rows)) as Promise<Table['$inferSelect'][]>;
  }

  private values(rows: Record<string, unknown>[]): { rows: string } {
    const stored = rows.map((row) => {
      const named: Record<string, unknown> = {};
      for (const [key, name, column] of this.columns) named[name] = storedValue(column, row[key]);
      return named;
    });
    return { rows: JSON.stringify(stored) };
  }
}
