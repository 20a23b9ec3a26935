import { Controller } from '@nestjs/common';
import { notificationRoutes as routes } from '@rung/shared/notifications';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { NotificationService } from './notifications.service';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationService) {}

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.notifications.page(userId, query);
  }

  @Endpoint(routes.unread)
  async unread({ userId }: Call<typeof routes.unread>): Promise<Answer<typeof routes.unread>> {
    return { count: await this.notifications.unreadCount(userId) };
  }

  @Endpoint(routes.read)
  read({ userId, params }: Call<typeof routes.read>): Promise<Answer<typeof routes.read>> {
    return this.notifications.markRead(userId, params.id);
  }

  @Endpoint(routes.readAll)
  readAll({ userId }: Call<typeof routes.readAll>): Promise<void> {
    return this.notifications.markEveryRead(userId);
  }

  @Endpoint(routes.registerDevice)
  registerDevice({ userId, sessionId, body }: Call<typeof routes.registerDevice>): Promise<void> {
    return this.notifications.registerDevice({ ...body, userId, sessionId });
  }
}
