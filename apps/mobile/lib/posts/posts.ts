import { postRoutes, type Post } from '@rung/shared/posts';
import {
  call,
  invalidate,
  toastFailure,
  updateCached,
  usePagedRead,
  useRead,
  type PagedReadOf,
  type Read,
} from '../api';
import { askToConfirm } from '../feedback';

/** Everywhere that a post can show, or be counted. */
export const POST_PATHS = ['/feed', '/posts', '/groups', '/today'];

export type PostList = PagedReadOf<typeof postRoutes.feed>;

export function useFeed(): PostList {
  return usePagedRead(postRoutes.feed);
}

export function useGroupPosts(id: string): PostList {
  return usePagedRead(postRoutes.inGroup, { params: { id } });
}

export function usePostsBy(authorId: string, limit?: number): PostList {
  return usePagedRead(postRoutes.byAuthor, { query: { authorId, limit } });
}

export function usePost(id: string): Read<Post> {
  return useRead(postRoutes.detail, { params: { id } });
}

export function changeCachedPost(id: string, change: (post: Post) => Partial<Post>): void {
  const changed = (post: Post): Post => (post.id === id ? { ...post, ...change(post) } : post);
  updateCached(postRoutes.detail, changed);
  for (const list of [postRoutes.feed, postRoutes.inGroup, postRoutes.byAuthor]) {
    updateCached(list, (page) => ({ ...page, items: page.items.map(changed) }));
  }
}

let lastLike: Promise<unknown> = Promise.resolve();

/** Shows at once. The calls go one after another, so quick taps end as the last one left it. */
export function toggleLike({ id, liked, likeCount }: Post): void {
  changeCachedPost(id, () => ({ liked: !liked, likeCount: likeCount + (liked ? -1 : 1) }));
  lastLike = lastLike
    .then(() => call(liked ? postRoutes.unlike : postRoutes.like, { params: { id } }))
    .catch((error: unknown) => {
      changeCachedPost(id, () => ({ liked, likeCount }));
      toastFailure(error);
    });
}

const ENDINGS = {
  erase: {
    title: 'Delete this post?',
    message: 'Its likes and comments go with it.',
    confirmLabel: 'Delete',
  },
  remove: {
    title: 'Remove this post?',
    message: 'Only its author will still see it.',
    confirmLabel: 'Remove',
  },
};

/** Deletes the member's own post, or removes one from their group, after asking. Resolves to whether it did. */
export async function endPost(id: string, how: keyof typeof ENDINGS): Promise<boolean> {
  if (!(await askToConfirm({ ...ENDINGS[how], destructive: true }))) return false;
  try {
    await call(postRoutes[how], { params: { id } });
    void invalidate(POST_PATHS);
    return true;
  } catch (error) {
    toastFailure(error);
    return false;
  }
}
