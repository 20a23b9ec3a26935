import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import { formatDistanceStrict } from 'date-fns';
import { NotificationService } from '../notifications/notifications.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { type DueReminder, ReminderQueries } from './reminders.queries';

/** Reminds of interviews, offer deadlines and tasks. It says how long is left, which holds in any time zone. */
@Injectable()
export class Reminders {
  constructor(
    private readonly notifications: NotificationService,
    db: Database,
    queries: ReminderQueries,
    scheduler: Scheduler,
  ) {
    scheduler.every(15, 'Sending reminders', () =>
      db.transaction(async () => {
        for (const reminder of await queries.claimDue()) await this.send(reminder);
      }),
    );
  }

  private async send(reminder: DueReminder): Promise<void> {
    const { kind, userId, title, organization, vacancyId, applicationId } = reminder;
    const left = formatDistanceStrict(reminder.at, now());
    const text = {
      interview: `Your interview with ${organization} for ${title} starts in ${left}.`,
      offer: `You have ${left} left to answer the offer from ${organization} for ${title}.`,
      task: `Due now: ${reminder.taskTitle ?? ''} (${title} at ${organization}).`,
    }[kind];
    await this.notifications.notify([userId], {
      type: `reminder.${kind}`,
      text,
      targetPath: appLinks.opportunity(reminder.opportunityId),
    });

    if (!vacancyId || !applicationId) return;
    await this.notifications.notify(reminder.adminIds, {
      type: 'reminder.interview',
      text: `The interview with ${reminder.displayName} for ${title} starts in ${left}.`,
      targetPath: appLinks.review(vacancyId, applicationId),
      actorId: userId,
    });
  }
}
