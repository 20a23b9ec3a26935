import { Controller } from '@nestjs/common';
import { verificationRoutes as routes } from '@rung/shared/organizations';
import { VerificationService } from '../organizations/verification.service';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ModerationService } from './moderation.service';

@Controller()
export class VerificationQueueController {
  constructor(
    private readonly moderation: ModerationService,
    private readonly verification: VerificationService,
  ) {}

  @Endpoint(routes.queue)
  async queue({ userId, query }: Call<typeof routes.queue>): Promise<Answer<typeof routes.queue>> {
    await this.moderation.refuseNonModerator(userId);
    return this.verification.queue(query);
  }

  @Endpoint(routes.answer)
  async answer({ userId, params, body }: Call<typeof routes.answer>): Promise<void> {
    await this.moderation.refuseNonModerator(userId);
    await this.verification.answer(params.orgId, body.granted);
  }
}
