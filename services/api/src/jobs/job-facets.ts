import type { JobCriteria, TypedFilter } from '@rung/shared/jobs';
import { formatPlace, yearlyCeiling } from '@rung/shared/vacancies';
import { subHours } from 'date-fns';
import { now } from '../platform/clock';
import { asTypedIn, type SearchDocument, tagged } from '../search-index/lexemes';
import type { Search } from '../search-index/search-index';
import { keywords, startingWith, terms } from '../text';
import type { VacancyRow } from '../vacancies/vacancies.tables';

const TAGS: Record<TypedFilter, string> = { field: 'f:', location: 'l:' };
const NOTHING = "'none:'";

/** A vacancy is marked with every step that its pay reaches, so the index does most of a pay filter's work. */
const PAY_STEPS = Array.from({ length: 16 }, (_, step) => 30_000 * 1.2 ** step);

function payFacets(yearlyPay: number): string[] {
  return PAY_STEPS.filter((least) => least <= yearlyPay).map((_, step) => `p:${step}`);
}

export function jobDocument(vacancy: VacancyRow, organizationName: string): SearchDocument {
  const { id, title, fieldTags, description, requirements, mustHave, niceToHave } = vacancy;
  const place = formatPlace(vacancy);
  const amount = yearlyCeiling(vacancy) ?? 0;
  return {
    id,
    listedAt: vacancy.publishedAt ?? vacancy.createdAt,
    title,
    headings: [organizationName, place, ...fieldTags],
    text: [description, requirements, ...mustHave, ...niceToHave].join('\n'),
    amount,
    facets: [
      `org:${vacancy.orgId}`,
      `type:${vacancy.type}`,
      `remote:${vacancy.remote}`,
      ...tagged(TAGS.field, terms(fieldTags.join('\n'))),
      ...tagged(TAGS.location, terms(place)),
      `currency:${vacancy.currency ?? ''}`,
      ...payFacets(amount),
    ],
  };
}

function typedFacets(filter: TypedFilter, typed: string | undefined): string[] {
  if (!typed) return [];
  const wanted = keywords(typed);
  return wanted.length > 0 ? asTypedIn(TAGS[filter], wanted) : [NOTHING];
}

export function jobSearch(criteria: JobCriteria & { orgId?: string }): Search {
  const { q, field, location, remote, type, postedWithinDays, minPay = 0, currency, orgId } = criteria;
  const chosen = [
    orgId && `org:${orgId}`,
    type && `type:${type}`,
    remote !== undefined && `remote:${remote}`,
    payFacets(minPay).at(-1),
  ];
  return {
    q,
    facets: [
      ...chosen.flatMap((facet) => (facet ? `'${facet}'` : [])),
      // Pay that names no currency may be in any.
      ...(minPay && currency ? [`('currency:${currency}' | 'currency:')`] : []),
      ...typedFacets('field', field),
      ...typedFacets('location', location),
    ],
    minAmount: minPay,
    listedSince: postedWithinDays ? subHours(now(), postedWithinDays * 24) : undefined,
  };
}

/** The search for vacancies whose field or location starts as typed, even with one letter. */
export function completionSearch(filter: TypedFilter, typed: string[]): Search {
  return { facets: typed.map((word) => startingWith(word, TAGS[filter])) };
}
