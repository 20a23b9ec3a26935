import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { ChatModule } from '../chat/chat.module';
import { MailModule } from '../mail/mail.module';
import { MatchingModule } from '../matching/matching.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { ApplicantQueries } from './applicants.queries';
import { ApplicantService } from './applicants.service';
import { DailyDigest } from './daily-digest';
import { DecisionService } from './decisions.service';
import { FigureQueries } from './figures.queries';
import { FigureService } from './figures.service';
import { HiringController } from './hiring.controller';
import { ReplyPromiseQueries } from './reply-promise.queries';
import { ReplyPromiseService } from './reply-promise.service';
import { TeamReviewController } from './team-review.controller';
import { TeamReviewQueries } from './team-review.queries';
import { TeamReviewService } from './team-review.service';
import { TeamUpdates } from './team-updates';
import { TemplatesController } from './templates.controller';
import { TemplateQueries } from './templates.queries';
import { TemplateService } from './templates.service';
import { ViewCounter } from './view-counter';

@Module({
  imports: [
    ProfilesModule,
    NotificationsModule,
    MailModule,
    ChatModule,
    OrganizationsModule,
    VacanciesModule,
    ApplicationsModule,
    MatchingModule,
  ],
  controllers: [HiringController, TeamReviewController, TemplatesController],
  providers: [
    ApplicantQueries,
    ApplicantService,
    DailyDigest,
    DecisionService,
    FigureQueries,
    FigureService,
    ReplyPromiseQueries,
    ReplyPromiseService,
    TeamReviewQueries,
    TeamReviewService,
    TeamUpdates,
    TemplateQueries,
    TemplateService,
    ViewCounter,
  ],
  exports: [ViewCounter],
})
export class HiringModule {}
