import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { FollowsModule } from '../follows/follows.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { RecommendationsController } from './recommendations.controller';
import { RecommendationQueries } from './recommendations.queries';
import { RecommendationService } from './recommendations.service';
import { RequestQueries } from './requests.queries';
import { RequestService } from './requests.service';

@Module({
  imports: [ProfilesModule, NotificationsModule, BlocksModule, FollowsModule],
  controllers: [RecommendationsController],
  providers: [RecommendationQueries, RecommendationService, RequestQueries, RequestService],
  exports: [RecommendationService, RequestService],
})
export class RecommendationsModule {}
