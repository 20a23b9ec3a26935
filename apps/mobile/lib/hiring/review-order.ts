import { useEffect, useState } from 'react';
import type { ListedApplicant } from '@rung/shared/hiring';
import type { ApplicantList, ApplicantView } from '.';

const LOAD_AHEAD = 5;

export interface ReviewOrder {
  previous?: ListedApplicant;
  /** Everyone loaded who comes after the open application. */
  ahead: ListedApplicant[];
}

/**
 * The order in which a list is reviewed. It is the order first seen, because opening, rating and deciding
 * all move people in the list or out of it, and Next must not jump.
 */
export function useReviewOrder(list: ApplicantList, view: ApplicantView, openId: string): ReviewOrder {
  const key = JSON.stringify(view);
  const [seen, setSeen] = useState({ key, from: [] as ListedApplicant[], order: [] as ListedApplicant[] });
  if (!list.isPrevious && (seen.key !== key || seen.from !== list.items)) {
    // A Map keeps a known applicant's place while it takes their newer record.
    const known = [...(seen.key === key ? seen.order : []), ...list.items];
    setSeen({ key, from: list.items, order: [...new Map(known.map((row) => [row.id, row])).values()] });
  }

  const index = seen.order.findIndex(({ id }) => id === openId);
  // Whoever has left the list since, as when a colleague decided on them, is passed over.
  const listed = new Set(list.items.map(({ id }) => id));
  const ahead = seen.order.slice(index + 1).filter(({ id }) => listed.has(id));
  const runningOut = ahead.length < LOAD_AHEAD && list.hasMore && !list.isFetching && !list.error;
  useEffect(() => {
    if (runningOut) list.loadMore();
  });
  return { previous: seen.order[index - 1], ahead };
}
