import type { Candidate } from '@rung/shared/candidates';
import type { CandidateFacts } from './candidate-facts.queries';
import { SEARCHED_KINDS } from './candidate-indexer';
import { holdsPhrase } from './candidate-lexemes';
import { parseSearch } from './search-syntax';

/** Why a search found a field: each thing that was asked for, with the entry that holds it. */
export function searchMatch(q: string, { fieldName, entries }: CandidateFacts): Candidate['match'] {
  const texts = [
    ...entries.filter(({ kind }) => SEARCHED_KINDS.includes(kind)).map(({ title }) => title),
    fieldName,
  ];
  const criteria = parseSearch(q).wanted.map((group) => {
    const evidence = texts.find((text) => group.some((phrase) => holdsPhrase(text, phrase))) ?? null;
    const label = group.map(({ typed }) => typed).join(' or ');
    return { label, state: evidence === null ? ('missing' as const) : ('met' as const), evidence };
  });
  const met = criteria.filter(({ state }) => state === 'met');
  return { score: criteria.length > 0 ? met.length / criteria.length : 0, criteria };
}
