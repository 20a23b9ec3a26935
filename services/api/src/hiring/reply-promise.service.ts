import { Injectable } from '@nestjs/common';
import { counted } from '@rung/shared/core';
import { MIN_REPLIES_FOR_SHARE, type ReplyRecord } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { Database } from '../platform/database/database';
import { LiveEvents } from '../platform/live-events';
import { Scheduler } from '../platform/scheduler';
import { VacancyService } from '../vacancies/vacancies.service';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { ReplyPromiseQueries } from './reply-promise.queries';

/** Sees that every applicant hears back: reminds the admins, keeps their record, and tells of a closing. */
@Injectable()
export class ReplyPromiseService {
  constructor(
    private readonly db: Database,
    private readonly queries: ReplyPromiseQueries,
    private readonly vacancies: VacancyService,
    private readonly organizations: OrganizationService,
    private readonly notifications: NotificationService,
    private readonly live: LiveEvents,
    scheduler: Scheduler,
  ) {
    scheduler.every(60, 'Reminding admins to reply', () => this.remindAll());
    scheduler.every(60, 'Tallying replies', () => queries.tallyDue());
    vacancies.moved.listen(async ({ vacancy, move, adminId }) => {
      if (move === 'close') await this.tellOfClosing(vacancy, adminId);
    });
  }

  async record(orgId: string): Promise<ReplyRecord> {
    const record = await this.queries.record(orgId);
    return { measured: record && record.due >= MIN_REPLIES_FOR_SHARE ? record : null };
  }

  private async remindAll(): Promise<void> {
    for (const vacancyId of await this.queries.vacanciesToRemindOf()) {
      await this.db.transaction(() => this.remind(vacancyId));
    }
  }

  private async remind(vacancyId: string): Promise<void> {
    const waiting = await this.queries.claimReminders(vacancyId);
    const { orgId, title } = await this.vacancies.get(vacancyId);
    for (const adminId of (await this.organizations.get(orgId)).adminIds) {
      const others = waiting.filter(({ userId }) => userId !== adminId).length;
      if (others === 0) continue;
      await this.notifications.notify([adminId], {
        type: 'reminder.reply',
        text: `Your reply is due soon to ${counted(others, 'applicant')} for ${title}.`,
        targetPath: appLinks.repliesOwed(vacancyId),
      });
    }
  }

  private async tellOfClosing({ id, orgId, title }: VacancyRow, closedBy: string | null): Promise<void> {
    const waiting = await this.queries.claimUntold(id);
    if (waiting.length === 0) return;
    const { name, adminIds } = await this.organizations.get(orgId);
    await this.notifications.notify(waiting, {
      type: 'application.closed',
      text: `${title} at ${name} has closed to new applicants. You will still get an answer.`,
      targetPath: appLinks.applications,
    });
    this.live.publish(waiting, 'stale', { paths: ['/applications', '/opportunities', `/vacancies/${id}`] });
    if (closedBy) return;
    await this.notifications.notify(adminIds, {
      type: 'reminder.closed',
      text: `${title} has closed with ${counted(waiting.length, 'applicant')} still waiting.`,
      targetPath: appLinks.applicants(id),
    });
  }
}
