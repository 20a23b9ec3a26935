import { Injectable } from '@nestjs/common';
import { API_PREFIX } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { MAIL_KIND_LABELS, type MailKind } from '@rung/shared/mail';
import type { SendMailOptions, Transporter } from 'nodemailer';
import { LinkTokens, type LinkPurpose } from '../platform/link-tokens';
import { Log } from '../platform/log';
import { Scheduler } from '../platform/scheduler';
import { Settings } from '../platform/settings';
import { MemberService } from '../profiles/members.service';
import { MailQueries } from './mail.queries';
import type { WaitingMail } from './mail.tables';

/** With waits that double from two minutes, this keeps trying for about three days. */
const MAX_ATTEMPTS = 12;

export const UNSUBSCRIBE: LinkPurpose<{ userId: string; kind: MailKind }> = {
  name: 'unsubscribe',
  lifetime: { days: 365 },
  whenExpired: 'This link has expired. Choose your email in Settings.',
};

/** Hands waiting mail to the operator's mail server. */
@Injectable()
export class MailDelivery {
  constructor(
    private readonly queries: MailQueries,
    private readonly members: MemberService,
    private readonly tokens: LinkTokens,
    private readonly settings: Settings,
    private readonly log: Log,
    scheduler: Scheduler,
  ) {
    const { SMTP_URL, MAIL_FROM = `Rung <no-reply@${new URL(settings.publicUrl).hostname}>` } = settings.env;
    if (!SMTP_URL) return;
    const transport = import('nodemailer').then(({ createTransport }) =>
      createTransport(SMTP_URL, { from: MAIL_FROM }),
    );
    scheduler.every(2, 'Sending mail', async () => this.deliverAll(await transport));
  }

  private async deliverAll(transport: Transporter): Promise<void> {
    for (let mail = await this.queries.claimNext(); mail; mail = await this.queries.claimNext()) {
      try {
        await transport.sendMail(await this.compose(mail));
      } catch (error) {
        this.log.failure('Sending a mail', error, { attempts: mail.attempts });
        if (mail.attempts < MAX_ATTEMPTS) continue;
      }
      await this.queries.remove(mail.id);
    }
  }

  private async compose({ userId, kind, subject, body }: WaitingMail): Promise<SendMailOptions> {
    const { email } = await this.members.get(userId);
    const envelope = { to: { name: '', address: email }, subject };
    if (!kind) return { ...envelope, text: body };
    const { publicUrl } = this.settings;
    const token = await this.tokens.sign(UNSUBSCRIBE, { userId, kind });
    return {
      ...envelope,
      text: `${body}\n\n-- \nTo stop "${MAIL_KIND_LABELS[kind]}": ${publicUrl}${appLinks.mailSettings}`,
      list: { unsubscribe: `${publicUrl}${API_PREFIX}/mail/unsubscribe/${token}` },
      headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    };
  }
}
