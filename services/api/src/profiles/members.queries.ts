import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { type MemberRow, members } from './profiles.tables';

@Injectable()
export class MemberQueries {
  private readonly oneById;

  constructor(private readonly db: Database) {
    this.oneById = db.orm
      .select()
      .from(members)
      .where(eq(members.id, sql.placeholder('id')))
      .prepare('member_by_id');
  }

  /** Gives nothing when the address already has an account. */
  async insert(email: string): Promise<MemberRow | undefined> {
    const [member] = await this.db.orm.insert(members).values({ email }).onConflictDoNothing().returning();
    return member;
  }

  async byId(id: string): Promise<MemberRow | undefined> {
    const [member] = await this.oneById.execute({ id });
    return member;
  }

  async byEmail(email: string): Promise<MemberRow | undefined> {
    const [member] = await this.db.orm.select().from(members).where(eq(members.email, email));
    return member;
  }

  async update(id: string, changes: Partial<MemberRow>): Promise<void> {
    await this.db.orm
      .update(members)
      .set({ ...changes, id })
      .where(eq(members.id, id));
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(members).where(eq(members.id, id));
  }

  /** Makes one member's edits take turns, so that counts and names can be checked before writing. */
  async lock(id: string): Promise<void> {
    await this.db.orm.select({ id: members.id }).from(members).where(eq(members.id, id)).for('no key update');
  }
}
