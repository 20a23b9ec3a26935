import { Injectable } from '@nestjs/common';
import type { JobPreferences, PreferenceChanges } from '@rung/shared/preferences';
import { AddressConfirmation } from '../mail/address-confirmation';
import { forbidden, invalid } from '../platform/http/refusals';
import { FieldService } from '../profiles/fields.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { EmployerView } from './employer-view';
import { PreferenceQueries } from './preferences.queries';
import { workplaceKeys } from './workplaces';

export type Preferences = Omit<JobPreferences, 'hiddenFrom'>;

const DEFAULTS: Preferences = {
  openToWork: false,
  discoverable: true,
  places: [],
  remote: false,
  types: [],
  minPay: null,
  currency: null,
  hiddenFromOrgIds: [],
  hiddenFieldIds: [],
};

@Injectable()
export class PreferenceService {
  constructor(
    private readonly queries: PreferenceQueries,
    private readonly fields: FieldService,
    private readonly addresses: AddressConfirmation,
    profiles: ProfileHooks,
  ) {
    profiles.changed.listen(async ({ userId }) => {
      await queries.lock(userId);
      if (await queries.of(userId)) await queries.save(userId, { workplaces: await this.workplaces(userId) });
    });
    profiles.fieldEnding.listen(async ({ userId, fieldId }) => {
      const { hiddenFieldIds } = await this.of(userId);
      if (hiddenFieldIds.includes(fieldId))
        await queries.save(userId, { hiddenFieldIds: hiddenFieldIds.filter((id) => id !== fieldId) });
    });
  }

  /** For the member's own eyes, and for what is suggested to them. */
  async of(userId: string): Promise<Preferences> {
    return (await this.queries.of(userId)) ?? DEFAULTS;
  }

  async described(userId: string): Promise<JobPreferences> {
    const own = await this.of(userId);
    return { ...own, hiddenFrom: await this.queries.organizations(own.hiddenFromOrgIds) };
  }

  async update(userId: string, changes: PreferenceChanges): Promise<JobPreferences> {
    const { hiddenFromOrgIds = [], hiddenFieldIds = [] } = changes;
    if ((await this.queries.organizations(hiddenFromOrgIds)).length < hiddenFromOrgIds.length)
      throw invalid('hiddenFromOrgIds', 'One of these organizations could not be found.');
    const fields = await this.fields.of(userId);
    if (!hiddenFieldIds.every((id) => fields.some((field) => field.id === id)))
      throw invalid('hiddenFieldIds', 'Choose among your own fields.');
    await this.queries.lock(userId);
    await this.queries.save(userId, { ...changes, workplaces: await this.workplaces(userId) });
    return this.described(userId);
  }

  /** The way into discovery. It refuses anyone but an admin of the organization with a confirmed address. */
  async employerView(viewerId: string, orgId: string): Promise<EmployerView> {
    const view = await this.viewFor(viewerId, orgId);
    await this.addresses.refuseIfUnconfirmed(viewerId);
    return view;
  }

  /** For scheduled work, which goes on with what the admin was allowed to begin. */
  async viewFor(viewerId: string, orgId: string): Promise<EmployerView> {
    const administered = await this.queries.administeredBy(viewerId);
    if (!administered.some(({ id }) => id === orgId))
      throw forbidden('Only an admin of this organization can look for its candidates.');
    return new EmployerView(viewerId, orgId, administered);
  }

  private async workplaces(userId: string): Promise<string[]> {
    return workplaceKeys(await this.queries.currentWorkplaces(userId));
  }
}
