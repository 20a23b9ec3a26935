import { Injectable } from '@nestjs/common';
import type { ApplicationStatus } from '@rung/shared/applications';
import type { TypedFilter } from '@rung/shared/jobs';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { fieldsOfMember, type OwnedField } from '../matching/matching.queries';
import { indexedVacancies } from '../matching/matching.tables';
import { opportunities } from '../opportunities/opportunities.tables';
import { organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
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

const reader = sql.placeholder('userId');

const readersLiveApplication = and(
  eq(applications.userId, reader),
  eq(applications.vacancyId, vacancies.id),
  sql`${applications.status} <> 'withdrawn'`,
);

const standingColumns = {
  saved: sql<boolean>`exists (select from ${opportunities} own
    where own.user_id = ${reader} and own.vacancy_id = ${vacancies.id} and own.saved)`,
  myApplication: {
    id: applications.id,
    status: applications.status,
    steppedBackAt: applications.steppedBackAt,
    createdAt: applications.createdAt,
  },
};

const FILTER_VALUES = { field: sql`unnest(${vacancies.fieldTags})`, location: vacancies.location };

@Injectable()
export class JobQueries {
  private readonly listedByIds;
  private readonly detailById;

  constructor(private readonly db: Database) {
    // The ids pass through a sub-select so that one plan serves every call.
    this.listedByIds = db.orm
      .select({ ...vacancySummaryColumns, ...standingColumns })
      .from(vacancies)
      .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
      .leftJoin(applications, readersLiveApplication)
      .where(sql`${vacancies.id} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`)
      .prepare('listed_jobs');
    this.detailById = db.orm
      .select({
        ...vacancyColumns,
        ...standingColumns,
        indexed: { edition: indexedVacancies.edition, mentioned: indexedVacancies.mentioned },
        ownFields: fieldsOfMember(reader),
      })
      .from(vacancies)
      .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
      .leftJoin(applications, readersLiveApplication)
      .leftJoin(indexedVacancies, eq(indexedVacancies.vacancyId, vacancies.id))
      .where(eq(vacancies.id, sql.placeholder('id')))
      .prepare('job_detail');
  }

  /** The vacancies as a member's list shows them, in the order of `ids`. */
  async listed(userId: string, ids: string[]): Promise<ListedJobRecord[]> {
    return inOrderOf(ids, await this.listedByIds.execute({ userId, ids }));
  }

  /** All that Job Detail needs, in one query. */
  async detail(userId: string, id: string): Promise<JobDetailRecord | undefined> {
    const [detail] = await this.detailById.execute({ userId, id });
    return detail;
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
