import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { ChatModule } from '../chat/chat.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { InsightQueries } from './insights.queries';
import { InterviewCalendar } from './interview-calendar';
import { InterviewsController } from './interviews.controller';
import { InterviewQueries } from './interviews.queries';
import { InterviewService } from './interviews.service';
import { NextUpQueries } from './next-up.queries';
import { NextUpService } from './next-up.service';
import { OffersController } from './offers.controller';
import { OfferQueries } from './offers.queries';
import { OfferService } from './offers.service';
import { OpportunitiesController } from './opportunities.controller';
import { OpportunityQueries } from './opportunities.queries';
import { OpportunityService } from './opportunities.service';
import { OutsideJobService } from './outside-jobs.service';
import { OwnArrangementService } from './own-arrangements.service';
import { PlannerController } from './planner.controller';
import { PlannerService } from './planner.service';
import { RecordQueries } from './records.queries';
import { ReminderQueries } from './reminders.queries';
import { Reminders } from './reminders';
import { SavesController } from './saves.controller';
import { ShortlistController } from './shortlist.controller';
import { ShortlistService } from './shortlist.service';
import { TrackingQueries } from './tracking.queries';
import { TrackingService } from './tracking.service';

@Module({
  imports: [
    ProfilesModule,
    NotificationsModule,
    ChatModule,
    OrganizationsModule,
    VacanciesModule,
    ApplicationsModule,
  ],
  controllers: [
    InterviewsController,
    OffersController,
    OpportunitiesController,
    PlannerController,
    SavesController,
    ShortlistController,
  ],
  providers: [
    InsightQueries,
    InterviewCalendar,
    InterviewQueries,
    InterviewService,
    NextUpQueries,
    NextUpService,
    OfferQueries,
    OfferService,
    OpportunityQueries,
    OpportunityService,
    OutsideJobService,
    OwnArrangementService,
    PlannerService,
    RecordQueries,
    ReminderQueries,
    Reminders,
    ShortlistService,
    TrackingQueries,
    TrackingService,
  ],
  exports: [TrackingService, OutsideJobService],
})
export class OpportunitiesModule {}
