import { Controller } from '@nestjs/common';
import { presenceRoutes, showcaseRoutes } from '@rung/shared/presence';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { PresenceService } from './presence.service';
import { ShowcaseService } from './showcase.service';

const routes = { ...presenceRoutes, ...showcaseRoutes };

type Featured = Answer<typeof routes.featured>;
type PageSettings = Answer<typeof routes.publicProfile>;

@Controller()
export class PresenceController {
  constructor(
    private readonly presence: PresenceService,
    private readonly showcase: ShowcaseService,
  ) {}

  @Endpoint(routes.figures)
  figures({ userId, query }: Call<typeof routes.figures>): Promise<Answer<typeof routes.figures>> {
    return this.presence.figures(userId, query.days);
  }

  @Endpoint(routes.recommenders)
  async recommenders({
    userId,
  }: Call<typeof routes.recommenders>): Promise<Answer<typeof routes.recommenders>> {
    return { items: await this.presence.recommenders(userId) };
  }

  @Endpoint(routes.featured)
  async featured({ userId, params }: Call<typeof routes.featured>): Promise<Featured> {
    return { items: await this.showcase.featured(userId, params.id) };
  }

  @Endpoint(routes.featurable)
  async featurable({ userId }: Call<typeof routes.featurable>): Promise<Featured> {
    return { items: await this.showcase.options(userId) };
  }

  @Endpoint(routes.feature)
  async feature({ userId, body }: Call<typeof routes.feature>): Promise<Featured> {
    return { items: await this.showcase.feature(userId, body.ids) };
  }

  @Endpoint(routes.publicProfile)
  publicProfile({ userId }: Call<typeof routes.publicProfile>): Promise<PageSettings> {
    return this.showcase.page(userId);
  }

  @Endpoint(routes.savePublicProfile)
  savePublicProfile({ userId, body }: Call<typeof routes.savePublicProfile>): Promise<PageSettings> {
    return this.showcase.savePage(userId, body);
  }
}
