import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import { AccountService } from '../accounts/accounts.service';
import { now } from '../platform/clock';
import { Refusal } from '../platform/http/refusals';
import { type LinkPurpose, LinkTokens } from '../platform/link-tokens';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { MemberService } from '../profiles/members.service';
import { MailQueries } from './mail.queries';
import { MailService } from './mail.service';

const REQUESTS: RateLimit = { name: 'confirmation-mails', times: 5, perSeconds: 3600 };

const CONFIRM: LinkPurpose<{ userId: string }> = {
  name: 'confirm-address',
  lifetime: { days: 7 },
  whenExpired: 'This link has expired. Ask for a new one in Settings, under Email.',
};

@Injectable()
export class AddressConfirmation {
  constructor(
    private readonly queries: MailQueries,
    private readonly mail: MailService,
    private readonly members: MemberService,
    private readonly tokens: LinkTokens,
    private readonly limits: RateLimits,
    accounts: AccountService,
  ) {
    accounts.signedUp.listen(({ userId }) => this.ask(userId));
  }

  async ask(userId: string): Promise<void> {
    if (!this.mail.available) return;
    await this.limits.spend(REQUESTS, userId);
    await this.mail.send(userId, {
      kind: null,
      subject: 'Confirm your email address for Rung',
      text: 'Open this link to confirm your address. Until you do, we send you no news of applications, interviews or messages. If you did not sign up for Rung, ignore this message.',
      targetPath: appLinks.confirmAddress(await this.tokens.sign(CONFIRM, { userId })),
    });
  }

  async confirmByToken(token: string): Promise<void> {
    const { userId } = await this.tokens.read(CONFIRM, token);
    await this.confirm((await this.members.get(userId)).id);
  }

  confirm(userId: string): Promise<void> {
    return this.queries.saveChoices(userId, { confirmedAt: now() });
  }

  /** Publishing and discovery need a confirmed address, on a server that can send the link. */
  async refuseIfUnconfirmed(userId: string): Promise<void> {
    if (!this.mail.available || (await this.queries.choicesOf(userId)).confirmedAt) return;
    throw new Refusal(403, {
      code: 'address_unconfirmed',
      message:
        'Confirm your email address first. Open the link we sent, or ask for a new one in Settings, under Email.',
    });
  }
}
