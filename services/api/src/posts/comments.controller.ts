import { Controller } from '@nestjs/common';
import { commentRoutes as routes } from '@rung/shared/posts';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ReactionService } from './reactions.service';

@Controller()
export class CommentsController {
  constructor(private readonly reactions: ReactionService) {}

  @Endpoint(routes.list)
  list({ userId, params, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.reactions.commentsOn(userId, params.id, query);
  }

  @Endpoint(routes.add)
  add({ userId, params, body }: Call<typeof routes.add>): Promise<Answer<typeof routes.add>> {
    return this.reactions.comment(userId, params.id, body);
  }

  @Endpoint(routes.erase)
  erase({ userId, params }: Call<typeof routes.erase>): Promise<void> {
    return this.reactions.eraseOwnComment(userId, params.id);
  }
}
