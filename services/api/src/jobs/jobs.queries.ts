import { Injectable } from '@nestjs/common';
import type { ApplicationStatus } from '@rung/shared/applications';
import type { TypedFilter } from '@rung/shared/jobs';
import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { fieldsOfMember, type OwnedField } from '../matching/matching.queries';
import { indexedVacancies } from '../matching/matching.tables';
import { opportunities } from '../opportunities/opportunities.tables';
import { organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { givenIds } from '../platform/database/given-ids';
import { together } from '../platform/database/together';
import { inOrderOf } from '../search-index/in-order';
import type { VacancyBrief, VacancyRecord } from '../vacancies/vacancies.queries';
import {
  vacancies,
  vacancyColumns,
  type VacancyRow,
  vacancySummaryColumns,
} from '../vacancies/vacancies.tables';

/** Where one member stands with a vacancy. */
export interface Standing {
  saved: boolean;
  myApplication: {
    id: string;
    status: ApplicationStatus;
    steppedBackAt: Date | null;
    createdAt: Date;
  } | null;
}
export type ListedJobRecord = VacancyBrief & Standing;
type JobDetailRecord = VacancyRecord &
  Standing & { indexed: { edition: number; mentioned: string[] } | null; ownFields: OwnedField[] };

function liveApplicationOf(reader: SQLWrapper): SQL | undefined {
  return and(
    eq(applications.userId, reader),
    eq(applications.vacancyId, vacancies.id),
    sql`${applications.status} <> 'withdrawn'`,
  );
}

function savedBy(reader: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${opportunities} own
    where own.user_id = ${reader} and own.vacancy_id = ${vacancies.id} and own.saved)`;
}

const myApplication = {
  id: applications.id,
  status: applications.status,
  steppedBackAt: applications.steppedBackAt,
  createdAt: applications.createdAt,
};

const FILTER_VALUES = { field: sql`unnest(${vacancies.fieldTags})`, location: vacancies.location };

@Injectable()
export class JobQueries {
  private readonly listedByIds;
  private readonly detailFor;

  constructor(private readonly db: Database) {
    const lister = sql.placeholder('userId');
    this.listedByIds = db.orm
      .select({ ...vacancySummaryColumns, saved: savedBy(lister), myApplication })
      .from(vacancies)
      .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
      .leftJoin(applications, liveApplicationOf(lister))
      .where(sql`${vacancies.id} = any(${givenIds()})`)
      .prepare('listed_jobs');

    const reader = sql`asked.user_id`;
    const details = db.orm
      .select({
        ...vacancyColumns,
        saved: savedBy(reader),
        myApplication,
        indexed: { edition: indexedVacancies.edition, mentioned: indexedVacancies.mentioned },
        ownFields: fieldsOfMember(reader),
        readerId: sql<string>`${reader}`,
      })
      .from(vacancies)
      .innerJoin(
        sql`unnest(${givenIds('userIds')}, ${givenIds()}) asked (user_id, vacancy_id)`,
        sql`asked.vacancy_id = ${vacancies.id}`,
      )
      .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
      .leftJoin(applications, liveApplicationOf(reader))
      .leftJoin(indexedVacancies, eq(indexedVacancies.vacancyId, vacancies.id))
      .prepare('job_details');
    this.detailFor = together(async (asked: readonly { userId: string; id: string }[]) => {
      const rows = await details.execute({
        userIds: asked.map(({ userId }) => userId),
        ids: asked.map(({ id }) => id),
      });
      return asked.map(({ userId, id }) => rows.find((row) => row.id === id && row.readerId === userId));
    });
  }

  /** The vacancies as a member's list shows them, in the order of `ids`. */
  async listed(userId: string, ids: string[]): Promise<ListedJobRecord[]> {
    return inOrderOf(ids, await this.listedByIds.execute({ userId, ids }));
  }

  /** All that Job Detail needs, in one query. */
  detail(userId: string, id: string): Promise<JobDetailRecord | undefined> {
    return this.detailFor({ userId, id });
  }

  openOf(orgId: string): Promise<VacancyRow[]> {
    return this.db.orm
      .select()
      .from(vacancies)
      .where(and(eq(vacancies.orgId, orgId), eq(vacancies.status, 'open')));
  }

  async organizationNames(ids: string[]): Promise<Map<string, string>> {
    const rows = await this.db.orm
      .select({ id: organizations.id, name: organizations.name })
      .from(organizations)
      .where(inArray(organizations.id, ids));
    return new Map(rows.map(({ id, name }) => [id, name]));
  }

  async commonestCurrency(ids: string[]): Promise<string | undefined> {
    const [row] = await this.db.rows<{ currency: string | null }>(sql`
      select mode() within group (order by currency) as currency from ${vacancies} where id = any(${sql.param(ids)})`);
    return row?.currency ?? undefined;
  }

  async commonestValues(filter: TypedFilter, ids: string[]): Promise<string[]> {
    const rows = await this.db.rows<{ value: string }>(sql`
      select mode() within group (order by value) as value
      from (select ${FILTER_VALUES[filter]} as value from ${vacancies} where id = any(${sql.param(ids)})) used
      where value <> ''
      group by lower(value)
      order by count(*) desc, lower(value)`);
    return rows.map(({ value }) => value);
  }
}
