import { z } from 'zod';
import { distinctNames, line, nameList } from '../core';

export const MAX_QUESTIONS = 5;
export const MAX_CHOICES = 10;
export const MAX_QUESTION_LENGTH = 200;
const MAX_CHOICE_LENGTH = 80;

export const QUESTION_KINDS = ['yesNo', 'choice', 'number', 'text'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const QUESTION_KIND_LABELS: Record<QuestionKind, string> = {
  yesNo: 'Yes or no',
  choice: 'Choice',
  number: 'Number',
  text: 'Short text',
};

export const question = z.object({
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  /** Empty unless the kind is `choice`. */
  choices: z.array(z.string()),
  required: z.boolean(),
});
export type Question = z.output<typeof question>;

export const questionInput = question
  .extend({
    text: line(2, MAX_QUESTION_LENGTH),
    choices: nameList(MAX_CHOICES, MAX_CHOICE_LENGTH).default([]),
    required: z.boolean().default(true),
  })
  .overwrite((asked) => (asked.kind === 'choice' ? asked : { ...asked, choices: [] }))
  .refine(({ kind, choices }) => kind !== 'choice' || choices.length >= 2, {
    path: ['choices'],
    error: 'Give at least two choices.',
  });

export const questionsInput = z
  .array(questionInput)
  .max(MAX_QUESTIONS, { error: `Ask at most ${MAX_QUESTIONS} questions.`, abort: true })
  .refine((asked) => distinctNames(asked.map(({ text }) => text)).length === asked.length, {
    error: 'Two of the questions are the same.',
  });
