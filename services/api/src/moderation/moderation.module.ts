import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { ChatModule } from '../chat/chat.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { PostsModule } from '../posts/posts.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { ModerationController } from './moderation.controller';
import { ModerationQueries } from './moderation.queries';
import { ModerationService } from './moderation.service';
import { ReportTargets } from './report-targets';
import { Takedowns } from './takedowns';
import { VerificationQueueController } from './verification-queue.controller';

@Module({
  imports: [ProfilesModule, BlocksModule, ChatModule, OrganizationsModule, VacanciesModule, PostsModule],
  controllers: [ModerationController, VerificationQueueController],
  providers: [ModerationQueries, ModerationService, ReportTargets, Takedowns],
})
export class ModerationModule {}
