import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

/** A row's new `order`: its place among `ids`, or its old place after all of them. */
export function placeAmong(ids: string[], row: { id: AnyColumn; order: AnyColumn }): SQL<number> {
  return sql`coalesce(array_position(${sql.param(ids)}::uuid[], ${row.id}) - 1, ${row.order} + ${ids.length})`;
}

export function nextPlace(rows: { order: number }[]): number {
  return Math.max(-1, ...rows.map(({ order }) => order)) + 1;
}
