import { Injectable } from '@nestjs/common';
import { MAX_TEAM_TEMPLATES, type TeamTemplateInput } from '@rung/shared/hiring';
import { OrganizationService } from '../organizations/organizations.service';
import { againstRule, found } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import type { MessageTemplateRow } from './hiring.tables';
import { TemplateQueries } from './templates.queries';

/** The decision messages that a team has written for itself. */
@Injectable()
export class TemplateService {
  constructor(
    private readonly queries: TemplateQueries,
    private readonly organizations: OrganizationService,
    private readonly live: LiveEvents,
  ) {}

  async all(adminId: string, orgId: string): Promise<MessageTemplateRow[]> {
    await this.organizations.administered(adminId, orgId);
    return this.queries.all(orgId);
  }

  async save(adminId: string, orgId: string, input: TeamTemplateInput): Promise<MessageTemplateRow> {
    await this.beginChange(adminId, orgId);
    const saved = await this.queries.save(orgId, input);
    if ((await this.queries.all(orgId)).length <= MAX_TEAM_TEMPLATES) return saved;
    throw againstRule(
      'too_many_templates',
      `A team can keep ${MAX_TEAM_TEMPLATES} templates. Delete one first.`,
      'label',
    );
  }

  async remove(adminId: string, id: string): Promise<void> {
    await this.beginChange(adminId, found(await this.queries.byId(id), 'template').orgId);
    await this.queries.remove(id);
  }

  private async beginChange(adminId: string, orgId: string): Promise<void> {
    const { adminIds } = await this.organizations.administered(adminId, orgId);
    this.live.publish(adminIds, 'stale', { paths: [`/organizations/${orgId}/message-templates`] });
  }
}
