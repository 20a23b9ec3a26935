import { Controller } from '@nestjs/common';
import { accountRoutes as routes } from '@rung/shared/accounts';
import { API_PREFIX } from '@rung/shared/core';
import { milliseconds } from 'date-fns';
import type { CookieOptions, Request, Response } from 'express';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { networkOf } from '../platform/network-of';
import { Settings } from '../platform/settings';
import { MemberService } from '../profiles/members.service';
import { AccountService } from './accounts.service';
import { SESSION_DAYS, SessionService, type SessionTokens } from './sessions.service';
import { Tokens } from './tokens';

const COOKIE = 'rung_session';

type SignedIn = Answer<typeof routes.signIn>;

function cookieToken(request: Request): string | undefined {
  const token = (request.cookies as Record<string, unknown>)[COOKIE];
  return typeof token === 'string' ? token : undefined;
}

@Controller()
export class AccountsController {
  private readonly cookieOptions: CookieOptions;

  constructor(
    private readonly accounts: AccountService,
    private readonly sessions: SessionService,
    private readonly tokens: Tokens,
    private readonly members: MemberService,
    settings: Settings,
  ) {
    const secure = settings.publicUrl.startsWith('https:');
    this.cookieOptions = { httpOnly: true, sameSite: 'strict', secure, path: `${API_PREFIX}/auth` };
  }

  @Endpoint(routes.signUp)
  async signUp({ body, request, response }: Call<typeof routes.signUp>): Promise<SignedIn> {
    return this.handOver(await this.accounts.signUp(body, networkOf(request)), body.cookie, response);
  }

  @Endpoint(routes.signIn)
  async signIn({ body, request, response }: Call<typeof routes.signIn>): Promise<SignedIn> {
    return this.handOver(await this.accounts.signIn(body, networkOf(request)), body.cookie, response);
  }

  @Endpoint(routes.refresh)
  async refresh({ body, request, response }: Call<typeof routes.refresh>): Promise<SignedIn> {
    const tokens = await this.sessions.refresh(body.refreshToken ?? cookieToken(request));
    return this.handOver(tokens, body.refreshToken === undefined, response);
  }

  @Endpoint(routes.signOut)
  async signOut({ sessionId, body, request, response }: Call<typeof routes.signOut>): Promise<void> {
    const ending = sessionId ?? this.tokens.readRefresh(body.refreshToken ?? cookieToken(request))?.sessionId;
    if (ending) await this.sessions.end(ending);
    response.clearCookie(COOKIE, this.cookieOptions);
  }

  private async handOver(tokens: SessionTokens, inCookie: boolean, response: Response): Promise<SignedIn> {
    const { userId, accessToken, refreshToken } = tokens;
    const user = await this.members.withFields(userId);
    if (!inCookie) return { accessToken, refreshToken, user };
    response.cookie(COOKIE, refreshToken, {
      ...this.cookieOptions,
      maxAge: milliseconds({ days: SESSION_DAYS }),
    });
    return { accessToken, user };
  }
}
