import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { organizations } from '../organizations/organizations.tables';
import { stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

/** Open invitations only: an answer deletes the row. */
export const teamInvitations = pgTable(
  'team_invitations',
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    inviterId: memberColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    index().on(table.userId, table.createdAt, table.orgId),
    index().on(table.inviterId),
  ],
);
