import { Injectable } from '@nestjs/common';
import type { FitCounts } from '@rung/shared/matching';
import { type AnyColumn, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { givenIds } from '../platform/database/given-ids';
import { onlyRow } from '../platform/database/only-row';
import { entries, fields } from '../profiles/profiles.tables';
import { leastPoints } from './compare';
import { indexedFields, indexedVacancies } from './matching.tables';
import type { ReadField } from './offer';
import { itemsOf, type Scored } from './ranking/scores';

export interface OwnedField extends ReadField {
  fieldId: string;
  userId: string;
}

const entriesOfField = sql<ReadField['entries']>`(
  select coalesce(json_agg(json_build_object('kind', kind, 'title', title, 'description', description,
    'startDate', start_date, 'endDate', end_date) order by own."order", own.id), '[]')
  from ${entries} own where own.field_id = fields.id)`;

/** As `fieldsOf`, for a query that reads other things too. */
export function fieldsOfMember(userId: SQLWrapper): SQL<OwnedField[]> {
  return sql`(select coalesce(json_agg(json_build_object('fieldId', fields.id, 'userId', fields.user_id,
      'fieldName', fields.name, 'entries', ${entriesOfField}) order by fields."order"), '[]')
    from ${fields} where fields.user_id = ${userId})`;
}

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
          entries: entriesOfField,
        })
        .from(fields)
        .where(sql`${column} = any(${givenIds()})`)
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

  /** Of the leaders that meet the condition, the first field of each member, in the leaders' order. */
  async firstFieldIds(leaders: Scored[], where: SQL): Promise<string[]> {
    const rows = await this.db.rows<{ id: string }>(sql`
      select field_id as id from (
        select distinct on (user_id) field_id, place
        from unnest(${sql.param(itemsOf(leaders))}::int[]) with ordinality leader (item, place),
          lateral (select field_id, user_id from ${indexedFields} where item = leader.item and ${where} offset 0) allowed
        order by user_id, place) first
      order by place`);
    return rows.map(({ id }) => id);
  }

  /** Members who meet the condition, by the level of their best field among those given. */
  async countFits(fitting: Scored[], where: SQL): Promise<FitCounts> {
    const atLeast = (level: keyof FitCounts): number =>
      fitting.filter(({ points }) => points >= leastPoints(level)).length;
    const [strong, good] = [atLeast('strong'), atLeast('good')];
    return onlyRow(
      await this.db.rows<FitCounts>(sql`
        select count(*) filter (where place <= ${strong})::int as strong,
          count(*) filter (where place > ${strong} and place <= ${good})::int as good,
          count(*) filter (where place > ${good})::int as partial
        from (select min(place) as place
          from unnest(${sql.param(itemsOf(fitting))}::int[]) with ordinality leader (item, place)
            join ${indexedFields} using (item)
          where ${where} group by user_id) best`),
    );
  }

  /** Those of the items that are still open, in their order. */
  openVacancies(items: number[]): Promise<{ id: string; skills: string[] }[]> {
    return this.db.rows(sql`
      select vacancy_id as id, skills
      from unnest(${sql.param(items)}::int[]) with ordinality leader (item, place),
        lateral (select vacancy_id, skills from ${indexedVacancies} where item = leader.item offset 0) open
      order by place`);
  }
}
