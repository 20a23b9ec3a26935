import { cvImportRoutes, SORTED_TEXT } from '@rung/shared/cvs';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '../api';
import { useMember } from '../session';
import type { ImportReview, ReviewedEntry } from './import-review';

export type FieldsOfEntry = (entry: ReviewedEntry) => string[];

/** Where each entry goes: as the member chose, or else as the server proposes, or else to every field. */
export function useEntryFields(review: ImportReview): { fieldsOf: FieldsOfEntry; isSorting: boolean } {
  const own = useMember().fields.map(({ id }) => id);
  const entries = review.entries.map(({ kind, title, description }) => ({
    kind,
    title,
    description: description?.slice(0, SORTED_TEXT),
  }));
  const proposed = useQuery({
    queryKey: ['sorted entries', own, entries],
    queryFn: () => call(cvImportRoutes.sort, { body: { entries } }),
    enabled: own.length > 1,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  function fieldsOf(entry: ReviewedEntry): string[] {
    const wanted = entry.fieldIds ?? (review.fieldId ? [review.fieldId] : proposed.data?.fieldIds[entry.key]);
    // A field may have been deleted since it was chosen.
    const kept = own.filter((id) => wanted?.includes(id));
    return kept.length > 0 ? kept : own;
  }
  return { fieldsOf, isSorting: proposed.isLoading };
}
