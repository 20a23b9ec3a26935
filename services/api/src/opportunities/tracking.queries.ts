import { Injectable } from '@nestjs/common';
import { LIVE_STATUSES } from '@rung/shared/opportunities';
import { and, eq, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { administeredBy } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Inserter } from '../platform/database/inserter';
import { onlyRow } from '../platform/database/only-row';
import {
  type NewOpportunity,
  opportunities,
  opportunityContacts,
  opportunityMoves,
  type OpportunityRow,
  opportunityTasks,
} from './opportunities.tables';

const forVacancy = (userId: string, vacancyId: string): SQL | undefined =>
  and(eq(opportunities.userId, userId), eq(opportunities.vacancyId, vacancyId));

const holdsOwnWork = sql`(${opportunities.notes} is not null or ${opportunities.tags} <> '{}'
  or exists (select from ${opportunityTasks} t where t.opportunity_id = ${opportunities.id})
  or exists (select from ${opportunityContacts} c where c.opportunity_id = ${opportunities.id}))`;

@Injectable()
export class TrackingQueries {
  private readonly newOpportunities;
  private readonly newMoves;

  constructor(private readonly db: Database) {
    this.newOpportunities = new Inserter(db, opportunities, 'skip');
    this.newMoves = new Inserter(db, opportunityMoves);
  }

  /** A member has one opportunity for a vacancy, however it came to them. */
  async upsert(fresh: NewOpportunity, changes: Partial<NewOpportunity>): Promise<OpportunityRow> {
    const [added] = await this.newOpportunities.addAndRead([{ ...fresh, ...changes }]);
    return (
      added ??
      onlyRow(
        await this.db.orm
          .insert(opportunities)
          .values({ ...fresh, ...changes })
          .onConflictDoUpdate({ target: [opportunities.userId, opportunities.vacancyId], set: changes })
          .returning(),
      )
    );
  }

  async change(
    userId: string,
    vacancyId: string,
    changes: Partial<NewOpportunity>,
  ): Promise<OpportunityRow | undefined> {
    const [row] = await this.db.orm
      .update(opportunities)
      .set(changes)
      .where(forVacancy(userId, vacancyId))
      .returning();
    return row;
  }

  async recordMoves(moves: (typeof opportunityMoves.$inferInsert)[]): Promise<void> {
    await this.newMoves.add(moves);
  }

  /** Takes a vacancy off the list once nothing holds it there, archiving it if the member wrote on it. */
  async release(userId: string, vacancyId: string): Promise<void> {
    const loose = and(
      forVacancy(userId, vacancyId),
      eq(opportunities.saved, false),
      isNull(opportunities.applicationId),
      isNull(opportunities.invitedAt),
    );
    await this.db.orm.delete(opportunities).where(and(loose, sql`not ${holdsOwnWork}`));
    await this.db.orm.update(opportunities).set({ archived: true }).where(loose);
  }

  /** Marks as followed up the member's overdue applications to the admin's organizations. Says if there were any. */
  async markFollowedUp(userId: string, adminId: string): Promise<boolean> {
    const overdue = this.db.orm
      .select({ id: applications.id })
      .from(applications)
      .where(
        and(
          eq(applications.userId, userId),
          inArray(applications.status, LIVE_STATUSES),
          lt(applications.replyDueAt, now()),
          administeredBy(adminId, applications.orgId),
        ),
      );
    const { rowCount } = await this.db.orm
      .update(opportunities)
      .set({ followedUpAt: now() })
      .where(and(eq(opportunities.userId, userId), inArray(opportunities.applicationId, overdue)));
    return Boolean(rowCount);
  }

  /** Those not yet applied for follow the vacancy; the rest keep the words that were applied to. */
  async followVacancies(vacancyIds: string[]): Promise<void> {
    await this.db.rows(sql`
      update opportunities o set title = v.title from vacancies v
      where v.id = o.vacancy_id and v.id = any(${sql.param(vacancyIds)}::uuid[])
        and o.application_id is null and o.title <> v.title`);
  }
}
