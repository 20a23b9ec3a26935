import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { API_PREFIX } from '@rung/shared/core';
import { addSeconds } from 'date-fns';
import { now } from '../platform/clock';
import { forbidden } from '../platform/http/refusals';

const LIFETIME_SECONDS = 300;
const AUDIENCE = 'file';

/** Links for requests that a browser makes by itself, which cannot carry a bearer token. */
@Injectable()
export class SignedLinks {
  constructor(private readonly jwt: JwtService) {}

  async sign(url: string): Promise<{ url: string; expiresAt: Date }> {
    const token = await this.jwt.signAsync({ url }, { audience: AUDIENCE, expiresIn: LIFETIME_SECONDS });
    return { url: `${API_PREFIX}/media-links/${token}`, expiresAt: addSeconds(now(), LIFETIME_SECONDS) };
  }

  async fileUrlIn(token: string): Promise<string> {
    const claims = await this.jwt.verifyAsync<{ url: string }>(token, { audience: AUDIENCE }).catch(() => {
      throw forbidden('This link has expired. Open the file from Rung again.');
    });
    return claims.url;
  }
}
