import { Injectable } from '@nestjs/common';
import { counted } from '@rung/shared/core';
import { describeWorkload, type HiringOverview } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { sql } from 'drizzle-orm';
import { MailService } from '../mail/mail.service';
import { organizationAdmins } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { FigureService } from './figures.service';
import { hiringDigests } from './hiring.tables';

const ADMINS_AT_ONCE = 20;

function digestText({ pressing, interviews, openOffers }: HiringOverview): string {
  return [
    ...pressing.map((vacancy) => `${vacancy.title}: ${describeWorkload(vacancy)}`),
    ...(interviews > 0 ? [`${counted(interviews, 'interview')} in the next seven days`] : []),
    ...(openOffers > 0 ? [`${counted(openOffers, 'offer')} waiting for an answer`] : []),
  ].join('\n');
}

/** Emails each admin what is waiting for them, once a day (in UTC), and nothing on a day when nothing is. */
@Injectable()
export class DailyDigest {
  constructor(
    private readonly db: Database,
    private readonly figures: FigureService,
    private readonly mail: MailService,
    scheduler: Scheduler,
  ) {
    if (mail.available) scheduler.every(900, 'Compiling hiring digests', () => this.sendAll());
  }

  private async sendAll(): Promise<void> {
    let more = true;
    while (more) {
      more = await this.db.transaction(async () => {
        const admins = await this.claimAdmins();
        for (const { id } of admins) await this.send(id);
        return admins.length > 0;
      });
    }
  }

  private claimAdmins(): Promise<{ id: string }[]> {
    const midnight = new Date(now().setUTCHours(0, 0, 0, 0));
    return this.db.rows(sql`
      insert into ${hiringDigests} (user_id, compiled_at)
      select distinct user_id, ${now()}::timestamptz from ${organizationAdmins} admin
      where not exists (select from ${hiringDigests} d where d.user_id = admin.user_id and d.compiled_at >= ${midnight})
      order by 1 limit ${ADMINS_AT_ONCE}
      on conflict (user_id) do update set compiled_at = excluded.compiled_at
        where ${hiringDigests.compiledAt} < ${midnight}
      returning user_id as id`);
  }

  private async send(adminId: string): Promise<void> {
    const overview = await this.figures.overview({ adminId });
    const text = digestText(overview);
    if (!text) return;
    const subject = `Hiring today: ${describeWorkload(overview) || 'interviews and offers'}`;
    await this.mail.send(adminId, { kind: 'digest', subject, text, targetPath: appLinks.vacancies });
  }
}
