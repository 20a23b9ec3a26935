import { type AnyColumn, type SQL, sql } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import { inDiscovery, preferences } from './preferences.tables';
import { workplaceKeys } from './workplaces';

export interface AdministeredOrganization {
  id: string;
  name: string;
  verified: boolean;
  hiring: boolean;
}

/**
 * What one admin, acting for one organization, may learn of members. Every filter, count and ordering that an
 * employer sees takes its conditions from here, so a member who is hidden looks like one who never said anything.
 */
export class EmployerView {
  /** Whether the organization is verified and has an open vacancy. */
  readonly seesOpenToWork: boolean;

  constructor(
    readonly viewerId: string,
    readonly orgId: string,
    private readonly administered: AdministeredOrganization[],
  ) {
    this.seesOpenToWork = administered.some(({ id, verified, hiring }) => id === orgId && verified && hiring);
  }

  /** The condition that a member may be listed, under this field. */
  mayDiscover(userId: AnyColumn | SQL, fieldId: AnyColumn | SQL): SQL<boolean> {
    return sql`(${userId} <> ${this.viewerId} and ${inDiscovery(userId, fieldId)}
      and ${notBlocked(this.viewerId, userId)})`;
  }

  /** A table of `user_id, places, remote, types` for the members whom this viewer may see as open to work. */
  get openMembers(): SQL {
    const orgIds = sql.param(this.administered.map(({ id }) => id));
    return sql`(select user_id, places, remote, types from ${preferences}
      where ${sql.raw(String(this.seesOpenToWork))} and open_to_work and discoverable
        and not hidden_from_org_ids && ${orgIds}::uuid[]
        and not workplaces && ${sql.param(workplaceKeys(this.administered))}::text[])`;
  }

  /** The condition that a member is open to work and that this viewer may know it. */
  openToWork(userId: AnyColumn | SQL): SQL<boolean> {
    return sql`exists (select from ${this.openMembers} open_member where open_member.user_id = ${userId})`;
  }
}
