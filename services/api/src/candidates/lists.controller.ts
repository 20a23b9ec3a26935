import { Controller } from '@nestjs/common';
import { candidateListRoutes as routes } from '@rung/shared/candidates';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CandidateListService } from './lists.service';

@Controller()
export class CandidateListsController {
  constructor(private readonly lists: CandidateListService) {}

  @Endpoint(routes.all)
  all({ userId, params, query }: Call<typeof routes.all>): Promise<Answer<typeof routes.all>> {
    return this.lists.all(userId, params.orgId, query);
  }

  @Endpoint(routes.create)
  create({ userId, params, body }: Call<typeof routes.create>): Promise<Answer<typeof routes.create>> {
    return this.lists.create(userId, params.orgId, body.name);
  }

  @Endpoint(routes.rename)
  rename({ userId, params, body }: Call<typeof routes.rename>): Promise<void> {
    return this.lists.rename(userId, params.id, body.name);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.lists.remove(userId, params.id);
  }

  @Endpoint(routes.candidates)
  candidates({
    userId,
    params,
    query,
  }: Call<typeof routes.candidates>): Promise<Answer<typeof routes.candidates>> {
    return this.lists.candidatesOn(userId, params.id, query);
  }

  @Endpoint(routes.add)
  add({ userId, params, query }: Call<typeof routes.add>): Promise<void> {
    return this.lists.add(userId, params.id, params.userId, query.fieldId);
  }

  @Endpoint(routes.drop)
  drop({ userId, params }: Call<typeof routes.drop>): Promise<void> {
    return this.lists.drop(userId, params.id, params.userId);
  }
}
