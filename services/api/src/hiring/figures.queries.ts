import { Injectable } from '@nestjs/common';
import {
  DUE_SOON_DAYS,
  type StatusCounts,
  type VacancyFunnel,
  type VacancyWorkload,
  type Workload,
} from '@rung/shared/hiring';
import { addDays } from 'date-fns';
import { and, type AnyColumn, between, count, eq, gt, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { applicationMoves, applications } from '../applications/applications.tables';
import { interviews, offers } from '../opportunities/opportunities.tables';
import { administeredBy } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { vacancies } from '../vacancies/vacancies.tables';
import { countsFrom, isUndecided, notOwnApplication, replyOwed } from './applicant-conditions';
import { vacancyViews } from './hiring.tables';

/** The organizations that an admin runs, or one of them. */
export interface Remit {
  adminId: string;
  orgId?: string;
}

function within({ adminId, orgId }: Remit, column: AnyColumn): SQL | undefined {
  return and(administeredBy(adminId, column), orgId ? eq(column, orgId) : undefined);
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::int`;
}

@Injectable()
export class FigureQueries {
  constructor(private readonly db: Database) {}

  async funnel(vacancyId: string): Promise<VacancyFunnel> {
    const reachedShortlist = sql`${applications.status} in ('shortlisted', 'hired') or (${applications.status} = 'rejected'
      and exists (select from ${applicationMoves} m where m.application_id = applications.id and m.status = 'shortlisted'))`;
    const hoursToReply = sql`extract(epoch from ${applications.repliedAt} - ${applications.createdAt}) / 3600`;
    const rows = await this.db.orm
      .select({
        views: sql<number>`coalesce((select views from ${vacancyViews} v where v.vacancy_id = ${vacancyId}), 0)`,
        applications: count(),
        shortlisted: countWhere(reachedShortlist),
        hired: countWhere(eq(applications.status, 'hired')),
        replied: count(applications.repliedAt),
        medianReplyHours: sql<number | null>`percentile_cont(0.5) within group (order by ${hoursToReply})`,
      })
      .from(applications)
      .where(and(eq(applications.vacancyId, vacancyId), ne(applications.status, 'withdrawn')));
    return onlyRow(rows);
  }

  /** The most pressing vacancies with something to open or answer, each with the sums over all of them. */
  async workloads(remit: Remit, limit: number): Promise<(VacancyWorkload & { totals: Workload })[]> {
    const time = now();
    const soon = and(
      gt(applications.replyDueAt, time),
      lte(applications.replyDueAt, addDays(time, DUE_SOON_DAYS)),
    );
    const figures = {
      overdue: countWhere(and(replyOwed, lte(applications.replyDueAt, time))),
      dueSoon: countWhere(and(replyOwed, soon)),
      unopened: countWhere(eq(applications.status, 'submitted')),
    };
    return this.db.rows(sql`
      select pressing.*, title from (
        select *, json_build_object('overdue', sum(overdue) over (), 'dueSoon', sum("dueSoon") over (),
          'unopened', sum(unopened) over ()) as totals
        from (select vacancy_id as id, ${figures.overdue} as overdue, ${figures.dueSoon} as "dueSoon",
            ${figures.unopened} as unopened
          from ${applications}
          where ${and(within(remit, applications.orgId), notOwnApplication(remit.adminId), isUndecided)}
          group by vacancy_id) each_vacancy
        where overdue + "dueSoon" + unopened > 0
        order by overdue desc, "dueSoon" desc, unopened desc, id limit ${limit}) pressing
      join ${vacancies} using (id)
      order by overdue desc, "dueSoon" desc, unopened desc, id`);
  }

  async pipeline(remit: Remit): Promise<StatusCounts> {
    return countsFrom(
      await this.db.orm
        .select({ status: applications.status, count: count() })
        .from(applications)
        .where(and(within(remit, applications.orgId), notOwnApplication(remit.adminId)))
        .groupBy(applications.status),
    );
  }

  interviewsThisWeek(remit: Remit): Promise<number> {
    const thisWeek = between(interviews.startsAt, now(), addDays(now(), 7));
    return this.db.orm.$count(
      interviews,
      and(within(remit, interviews.orgId), eq(interviews.status, 'scheduled'), thisWeek),
    );
  }

  openOffers(remit: Remit): Promise<number> {
    const inTime = or(isNull(offers.deadline), gt(offers.deadline, now()));
    return this.db.orm.$count(offers, and(within(remit, offers.orgId), eq(offers.status, 'open'), inTime));
  }
}
