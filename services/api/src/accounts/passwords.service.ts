import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { newPassword } from '@rung/shared/accounts';
import bcrypt from 'bcrypt';
import { eq } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { passwords } from './accounts.tables';

const COST = 10;

@Injectable()
export class PasswordService {
  // Compared with when there is no account, so that the time taken does not tell whether there is one.
  private readonly decoy = this.hash(randomUUID());

  constructor(private readonly db: Database) {}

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
    const [stored] = userId
      ? await this.db.orm.select().from(passwords).where(eq(passwords.userId, userId))
      : [];
    const same = await bcrypt.compare(password, stored?.hash ?? (await this.decoy));
    // bcrypt would accept anything after the 72 bytes that it reads.
    return same && newPassword.safeParse(password).success;
  }
}
