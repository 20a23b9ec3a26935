import { Injectable } from '@nestjs/common';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { type InterviewRow, interviews } from './opportunities.tables';

type NewInterview = typeof interviews.$inferInsert;

const nextRevision = sql`${interviews.revision} + 1`;

@Injectable()
export class InterviewQueries {
  constructor(private readonly db: Database) {}

  async insert(interview: NewInterview): Promise<InterviewRow> {
    return onlyRow(await this.db.orm.insert(interviews).values(interview).returning());
  }

  async byId(id: string): Promise<InterviewRow | undefined> {
    const [row] = await this.db.orm.select().from(interviews).where(eq(interviews.id, id));
    return row;
  }

  ofApplication(applicationId: string): Promise<InterviewRow[]> {
    return this.db.orm
      .select()
      .from(interviews)
      .where(eq(interviews.applicationId, applicationId))
      .orderBy(interviews.id);
  }

  async update(id: string, changes: Partial<NewInterview>): Promise<InterviewRow> {
    return onlyRow(
      await this.db.orm
        .update(interviews)
        .set({ ...changes, revision: nextRevision })
        .where(eq(interviews.id, id))
        .returning(),
    );
  }

  /** Cancels those that are proposed or still ahead. */
  async cancelPending(applicationId: string): Promise<void> {
    const ahead = and(eq(interviews.status, 'scheduled'), gt(interviews.startsAt, now()));
    await this.db.orm
      .update(interviews)
      .set({ status: 'cancelled', revision: nextRevision })
      .where(and(eq(interviews.applicationId, applicationId), or(eq(interviews.status, 'proposed'), ahead)));
  }
}
