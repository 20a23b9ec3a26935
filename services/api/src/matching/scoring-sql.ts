import { type SQL, sql } from 'drizzle-orm';
import { raiseTo, type Vector } from '../vocabulary/vectors';
import { fingerprint, LEAST_NEARNESS } from '../vocabulary/vocabulary';
import { SCORE_PARTS } from './compare';
import { type Demand, skillPoints, type Topic, YEARS_PENALTY } from './demand';
import { yearsIn } from './experience';
import { fieldPostings, titlePostings, vacancyPostings } from './matching.tables';

// `offset 0` keeps each lateral look-up an index probe, whatever the planner guesses of the arrays.

/** A table of `feature, weight`. */
function weighted(vector: Vector): SQL {
  return sql`(select * from unnest(${sql.param(Array.from(vector.keys(), fingerprint))}::int8[],
    ${sql.param([...vector.values()])}::float8[]) given (feature, weight))`;
}

/** A table of `title, near`: every indexed title that has something to do with the vector. */
export function titlesNear(vector: Vector, least = LEAST_NEARNESS): SQL {
  return sql`(select posted.title, sum(posted.weight * wanted.weight) as near
    from ${weighted(vector)} wanted,
      lateral (select title, weight from ${titlePostings} where feature = wanted.feature offset 0) posted
    group by posted.title having sum(posted.weight * wanted.weight) >= ${least}::float8)`;
}

/** A table of `title, near`, by the nearest topic. */
function titlesNearAny(topics: Topic[], least?: number): SQL {
  const weights: Vector<number> = new Map();
  for (const { title, weight } of topics) raiseTo(weights, title.key, weight);
  const vectors = new Map(topics.map(({ title }) => [title.key, title.vector]));
  const each = Array.from(
    vectors,
    ([key, vector]) =>
      sql`select title, near * ${weights.get(key)}::float8 as near from ${titlesNear(vector, least)} one`,
  );
  if (each.length === 1) return sql`(${each[0]})`;
  return sql`(select title, max(near) as near from (${sql.join(each, sql` union all `)}) found group by title)`;
}

/** A table of `feature, role, skill`: what a posting of each feature earns on either count. */
function earnings(topics: Topic[], skills: Vector, least?: number): SQL {
  return sql`(select title as feature, near as role, 0::float8 as skill from ${titlesNearAny(topics, least)} titles
    union all select feature, 0, weight from ${weighted(skills)} skills)`;
}

/** A table of `item, points`: the score that `compare` gives, in parts, for every field that scores at all. */
export function scoredFields(demand: Demand, today: Date): SQL {
  const years = yearsIn(sql`max(posted.tenure)`, today);
  const forYears =
    demand.minYears > 0
      ? sql`(1 - ${YEARS_PENALTY}::float8 * greatest(0, 1 - ${years} / ${demand.minYears}::float8))`
      : sql`1`;
  return sql`(select posted.item,
      ((max(earned.role * posted.weight) * ${demand.roleShare}::float8 + sum(earned.skill * posted.weight))
        * ${forYears} * ${SCORE_PARTS}::float8)::int as points
    from ${earnings(demand.topics, skillPoints(demand))} earned,
      lateral (select item, weight, tenure from ${fieldPostings} where feature = earned.feature offset 0) posted
    group by posted.item)`;
}

/** What each further title or tag in common adds, beside the best. */
const FURTHER_OVERLAP = 0.1;

/** A table of `item, points` for every open vacancy near a topic, or asking for one of the skills. */
export function scoredVacancies(topics: Topic[], skills: Vector, least?: number): SQL {
  const role = sql`earned.role * posted.weight`;
  return sql`(select posted.item,
      ((max(${role}) + ${FURTHER_OVERLAP}::float8 * least(sum(${role}) - max(${role}), 3)
        + sum(earned.skill * posted.weight)) * ${SCORE_PARTS}::float8)::int as points
    from ${earnings(topics, skills, least)} earned,
      lateral (select item, weight from ${vacancyPostings} where feature = earned.feature offset 0) posted
    group by posted.item)`;
}
