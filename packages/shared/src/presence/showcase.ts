import { z } from 'zod';
import { recordId } from '../core';
import { MAX_FIELDS } from '../profiles';

export const MAX_FEATURED = 3;

export const featuredItem = z.object({
  /** Of the post or the entry. */
  id: z.string(),
  kind: z.enum(['post', 'achievement']),
  /** An achievement's title, or the start of a post, which may be empty. */
  text: z.string(),
  detail: z.string().nullable(),
});
export type FeaturedItem = z.output<typeof featuredItem>;

export const featuredItems = z.object({ items: z.array(featuredItem) });

export const featuredInput = z.object({
  ids: z.array(recordId).max(MAX_FEATURED, `Feature up to ${MAX_FEATURED} posts or achievements.`),
});

export const pageHandle = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(50)
  .regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'Use only the letters a to z, digits and single hyphens.');

export const publicProfileInput = z.object({
  enabled: z.boolean(),
  handle: pageHandle,
  fieldIds: z.array(recordId).max(MAX_FIELDS),
});

export const publicProfile = z.object({
  enabled: z.boolean(),
  /** The last part of the page's address. Until the member saves one, a suggestion from their name. */
  handle: z.string(),
  /** The fields that the page shows. */
  fieldIds: z.array(z.string()),
});
export type PublicProfile = z.output<typeof publicProfile>;
