import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, ne, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { type SessionRow, sessions } from './accounts.tables';
import type { RefreshClaim } from './tokens';

@Injectable()
export class SessionQueries {
  // Prepared, because every signed-in request runs it.
  private readonly byId;

  constructor(private readonly db: Database) {
    this.byId = db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sql.placeholder('id')))
      .prepare('session_by_id');
  }

  async exists(id: string): Promise<boolean> {
    return (await this.byId.execute({ id })).length > 0;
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
