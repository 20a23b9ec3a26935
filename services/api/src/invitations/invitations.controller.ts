import { Controller } from '@nestjs/common';
import { invitationRoutes as routes } from '@rung/shared/invitations';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { InvitationService } from './invitations.service';

@Controller()
export class InvitationsController {
  constructor(private readonly invitations: InvitationService) {}

  @Endpoint(routes.send)
  send({ userId, params, body }: Call<typeof routes.send>): Promise<Answer<typeof routes.send>> {
    return this.invitations.send(userId, params.id, body);
  }

  @Endpoint(routes.sendMany)
  sendMany({ userId, params, body }: Call<typeof routes.sendMany>): Promise<Answer<typeof routes.sendMany>> {
    return this.invitations.sendMany(userId, params.id, body);
  }

  @Endpoint(routes.sent)
  sent({ userId, params, query }: Call<typeof routes.sent>): Promise<Answer<typeof routes.sent>> {
    return this.invitations.sent(userId, params.id, query);
  }

  @Endpoint(routes.mine)
  mine({ userId, query }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.invitations.waitingFor(userId, query);
  }

  @Endpoint(routes.decline)
  decline({ userId, params }: Call<typeof routes.decline>): Promise<Answer<typeof routes.decline>> {
    return this.invitations.decline(userId, params.id);
  }
}
