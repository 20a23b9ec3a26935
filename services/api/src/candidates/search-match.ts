import { type Criterion, fitLevel, type Match } from '@rung/shared/matching';
import type { Vocabulary } from '../vocabulary/vocabulary';
import type { CandidateFacts } from './candidate-facts.queries';
import { SEARCHED_KINDS } from './candidate-indexer';
import { holdsPhrase } from './candidate-lexemes';
import { mainName, parseSearch, type Phrase } from './search-syntax';

/** Why a search found a field: each thing that was asked for, with the entry that holds it. */
export function searchMatch(
  q: string,
  { fieldName, entries }: CandidateFacts,
  vocabulary: Vocabulary,
): Match {
  const sources = [
    ...entries.filter(({ kind }) => SEARCHED_KINDS.includes(kind)),
    { kind: 'field', title: fieldName },
  ];
  const holds = ({ kind, title }: (typeof sources)[number], phrase: Phrase): boolean =>
    phrase.isSynonym
      ? (kind === 'experience' || kind === 'field') && holdsPhrase(title, phrase)
      : holdsPhrase(title, phrase) ||
        (kind === 'skill' && holdsPhrase(mainName(vocabulary.skills, title), phrase));

  const criteria = parseSearch(q, vocabulary).wanted.map((group): Criterion => {
    const source = sources.find((entry) => group.some((phrase) => holds(entry, phrase)));
    const label = [...new Set(group.map(({ typed }) => typed))].join(' or ');
    return { kind: 'must', label, state: source ? 'met' : 'missing', evidence: source?.title ?? null };
  });
  const score = criteria.filter(({ state }) => state === 'met').length / Math.max(criteria.length, 1);
  return { score, level: fitLevel(score), criteria };
}
