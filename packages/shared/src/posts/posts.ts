import { z } from 'zod';
import { clearable, instant, prose, recordId } from '../core';
import { mediaUrl } from '../media';
import { memberSummary } from '../profiles';

export const MAX_POST_LENGTH = 3000;
export const MAX_POST_PHOTOS = 10;
export const MAX_COMMENT_LENGTH = 1000;

export const postText = prose(0, MAX_POST_LENGTH);

export const postInput = z
  .object({
    text: postText.default(''),
    /** What `POST /media` answered; only `url` is read. */
    media: z
      .array(z.object({ url: mediaUrl }))
      .max(MAX_POST_PHOTOS)
      .default([]),
    groupId: clearable(recordId),
    /** Posts as this organization, which you administer. */
    orgId: clearable(recordId),
  })
  .refine(({ text, media }) => text !== '' || media.length > 0, {
    path: ['text'],
    error: 'Write something, or add a photo or a video.',
  });
export type PostInput = z.output<typeof postInput>;

export const postMedia = z.object({
  url: z.string(),
  type: z.enum(['photo', 'video']),
  width: z.int(),
  height: z.int(),
});
export type PostMedia = z.output<typeof postMedia>;

export const post = z.object({
  id: z.string(),
  authorType: z.enum(['user', 'org']),
  authorId: z.string(),
  author: z.object({ name: z.string(), headline: z.string(), imageUrl: z.string().nullable() }),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  text: z.string(),
  media: z.array(postMedia),
  likeCount: z.int(),
  commentCount: z.int(),
  removed: z.boolean(),
  createdAt: instant,
  liked: z.boolean(),
  /** The viewer wrote it, or administers the organization that did. */
  own: z.boolean(),
  /** The viewer owns its group. */
  removable: z.boolean(),
});
export type Post = z.output<typeof post>;

export const commentInput = z.object({ text: prose(1, MAX_COMMENT_LENGTH), parentId: clearable(recordId) });
export type CommentInput = z.output<typeof commentInput>;

export const postComment = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: memberSummary,
  parentId: z.string().nullable(),
  text: z.string(),
  createdAt: instant,
});
export type PostComment = z.output<typeof postComment>;
