import { suggestedJobRoutes } from '@rung/shared/jobs';
import { vocabularyRoutes } from '@rung/shared/matching';
import { entryRoutes } from '@rung/shared/profiles';
import { type PagedReadOf, usePagedRead, useRead, useWrite } from '../api';
import { toastWithUndo } from '../feedback';

const SIMILAR_SHOWN = 3;
const SHOWING_SKILLS = ['/me', '/users', '/vacancies'];

export function useSimilarJobs(id: string): PagedReadOf<typeof suggestedJobRoutes.similar> {
  return usePagedRead(suggestedJobRoutes.similar, { params: { id }, query: { limit: SIMILAR_SHOWN } });
}

export function useVocabularyCredits(): string[] {
  return useRead(vocabularyRoutes.credits).data?.credits ?? [];
}

/** Lists a skill in one of the member's fields, and offers to undo that. */
export function useAddSkill(
  fieldId: string,
  fieldName: string,
): { add: (title: string) => void; isPending: boolean } {
  const removal = useWrite(entryRoutes.remove, { invalidates: SHOWING_SKILLS });
  const { send, isPending } = useWrite(entryRoutes.add, {
    invalidates: SHOWING_SKILLS,
    onSuccess: ({ id, title }) =>
      toastWithUndo(`${title} is now among your skills in ${fieldName}.`, () =>
        removal.send({ params: { id } }),
      ),
  });
  return { add: (title) => send({ params: { id: fieldId }, body: { kind: 'skill', title } }), isPending };
}
