import { MAIL_KINDS } from '@rung/shared/mail';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const mailChoices = pgTable('mail_choices', {
  userId: memberColumn().primaryKey(),
  confirmedAt: instantColumn(),
  muted: text({ enum: MAIL_KINDS }).array().notNull().default([]),
});
export type MailChoices = Omit<typeof mailChoices.$inferSelect, 'userId'>;

/** Email that has yet to reach the mail server. It commits with the change that it tells of. */
export const waitingMail = pgTable(
  'waiting_mail',
  {
    id: idColumn(),
    userId: memberColumn(),
    /** Null for mail about the account itself, which cannot be turned off. */
    kind: text({ enum: MAIL_KINDS }),
    subject: text().notNull(),
    body: text().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: stampColumn(),
  },
  (table) => [index().on(table.dueAt), index().on(table.userId)],
);
export type WaitingMail = typeof waitingMail.$inferSelect;
