import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { OrganizationChanges, OrganizationInput } from '@rung/shared/organizations';
import { MediaService } from '../media/media.service';
import { Hook } from '../platform/hook';
import { forbidden, found } from '../platform/http/refusals';
import { OrganizationQueries, type OrganizationWithAdmins } from './organizations.queries';

@Injectable()
export class OrganizationService {
  /** An organization was created or edited. */
  readonly changed = new Hook<{ orgId: string; renamed: boolean }>();

  constructor(
    private readonly queries: OrganizationQueries,
    private readonly media: MediaService,
  ) {}

  async create(userId: string, input: OrganizationInput): Promise<OrganizationWithAdmins> {
    if (input.logoUrl) await this.publishLogo(userId, input.logoUrl);
    const organization = await this.queries.insert(input);
    await this.queries.addAdmin(organization.id, userId);
    await this.changed.run({ orgId: organization.id, renamed: false });
    return { ...organization, adminIds: [userId] };
  }

  async get(id: string): Promise<OrganizationWithAdmins> {
    return found(await this.queries.byId(id), 'organization');
  }

  /** The organization, for one of its admins; anyone else is refused. */
  async administered(userId: string, id: string): Promise<OrganizationWithAdmins> {
    const organization = await this.get(id);
    if (!organization.adminIds.includes(userId))
      throw forbidden('Only an admin of this organization can do this.');
    return organization;
  }

  administeredBy(userId: string, query: PageQuery): Promise<Page<OrganizationWithAdmins>> {
    return this.queries.administeredBy(userId, query);
  }

  async update(userId: string, id: string, changes: OrganizationChanges): Promise<OrganizationWithAdmins> {
    const before = await this.administered(userId, id);
    if (changes.logoUrl && changes.logoUrl !== before.logoUrl)
      await this.publishLogo(userId, changes.logoUrl);
    const renamed = changes.name !== undefined && changes.name !== before.name;
    // The mark vouches for a name, so it cannot be carried over to another.
    await this.queries.update(id, { ...changes, ...(renamed && { verified: false }) });
    await this.changed.run({ orgId: id, renamed });
    return this.get(id);
  }

  async verify(id: string): Promise<OrganizationWithAdmins> {
    await this.queries.update(id, { verified: true });
    return this.get(id);
  }

  /** A moderator's removal: the name stays, for the sake of applicants' records, and nothing else. */
  async strip(id: string): Promise<void> {
    await this.queries.update(id, { description: '', logoUrl: null, website: null, verified: false });
    await this.changed.run({ orgId: id, renamed: false });
  }

  private async publishLogo(ownerId: string, url: string): Promise<void> {
    await this.media.publish({ url, ownerId, field: 'logoUrl', types: ['photo'] });
  }
}
