import { INTERVIEW_STATUSES, OFFER_STATUSES, OPPORTUNITY_STATUSES } from '@rung/shared/opportunities';
import { PAY_PERIODS } from '@rung/shared/vacancies';
import { type NotNull, sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { applications } from '../applications/applications.tables';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

/** A job that a member pursues. It is theirs alone: no employer's query may read it. */
export const opportunities = pgTable(
  'opportunities',
  {
    id: idColumn(),
    userId: memberColumn(),
    /** Null for an outside job. */
    vacancyId: uuid().references(() => vacancies.id, { onDelete: 'cascade' }),
    /** The latest application for the vacancy. */
    applicationId: uuid().references(() => applications.id, { onDelete: 'cascade' }),
    /** Always that of the latest move. */
    status: text({ enum: OPPORTUNITY_STATUSES }).notNull().default('saved'),
    /** Whether the vacancy's Save button is on. */
    saved: boolean().notNull().default(false),
    invitedAt: instantColumn(),
    title: text().notNull(),
    organization: text().notNull(),
    location: text(),
    url: text(),
    source: text(),
    fieldName: text(),
    salaryMin: doublePrecision(),
    salaryMax: doublePrecision(),
    currency: text(),
    salaryPeriod: text({ enum: PAY_PERIODS }).notNull().default('year'),
    description: text(),
    notes: text(),
    tags: text().array().notNull().default([]),
    starred: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
    /** How far an imported job had come, since a file gives its stage without the dates. */
    importedReply: boolean().notNull().default(false),
    importedInterview: boolean().notNull().default(false),
    importedOffer: boolean().notNull().default(false),
    appliedAt: instantColumn(),
    followedUpAt: instantColumn(),
    movedAt: stampColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    unique().on(table.userId, table.vacancyId),
    index().on(table.userId, table.movedAt, table.id),
    index().on(table.vacancyId),
    index().on(table.applicationId),
  ],
);
export type OpportunityRow = typeof opportunities.$inferSelect;
export type NewOpportunity = typeof opportunities.$inferInsert;

function opportunityColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => opportunities.id, { onDelete: 'cascade' });
}

/** Both are set when the employer made the record. On a member's private one they are null. */
const employerColumns = (): Record<'applicationId' | 'orgId', PgUUIDBuilderInitial<''>> => ({
  applicationId: uuid().references(() => applications.id, { onDelete: 'cascade' }),
  orgId: uuid().references(() => organizations.id),
});

export const interviews = pgTable(
  'interviews',
  {
    id: idColumn(),
    opportunityId: opportunityColumn(),
    ...employerColumns(),
    status: text({ enum: INTERVIEW_STATUSES }).notNull(),
    /** The times on offer, as ISO instants, earliest first. */
    slots: text().array().notNull().default([]),
    /** Null until a time is agreed. */
    startsAt: instantColumn(),
    minutes: integer().notNull(),
    place: text(),
    note: text(),
    /** Rises with each change, so that a calendar replaces the event that it has. */
    revision: integer().notNull().default(0),
    remindAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.opportunityId),
    index().on(table.applicationId),
    index().on(table.orgId, table.startsAt),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);
export type InterviewRow = typeof interviews.$inferSelect;

export const offers = pgTable(
  'offers',
  {
    id: idColumn(),
    opportunityId: opportunityColumn(),
    ...employerColumns(),
    status: text({ enum: OFFER_STATUSES }).notNull().default('open'),
    amount: doublePrecision().notNull(),
    currency: text().notNull(),
    period: text({ enum: PAY_PERIODS }).notNull(),
    startDate: text(),
    deadline: instantColumn(),
    note: text(),
    /** Rises with each change of terms, so that nobody accepts terms that they have not seen. */
    revision: integer().notNull().default(0),
    remindAt: instantColumn(),
    closedAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.opportunityId),
    index().on(table.applicationId),
    index().on(table.orgId, table.status),
    uniqueIndex('offers_one_standing_index')
      .on(table.applicationId)
      .where(sql`${table.status} in ('open', 'accepted')`),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);
export type OfferRow = typeof offers.$inferSelect;

/** A move that an interview or an offer caused goes when that does. */
export const opportunityMoves = pgTable(
  'opportunity_moves',
  {
    id: idColumn(),
    opportunityId: opportunityColumn(),
    status: text({ enum: OPPORTUNITY_STATUSES }).notNull(),
    interviewId: uuid().references(() => interviews.id, { onDelete: 'cascade' }),
    offerId: uuid().references(() => offers.id, { onDelete: 'cascade' }),
    /** False for the status that a job came with, and for the moves of an application here. */
    undoable: boolean().notNull().default(false),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.opportunityId, table.createdAt),
    index().on(table.interviewId),
    index().on(table.offerId),
  ],
);
export type OpportunityMoveRow = typeof opportunityMoves.$inferSelect;

export const opportunityTasks = pgTable(
  'opportunity_tasks',
  {
    id: idColumn(),
    opportunityId: opportunityColumn(),
    title: text().notNull(),
    dueAt: instantColumn(),
    done: boolean().notNull().default(false),
    remindAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.opportunityId),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
  ],
);
export type TaskRow = typeof opportunityTasks.$inferSelect;

export const opportunityContacts = pgTable(
  'opportunity_contacts',
  {
    id: idColumn(),
    opportunityId: opportunityColumn(),
    name: text().notNull(),
    role: text(),
    email: text(),
    phone: text(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.opportunityId)],
);
export type OwnContactRow = typeof opportunityContacts.$inferSelect;

export const weeklyGoals = pgTable('weekly_goals', {
  userId: memberColumn().primaryKey(),
  weeklyGoal: integer().notNull(),
});
