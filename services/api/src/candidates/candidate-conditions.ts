import type { CandidateCriteria } from '@rung/shared/candidates';
import { type AnyColumn, and, not, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import type { EmployerView } from '../preferences/employer-view';
import { candidateEntries, setAsideCandidates } from './candidates.tables';

const SECONDS_PER_YEAR = 365.25 * 24 * 3600;

// Each takes the alias that a statement has given to `candidateEntries`.

export function yearsNow(alias: string): SQL<number> {
  const entry = sql.identifier(alias);
  return sql`(${entry}.years + ${entry}.ongoing::int
    * greatest(0, date_part('epoch', ${now()}::timestamptz - ${entry}.edited_at)) / ${SECONDS_PER_YEAR}::float)`;
}

/** Every criterion but those of `criteriaQuery`, and the rules of discovery. */
export function passes(alias: string, view: EmployerView, { minYears, openToWork }: CandidateCriteria): SQL {
  const entry = sql.identifier(alias);
  const open = view.openToWork(sql`${entry}.user_id`);
  return sql`${and(
    view.mayDiscover(sql`${entry}.user_id`, sql`${entry}.field_id`),
    minYears ? sql`${yearsNow(alias)} >= ${minYears}::float` : undefined,
    openToWork === undefined ? undefined : openToWork ? open : not(open),
  )}`;
}

/** For finding rows. The sub-select hides the query from the planner, which then always takes the GIN index. */
export function holds(alias: string, query: string | null): SQL {
  return query === null ? sql`true` : sql`${sql.identifier(alias)}.lexemes @@ (select ${query}::tsquery)`;
}

/** For testing a row that is already in hand: `@@` as a function, for which no index is ever taken. */
export function rowHolds(alias: string, query: string | null): SQL {
  return query === null ? sql`true` : sql`ts_match_vq(${sql.identifier(alias)}.lexemes, ${query}::tsquery)`;
}

/** The id of the field to show a member under: `preferredId` if it is in discovery, or else the first that is. */
export function shownField(
  view: EmployerView,
  userId: AnyColumn | SQL,
  preferredId: AnyColumn | SQL,
): SQL<string | null> {
  return sql`(select shown.field_id from ${candidateEntries} shown
    where shown.user_id = ${userId} and ${passes('shown', view, {})}
    order by shown.field_id is distinct from ${preferredId}, shown.place limit 1)`;
}

export function isSetAside(vacancyId: string, userId: AnyColumn | SQL): SQL<boolean> {
  return sql`exists (select from ${setAsideCandidates} aside
    where aside.vacancy_id = ${vacancyId} and aside.user_id = ${userId})`;
}
