import { Injectable } from '@nestjs/common';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { type MailChoices, mailChoices, type WaitingMail, waitingMail } from './mail.tables';

@Injectable()
export class MailQueries {
  constructor(private readonly db: Database) {}

  async choicesOf(userId: string): Promise<MailChoices> {
    const [choices] = await this.db.orm.select().from(mailChoices).where(eq(mailChoices.userId, userId));
    return choices ?? { confirmedAt: null, muted: [] };
  }

  async saveChoices(userId: string, choices: Partial<MailChoices>): Promise<void> {
    await this.db.orm
      .insert(mailChoices)
      .values({ userId, ...choices })
      .onConflictDoUpdate({ target: mailChoices.userId, set: choices });
  }

  async enqueue(mail: typeof waitingMail.$inferInsert): Promise<void> {
    await this.db.orm.insert(waitingMail).values(mail);
  }

  /** Takes the next mail that is due, and puts off its next attempt, for longer each time, in case this one fails. */
  async claimNext(): Promise<WaitingMail | undefined> {
    const next = this.db.orm
      .select({ id: waitingMail.id })
      .from(waitingMail)
      .where(lte(waitingMail.dueAt, now()))
      .orderBy(waitingMail.dueAt, waitingMail.id)
      .limit(1)
      .for('update', { skipLocked: true });
    const [mail] = await this.db.orm
      .update(waitingMail)
      .set({
        attempts: sql`${waitingMail.attempts} + 1`,
        dueAt: sql`${now()}::timestamptz + interval '2 minutes' * power(2, ${waitingMail.attempts})`,
      })
      .where(inArray(waitingMail.id, next))
      .returning();
    return mail;
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(waitingMail).where(eq(waitingMail.id, id));
  }
}
