import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, ne, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { givenIds } from '../platform/database/given-ids';
import { onlyRow } from '../platform/database/only-row';
import { together } from '../platform/database/together';
import { type SessionRow, sessions } from './accounts.tables';
import type { RefreshClaim } from './tokens';

@Injectable()
export class SessionQueries {
  private readonly existence;

  constructor(private readonly db: Database) {
    const among = db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(sql`${sessions.id} = any(${givenIds()})`)
      .prepare('sessions_among');
    this.existence = together(async (ids: readonly string[]) => {
      const live = new Set((await among.execute({ ids })).map(({ id }) => id));
      return ids.map((id) => live.has(id));
    });
  }

  /** Never call it inside a transaction. */
  exists(id: string): Promise<boolean> {
    return this.existence(id);
  }

  async insert(userId: string, expiresAt: Date): Promise<SessionRow> {
    return onlyRow(await this.db.orm.insert(sessions).values({ userId, expiresAt }).returning());
  }

  /** Gives nothing when the session is over or a later token has been used. */
  async advance({ sessionId, generation }: RefreshClaim, expiresAt: Date): Promise<SessionRow | undefined> {
    const [session] = await this.db.orm
      .update(sessions)
      .set({ generation, expiresAt })
      .where(
        and(eq(sessions.id, sessionId), lte(sessions.generation, generation), gt(sessions.expiresAt, now())),
      )
      .returning();
    return session;
  }

  remove(id: string): Promise<SessionRow[]> {
    return this.removeWhere(eq(sessions.id, id));
  }

  removeAllOf(userId: string, keptId?: string): Promise<SessionRow[]> {
    return this.removeWhere(and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));
  }

  removeExpired(): Promise<SessionRow[]> {
    return this.removeWhere(lte(sessions.expiresAt, now()));
  }

  private removeWhere(condition: SQL | undefined): Promise<SessionRow[]> {
    return this.db.orm.delete(sessions).where(condition).returning();
  }
}
