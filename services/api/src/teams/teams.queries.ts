import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { OrganizationSummary } from '@rung/shared/organizations';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, or } from 'drizzle-orm';
import {
  organizationAdmins,
  organizations,
  organizationSummaryColumns,
} from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { cutPage, TimeOrder } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { teamInvitations } from './teams.tables';

type Teammate = MemberSummary & { since: Date };

export interface TeamRecord {
  admins: Teammate[];
  invited: Teammate[];
}

export interface InvitationRecord {
  organization: OrganizationSummary;
  inviterName: string;
  createdAt: Date;
}

const newestFirst = new TimeOrder(teamInvitations.createdAt, teamInvitations.orgId);

@Injectable()
export class TeamQueries {
  constructor(private readonly db: Database) {}

  async team(orgId: string): Promise<TeamRecord> {
    const listedIn = (table: typeof organizationAdmins | typeof teamInvitations): Promise<Teammate[]> =>
      this.db.orm
        .select({ ...memberSummaryColumns, since: table.createdAt })
        .from(table)
        .innerJoin(members, eq(members.id, table.userId))
        .where(eq(table.orgId, orgId))
        .orderBy(table.createdAt);
    return { admins: await listedIn(organizationAdmins), invited: await listedIn(teamInvitations) };
  }

  async invite(invitation: typeof teamInvitations.$inferInsert): Promise<void> {
    await this.db.orm.insert(teamInvitations).values(invitation);
  }

  async invitationsFor(userId: string, query: PageQuery): Promise<Page<InvitationRecord>> {
    const rows = await this.db.orm
      .select({
        organization: organizationSummaryColumns,
        inviterName: members.displayName,
        createdAt: teamInvitations.createdAt,
      })
      .from(teamInvitations)
      .innerJoin(organizations, eq(organizations.id, teamInvitations.orgId))
      .innerJoin(members, eq(members.id, teamInvitations.inviterId))
      .where(and(eq(teamInvitations.userId, userId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, (last) => [last.createdAt, last.organization.id]);
  }

  async takeInvitation(orgId: string, userId: string): Promise<{ inviterId: string } | undefined> {
    const [invitation] = await this.db.orm
      .delete(teamInvitations)
      .where(and(eq(teamInvitations.orgId, orgId), eq(teamInvitations.userId, userId)))
      .returning();
    return invitation;
  }

  async addAdmin(orgId: string, userId: string): Promise<void> {
    await this.db.orm.insert(organizationAdmins).values({ orgId, userId });
  }

  /** The invitations that they sent go too, or one of them could be a way back in. */
  async remove(orgId: string, userId: string): Promise<void> {
    await this.db.orm
      .delete(organizationAdmins)
      .where(and(eq(organizationAdmins.orgId, orgId), eq(organizationAdmins.userId, userId)));
    const theirs = or(eq(teamInvitations.userId, userId), eq(teamInvitations.inviterId, userId));
    await this.db.orm.delete(teamInvitations).where(and(eq(teamInvitations.orgId, orgId), theirs));
  }
}
