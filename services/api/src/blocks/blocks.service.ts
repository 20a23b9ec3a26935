import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { SessionService } from '../accounts/sessions.service';
import { Hook } from '../platform/hook';
import { againstRule, forbidden } from '../platform/http/refusals';
import { MemberService } from '../profiles/members.service';
import { BlockQueries } from './blocks.queries';

@Injectable()
export class BlockService {
  readonly blocked = new Hook<{ blockerId: string; blockedId: string }>();

  constructor(
    private readonly queries: BlockQueries,
    private readonly members: MemberService,
    private readonly sessions: SessionService,
  ) {
    sessions.starting.listen(async ({ userId }) => {
      if (await queries.isSuspended(userId)) throw forbidden('A moderator has suspended this account.');
    });
  }

  async block(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw againstRule('self_block', 'You cannot block yourself.');
    await this.members.get(blockedId);
    await this.queries.insert(blockerId, blockedId);
    await this.blocked.run({ blockerId, blockedId });
  }

  unblock(blockerId: string, blockedId: string): Promise<void> {
    return this.queries.remove(blockerId, blockedId);
  }

  blockedBy(userId: string, query: PageQuery): Promise<Page<MemberSummary>> {
    return this.queries.blockedBy(userId, query);
  }

  mayReach(userId: string, otherId: string): Promise<boolean> {
    return this.queries.mayReach(userId, otherId);
  }

  /** The wording does not say who blocked whom. */
  async refuseIfBlocked(userId: string, otherId: string): Promise<void> {
    if (!(await this.mayReach(userId, otherId))) throw forbidden('You cannot contact this member.');
  }

  suspended(query: PageQuery): Promise<Page<MemberSummary>> {
    return this.queries.suspended(query);
  }

  async suspend(userId: string): Promise<void> {
    await this.queries.suspend(userId);
    await this.sessions.endAllOf(userId);
  }

  reinstate(userId: string): Promise<void> {
    return this.queries.reinstate(userId);
  }
}
