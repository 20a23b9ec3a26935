import { Controller } from '@nestjs/common';
import { applicationRoutes as routes } from '@rung/shared/applications';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { ApplicationService } from './applications.service';
import { SubmissionService } from './submission.service';

type Detail = Answer<typeof routes.detail>;

@Controller()
export class ApplicationsController {
  constructor(
    private readonly applications: ApplicationService,
    private readonly submissions: SubmissionService,
  ) {}

  @Endpoint(routes.submit)
  submit({ userId, body }: Call<typeof routes.submit>): Promise<Detail> {
    return this.submissions.submit(userId, body);
  }

  @Endpoint(routes.mine)
  mine({ userId, query }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.applications.ofMember(userId, query);
  }

  @Endpoint(routes.detail)
  async detail({ userId, params }: Call<typeof routes.detail>): Promise<Detail> {
    return this.applications.inFull(await this.applications.seenBy(userId, params.id));
  }

  @Endpoint(routes.view)
  async view({ userId, params }: Call<typeof routes.view>): Promise<Detail> {
    return this.applications.inFull(await this.applications.view(userId, params.id));
  }

  @Endpoint(routes.decide)
  async decide({ userId, params, body }: Call<typeof routes.decide>): Promise<Detail> {
    return this.applications.inFull(await this.applications.decide(userId, params.id, body.status));
  }

  @Endpoint(routes.withdraw)
  async withdraw({ userId, params }: Call<typeof routes.withdraw>): Promise<Detail> {
    return this.applications.inFull(await this.applications.withdraw(userId, params.id));
  }
}
