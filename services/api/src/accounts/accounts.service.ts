import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { Hook } from '../platform/hook';
import { Refusal } from '../platform/http/refusals';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { MemberService } from '../profiles/members.service';
import { PasswordService } from './passwords.service';
import { SessionService, type SessionTokens } from './sessions.service';

// Limits by network address are generous, because a campus or a job fair shares one.
const SIGN_UPS: RateLimit = { name: 'sign-ups', times: 1000, perSeconds: 3600 };
const FAILURES_BY_NETWORK: RateLimit = { name: 'failures-by-network', times: 300, perSeconds: 900 };
const FAILURES_BY_ACCOUNT: RateLimit = { name: 'failures-by-account', times: 15, perSeconds: 900 };

interface Credentials {
  email: string;
  password: string;
}

@Injectable()
export class AccountService {
  readonly signedUp = new Hook<{ userId: string }>();

  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly members: MemberService,
    private readonly passwords: PasswordService,
    private readonly sessions: SessionService,
  ) {}

  async signUp({ email, password }: Credentials, network: string): Promise<SessionTokens> {
    await this.limits.spend(SIGN_UPS, network);
    const hash = await this.passwords.hash(password);
    return this.db.transaction(async () => {
      const member = await this.members.create(email);
      await this.passwords.store(member.id, hash);
      await this.signedUp.run({ userId: member.id });
      return this.sessions.start(member.id);
    });
  }

  async signIn({ email, password }: Credentials, network: string): Promise<SessionTokens> {
    // Keyed by network too, so that a stranger's guesses cannot lock the member out.
    const account = `${email} ${network}`;
    await this.limits.spend(FAILURES_BY_NETWORK, network);
    await this.limits.spend(FAILURES_BY_ACCOUNT, account);
    const member = await this.members.byEmail(email);
    const known = await this.passwords.matches(member?.id, password);
    if (!member || !known) {
      throw new Refusal(401, {
        code: 'wrong_credentials',
        message: 'This email and password do not match.',
      });
    }
    await this.limits.refund(FAILURES_BY_NETWORK, network);
    await this.limits.refund(FAILURES_BY_ACCOUNT, account);
    return this.sessions.start(member.id);
  }
}
