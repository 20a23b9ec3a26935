import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import type { NotificationType } from '@rung/shared/notifications';
import type { CommentInput } from '@rung/shared/posts';
import { BlockService } from '../blocks/blocks.service';
import { GroupService } from '../groups/groups.service';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { againstRule, forbidden, found, invalid } from '../platform/http/refusals';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import type { PostView } from './posts.queries';
import { PostService } from './posts.service';
import type { CommentRow } from './posts.tables';
import { type CommentView, ReactionQueries } from './reactions.queries';

@Injectable()
export class ReactionService {
  constructor(
    private readonly queries: ReactionQueries,
    private readonly posts: PostService,
    private readonly blocks: BlockService,
    private readonly groups: GroupService,
    private readonly members: MemberService,
    private readonly notifications: NotificationService,
    private readonly organizations: OrganizationService,
    profiles: ProfileHooks,
  ) {
    profiles.leaving.listen(async ({ userId }) => {
      await queries.removeLikes(userId);
      await queries.removeCommentsBy(userId);
    });
  }

  async like(userId: string, postId: string): Promise<PostView> {
    const post = await this.posts.get(userId, postId);
    if (await this.queries.addLike(postId, userId)) {
      await this.tell(await this.authorsOf(post), userId, 'like.new', 'liked your post', postId);
    }
    return this.posts.get(userId, postId);
  }

  async unlike(userId: string, postId: string): Promise<PostView> {
    await this.queries.removeLikes(userId, postId);
    return this.posts.get(userId, postId);
  }

  async commentsOn(userId: string, postId: string, query: PageQuery): Promise<Page<CommentView>> {
    await this.posts.get(userId, postId);
    return this.queries.commentsOn(userId, postId, query);
  }

  async getComment(id: string): Promise<CommentRow> {
    return found(await this.queries.comment(id), 'comment');
  }

  async comment(authorId: string, postId: string, { text, parentId }: CommentInput): Promise<CommentView> {
    const post = await this.posts.get(authorId, postId);
    if (post.removed)
      throw againstRule('post_removed', 'This post was removed, so it takes no more comments.');
    if (post.groupId) await this.groups.refuseOutsider(authorId, post.groupId);
    const answered = parentId ? await this.queries.comment(parentId) : undefined;
    if (parentId && answered?.postId !== postId)
      throw invalid('parentId', 'The comment that you are answering is gone.');
    if (answered) await this.blocks.refuseIfBlocked(authorId, answered.authorId);

    const comment = await this.queries.addComment({
      postId,
      authorId,
      text,
      parentId: answered?.parentId ?? parentId,
    });
    const authors = (await this.authorsOf(post)).filter((id) => id !== answered?.authorId);
    await this.tell(authors, authorId, 'comment.new', 'commented on your post', postId);
    if (answered)
      await this.tell([answered.authorId], authorId, 'comment.reply', 'replied to your comment', postId);
    return { ...comment, author: await this.members.get(authorId) };
  }

  async eraseOwnComment(userId: string, id: string): Promise<void> {
    if ((await this.getComment(id)).authorId !== userId)
      throw forbidden('Only its author can delete a comment.');
    await this.eraseComment(id);
  }

  eraseComment(id: string): Promise<void> {
    return this.queries.removeComment(id);
  }

  private async authorsOf({ authorType, authorId }: PostView): Promise<string[]> {
    return authorType === 'user' ? [authorId] : (await this.organizations.get(authorId)).adminIds;
  }

  private async tell(
    userIds: string[],
    actorId: string,
    type: NotificationType,
    deed: string,
    postId: string,
  ): Promise<void> {
    const text = `${(await this.members.get(actorId)).displayName} ${deed}.`;
    for (const userId of userIds) {
      await this.notifications.notifyAfresh(userId, {
        type,
        text,
        targetPath: appLinks.post(postId),
        actorId,
      });
    }
  }
}
