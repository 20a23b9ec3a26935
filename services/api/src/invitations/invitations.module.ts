import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { BlocksModule } from '../blocks/blocks.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OpportunitiesModule } from '../opportunities/opportunities.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { PreferencesModule } from '../preferences/preferences.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { InvitationsController } from './invitations.controller';
import { InvitationQueries } from './invitations.queries';
import { InvitationService } from './invitations.service';

@Module({
  imports: [
    ApplicationsModule,
    BlocksModule,
    NotificationsModule,
    OpportunitiesModule,
    OrganizationsModule,
    PreferencesModule,
    VacanciesModule,
  ],
  controllers: [InvitationsController],
  providers: [InvitationQueries, InvitationService],
})
export class InvitationsModule {}
