import { Controller, Param, Query, Res } from '@nestjs/common';
import { pageQuery, recordId } from '@rung/shared/core';
import { publicLinks } from '@rung/shared/links';
import type { Response } from 'express';
import { OrganizationService } from '../organizations/organizations.service';
import { PublicPage } from '../platform/http/public-page';
import { checked, Refusal } from '../platform/http/refusals';
import { VacancyService } from '../vacancies/vacancies.service';
import { organizationPublicPage, vacancyPage } from './employer-pages';
import { jobPosting } from './job-posting';
import { PageFrame } from './page-frame';
import { PublicPageQueries } from './public-pages.queries';

const VACANCIES_PER_PAGE = 50;

/** Nothing, in place of a refusal, so that the visitor gets a page and not the API's JSON. */
async function unlessRefused<Found>(lookUp: () => Promise<Found>): Promise<Found | undefined> {
  try {
    return await lookUp();
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

@Controller()
export class EmployerPagesController {
  constructor(
    private readonly frame: PageFrame,
    private readonly queries: PublicPageQueries,
    private readonly organizations: OrganizationService,
    private readonly vacancies: VacancyService,
  ) {}

  @PublicPage(publicLinks.job(':key'))
  async job(@Param('key') key: string, @Res() response: Response): Promise<void> {
    const vacancy = await unlessRefused(() => this.vacancies.get(checked(recordId, key)));
    if (!vacancy || vacancy.status === 'draft') return this.frame.sendMissing(response);
    const organization = await this.organizations.get(vacancy.orgId);
    if (vacancy.status === 'closed') {
      return this.frame.sendNotice(response, 410, 'This vacancy has closed', {
        label: `See what is open at ${organization.name}`,
        path: publicLinks.organization(organization.id),
      });
    }
    this.frame.send(response, {
      ...vacancyPage(vacancy, organization),
      structuredData: jobPosting(vacancy, organization, (path) => this.frame.absolute(path)),
    });
  }

  @PublicPage(publicLinks.organization(':key'))
  async organization(
    @Param('key') key: string,
    @Query('cursor') cursor: unknown,
    @Res() response: Response,
  ): Promise<void> {
    const page = await unlessRefused(async () => {
      const organization = await this.organizations.get(checked(recordId, key));
      const query = checked(pageQuery, { cursor, limit: VACANCIES_PER_PAGE });
      return organizationPublicPage(organization, await this.queries.openAt(organization.id, query));
    });
    if (page) this.frame.send(response, page);
    else this.frame.sendMissing(response);
  }
}
