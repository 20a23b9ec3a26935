import DataLoader from 'dataloader';

/**
 * Lets requests that arrive together share one query. `answer` gives an answer for each question, in order.
 * Nothing is remembered. Never ask inside a transaction, which the others would then join.
 */
export function together<Question, Answer>(
  answer: (questions: readonly Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer> {
  const loader = new DataLoader(answer, { cache: false, batchScheduleFn: setImmediate });
  return (question) => loader.load(question);
}
