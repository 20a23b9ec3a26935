import { Injectable } from '@nestjs/common';
import type { MemberChanges, OnboardingInput } from '@rung/shared/profiles';
import { MediaService } from '../media/media.service';
import { now } from '../platform/clock';
import { againstRule, found } from '../platform/http/refusals';
import { FieldService } from './fields.service';
import { MemberQueries } from './members.queries';
import { ProfileHooks } from './profile-hooks';
import type { FieldRow, MemberRow } from './profiles.tables';

export type MemberWithFields = MemberRow & { onboarded: boolean; fields: FieldRow[] };

@Injectable()
export class MemberService {
  constructor(
    private readonly queries: MemberQueries,
    private readonly fields: FieldService,
    private readonly media: MediaService,
    private readonly hooks: ProfileHooks,
  ) {}

  async create(email: string): Promise<MemberRow> {
    const member = await this.queries.insert(email);
    if (!member)
      throw againstRule('email_taken', 'This email address already has an account. Sign in.', 'email');
    return member;
  }

  async get(id: string): Promise<MemberRow> {
    return found(await this.queries.byId(id), 'member');
  }

  byEmail(email: string): Promise<MemberRow | undefined> {
    return this.queries.byEmail(email);
  }

  /** Makes the member's other edits wait until this transaction ends. */
  lock(id: string): Promise<void> {
    return this.queries.lock(id);
  }

  async withFields(id: string): Promise<MemberWithFields> {
    const member = await this.get(id);
    return { ...member, onboarded: member.onboardedAt !== null, fields: await this.fields.of(id) };
  }

  async onboard(id: string, { fields, ...details }: OnboardingInput): Promise<MemberWithFields> {
    await this.queries.update(id, { ...details, onboardedAt: now() });
    await this.fields.addMissing(id, fields);
    return this.withFields(id);
  }

  async remove(id: string): Promise<void> {
    await this.hooks.leaving.run({ userId: id });
    await this.queries.remove(id);
  }

  async update(id: string, changes: MemberChanges): Promise<MemberWithFields> {
    if (changes.photoUrl) {
      await this.media.publish({ url: changes.photoUrl, ownerId: id, field: 'photoUrl', types: ['photo'] });
    }
    await this.queries.update(id, changes);
    await this.hooks.changed.run({ userId: id });
    return this.withFields(id);
  }
}
