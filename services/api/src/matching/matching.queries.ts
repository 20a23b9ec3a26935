import { Injectable } from '@nestjs/common';
import { FIT_SCORES, type FitCounts } from '@rung/shared/matching';
import { MAX_FIELDS } from '@rung/shared/profiles';
import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { entries, fields } from '../profiles/profiles.tables';
import { SCORE_PARTS } from './compare';
import type { Demand, Topic } from './demand';
import { indexedFields, indexedVacancies } from './matching.tables';
import type { ReadField } from './offer';
import { scoredFields, scoredVacancies } from './scoring-sql';

export interface OwnedField extends ReadField {
  fieldId: string;
  userId: string;
}

/** How near, and how many, the vacancies are whose skills count as a field's demand. */
const NEAR_A_FIELD = { least: 0.35, vacancies: 500 };
const FIRST_LEADERS = 2000;

@Injectable()
export class MatchingQueries {
  private readonly byOwners;
  private readonly byIds;

  constructor(private readonly db: Database) {
    const fieldsBy = (
      column: AnyColumn,
      name: string,
    ): { execute(values: { ids: string[] }): Promise<OwnedField[]> } =>
      db.orm
        .select({
          fieldId: fields.id,
          userId: fields.userId,
          fieldName: fields.name,
          entries: sql<
            ReadField['entries']
          >`(select coalesce(json_agg(json_build_object('kind', kind, 'title', title,
              'description', description, 'startDate', start_date, 'endDate', end_date) order by own."order", own.id), '[]')
            from ${entries} own where own.field_id = fields.id)`,
        })
        .from(fields)
        .where(sql`${column} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`)
        .orderBy(fields.userId, fields.order)
        .prepare(name);
    this.byOwners = fieldsBy(fields.userId, 'read_fields_by_owner');
    this.byIds = fieldsBy(fields.id, 'read_fields_by_id');
  }

  fieldsOf(userIds: string[]): Promise<OwnedField[]> {
    return this.byOwners.execute({ ids: userIds });
  }

  fields(ids: string[]): Promise<OwnedField[]> {
    return this.byIds.execute({ ids });
  }

  /** The best field of each member, best first. */
  async bestFieldIds(demand: Demand, where: SQL, offset: number, limit: number): Promise<string[]> {
    // The condition is tried only on the leaders, unless it turns so many away that the page is not full.
    const depth = offset + limit;
    for (const leaders of [Math.max(depth * 3, FIRST_LEADERS), null]) {
      const rows = await this.db.rows<{ id: string }>(sql`
        select field_id as id from (
          select distinct on (user_id) * from (
            select allowed.*, scored.*
            from (select * from ${scoredFields(demand, now())} every_field
                order by points desc, item limit ${leaders} offset 0) scored,
              lateral (select field_id, user_id from ${indexedFields} where item = scored.item and ${where} offset 0) allowed
            order by points desc, item limit ${leaders ? depth * 3 : depth * MAX_FIELDS}) first_allowed
          order by user_id, points desc, item) best
        order by points desc, item offset ${offset} limit ${limit}`);
      if (rows.length === limit || leaders === null) return rows.map(({ id }) => id);
    }
    return [];
  }

  async countFits(demand: Demand, where: SQL): Promise<FitCounts> {
    const least = (level: keyof FitCounts): number => Math.round(FIT_SCORES[level] * SCORE_PARTS);
    return onlyRow(
      await this.db.rows<FitCounts>(sql`
        select count(*) filter (where points >= ${least('strong')})::int as strong,
          count(*) filter (where points >= ${least('good')} and points < ${least('strong')})::int as good,
          count(*) filter (where points < ${least('good')})::int as partial
        from (select max(points) as points from ${scoredFields(demand, now())} scored join ${indexedFields} using (item)
          where points >= ${least('partial')} and ${where} group by user_id) best`),
    );
  }

  /** The skill lists of the open vacancies nearest to the topics. */
  async skillsAskedNear(topics: Topic[]): Promise<string[][]> {
    const rows = await this.db.rows<{ skills: string[] }>(sql`
      select skills from (select item from ${scoredVacancies(topics, new Map(), NEAR_A_FIELD.least)} scored
        order by points desc, item desc limit ${NEAR_A_FIELD.vacancies}) nearest join ${indexedVacancies} using (item)`);
    return rows.map(({ skills }) => skills);
  }
}
