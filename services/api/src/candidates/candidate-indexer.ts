import { Injectable } from '@nestjs/common';
import { type EntryKind, yearsOfExperience } from '@rung/shared/profiles';
import { eq, inArray, sql } from 'drizzle-orm';
import { MatchIndexer } from '../matching/match-indexer';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { ProfileHooks } from '../profiles/profile-hooks';
import { entries, type EntryRow, type FieldRow, fields, members } from '../profiles/profiles.tables';
import { tsvectorOf } from '../text';
import type { SkillBook } from '../vocabulary/skill-book';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { filterLexeme, lexemesOf, type NamedFilter, placesIn, ROLE } from './candidate-lexemes';
import { type CandidateEntry, candidateEntries } from './candidates.tables';
import { mainName } from './search-syntax';

/** Names, employers and schools are never searched. */
export const SEARCHED_KINDS: EntryKind[] = ['experience', 'skill', 'certificate', 'qualification'];

type SearchedEntry = Pick<EntryRow, 'kind' | 'title' | 'startDate' | 'endDate'>;

export function candidateEntryOf(
  field: FieldRow,
  entries: SearchedEntry[],
  location: string | null,
  skills: SkillBook,
): CandidateEntry {
  const titles = (...kinds: EntryKind[]): string[] =>
    entries.filter(({ kind }) => kinds.includes(kind)).map(({ title }) => title);
  const labelled = (filter: NamedFilter, values: string[]): [string, string][] =>
    values.map((value) => [filterLexeme(filter, value), value]);
  const skillNames = titles('skill').map((title) => mainName(skills, title));
  const labels = Object.fromEntries([
    ...labelled('field', [field.name]),
    ...labelled('skill', skillNames),
    ...labelled('location', placesIn(location ?? '')),
  ]);
  return {
    fieldId: field.id,
    userId: field.userId,
    place: field.order,
    years: yearsOfExperience(entries, now()),
    ongoing: entries.some(({ kind, startDate, endDate }) => kind === 'experience' && startDate && !endDate),
    labels,
    lexemes: tsvectorOf([
      ...[field.name, ...titles(...SEARCHED_KINDS), ...skillNames].flatMap((text) => lexemesOf(text)),
      ...[field.name, ...titles('experience')].flatMap((text) => lexemesOf(text, ROLE)),
      ...Object.keys(labels),
    ]),
  };
}

/** Keeps a member's rows of `candidateEntries` in step with their profile. */
@Injectable()
export class CandidateIndexer {
  constructor(
    private readonly db: Database,
    private readonly vocabulary: VocabularyService,
    profiles: ProfileHooks,
    matches: MatchIndexer,
  ) {
    profiles.changed.listen(({ userId }) => this.index([userId], { edited: true }));
    matches.caughtUp.listen(({ userIds }) => this.index(userIds, { edited: false }));
  }

  private async index(userIds: string[], { edited }: { edited: boolean }): Promise<void> {
    const { orm } = this.db;
    const own = await orm
      .select({
        field: fields,
        location: members.location,
        entries: sql<SearchedEntry[]>`array(
          select json_build_object('kind', kind, 'title', title, 'startDate', start_date, 'endDate', end_date)
          from ${entries} where field_id = ${fields.id} order by ${entries.order})`,
      })
      .from(fields)
      .innerJoin(members, eq(members.id, fields.userId))
      .where(inArray(fields.userId, userIds));
    const earlier = await orm
      .delete(candidateEntries)
      .where(inArray(candidateEntries.userId, userIds))
      .returning({ userId: candidateEntries.userId, editedAt: candidateEntries.editedAt });
    // Without an edit each keeps its time, or every saved search would announce it as new.
    const kept = new Map(edited ? [] : earlier.map(({ userId, editedAt }) => [userId, editedAt]));
    const [{ skills }, today] = [this.vocabulary.current, now()];
    const rows = own.map(({ field, entries, location }) => ({
      ...candidateEntryOf(field, entries, location, skills),
      editedAt: kept.get(field.userId) ?? today,
    }));
    if (rows.length > 0) await orm.insert(candidateEntries).values(rows);
  }
}
