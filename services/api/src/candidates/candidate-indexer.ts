import { Injectable } from '@nestjs/common';
import { type EntryKind, yearsOfExperience } from '@rung/shared/profiles';
import { eq, inArray } from 'drizzle-orm';
import { MatchIndexer } from '../matching/match-indexer';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { EntryService } from '../profiles/entries.service';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import type { EntryRow, FieldRow } from '../profiles/profiles.tables';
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
    private readonly members: MemberService,
    private readonly entries: EntryService,
    private readonly vocabulary: VocabularyService,
    profiles: ProfileHooks,
    matches: MatchIndexer,
  ) {
    profiles.changed.listen(({ userId }) => this.index(userId, now()));
    matches.respelled.listen(async ({ userIds }) => {
      // Each keeps the time of its last edit, or every saved search would announce it as new.
      const indexed = await db.orm
        .selectDistinct({ userId: candidateEntries.userId, editedAt: candidateEntries.editedAt })
        .from(candidateEntries)
        .where(inArray(candidateEntries.userId, userIds));
      for (const { userId, editedAt } of indexed) await this.index(userId, editedAt);
    });
  }

  private async index(userId: string, editedAt: Date): Promise<void> {
    const { fields, location } = await this.members.withFields(userId);
    const entries = await this.entries.ofMember(userId);
    const rows = fields.map((field) => {
      const own = entries.filter(({ fieldId }) => fieldId === field.id);
      return { ...candidateEntryOf(field, own, location, this.vocabulary.current.skills), editedAt };
    });
    await this.db.orm.delete(candidateEntries).where(eq(candidateEntries.userId, userId));
    if (rows.length > 0) await this.db.orm.insert(candidateEntries).values(rows);
  }
}
