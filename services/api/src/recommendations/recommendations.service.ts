import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import type { RecommendationInput } from '@rung/shared/recommendations';
import { BlockService } from '../blocks/blocks.service';
import { FollowService } from '../follows/follows.service';
import { NotificationService } from '../notifications/notifications.service';
import { Database } from '../platform/database/database';
import { againstRule, forbidden, found } from '../platform/http/refusals';
import { FieldService } from '../profiles/fields.service';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { RecommendationQueries, type RecommendationView } from './recommendations.queries';
import type { RequestRow } from './recommendations.tables';
import { RequestQueries } from './requests.queries';

@Injectable()
export class RecommendationService {
  constructor(
    private readonly db: Database,
    private readonly queries: RecommendationQueries,
    private readonly requests: RequestQueries,
    private readonly blocks: BlockService,
    private readonly fields: FieldService,
    private readonly follows: FollowService,
    private readonly members: MemberService,
    private readonly notifications: NotificationService,
    profiles: ProfileHooks,
  ) {
    profiles.fieldEnding.listen(({ fieldId, heirId }) => queries.moveField(fieldId, heirId));
  }

  /** A member may recommend someone who has asked them, or with whom they follow each other. */
  async eligibility(
    authorId: string,
    subjectId: string,
  ): Promise<{ eligible: boolean; pending: RequestRow[] }> {
    const pending = await this.requests.pendingBetween(subjectId, authorId);
    return { pending, eligible: pending.length > 0 || (await this.follows.isMutual(authorId, subjectId)) };
  }

  async write(authorId: string, input: RecommendationInput): Promise<RecommendationView> {
    const { subjectId, fieldId } = input;
    if (subjectId === authorId) throw againstRule('self_recommendation', 'You cannot recommend yourself.');
    await this.blocks.refuseIfBlocked(authorId, subjectId);
    await this.db.lock(`recommending ${subjectId}`);
    const { eligible, pending } = await this.eligibility(authorId, subjectId);
    if (!eligible)
      throw forbidden('You can recommend someone once you follow each other, or when they ask you.');
    const { name: fieldName } = await this.fields.owned(subjectId, fieldId);

    const request = pending.find((asked) => asked.fieldId === fieldId) ?? pending[0];
    if (request) await this.requests.settle(request.id, 'written');
    else if (await this.queries.exists(authorId, fieldId)) {
      throw againstRule('already_recommended', 'You have already recommended this member in this field.');
    }
    const recommendation = await this.queries.insert({ ...input, authorId });
    const author = await this.members.get(authorId);
    await this.notifications.notify([subjectId], {
      type: 'recommendation.written',
      text: `${author.displayName} recommended you in ${fieldName}.`,
      targetPath: `${appLinks.recommendations}?tab=received`,
      actorId: authorId,
    });
    return { ...recommendation, author, fieldName };
  }

  received(userId: string, query: PageQuery): Promise<Page<RecommendationView>> {
    return this.queries.received(userId, query);
  }

  /** Those on a member's profile, newest first. */
  shown(subjectId: string): Promise<RecommendationView[]> {
    return this.queries.shown(subjectId);
  }

  async setVisible(userId: string, id: string, visible: boolean): Promise<RecommendationView> {
    const recommendation = found(await this.queries.about(userId, id), 'recommendation');
    await this.queries.setVisible(id, visible);
    return { ...recommendation, visible };
  }
}
