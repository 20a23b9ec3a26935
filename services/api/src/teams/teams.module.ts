import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { TeamsController } from './teams.controller';
import { TeamQueries } from './teams.queries';
import { TeamService } from './teams.service';

@Module({
  imports: [ProfilesModule, NotificationsModule, BlocksModule, OrganizationsModule],
  controllers: [TeamsController],
  providers: [TeamQueries, TeamService],
})
export class TeamsModule {}
