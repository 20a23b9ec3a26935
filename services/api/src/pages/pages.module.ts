import { Module } from '@nestjs/common';
import { FollowsModule } from '../follows/follows.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { PresenceModule } from '../presence/presence.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { RecommendationsModule } from '../recommendations/recommendations.module';
import { MemberPageController } from './member-page.controller';
import { OrganizationPageController } from './organization-page.controller';

@Module({
  imports: [ProfilesModule, OrganizationsModule, FollowsModule, RecommendationsModule, PresenceModule],
  controllers: [MemberPageController, OrganizationPageController],
})
export class PagesModule {}
