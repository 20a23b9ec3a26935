import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { ApplicationHooks } from './application-hooks';
import { ApplicationNotices } from './application-notices';
import { ApplicationsController } from './applications.controller';
import { ApplicationQueries } from './applications.queries';
import { ApplicationService } from './applications.service';
import { MessageReplies } from './message-replies';
import { SubmissionService } from './submission.service';

@Module({
  imports: [
    MediaModule,
    ProfilesModule,
    NotificationsModule,
    ChatModule,
    OrganizationsModule,
    VacanciesModule,
  ],
  controllers: [ApplicationsController],
  providers: [
    ApplicationQueries,
    ApplicationService,
    ApplicationHooks,
    ApplicationNotices,
    MessageReplies,
    SubmissionService,
  ],
  exports: [ApplicationService, ApplicationHooks, SubmissionService],
})
export class ApplicationsModule {}
