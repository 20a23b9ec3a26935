import { Injectable } from '@nestjs/common';
import type { OrganizationSummary } from '@rung/shared/organizations';
import { and, eq, inArray, sql } from 'drizzle-orm';
import {
  administeredBy,
  organizations,
  organizationSummaryColumns,
} from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { entries } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';
import type { AdministeredOrganization } from './employer-view';
import { type PreferenceRow, preferences } from './preferences.tables';

@Injectable()
export class PreferenceQueries {
  constructor(private readonly db: Database) {}

  async of(userId: string): Promise<PreferenceRow | undefined> {
    const [row] = await this.db.orm.select().from(preferences).where(eq(preferences.userId, userId));
    return row;
  }

  /** Makes a change of preferences and a profile edit take turns, so that no workplace is missed. */
  lock(userId: string): Promise<void> {
    return this.db.lock(`preferences ${userId}`);
  }

  async save(userId: string, changes: Partial<PreferenceRow>): Promise<void> {
    await this.db.orm
      .insert(preferences)
      .values({ ...changes, userId })
      .onConflictDoUpdate({ target: preferences.userId, set: changes });
  }

  /** The experience entries that have not ended. An end of `2027` lasts until that year is over. */
  currentWorkplaces(userId: string): Promise<{ id: string | null; name: string | null }[]> {
    const notEnded = sql`(${entries.endDate} is null
      or ${entries.endDate} >= left(${now().toISOString()}, length(${entries.endDate})))`;
    return this.db.orm
      .select({ id: entries.orgId, name: entries.organization })
      .from(entries)
      .where(and(eq(entries.userId, userId), eq(entries.kind, 'experience'), notEnded));
  }

  organizations(ids: string[]): Promise<OrganizationSummary[]> {
    return this.db.orm
      .select(organizationSummaryColumns)
      .from(organizations)
      .where(inArray(organizations.id, ids))
      .orderBy(organizations.name);
  }

  administeredBy(userId: string): Promise<AdministeredOrganization[]> {
    const hiring = sql<boolean>`exists (
      select from ${vacancies} v where v.org_id = ${organizations}.id and v.status = 'open')`;
    return this.db.orm
      .select({ id: organizations.id, name: organizations.name, verified: organizations.verified, hiring })
      .from(organizations)
      .where(administeredBy(userId, organizations.id));
  }
}
