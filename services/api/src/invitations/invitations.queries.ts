import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, getTableColumns, gt, ne, type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import type { EmployerView } from '../preferences/employer-view';
import { fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';
import { type InvitationRow, invitations } from './invitations.tables';

export type SentInvitationRow = InvitationRow & { member: MemberSummary };
export type ReceivedQuery = PageQuery & { vacancyId?: string };

const newestFirst = new TimeOrder(invitations.createdAt, invitations.id);
const unanswered = (userId: string): SQL | undefined =>
  and(eq(invitations.userId, userId), eq(invitations.status, 'pending'));

@Injectable()
export class InvitationQueries {
  private readonly accepting;

  constructor(private readonly db: Database) {
    // Prepared, because every application runs it.
    this.accepting = db.orm
      .update(invitations)
      .set({ status: 'accepted', answeredAt: sql`${sql.placeholder('time')}` })
      .where(
        and(
          eq(invitations.userId, sql.placeholder('userId')),
          eq(invitations.vacancyId, sql.placeholder('vacancyId')),
          ne(invitations.status, 'accepted'),
        ),
      )
      .returning()
      .prepare('accept_invitations');
  }

  /** Gives nothing when the member has been invited to the vacancy before. */
  async insert(invitation: typeof invitations.$inferInsert): Promise<InvitationRow | undefined> {
    const [row] = await this.db.orm.insert(invitations).values(invitation).onConflictDoNothing().returning();
    return row;
  }

  async isDiscoverable(view: EmployerView, userId: string): Promise<boolean> {
    const shown = and(eq(fields.userId, userId), view.mayDiscover(fields.userId, fields.id));
    return (await this.db.orm.$count(fields, shown)) > 0;
  }

  async hasApplied(userId: string, vacancyId: string): Promise<boolean> {
    const live = and(
      eq(applications.userId, userId),
      eq(applications.vacancyId, vacancyId),
      ne(applications.status, 'withdrawn'),
    );
    return (await this.db.orm.$count(applications, live)) > 0;
  }

  /** Other invitations of the organization wait from here, so that the count holds. */
  async countSince(orgId: string, since: Date): Promise<number> {
    await this.db.lock(`inviting ${orgId}`);
    return this.db.orm.$count(
      invitations,
      and(eq(invitations.orgId, orgId), gt(invitations.createdAt, since)),
    );
  }

  async sent(vacancyId: string, query: PageQuery): Promise<Page<SentInvitationRow>> {
    const rows = await this.db.orm
      .select({ ...getTableColumns(invitations), member: memberSummaryColumns })
      .from(invitations)
      .innerJoin(members, eq(members.id, invitations.userId))
      .where(and(eq(invitations.vacancyId, vacancyId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async waitingFor(
    userId: string,
    query: ReceivedQuery,
  ): Promise<Page<InvitationRow & { sender: MemberSummary | null }>> {
    const asked = query.vacancyId ? eq(invitations.vacancyId, query.vacancyId) : undefined;
    const rows = await this.db.orm
      .select({ ...getTableColumns(invitations), sender: memberSummaryColumns })
      .from(invitations)
      .innerJoin(vacancies, and(eq(vacancies.id, invitations.vacancyId), eq(vacancies.status, 'open')))
      .leftJoin(members, eq(members.id, invitations.senderId))
      .where(and(unanswered(userId), asked, newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async receivedBy(userId: string, id: string): Promise<InvitationRow | undefined> {
    const [row] = await this.db.orm
      .select()
      .from(invitations)
      .where(and(eq(invitations.id, id), eq(invitations.userId, userId)));
    return row;
  }

  /** Declines one of a member's unanswered invitations, or all of those from one sender. */
  decline(userId: string, which: { id: string } | { senderId: string }): Promise<InvitationRow[]> {
    const chosen = 'id' in which ? eq(invitations.id, which.id) : eq(invitations.senderId, which.senderId);
    return this.db.orm
      .update(invitations)
      .set({ status: 'declined', answeredAt: now() })
      .where(and(unanswered(userId), chosen))
      .returning();
  }

  accept(userId: string, vacancyId: string): Promise<InvitationRow[]> {
    return this.accepting.execute({ userId, vacancyId, time: now() });
  }
}
