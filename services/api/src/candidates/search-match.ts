import { type Criterion, fitLevel, type Match } from '@rung/shared/matching';
import type { SkillBook } from '../vocabulary/skill-book';
import type { CandidateFacts } from './candidate-facts.queries';
import { SEARCHED_KINDS } from './candidate-indexer';
import { holdsPhrase } from './candidate-lexemes';
import { mainName, parseSearch } from './search-syntax';

/** Why a search found a field: each thing that was asked for, with the entry that holds it. */
export function searchMatch(q: string, { fieldName, entries }: CandidateFacts, skills: SkillBook): Match {
  const sources = [
    ...entries.filter(({ kind }) => SEARCHED_KINDS.includes(kind)),
    { kind: 'field', title: fieldName },
  ];
  const criteria = parseSearch(q, skills).wanted.map((group): Criterion => {
    const holdsAny = (text: string): boolean => group.some((phrase) => holdsPhrase(text, phrase));
    const source = sources.find(
      ({ kind, title }) => holdsAny(title) || (kind === 'skill' && holdsAny(mainName(skills, title))),
    );
    const label = [...new Set(group.map(({ typed }) => typed))].join(' or ');
    return { kind: 'must', label, state: source ? 'met' : 'missing', evidence: source?.title ?? null };
  });
  const score = criteria.filter(({ state }) => state === 'met').length / Math.max(criteria.length, 1);
  return { score, level: fitLevel(score), criteria };
}
