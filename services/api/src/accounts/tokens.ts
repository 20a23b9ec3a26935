import { createHmac, createSecretKey, type KeyObject, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Caller } from '../platform/http/endpoint';
import { Settings } from '../platform/settings';

export const ACCESS_AUDIENCE = 'api';
const ACCESS_SECONDS = 15 * 60;

export interface RefreshClaim {
  sessionId: string;
  generation: number;
}

@Injectable()
export class Tokens {
  readonly key: KeyObject;

  constructor(
    private readonly jwt: JwtService,
    settings: Settings,
  ) {
    this.key = createSecretKey(settings.tokenSecret, 'utf8');
  }

  access({ userId, sessionId }: Caller): Promise<string> {
    return this.jwt.signAsync(
      { userId, sessionId },
      { audience: ACCESS_AUDIENCE, expiresIn: ACCESS_SECONDS },
    );
  }

  readAccess(token: string): Promise<Caller | undefined> {
    return this.jwt.verifyAsync<Caller>(token, { audience: ACCESS_AUDIENCE }).catch(() => undefined);
  }

  /** The same claim always gives the same token, so a refresh whose reply was lost can simply be repeated. */
  refresh({ sessionId, generation }: RefreshClaim): string {
    const claim = `${sessionId}.${generation}`;
    return `${claim}.${createHmac('sha256', this.key).update(`refresh.${claim}`).digest('base64url')}`;
  }

  readRefresh(token = ''): RefreshClaim | undefined {
    const [sessionId = '', generation] = token.split('.');
    const claim = { sessionId, generation: Number(generation) };
    const offered = Buffer.from(token);
    const genuine = Buffer.from(this.refresh(claim));
    return offered.length === genuine.length && timingSafeEqual(offered, genuine) ? claim : undefined;
  }
}
