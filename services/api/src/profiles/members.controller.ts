import { Controller } from '@nestjs/common';
import { memberRoutes as routes } from '@rung/shared/profiles';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { MemberService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MemberService) {}

  @Endpoint(routes.me)
  me({ userId }: Call<typeof routes.me>): Promise<Answer<typeof routes.me>> {
    return this.members.withFields(userId);
  }

  @Endpoint(routes.onboard)
  onboard({ userId, body }: Call<typeof routes.onboard>): Promise<Answer<typeof routes.onboard>> {
    return this.members.onboard(userId, body);
  }

  @Endpoint(routes.update)
  update({ userId, body }: Call<typeof routes.update>): Promise<Answer<typeof routes.update>> {
    return this.members.update(userId, body);
  }
}
