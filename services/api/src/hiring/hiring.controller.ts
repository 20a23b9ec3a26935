import { Controller } from '@nestjs/common';
import { hiringRoutes as routes } from '@rung/shared/hiring';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { sendCsv } from '../tables';
import { ApplicantService } from './applicants.service';
import { DecisionService } from './decisions.service';
import { FigureService } from './figures.service';
import { ReplyPromiseService } from './reply-promise.service';

@Controller()
export class HiringController {
  constructor(
    private readonly applicants: ApplicantService,
    private readonly decisions: DecisionService,
    private readonly figures: FigureService,
    private readonly replies: ReplyPromiseService,
  ) {}

  @Endpoint(routes.applicants)
  list({ userId, params, query }: Call<typeof routes.applicants>): Promise<Answer<typeof routes.applicants>> {
    return this.applicants.list(userId, params.id, query);
  }

  @Endpoint(routes.selection)
  async selection({
    userId,
    params,
    query,
  }: Call<typeof routes.selection>): Promise<Answer<typeof routes.selection>> {
    return { ids: await this.applicants.ids(userId, params.id, query) };
  }

  @Endpoint(routes.exportApplicants)
  async exportApplicants({
    userId,
    params,
    query,
    response,
  }: Call<typeof routes.exportApplicants>): Promise<void> {
    sendCsv(response, 'applicants.csv', await this.applicants.csv(userId, params.id, query));
  }

  @Endpoint(routes.fit)
  fit({ userId, params }: Call<typeof routes.fit>): Promise<Answer<typeof routes.fit>> {
    return this.applicants.fit(userId, params.id);
  }

  @Endpoint(routes.decide)
  decide({ userId, params, body }: Call<typeof routes.decide>): Promise<Answer<typeof routes.decide>> {
    return this.decisions.decide(userId, params.id, body);
  }

  @Endpoint(routes.funnel)
  funnel({ userId, params }: Call<typeof routes.funnel>): Promise<Answer<typeof routes.funnel>> {
    return this.figures.funnel(userId, params.id);
  }

  @Endpoint(routes.overview)
  overview({ userId, query }: Call<typeof routes.overview>): Promise<Answer<typeof routes.overview>> {
    return this.figures.overview({ adminId: userId, orgId: query.orgId });
  }

  @Endpoint(routes.replyRecord)
  replyRecord({ params }: Call<typeof routes.replyRecord>): Promise<Answer<typeof routes.replyRecord>> {
    return this.replies.record(params.id);
  }
}
