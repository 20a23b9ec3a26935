import { type VOCABULARY_KINDS, vocabularyRoutes } from '@rung/shared/matching';
import { call } from './api';

/** A field's `suggest`, from the vocabulary. */
function completing(kind: (typeof VOCABULARY_KINDS)[number]): (typed: string) => Promise<string[]> {
  return async (q) => (await call(vocabularyRoutes.complete, { query: { kind, q } })).values;
}

export const suggestSkills = completing('skill');
export const suggestTags = completing('tag');
export const suggestFields = completing('field');
