import { type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { storageKey } from '../media/media.service';
import { fileUrlOf } from '../media/media.tables';
import type { Database } from '../platform/database/database';

// A backup is a gzipped tar of manifest.json, tables/<name>.jsonl with a JSON object per row, and files/<key>.
// It holds no SQL and no pages, so it loads into either kind of database and into later releases.

export const MANIFEST = 'manifest.json';
export const ROWS_AT_A_TIME = 500;

export const manifest = z.object({
  format: z.literal(1),
  /** How many migrations had been applied. */
  migrations: z.int().positive(),
  /** The number of rows in each table. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
});
export type Manifest = z.output<typeof manifest>;

/** Every table, with the list of the columns that are stored and not computed. */
export async function storedColumns(db: Database): Promise<Map<string, SQL>> {
  const tables = await db.rows<{ name: string; columns: string[] }>(sql`
    select table_name as name, array_agg(column_name::text order by ordinal_position) as columns
    from information_schema.columns where table_schema = current_schema() and is_generated = 'NEVER'
    group by table_name order by table_name`);
  const listed = (columns: string[]): SQL =>
    sql.join(
      columns.map((column) => sql.identifier(column)),
      sql`, `,
    );
  return new Map(tables.map(({ name, columns }) => [name, listed(columns)]));
}

/** The key of everything that the file store should hold. */
export async function storedKeys(db: Database): Promise<string[]> {
  const files = await db.rows<{ id: string; type: string }>(sql`select id, type from files`);
  return files.flatMap(({ id, type }) =>
    [false, ...(type === 'photo' ? [true] : [])].map((thumbnail) => storageKey(fileUrlOf(id), thumbnail)),
  );
}
