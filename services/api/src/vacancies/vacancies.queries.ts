import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { OrganizationSummary } from '@rung/shared/organizations';
import type { Question, VacancyStatus } from '@rung/shared/vacancies';
import { and, eq, gt, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { administeredBy, organizations } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import {
  type NewVacancy,
  vacancies,
  vacancyColumns,
  type VacancyRow,
  vacancySummaryColumns,
} from './vacancies.tables';

export type VacancyRecord = VacancyRow & { organization: OrganizationSummary };
export type VacancyBrief = Omit<VacancyRecord, 'description' | 'requirements'>;
export type OwnVacanciesQuery = PageQuery & { orgId?: string; status?: VacancyStatus; q?: string };
export type OwnVacancies = Page<VacancyBrief> & { counts: Record<VacancyStatus, number> };

const ofItsOrganization = eq(organizations.id, vacancies.orgId);
const newestFirst = new TimeOrder(vacancies.createdAt, vacancies.id);

@Injectable()
export class VacancyQueries {
  private readonly oneById;
  private readonly admitting;

  constructor(private readonly db: Database) {
    this.oneById = db.orm
      .select(vacancyColumns)
      .from(vacancies)
      .innerJoin(organizations, ofItsOrganization)
      .where(eq(vacancies.id, sql.placeholder('id')))
      .prepare('vacancy_by_id');
    const inTime = or(isNull(vacancies.closesAt), gt(vacancies.closesAt, sql`${sql.placeholder('time')}`));
    this.admitting = db.orm
      .update(vacancies)
      .set({ applicantCount: sql`${vacancies.applicantCount} + 1`, questionsLocked: true })
      .where(and(eq(vacancies.id, sql.placeholder('id')), eq(vacancies.status, 'open'), inTime))
      .returning({ questions: vacancies.questions })
      .prepare('admit_applicant');
  }

  /** Leaves out a row that has been imported before. */
  insert(rows: NewVacancy[]): Promise<VacancyRow[]> {
    return this.db.orm.insert(vacancies).values(rows).onConflictDoNothing().returning();
  }

  async byId(id: string): Promise<VacancyRecord | undefined> {
    const [vacancy] = await this.oneById.execute({ id });
    return vacancy;
  }

  briefs(ids: string[]): Promise<VacancyBrief[]> {
    return this.db.orm
      .select(vacancySummaryColumns)
      .from(vacancies)
      .innerJoin(organizations, ofItsOrganization)
      .where(inArray(vacancies.id, ids));
  }

  async administeredBy(userId: string, query: OwnVacanciesQuery): Promise<OwnVacancies> {
    const titleAndPlace = sql`lower(${vacancies.title} || ' ' || ${vacancies.location})`;
    const matching = and(
      administeredBy(userId, vacancies.orgId),
      query.orgId ? eq(vacancies.orgId, query.orgId) : undefined,
      ...(query.q ? query.q.split(' ') : []).map((word) => sql`strpos(${titleAndPlace}, lower(${word})) > 0`),
    );
    const rows = await this.db.orm
      .select(vacancySummaryColumns)
      .from(vacancies)
      .innerJoin(organizations, ofItsOrganization)
      .where(and(matching, query.status && eq(vacancies.status, query.status), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    const countOf = (status: VacancyStatus): SQL<number> =>
      sql`count(*) filter (where ${vacancies.status} = ${status})::int`;
    const counts = await this.db.orm
      .select({ draft: countOf('draft'), open: countOf('open'), closed: countOf('closed') })
      .from(vacancies)
      .where(matching);
    return { ...cutPage(rows, query, creationOf), counts: onlyRow(counts) };
  }

  /** Gives nothing when the vacancy is no longer in the expected status. */
  async update(
    id: string,
    expected: VacancyStatus,
    changes: Partial<VacancyRow>,
  ): Promise<VacancyRow | undefined> {
    const [vacancy] = await this.db.orm
      .update(vacancies)
      .set({ ...changes, id })
      .where(and(eq(vacancies.id, id), eq(vacancies.status, expected)))
      .returning();
    return vacancy;
  }

  async removeDraft(id: string): Promise<boolean> {
    const { rowCount } = await this.db.orm
      .delete(vacancies)
      .where(and(eq(vacancies.id, id), eq(vacancies.status, 'draft')));
    return rowCount === 1;
  }

  closeWhere(condition: SQL): Promise<VacancyRow[]> {
    return this.db.orm
      .update(vacancies)
      .set({ status: 'closed' })
      .where(and(eq(vacancies.status, 'open'), condition))
      .returning();
  }

  /** Counts one more applicant if the vacancy is open; the row's lock orders this against a close or an edit. */
  async admitApplicant(id: string): Promise<{ questions: Question[] } | undefined> {
    const [admitted] = await this.admitting.execute({ id, time: now() });
    return admitted;
  }

  async releaseApplicant(id: string): Promise<void> {
    await this.db.orm
      .update(vacancies)
      .set({ applicantCount: sql`${vacancies.applicantCount} - 1` })
      .where(eq(vacancies.id, id));
  }
}
