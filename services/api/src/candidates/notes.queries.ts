import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { administeredBy } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { members } from '../profiles/profiles.tables';
import { type CandidateNoteRow, candidateNotes } from './candidates.tables';

export type SignedNote = CandidateNoteRow & { authorName: string };

const newestFirst = new TimeOrder(candidateNotes.createdAt, candidateNotes.id);

@Injectable()
export class CandidateNoteQueries {
  constructor(private readonly db: Database) {}

  async page(orgId: string, userId: string, query: PageQuery): Promise<Page<SignedNote>> {
    const rows = await this.db.orm
      .select({ ...getTableColumns(candidateNotes), authorName: members.displayName })
      .from(candidateNotes)
      .innerJoin(members, eq(members.id, candidateNotes.authorId))
      .where(
        and(eq(candidateNotes.orgId, orgId), eq(candidateNotes.userId, userId), newestFirst.after(query)),
      )
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async insert(note: typeof candidateNotes.$inferInsert): Promise<CandidateNoteRow> {
    return onlyRow(await this.db.orm.insert(candidateNotes).values(note).returning());
  }

  async removeOwn(authorId: string, id: string): Promise<CandidateNoteRow | undefined> {
    const own = and(eq(candidateNotes.authorId, authorId), administeredBy(authorId, candidateNotes.orgId));
    const [note] = await this.db.orm
      .delete(candidateNotes)
      .where(and(eq(candidateNotes.id, id), own))
      .returning();
    return note;
  }
}
