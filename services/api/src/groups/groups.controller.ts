import { Controller } from '@nestjs/common';
import { groupRoutes as routes } from '@rung/shared/groups';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { GroupService } from './groups.service';

type OneGroup = Answer<typeof routes.detail>;

@Controller()
export class GroupsController {
  constructor(private readonly groups: GroupService) {}

  @Endpoint(routes.create)
  create({ userId, body }: Call<typeof routes.create>): Promise<OneGroup> {
    return this.groups.create(userId, body);
  }

  @Endpoint(routes.mine)
  mine({ userId, query }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.groups.joinedBy(userId, query);
  }

  @Endpoint(routes.suggested)
  suggested({ userId, query }: Call<typeof routes.suggested>): Promise<Answer<typeof routes.suggested>> {
    return this.groups.suggestedTo(userId, query);
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<OneGroup> {
    return this.groups.get(userId, params.id);
  }

  @Endpoint(routes.join)
  join({ userId, params }: Call<typeof routes.join>): Promise<OneGroup> {
    return this.groups.join(userId, params.id);
  }

  @Endpoint(routes.leave)
  leave({ userId, params }: Call<typeof routes.leave>): Promise<OneGroup> {
    return this.groups.leave(userId, params.id);
  }

  @Endpoint(routes.members)
  members({ userId, params, query }: Call<typeof routes.members>): Promise<Answer<typeof routes.members>> {
    return this.groups.membersOf(userId, params.id, query);
  }

  @Endpoint(routes.removeMember)
  removeMember({ userId, params }: Call<typeof routes.removeMember>): Promise<void> {
    return this.groups.removeMember(userId, params.id, params.userId);
  }
}
