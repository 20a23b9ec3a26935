import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, ne, notExists, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { Database } from '../platform/database/database';
import { fields, members } from '../profiles/profiles.tables';
import { vacancies, type VacancyRow } from '../vacancies/vacancies.tables';
import { indexedFields, indexedTitles, indexedVacancies } from './matching.tables';

export type TitleItem = typeof indexedTitles.$inferInsert;
export type FieldItem = typeof indexedFields.$inferInsert;
export type VacancyItem = typeof indexedVacancies.$inferInsert;

/** Every column but the item takes the value that was to be inserted. */
function replacing(table: typeof indexedFields | typeof indexedVacancies): Record<string, SQL> {
  const names = Object.keys(getTableColumns(table)).filter((name) => name !== 'item');
  return Object.fromEntries(names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]));
}

@Injectable()
export class MatchIndexQueries {
  constructor(private readonly db: Database) {}

  async knownTitles(keys: number[]): Promise<Set<number>> {
    const rows = await this.db.orm
      .select({ title: indexedTitles.title })
      .from(indexedTitles)
      .where(sql`${indexedTitles.title} = any(${sql.param(keys)}::int8[])`);
    return new Set(rows.map(({ title }) => title));
  }

  async addTitles(items: TitleItem[]): Promise<void> {
    await this.db.orm.insert(indexedTitles).values(items).onConflictDoNothing();
  }

  async fieldContents(userIds: string[]): Promise<Map<string, number>> {
    const rows = await this.db.orm
      .select({ fieldId: indexedFields.fieldId, content: indexedFields.content })
      .from(indexedFields)
      .where(inArray(indexedFields.userId, userIds));
    return new Map(rows.map(({ fieldId, content }) => [fieldId, content]));
  }

  async putFields(items: FieldItem[]): Promise<void> {
    await this.db.orm
      .insert(indexedFields)
      .values(items)
      .onConflictDoUpdate({ target: indexedFields.fieldId, set: replacing(indexedFields) });
  }

  async putVacancies(items: VacancyItem[]): Promise<void> {
    await this.db.orm
      .insert(indexedVacancies)
      .values(items)
      .onConflictDoUpdate({ target: indexedVacancies.vacancyId, set: replacing(indexedVacancies) });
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
    await this.db.orm.delete(indexedTitles).where(ne(indexedTitles.edition, edition));
  }
}
