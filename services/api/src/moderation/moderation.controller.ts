import { Controller } from '@nestjs/common';
import { moderationRoutes as routes } from '@rung/shared/moderation';
import { BlockService } from '../blocks/blocks.service';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ModerationService } from './moderation.service';

@Controller()
export class ModerationController {
  constructor(
    private readonly moderation: ModerationService,
    private readonly blocks: BlockService,
  ) {}

  @Endpoint(routes.report)
  report({ userId, body }: Call<typeof routes.report>): Promise<Answer<typeof routes.report>> {
    return this.moderation.report(userId, body);
  }

  @Endpoint(routes.standing)
  async standing({ userId }: Call<typeof routes.standing>): Promise<Answer<typeof routes.standing>> {
    return { moderator: await this.moderation.isModerator(userId) };
  }

  @Endpoint(routes.queue)
  async queue({ userId, query }: Call<typeof routes.queue>): Promise<Answer<typeof routes.queue>> {
    await this.moderation.refuseNonModerator(userId);
    return this.moderation.queue(query);
  }

  @Endpoint(routes.settle)
  async settle({ userId, params, body }: Call<typeof routes.settle>): Promise<void> {
    await this.moderation.refuseNonModerator(userId);
    await this.moderation.settle(params.id, body.verdict);
  }

  @Endpoint(routes.suspended)
  async suspended({
    userId,
    query,
  }: Call<typeof routes.suspended>): Promise<Answer<typeof routes.suspended>> {
    await this.moderation.refuseNonModerator(userId);
    return this.blocks.suspended(query);
  }

  @Endpoint(routes.reinstate)
  async reinstate({ userId, params }: Call<typeof routes.reinstate>): Promise<void> {
    await this.moderation.refuseNonModerator(userId);
    await this.blocks.reinstate(params.userId);
  }
}
