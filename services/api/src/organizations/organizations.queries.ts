import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import {
  administeredBy,
  organizationAdmins,
  type OrganizationRow,
  organizations,
} from './organizations.tables';

export type OrganizationWithAdmins = OrganizationRow & { adminIds: string[] };

const withAdmins = {
  ...getTableColumns(organizations),
  adminIds: sql<string[]>`array(
    select admin.user_id from ${organizationAdmins} admin
    where admin.org_id = ${organizations}.id order by admin.created_at)`,
};
const oldestFirst = new TimeOrder(organizations.createdAt, organizations.id, 'oldest');

@Injectable()
export class OrganizationQueries {
  private readonly oneById;

  constructor(private readonly db: Database) {
    this.oneById = db.orm
      .select(withAdmins)
      .from(organizations)
      .where(eq(organizations.id, sql.placeholder('id')))
      .prepare('organization_by_id');
  }

  async insert(organization: typeof organizations.$inferInsert): Promise<OrganizationRow> {
    return onlyRow(await this.db.orm.insert(organizations).values(organization).returning());
  }

  async addAdmin(orgId: string, userId: string): Promise<void> {
    await this.db.orm.insert(organizationAdmins).values({ orgId, userId }).onConflictDoNothing();
  }

  async byId(id: string): Promise<OrganizationWithAdmins | undefined> {
    const [organization] = await this.oneById.execute({ id });
    return organization;
  }

  async administeredBy(userId: string, query: PageQuery): Promise<Page<OrganizationWithAdmins>> {
    const rows = await this.db.orm
      .select(withAdmins)
      .from(organizations)
      .where(and(administeredBy(userId, organizations.id), oldestFirst.after(query)))
      .orderBy(...oldestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async update(id: string, changes: Partial<OrganizationRow>): Promise<void> {
    await this.db.orm
      .update(organizations)
      .set({ ...changes, id })
      .where(eq(organizations.id, id));
  }
}
