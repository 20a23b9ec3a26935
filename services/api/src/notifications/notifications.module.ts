import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller';
import { NotificationQueries } from './notifications.queries';
import { NotificationService } from './notifications.service';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationQueries, NotificationService],
  exports: [NotificationService],
})
export class NotificationsModule {}
