import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { MAX_POST_PHOTOS, type PostInput } from '@rung/shared/posts';
import { GroupService } from '../groups/groups.service';
import { MediaService } from '../media/media.service';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { Hook } from '../platform/hook';
import { forbidden, found, invalid } from '../platform/http/refusals';
import { PostQueries, type PostView } from './posts.queries';

@Injectable()
export class PostService {
  /** Posts were put before a member, in a list or by themselves. */
  readonly shown = new Hook<{ viewerId: string; posts: PostView[] }>();

  constructor(
    private readonly queries: PostQueries,
    private readonly groups: GroupService,
    private readonly media: MediaService,
    private readonly notifications: NotificationService,
    private readonly organizations: OrganizationService,
  ) {}

  async publish(userId: string, { text, media, groupId, orgId }: PostInput): Promise<PostView> {
    if (orgId) await this.organizations.administered(userId, orgId);
    if (groupId) await this.groups.refuseOutsider(userId, groupId);
    for (const { url } of media) {
      const { type } = await this.media.publish({
        url,
        ownerId: userId,
        field: 'media',
        types: ['photo', 'video'],
      });
      if (type === 'video' && media.length > 1) {
        throw invalid('media', `A post holds up to ${MAX_POST_PHOTOS} photos, or one video.`);
      }
    }
    const author = orgId ? { orgId } : { userId };
    const fileUrls = media.map(({ url }) => url);
    return this.get(userId, await this.queries.insert({ ...author, groupId, text }, fileUrls));
  }

  async get(userId: string, id: string): Promise<PostView> {
    return found(await this.queries.byId(userId, id), 'post');
  }

  async open(viewerId: string, id: string): Promise<PostView> {
    const post = await this.get(viewerId, id);
    await this.shown.run({ viewerId, posts: [post] });
    return post;
  }

  async feed(userId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.show(userId, await this.queries.feed(userId, query));
  }

  async inGroup(userId: string, groupId: string, query: PageQuery): Promise<Page<PostView>> {
    await this.groups.get(userId, groupId);
    return this.show(userId, await this.queries.inGroup(userId, groupId, query));
  }

  async byAuthor(userId: string, authorId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.show(userId, await this.queries.byAuthor(userId, authorId, query));
  }

  async erase(userId: string, id: string): Promise<void> {
    if (!(await this.get(userId, id)).own) throw forbidden('Only its author can delete a post.');
    await this.hide(id);
    await this.queries.erase(id);
  }

  async removeFromGroup(ownerId: string, id: string): Promise<PostView> {
    const post = await this.get(ownerId, id);
    if (!post.removable) throw forbidden("Only the group's owner can remove a post.");
    await this.hide(id);
    if (post.userId && !post.own) {
      await this.notifications.notify([post.userId], {
        type: 'moderation.post',
        text: `The owner of ${post.groupName} removed your post. Only you can still see it.`,
        targetPath: appLinks.post(id),
      });
    }
    return { ...post, removed: true };
  }

  /** Hides a post and its files from all but its author. */
  async hide(id: string): Promise<void> {
    await this.queries.markRemoved(id);
    for (const url of await this.queries.fileUrlsOf(id)) await this.media.withdraw(url);
  }

  private async show(viewerId: string, page: Page<PostView>): Promise<Page<PostView>> {
    await this.shown.run({ viewerId, posts: page.items });
    return page;
  }
}
