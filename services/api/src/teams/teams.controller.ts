import { Controller } from '@nestjs/common';
import { teamRoutes as routes } from '@rung/shared/organizations';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { TeamService } from './teams.service';

@Controller()
export class TeamsController {
  constructor(private readonly teams: TeamService) {}

  @Endpoint(routes.team)
  team({ userId, params }: Call<typeof routes.team>): Promise<Answer<typeof routes.team>> {
    return this.teams.team(userId, params.id);
  }

  @Endpoint(routes.invite)
  invite({ userId, params, body }: Call<typeof routes.invite>): Promise<Answer<typeof routes.invite>> {
    return this.teams.invite(userId, params.id, body.userId);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.teams.remove(userId, params.id, params.userId);
  }

  @Endpoint(routes.invitations)
  invitations({
    userId,
    query,
  }: Call<typeof routes.invitations>): Promise<Answer<typeof routes.invitations>> {
    return this.teams.invitationsFor(userId, query);
  }

  @Endpoint(routes.accept)
  accept({ userId, params }: Call<typeof routes.accept>): Promise<Answer<typeof routes.accept>> {
    return this.teams.answer(userId, params.orgId, true);
  }

  @Endpoint(routes.decline)
  async decline({ userId, params }: Call<typeof routes.decline>): Promise<void> {
    await this.teams.answer(userId, params.orgId, false);
  }
}
