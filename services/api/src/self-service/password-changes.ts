import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import { PasswordService } from '../accounts/passwords.service';
import { SessionService } from '../accounts/sessions.service';
import { MailService } from '../mail/mail.service';
import type { Caller } from '../platform/http/endpoint';
import { againstRule, forbidden } from '../platform/http/refusals';
import { type LinkPurpose, LinkTokens } from '../platform/link-tokens';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { MemberService } from '../profiles/members.service';

const RESETS_BY_ADDRESS: RateLimit = { name: 'resets-by-address', times: 5, perSeconds: 3600 };
const RESETS_BY_NETWORK: RateLimit = { name: 'resets-by-network', times: 100, perSeconds: 3600 };

/** The link names the password that it replaces, so it works only once. */
const RESET: LinkPurpose<{ userId: string; replaces: string }> = {
  name: 'reset-password',
  lifetime: { hours: 1 },
  whenExpired: 'This link has expired or has been used. Ask for a new one.',
};

@Injectable()
export class PasswordChanges {
  constructor(
    private readonly passwords: PasswordService,
    private readonly sessions: SessionService,
    private readonly members: MemberService,
    private readonly mail: MailService,
    private readonly tokens: LinkTokens,
    private readonly limits: RateLimits,
  ) {}

  async change({ userId, sessionId }: Caller, currentPassword: string, password: string): Promise<void> {
    const hash = await this.passwords.hash(password);
    await this.passwords.confirm(userId, currentPassword, 'currentPassword');
    await this.passwords.store(userId, hash);
    await this.sessions.endAllOf(userId, sessionId);
  }

  async mailResetLink(email: string, network: string): Promise<void> {
    if (!this.mail.available) {
      throw againstRule('no_mail', 'This server cannot send email. Ask whoever runs it for a reset link.');
    }
    await this.limits.spend(RESETS_BY_NETWORK, network);
    await this.limits.spend(RESETS_BY_ADDRESS, email);
    const member = await this.members.byEmail(email);
    if (!member) return;
    await this.mail.send(member.id, {
      kind: null,
      subject: 'Set a new password for Rung',
      text: 'Open this link within an hour to set a new password. If you did not ask for it, ignore this message.',
      targetPath: await this.resetPath(member.id),
    });
  }

  async resetPath(userId: string): Promise<string> {
    const replaces = await this.passwords.fingerprint(userId);
    return appLinks.resetPassword(await this.tokens.sign(RESET, { userId, replaces }));
  }

  async reset(token: string, password: string): Promise<void> {
    const { userId, replaces } = await this.tokens.read(RESET, token);
    const hash = await this.passwords.hash(password);
    await this.members.get(userId);
    if (replaces !== (await this.passwords.fingerprint(userId))) throw forbidden(RESET.whenExpired);
    await this.passwords.store(userId, hash);
    await this.sessions.endAllOf(userId);
  }
}
