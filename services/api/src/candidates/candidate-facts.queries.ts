import { Injectable } from '@nestjs/common';
import type { Candidate } from '@rung/shared/candidates';
import type { Entry } from '@rung/shared/profiles';
import { and, eq, getTableName, inArray, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { invitations } from '../invitations/invitations.tables';
import { Database } from '../platform/database/database';
import type { EmployerView } from '../preferences/employer-view';
import { entries, fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';
import { isSetAside, yearsNow } from './candidate-conditions';
import {
  candidateEntries,
  candidateLists,
  candidateNotes,
  candidateSightings,
  listedCandidates,
  setAsideCandidates,
} from './candidates.tables';

const LATEST_DEALINGS = 10;

export type CandidateFacts = Omit<Candidate, 'match' | 'skills' | 'isNew' | 'openToWork' | 'unmetWishes'> & {
  entries: Pick<Entry, 'id' | 'kind' | 'title'>[];
};

/** What an organization knows of its candidates, and how it has marked them. */
@Injectable()
export class CandidateFactQueries {
  constructor(private readonly db: Database) {}

  /** In no particular order. A field that has left discovery gives no row. */
  of(view: EmployerView, fieldIds: string[], vacancyId?: string): Promise<CandidateFacts[]> {
    const { orgId } = view;
    const userId = sql`${members}.id`;
    return this.db.orm
      .select({
        userId: members.id,
        member: memberSummaryColumns,
        location: members.location,
        fieldId: fields.id,
        fieldName: fields.name,
        years: sql<number>`floor(${yearsNow(getTableName(candidateEntries))})::int`,
        entries: sql<CandidateFacts['entries']>`array(
          select json_build_object('id', e.id, 'kind', e.kind, 'title', e.title) from ${entries} e
          where e.field_id = ${fields}.id order by e."order")`,
        wants: sql<Candidate['wants']>`(
          select json_build_object('places', o.places, 'remote', o.remote, 'types', o.types)
          from ${view.openMembers} o where o.user_id = ${userId})`,
        notAFit: vacancyId ? isSetAside(vacancyId, userId) : sql<boolean>`false`,
        applications: sql<Candidate['applications']>`array(
          select json_build_object('id', a.id, 'vacancyId', v.id, 'title', v.title, 'status', a.status,
            'createdAt', a.created_at)
          from ${applications} a join ${vacancies} v on v.id = a.vacancy_id
          where a.user_id = ${userId} and a.org_id = ${orgId} order by a.created_at desc limit ${LATEST_DEALINGS})`,
        invitations: sql<Candidate['invitations']>`array(
          select json_build_object('vacancyId', v.id, 'title', v.title, 'status', i.status)
          from ${invitations} i join ${vacancies} v on v.id = i.vacancy_id
          where i.user_id = ${userId} and i.org_id = ${orgId} order by i.created_at desc limit ${LATEST_DEALINGS})`,
        listIds: sql<string[]>`array(
          select l.id from ${listedCandidates} listed join ${candidateLists} l on l.id = listed.list_id
          where listed.user_id = ${userId} and l.org_id = ${orgId})`,
        noteCount: sql<number>`(
          select count(*)::int from ${candidateNotes} n where n.user_id = ${userId} and n.org_id = ${orgId})`,
      })
      .from(candidateEntries)
      .innerJoin(fields, eq(fields.id, candidateEntries.fieldId))
      .innerJoin(members, eq(members.id, candidateEntries.userId))
      .where(and(inArray(candidateEntries.fieldId, fieldIds), view.mayDiscover(members.id, fields.id)));
  }

  /** Records that an admin has these matches before them, and gives those whom they had seen before `since`. */
  async sight(viewerId: string, vacancyId: string, userIds: string[], since: Date): Promise<Set<string>> {
    if (userIds.length === 0) return new Set();
    await this.db.orm
      .insert(candidateSightings)
      .values(userIds.toSorted().map((userId) => ({ viewerId, vacancyId, userId })))
      .onConflictDoNothing();
    const seen = await this.db.rows<{ userId: string }>(sql`
      select user_id as "userId" from ${candidateSightings}
      where viewer_id = ${viewerId} and vacancy_id = ${vacancyId}
        and user_id = any(${sql.param(userIds)}::uuid[]) and created_at < ${since}`);
    return new Set(seen.map(({ userId }) => userId));
  }

  async setAside(vacancyId: string, userId: string): Promise<void> {
    await this.db.orm.insert(setAsideCandidates).values({ vacancyId, userId }).onConflictDoNothing();
  }

  async restore(vacancyId: string, userId: string): Promise<void> {
    await this.db.orm
      .delete(setAsideCandidates)
      .where(and(eq(setAsideCandidates.vacancyId, vacancyId), eq(setAsideCandidates.userId, userId)));
  }
}
