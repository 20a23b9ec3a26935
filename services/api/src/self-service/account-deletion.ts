import { Injectable } from '@nestjs/common';
import { PasswordService } from '../accounts/passwords.service';
import { SessionService } from '../accounts/sessions.service';
import { FileCleanup } from '../media/file-cleanup';
import { Database } from '../platform/database/database';
import { Idempotency } from '../platform/http/idempotency';
import { MemberService } from '../profiles/members.service';

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly db: Database,
    private readonly passwords: PasswordService,
    private readonly sessions: SessionService,
    private readonly members: MemberService,
    private readonly files: FileCleanup,
    private readonly idempotency: Idempotency,
  ) {}

  async carryOut(userId: string, password: string): Promise<void> {
    await this.passwords.confirm(userId, password, 'password');
    // Two who have dealt with each other would each wait for the other's rows.
    await this.db.lock('Deleting an account');
    await this.sessions.endAllOf(userId);
    await this.members.remove(userId);
    await this.files.releaseAllOf(userId);
    await this.idempotency.forget(userId);
  }
}
