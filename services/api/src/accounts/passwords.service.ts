import { createHash, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { newPassword } from '@rung/shared/accounts';
import bcrypt from 'bcrypt';
import { eq } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusals';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { passwords } from './accounts.tables';

const COST = 10;
const CONFIRMATIONS: RateLimit = { name: 'password-confirmations', times: 15, perSeconds: 900 };

@Injectable()
export class PasswordService {
  // Compared with when there is no account, so that the time taken does not tell whether there is one.
  private readonly decoy = this.hash(randomUUID());

  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
  ) {}

  hash(password: string): Promise<string> {
    return bcrypt.hash(password, COST);
  }

  async store(userId: string, hash: string): Promise<void> {
    await this.db.orm
      .insert(passwords)
      .values({ userId, hash })
      .onConflictDoUpdate({ target: passwords.userId, set: { hash } });
  }

  async matches(userId: string | undefined, password: string): Promise<boolean> {
    const stored = userId ? await this.storedHash(userId) : undefined;
    const same = await bcrypt.compare(password, stored ?? (await this.decoy));
    // bcrypt would accept anything after the 72 bytes that it reads.
    return same && newPassword.safeParse(password).success;
  }

  /** Refuses a signed-in member who cannot give their password, which was typed in `field`. */
  async confirm(userId: string, password: string, field: string): Promise<void> {
    await this.limits.spend(CONFIRMATIONS, userId);
    if (await this.matches(userId, password)) return;
    const message = 'This is not your password.';
    throw new Refusal(403, { code: 'wrong_password', message, fields: { [field]: message } });
  }

  /** Changes whenever the password does, and tells nothing about it. */
  async fingerprint(userId: string): Promise<string> {
    return createHash('sha256')
      .update((await this.storedHash(userId)) ?? '')
      .digest('base64url');
  }

  private async storedHash(userId: string): Promise<string | undefined> {
    const [stored] = await this.db.orm.select().from(passwords).where(eq(passwords.userId, userId));
    return stored?.hash;
  }
}
