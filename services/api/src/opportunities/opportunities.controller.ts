import { Controller } from '@nestjs/common';
import { opportunityRoutes as routes } from '@rung/shared/opportunities';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { InsightQueries } from './insights.queries';
import { NextUpService } from './next-up.service';
import { OpportunityService } from './opportunities.service';
import { OutsideJobService } from './outside-jobs.service';
import { readPastedAd } from './pasted-ad';

type Detail = Answer<typeof routes.detail>;

@Controller()
export class OpportunitiesController {
  constructor(
    private readonly opportunities: OpportunityService,
    private readonly outsideJobs: OutsideJobService,
    private readonly steps: NextUpService,
    private readonly figures: InsightQueries,
  ) {}

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.opportunities.list(userId, query);
  }

  @Endpoint(routes.counts)
  counts({ userId, query }: Call<typeof routes.counts>): Promise<Answer<typeof routes.counts>> {
    return this.opportunities.counts(userId, query);
  }

  @Endpoint(routes.nextUp)
  nextUp({ userId, query }: Call<typeof routes.nextUp>): Promise<Answer<typeof routes.nextUp>> {
    return this.steps.page(userId, query);
  }

  @Endpoint(routes.insights)
  insights({ userId, query }: Call<typeof routes.insights>): Promise<Answer<typeof routes.insights>> {
    return this.figures.of(userId, query.timeZone);
  }

  @Endpoint(routes.setGoal)
  async setGoal({ userId, body }: Call<typeof routes.setGoal>): Promise<Answer<typeof routes.setGoal>> {
    await this.figures.setGoal(userId, body.weeklyGoal);
    return body;
  }

  @Endpoint(routes.readAd)
  readAd({ body }: Call<typeof routes.readAd>): Promise<Answer<typeof routes.readAd>> {
    return Promise.resolve(readPastedAd(body.text));
  }

  @Endpoint(routes.create)
  async create({ userId, body }: Call<typeof routes.create>): Promise<Detail> {
    return this.opportunities.inFull(userId, await this.outsideJobs.create(userId, body));
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<Detail> {
    return this.opportunities.inFull(userId, params.id);
  }

  @Endpoint(routes.ofApplication)
  async ofApplication({ userId, params }: Call<typeof routes.ofApplication>): Promise<Detail> {
    return this.opportunities.inFull(userId, await this.opportunities.idOfApplication(userId, params.id));
  }

  @Endpoint(routes.update)
  async update({ userId, params, body }: Call<typeof routes.update>): Promise<Detail> {
    await this.opportunities.update(userId, params.id, body);
    return this.opportunities.inFull(userId, params.id);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.outsideJobs.remove(userId, params.id);
  }

  @Endpoint(routes.move)
  async move({ userId, params, body }: Call<typeof routes.move>): Promise<Detail> {
    await this.outsideJobs.move(userId, params.id, body.status);
    return this.opportunities.inFull(userId, params.id);
  }

  @Endpoint(routes.undo)
  async undo({ userId, params }: Call<typeof routes.undo>): Promise<Detail> {
    await this.outsideJobs.undo(userId, params.id);
    return this.opportunities.inFull(userId, params.id);
  }

  @Endpoint(routes.followedUp)
  async followedUp({ userId, params }: Call<typeof routes.followedUp>): Promise<Detail> {
    await this.opportunities.followedUp(userId, params.id);
    return this.opportunities.inFull(userId, params.id);
  }
}
