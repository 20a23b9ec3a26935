import { z } from 'zod';
import { line } from '../core';
import { MAX_QUESTION_LENGTH, MAX_QUESTIONS, type Question, type QuestionKind } from '../vacancies';

export const MAX_TEXT_ANSWER = 300;
const MAX_NUMBER_ANSWER = 1_000_000_000;

/** An answer names its question by its words, so that it can never be taken for a reworded one's. */
export const screeningAnswer = z.object({
  question: z.string(),
  value: z.union([z.boolean(), z.number(), z.string()]).nullable(),
});
export type ScreeningAnswer = z.output<typeof screeningAnswer>;
export type AnswerValue = ScreeningAnswer['value'];

export const answersInput = z
  .array(screeningAnswer.extend({ question: line(1, MAX_QUESTION_LENGTH) }))
  .max(MAX_QUESTIONS);

const typedNumber = z
  .string()
  .trim()
  .regex(/^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/)
  .transform((typed) => Number(typed.replaceAll(',', '')));

const VALUE_RULES: Record<QuestionKind, (asked: Question) => z.ZodType<AnswerValue>> = {
  yesNo: () => z.boolean('Choose yes or no.'),
  choice: ({ choices }) => z.enum(choices, 'Choose one of these.'),
  number: () =>
    z
      .union([z.number(), typedNumber], 'Enter a number, such as 3 or 2.5.')
      .pipe(z.number().min(0).max(MAX_NUMBER_ANSWER)),
  text: () => line(1, MAX_TEXT_ANSWER),
};

export function answerTo(asked: Question, answers: readonly ScreeningAnswer[]): AnswerValue {
  return answers.find(({ question }) => question === asked.text)?.value ?? null;
}

export interface CheckedAnswers {
  /** One for each question, in the questions' order. A skipped one has the value null. */
  answers: ScreeningAnswer[];
  /** What is wrong, under `answers.N`, where N is the question's place. */
  problems: Record<string, string>;
}

export function checkAnswers(
  questions: readonly Question[],
  given: readonly ScreeningAnswer[],
): CheckedAnswers {
  const problems: Record<string, string> = {};
  const answers = questions.map((asked, place) => {
    const value = answerTo(asked, given);
    const skipped = value === null || String(value).trim() === '';
    const parsed = skipped ? undefined : VALUE_RULES[asked.kind](asked).safeParse(value);
    const problem = skipped && asked.required ? 'Answer this question.' : parsed?.error?.issues[0]?.message;
    if (problem) problems[`answers.${place}`] = problem;
    return { question: asked.text, value: parsed?.data ?? null };
  });
  return { answers, problems };
}

export function formatAnswer(value: AnswerValue): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return value?.toLocaleString('en-US') ?? 'Not answered';
}
