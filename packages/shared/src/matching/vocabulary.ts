import { z } from 'zod';
import { line, route } from '../core';

export const VOCABULARY_KINDS = ['field', 'skill', 'tag'] as const;
export type VocabularyKind = (typeof VOCABULARY_KINDS)[number];

export const vocabularyRoutes = {
  complete: route({
    method: 'GET',
    path: '/vocabulary',
    summary: 'Names of fields, skills or tags that complete what was typed',
    access: 'member',
    query: z.object({ kind: z.enum(VOCABULARY_KINDS), q: line(0, 200).default('') }),
    response: z.object({ values: z.array(z.string()) }),
  }),
  credits: route({
    method: 'GET',
    path: '/vocabulary/credits',
    summary: 'Where the vocabulary comes from, with the credit that each licence asks for',
    access: 'anyone',
    response: z.object({ credits: z.array(z.string()) }),
  }),
};
