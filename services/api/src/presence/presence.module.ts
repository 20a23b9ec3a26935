import { Module } from '@nestjs/common';
import { CandidatesModule } from '../candidates/candidates.module';
import { PostsModule } from '../posts/posts.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { PublicPagesModule } from '../public-pages/public-pages.module';
import { PresenceController } from './presence.controller';
import { PresenceQueries } from './presence.queries';
import { PresenceService } from './presence.service';
import { PublicProfileController } from './public-profile.controller';
import { ShowcaseQueries } from './showcase.queries';
import { ShowcaseService } from './showcase.service';
import { SightRecorder } from './sight-recorder';

@Module({
  imports: [CandidatesModule, PostsModule, ProfilesModule, PublicPagesModule],
  controllers: [PresenceController, PublicProfileController],
  providers: [PresenceQueries, PresenceService, ShowcaseQueries, ShowcaseService, SightRecorder],
  exports: [SightRecorder],
})
export class PresenceModule {}
