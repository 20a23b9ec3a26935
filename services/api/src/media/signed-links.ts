import { Injectable } from '@nestjs/common';
import { API_PREFIX } from '@rung/shared/core';
import { add } from 'date-fns';
import { now } from '../platform/clock';
import { type LinkPurpose, LinkTokens } from '../platform/link-tokens';

const OPEN_FILE: LinkPurpose<{ url: string }> = {
  name: 'file',
  lifetime: { minutes: 5 },
  whenExpired: 'This link has expired. Open the file from Rung again.',
};

/** Links for requests that a browser makes by itself, which cannot carry a bearer token. */
@Injectable()
export class SignedLinks {
  constructor(private readonly tokens: LinkTokens) {}

  async sign(url: string): Promise<{ url: string; expiresAt: Date }> {
    const token = await this.tokens.sign(OPEN_FILE, { url });
    return { url: `${API_PREFIX}/media-links/${token}`, expiresAt: add(now(), OPEN_FILE.lifetime) };
  }

  async fileUrlIn(token: string): Promise<string> {
    return (await this.tokens.read(OPEN_FILE, token)).url;
  }
}
