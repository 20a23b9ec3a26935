import { Injectable } from '@nestjs/common';
import type { Page } from '@rung/shared/core';
import type { OpportunityFilter, OpportunityQuery, OpportunityStatus } from '@rung/shared/opportunities';
import type { VacancyStatus } from '@rung/shared/vacancies';
import { and, count, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { organizationAdmins, organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { cutPage, TimeOrder } from '../platform/database/paging';
import { QueryVariants } from '../platform/database/query-variants';
import { vacancies } from '../vacancies/vacancies.tables';
import { type NewOpportunity, offers, opportunities, type OpportunityRow } from './opportunities.tables';

export type ListedOpportunity = Omit<OpportunityRow, 'description'> & {
  vacancyStatus: VacancyStatus | null;
  logoUrl: string | null;
  steppedBack: boolean;
  group: OpportunityStatus;
};

export type WholeOpportunity = ListedOpportunity &
  Pick<OpportunityRow, 'description'> & { steppedBackAt: Date | null; employerContactId: string | null };

type Listing = Pick<OpportunityQuery, 'starred' | 'archived' | 'group' | 'limit'>;

const itsApplication = eq(applications.id, opportunities.applicationId);
const itsVacancy = eq(vacancies.id, opportunities.vacancyId);
const itsOrganization = eq(organizations.id, vacancies.orgId);

const steppedBack = sql<boolean>`(${applications.steppedBackAt} is not null and ${opportunities.status} <> 'hired')`;
const group = sql<OpportunityStatus>`case when ${steppedBack} then 'withdrawn' else ${opportunities.status} end`;

const { description, ...shortColumns } = getTableColumns(opportunities);
const listedColumns = {
  ...shortColumns,
  vacancyStatus: vacancies.status,
  logoUrl: organizations.logoUrl,
  steppedBack,
  group,
};

const longestServingAdmin = sql<string | null>`(
  select a.user_id from ${organizationAdmins} a where a.org_id = ${applications.orgId} order by a.created_at limit 1)`;

const latestMovedFirst = new TimeOrder(opportunities.movedAt, opportunities.id);

/** Lower case and without accents. One member's rows are few enough to fold as they are read. */
const folded = (text: SQL): SQL =>
  sql`regexp_replace(normalize(lower(${text}), NFKD), '[\\u0300-\\u036f]', '', 'g')`;

function holdsEveryWord(q: string): SQL {
  const { title, organization, location, source, notes, tags } = opportunities;
  const text = sql`concat_ws(' ', ${title}, ${organization}, ${location}, ${source}, ${notes}, ${tags}::text)`;
  const patterns = q.split(' ').map((word) => folded(sql`${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`));
  return sql`${folded(text)} like all (array[${sql.join(patterns, sql`, `)}])`;
}

function marked({ starred, archived }: OpportunityFilter): SQL | undefined {
  return and(
    archived === undefined ? undefined : eq(opportunities.archived, archived),
    starred === undefined ? undefined : eq(opportunities.starred, starred),
  );
}

function narrowedBy({ q, tag }: OpportunityFilter): SQL | undefined {
  return and(tag ? sql`${tag} = any(${opportunities.tags})` : undefined, q ? holdsEveryWord(q) : undefined);
}

@Injectable()
export class OpportunityQueries {
  private readonly pages;

  constructor(private readonly db: Database) {
    const own = eq(opportunities.userId, sql.placeholder('userId'));
    this.pages = new QueryVariants('opportunities_page', (listing: Listing, narrowing) =>
      db.orm
        .select(listedColumns)
        .from(opportunities)
        .leftJoin(applications, itsApplication)
        .leftJoin(vacancies, itsVacancy)
        .leftJoin(organizations, itsOrganization)
        .where(and(own, marked(listing), listing.group && eq(group, listing.group), narrowing))
        .orderBy(...latestMovedFirst.columns)
        .limit(listing.limit + 1),
    );
  }

  async page(userId: string, query: OpportunityQuery): Promise<Page<ListedOpportunity>> {
    const { starred, archived, limit } = query;
    const narrowing = and(narrowedBy(query), latestMovedFirst.after(query));
    const rows = await this.pages.run(
      { starred, archived, limit, group: query.group },
      { userId },
      narrowing,
    );
    return cutPage(rows, query, ({ movedAt, id }) => [movedAt, id]);
  }

  groupSizes(
    userId: string,
    filter: OpportunityFilter,
  ): Promise<{ group: OpportunityStatus; size: number }[]> {
    return this.db.orm
      .select({ group, size: count() })
      .from(opportunities)
      .leftJoin(applications, itsApplication)
      .where(and(eq(opportunities.userId, userId), marked(filter), narrowedBy(filter)))
      .groupBy(group);
  }

  async totals(userId: string): Promise<{ archived: number; offers: number; tags: string[] }> {
    const own = sql`o.user_id = ${userId}`;
    return onlyRow(
      await this.db.rows(sql`select
        (select count(*)::int from opportunities o where ${own} and o.archived) as archived,
        (select count(*)::int from ${offers} f join opportunities o on o.id = f.opportunity_id
          where ${own} and not o.archived and f.status in ('open', 'accepted')) as offers,
        array(select tag from opportunities o, unnest(o.tags) tag where ${own}
          group by tag order by count(*) desc, tag limit 50) as tags`),
    );
  }

  async whole(userId: string, id: string): Promise<WholeOpportunity | undefined> {
    const [row] = await this.db.orm
      .select({
        ...listedColumns,
        description,
        steppedBackAt: applications.steppedBackAt,
        employerContactId: longestServingAdmin,
      })
      .from(opportunities)
      .leftJoin(applications, itsApplication)
      .leftJoin(vacancies, itsVacancy)
      .leftJoin(organizations, itsOrganization)
      .where(and(eq(opportunities.id, id), eq(opportunities.userId, userId)));
    return row;
  }

  /** Locked until the transaction ends, so that changes to one opportunity take turns. */
  async hold(userId: string, id: string): Promise<OpportunityRow | undefined> {
    const [row] = await this.db.orm
      .select()
      .from(opportunities)
      .where(and(eq(opportunities.id, id), eq(opportunities.userId, userId)))
      .for('no key update');
    return row;
  }

  /** By way of the vacancy, so that an earlier, withdrawn application finds it too. */
  async idOfApplication(userId: string, applicationId: string): Promise<string | undefined> {
    const vacancyId = this.db.orm
      .select({ vacancyId: applications.vacancyId })
      .from(applications)
      .where(and(eq(applications.id, applicationId), eq(applications.userId, userId)));
    const [row] = await this.db.orm
      .select({ id: opportunities.id })
      .from(opportunities)
      .where(and(eq(opportunities.userId, userId), inArray(opportunities.vacancyId, vacancyId)));
    return row?.id;
  }

  countOf(userId: string): Promise<number> {
    return this.db.orm.$count(opportunities, eq(opportunities.userId, userId));
  }

  async insert(rows: NewOpportunity[]): Promise<void> {
    await this.db.orm.insert(opportunities).values(rows);
  }

  async update(id: string, changes: Partial<NewOpportunity>): Promise<void> {
    await this.db.orm
      .update(opportunities)
      .set({ ...changes, id })
      .where(eq(opportunities.id, id));
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(opportunities).where(eq(opportunities.id, id));
  }
}
