import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { notice, type NotificationType } from '@rung/shared/notifications';
import { Hook } from '../platform/hook';
import { found } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { NotificationQueries } from './notifications.queries';
import type { DeviceTokenRow, NotificationRow } from './notifications.tables';

export interface News {
  type: NotificationType;
  /** A whole sentence. It is also the subject of the email, for the topics that are mailed. */
  text: string;
  targetPath: string;
  actorId?: string;
}

@Injectable()
export class NotificationService {
  readonly sent = new Hook<NotificationRow[]>();

  constructor(
    private readonly queries: NotificationQueries,
    private readonly live: LiveEvents,
  ) {}

  /** Tells each member, but never the actor about their own act. */
  async notify(userIds: readonly string[], news: News): Promise<void> {
    const recipients = userIds.filter((userId) => userId !== news.actorId);
    if (recipients.length === 0) return;
    const rows = await this.queries.insert(recipients.map((userId) => ({ ...news, userId })));
    for (const row of rows) this.live.publish([row.userId], 'notification.new', notice.parse(row));
    await this.sent.run(rows);
  }

  /** As `notify`, in place of any unread one of the same type and target, so that repeats do not pile up. */
  async notifyAfresh(userId: string, news: News): Promise<void> {
    if (userId === news.actorId) return;
    await this.queries.removeUnread(userId, news.type, news.targetPath);
    await this.notify([userId], news);
  }

  page(userId: string, query: PageQuery): Promise<Page<NotificationRow>> {
    return this.queries.page(userId, query);
  }

  unreadCount(userId: string): Promise<number> {
    return this.queries.unreadCount(userId);
  }

  async markRead(userId: string, id: string): Promise<NotificationRow> {
    return found(await this.queries.markRead(userId, id), 'notification');
  }

  /** All of a member's notifications, or those that lead to one place. */
  markEveryRead(userId: string, targetPath?: string): Promise<void> {
    return this.queries.markEveryRead(userId, targetPath);
  }

  /** Marks as read, for each of a team, what led to something that one of them has seen to. */
  async markDealtWith(userIds: string[], targetPath: string): Promise<void> {
    const relieved = await this.queries.markReadFor(userIds, targetPath);
    this.live.publish(relieved, 'stale', { paths: ['/notifications'] });
  }

  registerDevice(device: DeviceTokenRow): Promise<void> {
    return this.queries.saveDevice(device);
  }
}
