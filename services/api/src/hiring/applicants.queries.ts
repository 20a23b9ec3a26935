import { Injectable } from '@nestjs/common';
import type { ProfileSnapshot } from '@rung/shared/applications';
import { type Page, recordId } from '@rung/shared/core';
import {
  type ApplicantFilters,
  type ApplicantOrder,
  type ApplicantQuery,
  MAX_SELECTION,
  type ShortlistStep,
  type StatusCounts,
} from '@rung/shared/hiring';
import type { Match } from '@rung/shared/matching';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, count, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type ApplicationRow, applications, applicationSnapshots } from '../applications/applications.tables';
import { applicationFits } from '../matching/matching.tables';
import { interviews, offers } from '../opportunities/opportunities.tables';
import { Database } from '../platform/database/database';
import { creationOf, cutPage, readCursor, TimeOrder } from '../platform/database/paging';
import { QueryVariants } from '../platform/database/query-variants';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import {
  type ApplicantScope,
  appliedTo,
  countsFrom,
  fitScore,
  hasStatus,
  matching,
  narrowedBy,
  replyOwed,
  teamRating,
} from './applicant-conditions';
import { teamNotes } from './hiring.tables';

export type NamedApplication = ApplicationRow & { applicant: MemberSummary };
export type ApplicantRecord = NamedApplication & {
  rating: number | null;
  noteCount: number;
  step: ShortlistStep | null;
};
export type ExportedApplicant = ApplicantRecord & { snapshot: ProfileSnapshot };
type Listing = Pick<ApplicantQuery, 'status' | 'limit'>;
type ApplicantPage = Page<ApplicantRecord & { match: Match | null }>;

const newestFirst = new TimeOrder(applications.createdAt, applications.id);
const ofItsApplicant = eq(members.id, applications.userId);
const rankPosition = z.tuple([z.number(), recordId]);

const latestStep = sql<ShortlistStep | null>`case when ${applications.status} = 'shortlisted' then coalesce(
  (select json_build_object('kind', 'offer', 'status', o.status) from ${offers} o
    where o.application_id = applications.id and o.status <> 'retracted' order by o.id desc limit 1),
  (select json_build_object('kind', 'interview', 'status', i.status, 'startsAt', i.starts_at) from ${interviews} i
    where i.application_id = applications.id and i.status <> 'cancelled' order by i.id desc limit 1)) end`;

const namedColumns = { ...getTableColumns(applications), applicant: memberSummaryColumns };
const applicantColumns = {
  ...namedColumns,
  rating: teamRating,
  step: latestStep,
  noteCount: sql<number>`(select count(*)::int from ${teamNotes} where application_id = applications.id)`,
};

/** Highest first. */
const RANKS: Record<Exclude<ApplicantOrder, 'newest'>, SQL<number>> = {
  fit: fitScore,
  rating: sql`coalesce(${teamRating}, 0)`,
  due: sql`(case when ${replyOwed} then -extract(epoch from ${applications.replyDueAt}) else -1e12 end)::float8`,
};

const inScope = appliedTo(sql.placeholder('vacancyId'), sql.placeholder('adminId'));
const listedColumns = {
  ...applicantColumns,
  match: sql<Match | null>`(select match from ${applicationFits}
    where application_id = applications.id and demand = ${sql.placeholder('demandKey')})`,
};

function valuesOf({ adminId, vacancy }: ApplicantScope): { adminId: string; vacancyId: string } {
  return { adminId, vacancyId: vacancy.id };
}

@Injectable()
export class ApplicantQueries {
  private readonly newest;
  private readonly statusSizes;

  constructor(private readonly db: Database) {
    this.newest = new QueryVariants('newest_applicants', ({ status, limit }: Listing, narrowing) =>
      db.orm
        .select(listedColumns)
        .from(applications)
        .innerJoin(members, ofItsApplicant)
        .where(and(inScope, hasStatus(status), narrowing))
        .orderBy(...newestFirst.columns)
        .limit(limit + 1),
    );
    this.statusSizes = new QueryVariants('applicant_counts', (_: null, narrowing) =>
      db.orm
        .select({ status: applications.status, count: count() })
        .from(applications)
        .where(and(inScope, narrowing))
        .groupBy(applications.status),
    );
  }

  /** A row's `match` is the stored one, unless that was scored for another `demandKey`. */
  async page(scope: ApplicantScope, query: ApplicantQuery, demandKey: number): Promise<ApplicantPage> {
    const values = { ...valuesOf(scope), demandKey };
    if (query.sort !== 'newest') return this.ranked(scope, query, RANKS[query.sort], values);
    const narrowing = and(narrowedBy(scope, query), newestFirst.after(query));
    const rows = await this.newest.run({ status: query.status, limit: query.limit }, values, narrowing);
    return cutPage(rows, query, creationOf);
  }

  async counts(scope: ApplicantScope, filters: ApplicantFilters): Promise<StatusCounts> {
    return countsFrom(await this.statusSizes.run(null, valuesOf(scope), narrowedBy(scope, filters)));
  }

  async ids(scope: ApplicantScope, filters: ApplicantFilters): Promise<string[]> {
    const rows = await this.db.orm
      .select({ id: applications.id })
      .from(applications)
      .where(matching(scope, filters))
      .orderBy(...newestFirst.columns)
      .limit(MAX_SELECTION);
    return rows.map(({ id }) => id);
  }

  all(scope: ApplicantScope, filters: ApplicantFilters): Promise<ExportedApplicant[]> {
    return this.db.orm
      .select({ ...applicantColumns, snapshot: applicationSnapshots.snapshot })
      .from(applications)
      .innerJoin(applicationSnapshots, eq(applicationSnapshots.applicationId, applications.id))
      .innerJoin(members, ofItsApplicant)
      .where(matching(scope, filters))
      .orderBy(...newestFirst.columns);
  }

  /** Locks in the order of ids, so that two admins with overlapping selections take turns. */
  hold(scope: ApplicantScope, ids: string[]): Promise<NamedApplication[]> {
    return this.db.orm
      .select(namedColumns)
      .from(applications)
      .innerJoin(members, ofItsApplicant)
      .where(and(matching(scope, {}), inArray(applications.id, ids)))
      .orderBy(applications.id)
      .for('no key update', { of: applications });
  }

  /** Pages by rank and id, not by position, because deciding on one page takes rows out of the list. */
  private async ranked(
    scope: ApplicantScope,
    query: ApplicantQuery,
    rank: SQL<number>,
    values: Record<string, unknown>,
  ): Promise<ApplicantPage> {
    const last = query.cursor ? readCursor(query.cursor, rankPosition) : undefined;
    const after = last && sql`(${rank}, ${applications.id}) < (${last[0]}::float8, ${last[1]}::uuid)`;
    const top = this.db.orm
      .select({ id: applications.id, rank: rank.as('rank') })
      .from(applications)
      .where(and(matching(scope, query), after))
      .orderBy(sql`rank desc`, desc(applications.id))
      .limit(query.limit + 1)
      .as('top');
    const rows = await this.db.orm
      .select({ ...listedColumns, rank: top.rank })
      .from(top)
      .innerJoin(applications, eq(applications.id, top.id))
      .innerJoin(members, ofItsApplicant)
      .orderBy(desc(top.rank), desc(top.id))
      .execute(values);
    return cutPage(rows, query, (row) => [row.rank, row.id]);
  }
}
