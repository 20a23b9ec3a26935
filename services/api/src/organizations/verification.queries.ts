import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { eq } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { cutPage, TimeOrder } from '../platform/database/paging';
import { members } from '../profiles/profiles.tables';
import {
  type OrganizationRow,
  organizations,
  verificationRequests as requests,
} from './organizations.tables';

export interface QueuedVerification {
  organization: OrganizationRow;
  note: string;
  requesterName: string;
  requesterEmail: string;
  createdAt: Date;
}

const oldestFirst = new TimeOrder(requests.createdAt, requests.orgId, 'oldest');

@Injectable()
export class VerificationQueries {
  constructor(private readonly db: Database) {}

  /** Asking again changes the note and keeps the place in the queue. */
  async save(request: { orgId: string; requesterId: string; note: string }): Promise<void> {
    await this.db.orm
      .insert(requests)
      .values(request)
      .onConflictDoUpdate({ target: requests.orgId, set: request });
  }

  async requestedAt(orgId: string): Promise<Date | null> {
    const [request] = await this.db.orm.select().from(requests).where(eq(requests.orgId, orgId));
    return request?.createdAt ?? null;
  }

  async remove(orgId: string): Promise<boolean> {
    return (await this.db.orm.delete(requests).where(eq(requests.orgId, orgId))).rowCount === 1;
  }

  async queue(query: PageQuery): Promise<Page<QueuedVerification>> {
    const rows = await this.db.orm
      .select({
        organization: organizations,
        note: requests.note,
        requesterName: members.displayName,
        requesterEmail: members.email,
        createdAt: requests.createdAt,
      })
      .from(requests)
      .innerJoin(organizations, eq(organizations.id, requests.orgId))
      .innerJoin(members, eq(members.id, requests.requesterId))
      .where(oldestFirst.after(query))
      .orderBy(...oldestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, (last) => [last.createdAt, last.organization.id]);
  }
}
