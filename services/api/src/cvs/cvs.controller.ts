import { Controller } from '@nestjs/common';
import { cvRoutes as routes } from '@rung/shared/cvs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CvService } from './cvs.service';

@Controller()
export class CvsController {
  constructor(private readonly cvs: CvService) {}

  @Endpoint(routes.mine)
  async mine({ userId }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return { items: await this.cvs.of(userId), nextCursor: null };
  }

  @Endpoint(routes.add)
  add({ userId, body }: Call<typeof routes.add>): Promise<Answer<typeof routes.add>> {
    return this.cvs.add(userId, body);
  }

  @Endpoint(routes.change)
  change({ userId, params, body }: Call<typeof routes.change>): Promise<Answer<typeof routes.change>> {
    return this.cvs.change(userId, params.id, body);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.cvs.remove(userId, params.id);
  }
}
