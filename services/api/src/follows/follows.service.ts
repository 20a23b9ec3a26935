import { Injectable } from '@nestjs/common';
import type { FollowTarget } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import { BlockService } from '../blocks/blocks.service';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { againstRule } from '../platform/http/refusals';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { FollowQueries } from './follows.queries';

@Injectable()
export class FollowService {
  constructor(
    private readonly queries: FollowQueries,
    private readonly members: MemberService,
    private readonly organizations: OrganizationService,
    private readonly notifications: NotificationService,
    private readonly blocks: BlockService,
    profiles: ProfileHooks,
  ) {
    profiles.leaving.listen(({ userId }) => queries.removeFollowersOf(userId));
    blocks.blocked.listen(async ({ blockerId, blockedId }) => {
      await queries.remove(blockerId, blockedId);
      await queries.remove(blockedId, blockerId);
    });
  }

  async follow(followerId: string, target: FollowTarget): Promise<void> {
    const { targetType, targetId } = target;
    if (targetId === followerId) throw againstRule('self_follow', 'You cannot follow yourself.');
    await (targetType === 'user' ? this.members.get(targetId) : this.organizations.get(targetId));
    await this.blocks.refuseIfBlocked(followerId, targetId);
    const isNew = await this.queries.insert(followerId, target);
    if (!isNew || targetType === 'org') return;
    const follower = await this.members.get(followerId);
    await this.notifications.notifyAfresh(targetId, {
      type: 'follow.new',
      text: `${follower.displayName} started following you.`,
      targetPath: appLinks.member(followerId),
      actorId: followerId,
    });
  }

  unfollow(followerId: string, targetId: string): Promise<void> {
    return this.queries.remove(followerId, targetId);
  }

  async isMutual(oneId: string, otherId: string): Promise<boolean> {
    return (await this.queries.exists(oneId, otherId)) && this.queries.exists(otherId, oneId);
  }

  /** What a member's or an organization's page shows of its followers. */
  async standing(viewerId: string, targetId: string): Promise<{ following: boolean; followerCount: number }> {
    const [following, followerCount] = await Promise.all([
      this.queries.exists(viewerId, targetId),
      this.queries.followerCount(targetId),
    ]);
    return { following, followerCount };
  }
}
