import { Controller } from '@nestjs/common';
import { plannerRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { PlannerService } from './planner.service';

@Controller()
export class PlannerController {
  constructor(private readonly planner: PlannerService) {}

  @Endpoint(routes.putTask)
  putTask({ userId, params, body }: Call<typeof routes.putTask>): Promise<Answer<typeof routes.putTask>> {
    return this.planner.putTask(userId, params.id, params.taskId, body);
  }

  @Endpoint(routes.removeTask)
  removeTask({ userId, params }: Call<typeof routes.removeTask>): Promise<void> {
    return this.planner.remove(userId, params.id, 'task', params.taskId);
  }

  @Endpoint(routes.putContact)
  putContact({
    userId,
    params,
    body,
  }: Call<typeof routes.putContact>): Promise<Answer<typeof routes.putContact>> {
    return this.planner.putContact(userId, params.id, params.contactId, body);
  }

  @Endpoint(routes.removeContact)
  removeContact({ userId, params }: Call<typeof routes.removeContact>): Promise<void> {
    return this.planner.remove(userId, params.id, 'contact', params.contactId);
  }
}
