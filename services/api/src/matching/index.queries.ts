import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, notExists, type SQL, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { fields, members } from '../profiles/profiles.tables';
import { vacancies, type VacancyRow } from '../vacancies/vacancies.tables';
import type { Vector } from '../vocabulary/vectors';
import { fingerprint, type Title } from '../vocabulary/vocabulary';
import {
  fieldPostings,
  indexedFields,
  indexedTitles,
  indexedVacancies,
  titlePostings,
  vacancyPostings,
} from './matching.tables';

type Posted<Row> = Row & { postings: Vector<number> };
export type FieldItem = Posted<typeof indexedFields.$inferInsert>;
export type VacancyItem = Posted<typeof indexedVacancies.$inferInsert>;

/** Rows as a table, passed as one array for each column. */
function columns(rows: number[][], types: string[]): SQL {
  const arrays = types.map((type, at) => sql`${sql.param(rows.map((row) => row[at]))}::${sql.raw(type)}[]`);
  return sql`select * from unnest(${sql.join(arrays, sql`, `)})`;
}

@Injectable()
export class MatchIndexQueries {
  constructor(private readonly db: Database) {}

  async addTitles(titles: Title[], edition: number): Promise<void> {
    const vectors = new Map(titles.map(({ key, vector }) => [key, vector]));
    // In order, so that two transactions with the same new titles wait and do not deadlock.
    const added = await this.db.rows<{ title: string | number }>(sql`
      insert into ${indexedTitles} (title, edition)
      select title, ${edition}::int8 from unnest(${sql.param([...vectors.keys()])}::int8[]) title order by title
      on conflict do nothing returning title`);
    const rows = added.flatMap(({ title }) =>
      Array.from(vectors.get(Number(title)) ?? [], ([feature, weight]) => [
        fingerprint(feature),
        Number(title),
        weight,
      ]),
    );
    if (rows.length === 0) return;
    await this.db.rows(
      sql`insert into ${titlePostings} (feature, title, weight) ${columns(rows, ['int8', 'int8', 'float8'])}`,
    );
  }

  async fieldContents(userIds: string[]): Promise<Map<string, number>> {
    const rows = await this.db.orm
      .select({ fieldId: indexedFields.fieldId, content: indexedFields.content })
      .from(indexedFields)
      .where(inArray(indexedFields.userId, userIds));
    return new Map(rows.map(({ fieldId, content }) => [fieldId, content]));
  }

  async putFields(items: FieldItem[]): Promise<void> {
    const saved = await this.db.orm
      .insert(indexedFields)
      .values(items)
      .onConflictDoUpdate({
        target: indexedFields.fieldId,
        set: {
          skills: sql`excluded.skills`,
          tenure: sql`excluded.tenure`,
          content: sql`excluded.content`,
          edition: sql`excluded.edition`,
        },
      })
      .returning({ item: indexedFields.item, fieldId: indexedFields.fieldId, tenure: indexedFields.tenure });
    const postings = new Map(items.map(({ fieldId, postings }) => [fieldId, postings]));
    const rows = saved.flatMap(({ item, fieldId, tenure }) =>
      Array.from(postings.get(fieldId) ?? [], ([feature, weight]) => [feature, item, weight, tenure]),
    );
    await this.db.orm.delete(fieldPostings).where(
      inArray(
        fieldPostings.item,
        saved.map(({ item }) => item),
      ),
    );
    await this.db.rows(sql`insert into ${fieldPostings} (feature, item, weight, tenure)
      ${columns(rows, ['int8', 'int', 'float8', 'int'])}`);
  }

  async putVacancies(items: VacancyItem[]): Promise<void> {
    const saved = await this.db.orm
      .insert(indexedVacancies)
      .values(items)
      .onConflictDoUpdate({
        target: indexedVacancies.vacancyId,
        set: {
          title: sql`excluded.title`,
          place: sql`excluded.place`,
          remote: sql`excluded.remote`,
          type: sql`excluded.type`,
          yearlyPay: sql`excluded.yearly_pay`,
          currency: sql`excluded.currency`,
          skills: sql`excluded.skills`,
          edition: sql`excluded.edition`,
        },
      })
      .returning({ item: indexedVacancies.item, vacancyId: indexedVacancies.vacancyId });
    const postings = new Map(items.map(({ vacancyId, postings }) => [vacancyId, postings]));
    const rows = saved.flatMap(({ item, vacancyId }) =>
      Array.from(postings.get(vacancyId) ?? [], ([feature, weight]) => [feature, item, weight]),
    );
    await this.db.orm.delete(vacancyPostings).where(
      inArray(
        vacancyPostings.item,
        saved.map(({ item }) => item),
      ),
    );
    await this.db.rows(
      sql`insert into ${vacancyPostings} (feature, item, weight) ${columns(rows, ['int8', 'int', 'float8'])}`,
    );
  }

  async removeVacancies(ids: string[]): Promise<void> {
    await this.db.orm.delete(indexedVacancies).where(inArray(indexedVacancies.vacancyId, ids));
  }

  /** Members with a field that is not indexed under this edition. */
  async membersBehind(edition: number): Promise<string[]> {
    const current = and(eq(indexedFields.fieldId, fields.id), eq(indexedFields.edition, edition));
    const rows = await this.db.orm
      .selectDistinct({ id: fields.userId })
      .from(fields)
      .where(notExists(this.db.orm.select().from(indexedFields).where(current)))
      .orderBy(fields.userId);
    return rows.map(({ id }) => id);
  }

  async vacanciesBehind(edition: number): Promise<string[]> {
    const current = and(eq(indexedVacancies.vacancyId, vacancies.id), eq(indexedVacancies.edition, edition));
    const rows = await this.db.orm
      .select({ id: vacancies.id })
      .from(vacancies)
      .where(
        and(
          eq(vacancies.status, 'open'),
          notExists(this.db.orm.select().from(indexedVacancies).where(current)),
        ),
      )
      .orderBy(vacancies.publishedAt, vacancies.id);
    return rows.map(({ id }) => id);
  }

  /** Holds the members against edits until the transaction ends. */
  async lockMembers(ids: string[]): Promise<void> {
    await this.db.orm
      .select({ id: members.id })
      .from(members)
      .where(inArray(members.id, ids))
      .orderBy(members.id)
      .for('share');
  }

  lockedVacancies(ids: string[]): Promise<VacancyRow[]> {
    return this.db.orm
      .select()
      .from(vacancies)
      .where(inArray(vacancies.id, ids))
      .orderBy(vacancies.publishedAt, vacancies.id)
      .for('share');
  }

  async dropTitlesOutside(edition: number): Promise<void> {
    if ((await this.db.orm.$count(indexedTitles, ne(indexedTitles.edition, edition))) === 0) return;
    await this.db.rows(sql`
      with dropped as (delete from ${indexedTitles} where edition <> ${edition} returning title)
      delete from ${titlePostings} where title in (select title from dropped)`);
  }
}
