import { Controller } from '@nestjs/common';
import { interviewRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { InterviewCalendar } from './interview-calendar';
import { InterviewService } from './interviews.service';
import { OwnArrangementService } from './own-arrangements.service';

type Interview = Answer<typeof routes.add>;

@Controller()
export class InterviewsController {
  constructor(
    private readonly interviews: InterviewService,
    private readonly own: OwnArrangementService,
    private readonly events: InterviewCalendar,
  ) {}

  @Endpoint(routes.add)
  add({ userId, params, body }: Call<typeof routes.add>): Promise<Interview> {
    return this.own.addInterview(userId, params.id, body);
  }

  @Endpoint(routes.edit)
  edit({ userId, params, body }: Call<typeof routes.edit>): Promise<Interview> {
    return this.own.editInterview(userId, params.id, body);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.own.remove(userId, 'interview', params.id);
  }

  @Endpoint(routes.propose)
  propose({ userId, params, body }: Call<typeof routes.propose>): Promise<Interview> {
    return this.interviews.propose(userId, params.id, body);
  }

  @Endpoint(routes.reschedule)
  reschedule({ userId, params, body }: Call<typeof routes.reschedule>): Promise<Interview> {
    return this.interviews.reschedule(userId, params.id, body);
  }

  @Endpoint(routes.cancel)
  cancel({ userId, params }: Call<typeof routes.cancel>): Promise<Interview> {
    return this.interviews.cancel(userId, params.id);
  }

  @Endpoint(routes.pick)
  pick({ userId, params, body }: Call<typeof routes.pick>): Promise<Interview> {
    return this.interviews.pick(userId, params.id, body.startsAt);
  }

  @Endpoint(routes.decline)
  decline({ userId, params }: Call<typeof routes.decline>): Promise<Interview> {
    return this.interviews.decline(userId, params.id);
  }

  @Endpoint(routes.calendar)
  async calendar({ userId, params, response }: Call<typeof routes.calendar>): Promise<void> {
    const event = await this.events.eventFor(userId, params.id);
    response.attachment('interview.ics').send(event);
  }
}
