import { Controller } from '@nestjs/common';
import { shortlistRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ShortlistService } from './shortlist.service';

type Progress = Answer<typeof routes.progress>;

@Controller()
export class ShortlistController {
  constructor(private readonly shortlist: ShortlistService) {}

  @Endpoint(routes.progress)
  progress({ userId, params }: Call<typeof routes.progress>): Promise<Progress> {
    return this.shortlist.progress(userId, params.id);
  }

  @Endpoint(routes.stepBack)
  async stepBack({ userId, params }: Call<typeof routes.stepBack>): Promise<Progress> {
    await this.shortlist.stepBack(userId, params.id);
    return this.shortlist.progress(userId, params.id);
  }
}
