import { Injectable } from '@nestjs/common';
import type { FeaturedItem, PublicProfile } from '@rung/shared/presence';
import anyAscii from 'any-ascii';
import { againstRule, invalid } from '../platform/http/refusals';
import { MemberService } from '../profiles/members.service';
import { ShowcaseQueries } from './showcase.queries';

const MAX_SUGGESTED_LENGTH = 40;

function handleFrom(displayName: string): string {
  const parts = anyAscii(displayName)
    .toLowerCase()
    .slice(0, MAX_SUGGESTED_LENGTH)
    .match(/[a-z\d]+/g);
  return parts?.join('-') ?? 'member';
}

/** What a member puts on show: featured items on their profile, and a page for the open web. */
@Injectable()
export class ShowcaseService {
  constructor(
    private readonly queries: ShowcaseQueries,
    private readonly members: MemberService,
  ) {}

  featured(viewerId: string, userId: string): Promise<FeaturedItem[]> {
    return this.queries.featured(viewerId, userId);
  }

  options(userId: string): Promise<FeaturedItem[]> {
    return this.queries.options(userId);
  }

  async feature(userId: string, ids: string[]): Promise<FeaturedItem[]> {
    const distinct = [...new Set(ids)];
    if ((await this.queries.feature(userId, distinct)) < distinct.length)
      throw invalid('ids', 'Choose among your own achievements, and your posts outside groups.');
    return this.featured(userId, userId);
  }

  async page(userId: string): Promise<PublicProfile> {
    const { displayName, fields } = await this.members.withFields(userId);
    const saved = await this.queries.pageOf(userId);
    const ownIds = fields.map(({ id }) => id);
    if (saved) return { ...saved, fieldIds: ownIds.filter((id) => saved.fieldIds.includes(id)) };
    const plain = handleFrom(displayName);
    const handle =
      plain.length < 3 || (await this.queries.holderOf(plain)) ? `${plain}-${userId.slice(-4)}` : plain;
    return { enabled: false, handle, fieldIds: ownIds.slice(0, 1) };
  }

  async savePage(userId: string, page: PublicProfile): Promise<PublicProfile> {
    const { fields } = await this.members.withFields(userId);
    if (page.fieldIds.some((id) => !fields.some((field) => field.id === id)))
      throw invalid('fieldIds', 'Choose among your own fields.');
    if (((await this.queries.holderOf(page.handle)) ?? userId) !== userId)
      throw againstRule('handle_taken', 'Someone else has this address. Try another.', 'handle');
    await this.queries.savePage({ ...page, userId });
    return this.page(userId);
  }
}
