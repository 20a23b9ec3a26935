import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import type { RequestInput } from '@rung/shared/recommendations';
import { BlockService } from '../blocks/blocks.service';
import { NotificationService } from '../notifications/notifications.service';
import { Database } from '../platform/database/database';
import { againstRule, found } from '../platform/http/refusals';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { FieldService } from '../profiles/fields.service';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { RequestQueries, type RequestView } from './requests.queries';

const REQUESTS: RateLimit = { name: 'recommendation-requests', times: 50, perSeconds: 24 * 3600 };

@Injectable()
export class RequestService {
  constructor(
    private readonly db: Database,
    private readonly queries: RequestQueries,
    private readonly blocks: BlockService,
    private readonly fields: FieldService,
    private readonly limits: RateLimits,
    private readonly members: MemberService,
    private readonly notifications: NotificationService,
    profiles: ProfileHooks,
  ) {
    profiles.fieldEnding.listen(({ fieldId, heirId }) => queries.moveField(fieldId, heirId));
  }

  async ask(fromUserId: string, input: RequestInput): Promise<RequestView> {
    const { toUserId, fieldId } = input;
    if (toUserId === fromUserId) throw againstRule('self_recommendation', 'You cannot recommend yourself.');
    await this.members.get(toUserId);
    await this.blocks.refuseIfBlocked(fromUserId, toUserId);
    const { name: fieldName } = await this.fields.owned(fromUserId, fieldId);
    await this.db.lock(`recommending ${fromUserId}`);
    if (
      (await this.queries.pendingBetween(fromUserId, toUserId)).some((pending) => pending.fieldId === fieldId)
    ) {
      throw againstRule('already_requested', 'You have already asked this member about this field.');
    }
    await this.limits.spend(REQUESTS, fromUserId);

    const request = await this.queries.insert({ ...input, fromUserId });
    const from = await this.members.get(fromUserId);
    await this.notifications.notify([toUserId], {
      type: 'recommendation.requested',
      text: `${from.displayName} asked you for a recommendation in ${fieldName}.`,
      targetPath: appLinks.recommendations,
      actorId: fromUserId,
    });
    return { ...request, from, fieldName };
  }

  incoming(userId: string, query: PageQuery): Promise<Page<RequestView>> {
    return this.queries.incoming(userId, query);
  }

  async decline(userId: string, id: string): Promise<RequestView> {
    const request = found(await this.queries.sentTo(userId, id), 'request');
    if (!(await this.queries.settle(id, 'declined'))) {
      throw againstRule('already_answered', 'You have already answered this request.');
    }
    return { ...request, status: 'declined' };
  }
}
