import { Controller } from '@nestjs/common';
import { postRoutes as routes } from '@rung/shared/posts';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { PostService } from './posts.service';
import { ReactionService } from './reactions.service';

type OnePost = Answer<typeof routes.detail>;
type Posts = Answer<typeof routes.feed>;

@Controller()
export class PostsController {
  constructor(
    private readonly posts: PostService,
    private readonly reactions: ReactionService,
  ) {}

  @Endpoint(routes.feed)
  feed({ userId, query }: Call<typeof routes.feed>): Promise<Posts> {
    return this.posts.feed(userId, query);
  }

  @Endpoint(routes.inGroup)
  inGroup({ userId, params, query }: Call<typeof routes.inGroup>): Promise<Posts> {
    return this.posts.inGroup(userId, params.id, query);
  }

  @Endpoint(routes.byAuthor)
  byAuthor({ userId, query }: Call<typeof routes.byAuthor>): Promise<Posts> {
    return this.posts.byAuthor(userId, query.authorId, query);
  }

  @Endpoint(routes.publish)
  publish({ userId, body }: Call<typeof routes.publish>): Promise<OnePost> {
    return this.posts.publish(userId, body);
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<OnePost> {
    return this.posts.open(userId, params.id);
  }

  @Endpoint(routes.erase)
  erase({ userId, params }: Call<typeof routes.erase>): Promise<void> {
    return this.posts.erase(userId, params.id);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<OnePost> {
    return this.posts.removeFromGroup(userId, params.id);
  }

  @Endpoint(routes.like)
  like({ userId, params }: Call<typeof routes.like>): Promise<OnePost> {
    return this.reactions.like(userId, params.id);
  }

  @Endpoint(routes.unlike)
  unlike({ userId, params }: Call<typeof routes.unlike>): Promise<OnePost> {
    return this.reactions.unlike(userId, params.id);
  }
}
