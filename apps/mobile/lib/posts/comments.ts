import { commentRoutes } from '@rung/shared/posts';
import { usePagedRead, useWrite, type PagedReadOf, type Write } from '../api';
import { changeCachedPost } from './posts';

export function useComments(id: string): PagedReadOf<typeof commentRoutes.list> {
  return usePagedRead(commentRoutes.list, { params: { id }, query: { limit: 50 } });
}

/** The count moves in place, so that the Feed behind the post keeps its rows and its place. */
function countingOn(postId: string, change: number): { invalidates: string[]; onSuccess: () => void } {
  return {
    invalidates: [`/posts/${postId}`],
    onSuccess: () =>
      changeCachedPost(postId, ({ commentCount }) => ({ commentCount: commentCount + change })),
  };
}

export function useAddComment(postId: string): Write<typeof commentRoutes.add> {
  return useWrite(commentRoutes.add, countingOn(postId, 1));
}

export function useEraseComment(postId: string): Write<typeof commentRoutes.erase> {
  return useWrite(commentRoutes.erase, countingOn(postId, -1));
}
