import { type AnyColumn, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { fileColumn, files } from '../media/media.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const organizations = pgTable(
  'organizations',
  {
    id: idColumn(),
    name: text().notNull(),
    description: text().notNull().default(''),
    logoUrl: fileColumn('logo_id').references(() => files.url, { onDelete: 'set null' }),
    location: text(),
    website: text(),
    verified: boolean().notNull().default(false),
    createdAt: stampColumn(),
  },
  (table) => [index('organizations_logo_id_index').on(table.logoUrl)],
);
export type OrganizationRow = typeof organizations.$inferSelect;

/** Selects an `OrganizationSummary`. */
export const organizationSummaryColumns = {
  id: organizations.id,
  name: organizations.name,
  logoUrl: organizations.logoUrl,
  verified: organizations.verified,
};

export const organizationAdmins = pgTable(
  'organization_admins',
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    createdAt: stampColumn(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.userId] }), index().on(table.userId, table.orgId)],
);

/** The condition that a member administers the organization in `orgId`. */
export function administeredBy(userId: string | Placeholder, orgId: AnyColumn): SQL<boolean> {
  return sql`${orgId} in (select own.org_id from ${organizationAdmins} own where own.user_id = ${userId})`;
}

/** The condition that a member is the last admin of the organization in `orgId`. */
export function administeredOnlyBy(userId: string, orgId: AnyColumn): SQL<boolean> {
  return sql`${administeredBy(userId, orgId)} and not exists (
    select from ${organizationAdmins} other where other.org_id = ${orgId} and other.user_id <> ${userId})`;
}

/** Waiting requests for the Verified mark: an answer deletes the row. */
export const verificationRequests = pgTable(
  'verification_requests',
  {
    orgId: uuid()
      .primaryKey()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    requesterId: memberColumn(),
    note: text().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.createdAt, table.orgId), index().on(table.requesterId)],
);
