import { INVITATION_STATUSES } from '@rung/shared/invitations';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { memberColumn, members } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

export const invitations = pgTable(
  'invitations',
  {
    id: idColumn(),
    vacancyId: uuid()
      .notNull()
      .references(() => vacancies.id),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    userId: memberColumn(),
    senderId: uuid().references(() => members.id, { onDelete: 'set null' }),
    message: text(),
    status: text({ enum: INVITATION_STATUSES }).notNull().default('pending'),
    answeredAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    unique().on(table.userId, table.vacancyId),
    index().on(table.vacancyId, table.createdAt, table.id),
    index().on(table.orgId, table.createdAt),
    index().on(table.senderId),
  ],
);
export type InvitationRow = typeof invitations.$inferSelect;
