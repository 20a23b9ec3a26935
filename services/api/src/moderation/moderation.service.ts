import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { type ReportInput, type Verdict, verdictsFor } from '@rung/shared/moderation';
import { BlockService } from '../blocks/blocks.service';
import { OrganizationService } from '../organizations/organizations.service';
import { forbidden, found, invalid } from '../platform/http/refusals';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { ModerationQueries, type ReportView } from './moderation.queries';
import type { ReportRow } from './moderation.tables';
import { ReportTargets } from './report-targets';

const REPORTS: RateLimit = { name: 'reports', times: 100, perSeconds: 24 * 3600 };

@Injectable()
export class ModerationService {
  constructor(
    private readonly queries: ModerationQueries,
    private readonly targets: ReportTargets,
    private readonly blocks: BlockService,
    private readonly limits: RateLimits,
    private readonly organizations: OrganizationService,
  ) {}

  async report(reporterId: string, input: ReportInput): Promise<ReportRow> {
    await this.limits.spend(REPORTS, reporterId);
    const { texts, ...target } = await this.targets.byType[input.targetType].describe(
      reporterId,
      input.targetId,
    );
    return this.queries.save({
      ...input,
      ...target,
      reporterId,
      excerpt: texts.filter(Boolean).join('\n\n'),
    });
  }

  isModerator(userId: string): Promise<boolean> {
    return this.queries.isModerator(userId);
  }

  setModerator(userId: string, moderator: boolean): Promise<void> {
    return this.queries.setModerator(userId, moderator);
  }

  async refuseNonModerator(userId: string): Promise<void> {
    if (!(await this.isModerator(userId))) throw forbidden('Only a moderator can do this.');
  }

  queue(query: PageQuery): Promise<Page<ReportView>> {
    return this.queries.queue(query);
  }

  async settle(id: string, verdict: Verdict): Promise<void> {
    const report = found(await this.queries.close(id), 'report');
    if (!verdictsFor(report.targetType).includes(verdict))
      throw invalid('verdict', 'Suspend this member instead.');
    if (verdict === 'dismiss') return;
    await this.targets.byType[report.targetType].remove?.(report.targetId);
    if (verdict === 'suspend')
      for (const userId of await this.peopleBehind(report)) await this.blocks.suspend(userId);
  }

  private async peopleBehind({ userId, orgId }: ReportRow): Promise<string[]> {
    if (orgId) return (await this.organizations.get(orgId)).adminIds;
    return userId ? [userId] : [];
  }
}
