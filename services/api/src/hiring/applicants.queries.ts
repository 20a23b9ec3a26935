import { Injectable } from '@nestjs/common';
import type { ProfileSnapshot } from '@rung/shared/applications';
import { type Page, recordId } from '@rung/shared/core';
import {
  type ApplicantFilters,
  type ApplicantOrder,
  type ApplicantQuery,
  MAX_SELECTION,
  type StatusCounts,
} from '@rung/shared/hiring';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, count, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type ApplicationRow, applications, applicationSnapshots } from '../applications/applications.tables';
import { Database } from '../platform/database/database';
import { creationOf, cutPage, readCursor, TimeOrder } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import {
  type ApplicantScope,
  countsFrom,
  fitScore,
  matching,
  replyOwed,
  teamRating,
} from './applicant-conditions';
import { teamNotes } from './hiring.tables';

export type NamedApplication = ApplicationRow & { applicant: MemberSummary };
export type ApplicantRecord = NamedApplication & {
  rating: number | null;
  noteCount: number;
  snapshot: ProfileSnapshot;
};

const newestFirst = new TimeOrder(applications.createdAt, applications.id);
const ofItsApplicant = eq(members.id, applications.userId);
const rankPosition = z.tuple([z.number(), recordId]);

const namedColumns = { ...getTableColumns(applications), applicant: memberSummaryColumns };
const applicantColumns = {
  ...namedColumns,
  snapshot: sql<ProfileSnapshot>`(select snapshot from ${applicationSnapshots} where application_id = applications.id)`,
  rating: teamRating,
  noteCount: sql<number>`(select count(*)::int from ${teamNotes} where application_id = applications.id)`,
};

/** Highest first. */
const RANKS: Record<Exclude<ApplicantOrder, 'newest'>, SQL<number>> = {
  fit: fitScore,
  rating: sql`coalesce(${teamRating}, 0)`,
  due: sql`(case when ${replyOwed} then -extract(epoch from ${applications.replyDueAt}) else -1e12 end)::float8`,
};

@Injectable()
export class ApplicantQueries {
  constructor(private readonly db: Database) {}

  page(scope: ApplicantScope, query: ApplicantQuery): Promise<Page<ApplicantRecord>> {
    return query.sort === 'newest' ? this.newest(scope, query) : this.ranked(scope, query, RANKS[query.sort]);
  }

  async counts(scope: ApplicantScope, filters: ApplicantFilters): Promise<StatusCounts> {
    return countsFrom(
      await this.db.orm
        .select({ status: applications.status, count: count() })
        .from(applications)
        .where(matching(scope, { ...filters, status: undefined }))
        .groupBy(applications.status),
    );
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

  all(scope: ApplicantScope, filters: ApplicantFilters): Promise<ApplicantRecord[]> {
    return this.db.orm
      .select(applicantColumns)
      .from(applications)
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

  private async newest(scope: ApplicantScope, query: ApplicantQuery): Promise<Page<ApplicantRecord>> {
    const rows = await this.db.orm
      .select(applicantColumns)
      .from(applications)
      .innerJoin(members, ofItsApplicant)
      .where(and(matching(scope, query), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  /** Pages by rank and id, not by position, because deciding on one page takes rows out of the list. */
  private async ranked(
    scope: ApplicantScope,
    query: ApplicantQuery,
    rank: SQL<number>,
  ): Promise<Page<ApplicantRecord>> {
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
      .select({ ...applicantColumns, rank: top.rank })
      .from(top)
      .innerJoin(applications, eq(applications.id, top.id))
      .innerJoin(members, ofItsApplicant)
      .orderBy(desc(top.rank), desc(top.id));
    return cutPage(rows, query, (row) => [row.rank, row.id]);
  }
}
