import { Injectable } from '@nestjs/common';
import type { teamNote, teamRecord } from '@rung/shared/hiring';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { z } from 'zod';
import { DECISIONS } from '@rung/shared/applications';
import { applicationMoves } from '../applications/applications.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { teamNotes, teamRatings } from './hiring.tables';

export type TeamRecordRows = z.input<typeof teamRecord>;
export type AuthoredNote = z.input<typeof teamNote>;

@Injectable()
export class TeamReviewQueries {
  constructor(private readonly db: Database) {}

  async record(applicationId: string): Promise<TeamRecordRows> {
    const [notes, ratings, moves] = await Promise.all([
      this.db.orm
        .select({
          id: teamNotes.id,
          text: teamNotes.text,
          createdAt: teamNotes.createdAt,
          author: memberSummaryColumns,
        })
        .from(teamNotes)
        .innerJoin(members, eq(members.id, teamNotes.authorId))
        .where(eq(teamNotes.applicationId, applicationId))
        .orderBy(desc(teamNotes.createdAt), desc(teamNotes.id)),
      this.db.orm
        .select({ stars: teamRatings.stars, author: memberSummaryColumns })
        .from(teamRatings)
        .innerJoin(members, eq(members.id, teamRatings.authorId))
        .where(eq(teamRatings.applicationId, applicationId))
        .orderBy(members.displayName),
      this.db.orm
        .select({
          status: applicationMoves.status,
          createdAt: applicationMoves.createdAt,
          actorName: members.displayName,
        })
        .from(applicationMoves)
        .leftJoin(members, eq(members.id, applicationMoves.actorId))
        .where(
          and(
            eq(applicationMoves.applicationId, applicationId),
            inArray(applicationMoves.status, ['viewed', ...DECISIONS]),
          ),
        )
        .orderBy(desc(applicationMoves.createdAt), desc(applicationMoves.id)),
    ]);
    return { notes, ratings, moves };
  }

  noteCount(applicationId: string): Promise<number> {
    return this.db.orm.$count(teamNotes, eq(teamNotes.applicationId, applicationId));
  }

  async addNote(note: typeof teamNotes.$inferInsert): Promise<typeof teamNotes.$inferSelect> {
    return onlyRow(await this.db.orm.insert(teamNotes).values(note).returning());
  }

  async removeNote(applicationId: string, id: string, authorId: string): Promise<boolean> {
    const { rowCount } = await this.db.orm
      .delete(teamNotes)
      .where(
        and(
          eq(teamNotes.id, id),
          eq(teamNotes.applicationId, applicationId),
          eq(teamNotes.authorId, authorId),
        ),
      );
    return rowCount === 1;
  }

  async rate(applicationId: string, authorId: string, stars: number | null): Promise<void> {
    await this.db.orm
      .delete(teamRatings)
      .where(and(eq(teamRatings.applicationId, applicationId), eq(teamRatings.authorId, authorId)));
    if (stars) await this.db.orm.insert(teamRatings).values({ applicationId, authorId, stars });
  }
}
