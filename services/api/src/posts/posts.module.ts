import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { GroupsModule } from '../groups/groups.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { CommentsController } from './comments.controller';
import { PostsController } from './posts.controller';
import { PostQueries } from './posts.queries';
import { PostService } from './posts.service';
import { ReactionQueries } from './reactions.queries';
import { ReactionService } from './reactions.service';

@Module({
  imports: [
    MediaModule,
    ProfilesModule,
    NotificationsModule,
    BlocksModule,
    OrganizationsModule,
    GroupsModule,
  ],
  controllers: [PostsController, CommentsController],
  providers: [PostQueries, PostService, ReactionQueries, ReactionService],
  exports: [PostService, ReactionService],
})
export class PostsModule {}
