import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { organizations } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import type { VacancyBrief } from '../vacancies/vacancies.queries';
import { vacancies, vacancySummaryColumns } from '../vacancies/vacancies.tables';

const newestFirst = new TimeOrder(vacancies.createdAt, vacancies.id);

function isOpen(): SQL {
  return sql`${vacancies.status} = 'open' and (${vacancies.closesAt} is null or ${vacancies.closesAt} > ${now()})`;
}

@Injectable()
export class PublicPageQueries {
  constructor(private readonly db: Database) {}

  async openAt(orgId: string, query: PageQuery): Promise<Page<VacancyBrief>> {
    const rows = await this.db.orm
      .select(vacancySummaryColumns)
      .from(vacancies)
      .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
      .where(and(eq(vacancies.orgId, orgId), isOpen(), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  /** The id that starts each run of `size` open vacancies. */
  async runStarts(size: number): Promise<string[]> {
    const rows = await this.db.rows<{ id: string }>(sql`
      select id from (select id, row_number() over (order by id) as place from ${vacancies} where ${isOpen()}) numbered
      where (place - 1) % ${size} = 0 order by id`);
    return rows.map(({ id }) => id);
  }

  openFrom(firstId: string, size: number): Promise<{ id: string; orgId: string }[]> {
    return this.db.orm
      .select({ id: vacancies.id, orgId: vacancies.orgId })
      .from(vacancies)
      .where(and(isOpen(), sql`${vacancies.id} >= ${firstId}`))
      .orderBy(vacancies.id)
      .limit(size);
  }
}
