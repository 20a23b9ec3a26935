import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { FollowSuggestions } from './follow-suggestions';
import { FollowsController } from './follows.controller';
import { FollowQueries } from './follows.queries';
import { FollowService } from './follows.service';

@Module({
  imports: [ProfilesModule, NotificationsModule, BlocksModule, OrganizationsModule],
  controllers: [FollowsController],
  providers: [FollowQueries, FollowService, FollowSuggestions],
  exports: [FollowService, FollowSuggestions],
})
export class FollowsModule {}
