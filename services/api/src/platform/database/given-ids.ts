import { type SQL, sql } from 'drizzle-orm';

/** A prepared query's array of ids. They pass through a sub-select so that one plan serves every call. */
export function givenIds(placeholder = 'ids'): SQL {
  return sql`array(select unnest(${sql.placeholder(placeholder)}::uuid[]))`;
}
