import { Module } from '@nestjs/common';
import { FollowsModule } from '../follows/follows.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { MemberPageController } from './member-page.controller';
import { OrganizationPageController } from './organization-page.controller';

@Module({
  imports: [ProfilesModule, OrganizationsModule, FollowsModule],
  controllers: [MemberPageController, OrganizationPageController],
})
export class PagesModule {}
