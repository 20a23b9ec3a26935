import { Injectable } from '@nestjs/common';
import { IN_PLAY } from '@rung/shared/hiring';
import { addDays } from 'date-fns';
import { and, eq, inArray, lte, not, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { replyRecords } from './hiring.tables';

@Injectable()
export class ReplyPromiseQueries {
  constructor(private readonly db: Database) {}

  async vacanciesToRemindOf(): Promise<string[]> {
    const rows = await this.db.orm
      .selectDistinct({ id: applications.vacancyId })
      .from(applications)
      .where(lte(applications.remindAt, now()));
    return rows.map(({ id }) => id);
  }

  /** Takes the next day's reminders too, so that a busy vacancy makes one a day and not one an applicant. */
  claimReminders(vacancyId: string): Promise<{ userId: string }[]> {
    const due = this.db.orm
      .select({ id: applications.id })
      .from(applications)
      .where(and(eq(applications.vacancyId, vacancyId), lte(applications.remindAt, addDays(now(), 1))))
      .orderBy(applications.id)
      .for('no key update');
    return this.db.orm
      .update(applications)
      .set({ remindAt: null })
      .where(inArray(applications.id, due))
      .returning({ userId: applications.userId });
  }

  /** Skips an application that is being moved: its applicant is about to get news of their own. */
  async claimUntold(vacancyId: string): Promise<string[]> {
    const untold = this.db.orm
      .select({ id: applications.id })
      .from(applications)
      .where(
        and(
          eq(applications.vacancyId, vacancyId),
          inArray(applications.status, IN_PLAY),
          not(applications.toldOfClosing),
        ),
      )
      .for('no key update', { skipLocked: true });
    const rows = await this.db.orm
      .update(applications)
      .set({ toldOfClosing: true })
      .where(inArray(applications.id, untold))
      .returning({ userId: applications.userId });
    return rows.map(({ userId }) => userId);
  }

  /** Adds replies that have fallen due to their organizations' records. One withdrawn first was never owed. */
  async tallyDue(): Promise<void> {
    await this.db.rows(sql`
      with fallen as (
        update ${applications} set reply_tallied = true
        where id in (select id from ${applications} where not reply_tallied and reply_due_at <= ${now()}
          for no key update skip locked)
        returning org_id, replied_at <= reply_due_at as on_time,
          status = 'withdrawn' and updated_at <= reply_due_at and replied_at is null as excused)
      insert into ${replyRecords} (org_id, due, on_time)
      select org_id, count(*), count(*) filter (where on_time) from fallen where not excused group by 1 order by 1
      on conflict (org_id) do update
        set due = ${replyRecords.due} + excluded.due, on_time = ${replyRecords.onTime} + excluded.on_time`);
  }

  async record(orgId: string): Promise<typeof replyRecords.$inferSelect | undefined> {
    const [record] = await this.db.orm.select().from(replyRecords).where(eq(replyRecords.orgId, orgId));
    return record;
  }
}
