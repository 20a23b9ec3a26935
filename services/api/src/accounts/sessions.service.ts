import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns';
import { now } from '../platform/clock';
import { Hook } from '../platform/hook';
import type { Caller } from '../platform/http/endpoint';
import { notSignedIn } from '../platform/http/refusals';
import { Scheduler } from '../platform/scheduler';
import type { SessionRow } from './accounts.tables';
import { SessionQueries } from './sessions.queries';
import { Tokens } from './tokens';

/** How long a session lasts without being used. */
export const SESSION_DAYS = 60;

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

@Injectable()
export class SessionService {
  /** A listener that throws keeps the member out. */
  readonly starting = new Hook<{ userId: string }>();
  readonly ended = new Hook<SessionRow>();

  constructor(
    private readonly queries: SessionQueries,
    private readonly tokens: Tokens,
    scheduler: Scheduler,
  ) {
    scheduler.every(3600, 'Clearing expired sessions', async () =>
      this.announce(await queries.removeExpired()),
    );
  }

  async start(userId: string): Promise<SessionTokens> {
    await this.starting.run({ userId });
    return this.issue(await this.queries.insert(userId, addDays(now(), SESSION_DAYS)));
  }

  /** A token works until its successor is first used. After that it can only be a copy, which ends the session. */
  async refresh(refreshToken: string | undefined): Promise<SessionTokens> {
    const claim = this.tokens.readRefresh(refreshToken);
    if (!claim) throw notSignedIn();
    const session = await this.queries.advance(claim, addDays(now(), SESSION_DAYS));
    if (session) return this.issue(session);
    await this.end(claim.sessionId);
    throw notSignedIn('Your session has ended. Sign in again.');
  }

  isLive(sessionId: string): Promise<boolean> {
    return this.queries.exists(sessionId);
  }

  async callerOf(accessToken: string): Promise<Caller | undefined> {
    const caller = await this.tokens.readAccess(accessToken);
    return caller && (await this.isLive(caller.sessionId)) ? caller : undefined;
  }

  async end(sessionId: string): Promise<void> {
    await this.announce(await this.queries.remove(sessionId));
  }

  async endAllOf(userId: string, keptSessionId?: string): Promise<void> {
    await this.announce(await this.queries.removeAllOf(userId, keptSessionId));
  }

  private async announce(ended: SessionRow[]): Promise<void> {
    for (const session of ended) await this.ended.run(session);
  }

  private async issue({ id: sessionId, userId, generation }: SessionRow): Promise<SessionTokens> {
    return {
      userId,
      accessToken: await this.tokens.access({ userId, sessionId }),
      refreshToken: this.tokens.refresh({ sessionId, generation: generation + 1 }),
    };
  }
}
