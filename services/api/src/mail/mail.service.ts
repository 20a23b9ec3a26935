import { Injectable } from '@nestjs/common';
import { MAILED_TOPICS, type MailKind, type MailSettings } from '@rung/shared/mail';
import { topicOf } from '@rung/shared/notifications';
import { NotificationService } from '../notifications/notifications.service';
import { Settings } from '../platform/settings';
import { MailQueries } from './mail.queries';

interface Letter {
  /** Null for mail about the account itself, which cannot be turned off. */
  kind: MailKind | null;
  subject: string;
  /** Plain text, so that nothing a member wrote can become markup. */
  text: string;
  /** The app path that the mail's link opens. */
  targetPath: string;
}

@Injectable()
export class MailService {
  /** Whether the operator has named a mail server. Without one, `send` does nothing. */
  readonly available: boolean;

  constructor(
    private readonly queries: MailQueries,
    private readonly settings: Settings,
    notifications: NotificationService,
  ) {
    this.available = settings.env.SMTP_URL !== undefined;
    notifications.sent.listen(async (sent) => {
      for (const { userId, type, text, targetPath } of sent) {
        const kind = MAILED_TOPICS[topicOf(type)];
        if (kind) await this.send(userId, { kind, subject: text, text, targetPath });
      }
    });
  }

  /** Queues an email in the caller's transaction, if it is about the account itself or is welcome. */
  async send(userId: string, { kind, subject, text, targetPath }: Letter): Promise<void> {
    if (!this.available) return;
    if (kind && !(await this.isWelcome(userId, kind))) return;
    await this.queries.enqueue({
      userId,
      kind,
      subject,
      body: `${text}\n\n${this.settings.publicUrl}${targetPath}`,
    });
  }

  async settingsOf(userId: string): Promise<MailSettings> {
    const { confirmedAt, muted } = await this.queries.choicesOf(userId);
    return { available: this.available, confirmed: confirmedAt !== null, muted };
  }

  async mute(userId: string, kinds: readonly MailKind[]): Promise<MailSettings> {
    await this.queries.saveChoices(userId, { muted: [...new Set(kinds)] });
    return this.settingsOf(userId);
  }

  /** An unconfirmed address may be a slip of the finger, which would tell a stranger where the member has applied. */
  private async isWelcome(userId: string, kind: MailKind): Promise<boolean> {
    const { confirmedAt, muted } = await this.queries.choicesOf(userId);
    return confirmedAt !== null && !muted.includes(kind);
  }
}
