import { Injectable } from '@nestjs/common';
import type { Side } from '@rung/shared/applications';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { pageByRank } from '../platform/database/ranked-paging';
import { NextUpQueries, type Step } from './next-up.queries';

export type LinkedStep = Step & { vacancyId: string | null; targetPath: string };

@Injectable()
export class NextUpService {
  constructor(private readonly queries: NextUpQueries) {}

  page(userId: string, query: PageQuery & { side: Side }): Promise<Page<LinkedStep>> {
    return pageByRank<LinkedStep>(query, async (offset, limit) =>
      query.side === 'admin'
        ? (await this.queries.ofAdmin(userId, offset, limit)).map((step) => ({
            ...step,
            targetPath: appLinks.review(step.vacancyId, step.applicationId),
          }))
        : (await this.queries.ofApplicant(userId, offset, limit)).map((step) => ({
            ...step,
            targetPath: appLinks.opportunity(step.opportunityId),
          })),
    );
  }
}
