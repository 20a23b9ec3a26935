import { postRoutes, type Post } from '@rung/shared/posts';
import type { PickedFile } from '../files';
import { enqueue, useQueued, type OutboxItem, type Outcome, type QueuedInput } from '../outbox';
import { POST_PATHS } from './posts';

export interface PostDraft {
  text: string;
  files: PickedFile[];
  /** Empty for none. */
  groupId: string;
  orgId: string;
}

export const postDraftKey = (groupId = ''): string => `post/${groupId}`;

export type QueuedPost = OutboxItem<QueuedInput<typeof postRoutes.publish>, PostDraft>;

export function publishPost(draft: PostDraft, draftKey: string): Promise<Outcome<Post>> {
  const { files, ...details } = draft;
  return enqueue(
    postRoutes.publish,
    { body: { ...details, media: files.map((url) => ({ url })) } },
    { label: 'Your post', draftKey, preview: draft, invalidates: POST_PATHS },
  );
}

/** Posts that have yet to reach the server, newest first: all of them, or those for one group. */
export function useQueuedPosts(groupId?: string): QueuedPost[] {
  return useQueued<typeof postRoutes.publish, PostDraft>(postRoutes.publish)
    .filter(({ preview }) => !groupId || preview.groupId === groupId)
    .reverse();
}
