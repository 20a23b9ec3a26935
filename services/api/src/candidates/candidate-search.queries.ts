import { Injectable } from '@nestjs/common';
import {
  type CandidateCounts,
  type CandidateCriteria,
  MAX_COUNTED_CANDIDATES,
  YEAR_STEPS,
} from '@rung/shared/candidates';
import { type Page, type PageQuery, recordId } from '@rung/shared/core';
import { and, type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { cutPage, readCursor, TimeOrder, writeCursor } from '../platform/database/paging';
import type { EmployerView } from '../preferences/employer-view';
import { allOf, anyOf } from '../search-index/lexemes';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { holds, passes, rowHolds, shownField, yearsNow } from './candidate-conditions';
import { criteriaQuery, FILTER_TAGS, type NamedFilter, rankQueries } from './candidate-lexemes';
import { candidateEntries } from './candidates.tables';

const VALUES_PER_FILTER = 12;
/** Up to this many matches are sorted. More are dense enough to find by walking back from the latest edit. */
const MAX_SORTED = 500;

export interface FoundField {
  userId: string;
  fieldId: string;
}

type Ranked = FoundField & { editedAt: Date; rank: number };

const latestEdited = new TimeOrder(sql`found.edited_at`, sql`found.user_id`);
const position = z.object({ rank: z.int().min(0), after: z.tuple([z.string(), recordId]) });

@Injectable()
export class CandidateSearchQueries {
  constructor(
    private readonly db: Database,
    private readonly vocabulary: VocabularyService,
  ) {}

  /** The condition that a field may be shown to the viewer and meets the criteria. */
  fieldMeets(fieldId: AnyColumn, view: EmployerView, criteria: CandidateCriteria): SQL {
    const asked = criteriaQuery(criteria, this.vocabulary.current);
    return sql`exists (select from ${candidateEntries} found
      where found.field_id = ${fieldId} and ${rowHolds('found', asked)} and ${passes('found', view, criteria)})`;
  }

  /** Each member once, under their best field: by rank, and within a rank the latest edited profile first. */
  async page(view: EmployerView, query: CandidateCriteria & PageQuery): Promise<Page<FoundField>> {
    const from = query.cursor ? readCursor(query.cursor, position) : undefined;
    const ranks = rankQueries(query.q ?? '', this.vocabulary.current);
    const found: Ranked[] = [];
    for (
      let rank = from?.rank ?? 0;
      rank < Math.max(ranks.length, 1) && found.length <= query.limit;
      rank++
    ) {
      const cursor = rank === from?.rank ? writeCursor(from.after) : undefined;
      const wanted = { ...query, cursor, limit: query.limit + 1 - found.length };
      const rows = await this.inRank(view, wanted, ranks[rank], ranks.slice(0, rank));
      found.push(...rows.map((row) => ({ ...row, rank })));
    }
    return cutPage(found, query, ({ rank, editedAt, userId }) => ({ rank, after: [editedAt, userId] }));
  }

  /** The matches whose profiles were edited last, whatever their rank. */
  latest(view: EmployerView, criteria: CandidateCriteria, limit: number): Promise<Omit<Ranked, 'rank'>[]> {
    return this.inRank(view, { ...criteria, limit }, undefined, []);
  }

  async fieldToShow(view: EmployerView, userId: string, preferredId?: string): Promise<string | null> {
    const shown = shownField(view, sql`${userId}::uuid`, sql`${preferredId ?? null}::uuid`);
    return onlyRow(await this.db.rows<{ id: string | null }>(sql`select ${shown} as id`)).id;
  }

  async counts(
    view: EmployerView,
    criteria: CandidateCriteria,
  ): Promise<Omit<CandidateCounts, 'seesOpenToWork'>> {
    const asked = criteriaQuery(criteria, this.vocabulary.current);
    const commonest = (filter: NamedFilter): SQL => sql`array(
      select json_build_object('value', label, 'count', count) from tallies
      where left(lexeme, 2) = ${FILTER_TAGS[filter]} order by count desc, label limit ${VALUES_PER_FILTER})`;
    return onlyRow(
      await this.db.rows(sql`
        with counted as materialized (
          select user_id, labels, ${yearsNow('found')} as years from ${candidateEntries} found
          where ${holds('found', asked)} and ${passes('found', view, criteria)} limit ${MAX_COUNTED_CANDIDATES}),
        people as (select user_id, max(years) as years from counted group by user_id),
        tallies as (
          select lexeme, min(label collate "C") as label, count(*) from (
            select key as lexeme, min(value collate "C") as label
            from counted, jsonb_each_text(labels) group by key, user_id) held
          group by lexeme)
        select (select count(*)::int from people) as total,
          (select count(*) < ${MAX_COUNTED_CANDIDATES} from counted) as complete,
          ${commonest('field')} as fields, ${commonest('skill')} as skills, ${commonest('location')} as locations,
          array(select json_build_object('minYears', step, 'count', (select count(*) from people where years >= step))
            from unnest(${sql.param([...YEAR_STEPS])}::int[]) step) as years,
          (select count(*)::int from people where ${view.openToWork(sql`people.user_id`)}) as "openToWork"`),
    );
  }

  private inRank(
    view: EmployerView,
    query: CandidateCriteria & PageQuery,
    rank: string | undefined,
    betterRanks: string[],
  ): Promise<Omit<Ranked, 'rank'>[]> {
    const asked = criteriaQuery(query, this.vocabulary.current);
    const thisRank = asked && rank ? allOf([asked, rank]) : asked;
    const inBetterRank =
      asked && betterRanks.length > 0 ? rowHolds('other', allOf([asked, anyOf(betterRanks)])) : sql`false`;
    // Counting keeps this a look-up by member, where NOT EXISTS could become a second search.
    const isBestField = sql`(select count(*) = 0 from ${candidateEntries} other
      where other.user_id = found.user_id and other.field_id <> found.field_id
        and (${inBetterRank} or (${rowHolds('other', thisRank)} and other.place < found.place))
        and ${passes('other', view, query)})`;
    // IS TRUE keeps its sub-selects from becoming joins, which would lose the index's order.
    const passing = sql`(${passes('found', view, query)}) is true`;
    const latestOf = (source: SQL, condition: SQL): SQL => sql`(
      select user_id, field_id, edited_at from ${source} found
      where ${and(condition, latestEdited.after(query), isBestField)}
      order by ${sql.join(latestEdited.columns, sql`, `)} limit ${query.limit})`;
    const areFew = sql`(select count(*) < ${MAX_SORTED} from some_matches)`;
    return this.db.orm
      .select({
        userId: sql<string>`found.user_id`,
        fieldId: sql<string>`found.field_id`,
        editedAt: sql`found.edited_at`.mapWith(candidateEntries.editedAt),
      })
      .from(
        sql`(with some_matches as materialized (
            select user_id, field_id, edited_at, place from ${candidateEntries} found
            where ${holds('found', thisRank)} and ${passes('found', view, query)} limit ${MAX_SORTED})
          ${latestOf(sql`some_matches`, areFew)}
          union all
          ${latestOf(sql`${candidateEntries}`, sql`not ${areFew} and ${rowHolds('found', thisRank)} and ${passing}`)}
        ) found`,
      )
      .orderBy(...latestEdited.columns);
  }
}
