import { type AnyColumn, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: memberColumn(),
    blockedId: memberColumn(),
    createdAt: stampColumn(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

/** A moderator's block, which holds for everyone. */
export const suspensions = pgTable('suspensions', {
  userId: memberColumn().primaryKey(),
  createdAt: stampColumn(),
});

/** The condition that the member in `otherId` is not suspended, and that neither has blocked the other. */
export function notBlocked(userId: string | SQLWrapper, otherId: AnyColumn | SQL): SQL<boolean> {
  return sql`${otherId} not in (
    select blocked_id from ${blocks} where blocker_id = ${userId}
    union all select blocker_id from ${blocks} where blocked_id = ${userId}
    union all select user_id from ${suspensions})`;
}
