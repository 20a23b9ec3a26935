import { APPLICATION_STATUSES, type ApplicationStatus } from '@rung/shared/applications';
import {
  ANSWER_FILTERS,
  type ApplicantFilters,
  FIT_BAND_SCORES,
  type StatusCounts,
  UNDECIDED,
} from '@rung/shared/hiring';
import type { Question } from '@rung/shared/vacancies';
import { and, eq, inArray, isNotNull, isNull, lte, ne, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { applications, applicationSnapshots } from '../applications/applications.tables';
import { applicationFits } from '../matching/matching.tables';
import { now } from '../platform/clock';
import { invalid } from '../platform/http/refusals';
import { keywords } from '../text';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { teamRatings } from './hiring.tables';

/** One admin's view of one vacancy's applicants. */
export interface ApplicantScope {
  adminId: string;
  vacancy: Pick<VacancyRow, 'id' | 'questions'>;
}

const SHORTEST_PREFIX = 3;

export const isUndecided = inArray(applications.status, UNDECIDED);
export const replyOwed = sql`(${isUndecided} and ${isNull(applications.repliedAt)})`;

export const teamRating = sql<number | null>`(
  select avg(stars)::float8 from ${teamRatings} where application_id = applications.id)`;

/** A look-up for each row. A join takes a hundred times as long when a rush of applicants has outrun the statistics. */
export const fitScore = sql<number>`coalesce((select score from ${applicationFits} where application_id = applications.id), 0)`;

/** An admin who has applied is only an applicant as far as that application goes. */
export function notOwnApplication(adminId: string | Placeholder): SQL {
  return ne(applications.userId, adminId);
}

export function countsFrom(rows: { status: ApplicationStatus; count: number }[]): StatusCounts {
  const counts = APPLICATION_STATUSES.map((status) => [
    status,
    rows.find((row) => row.status === status)?.count ?? 0,
  ]);
  return Object.fromEntries(counts) as StatusCounts;
}

function holdsWords(query: string): SQL {
  const wanted = keywords(query).map((word) => (word.length < SHORTEST_PREFIX ? ` ${word} ` : ` ${word}`));
  if (wanted.length === 0) return sql`false`;
  const found = and(...wanted.map((word) => sql`strpos(${applicationSnapshots.searchText}, ${word}) > 0`));
  return sql`exists (select from ${applicationSnapshots} where application_id = ${applications.id} and ${found})`;
}

function answered(asked: Question, place: number, wanted: string): SQL {
  const field = `answer${place + 1}`;
  const value = sql`(${applications.answers} -> ${place}::int -> 'value')`;
  switch (asked.kind) {
    case 'yesNo':
      if (wanted !== 'yes' && wanted !== 'no') throw invalid(field, 'Use yes or no.');
      return sql`${value} = to_jsonb(${wanted === 'yes'}::boolean)`;
    case 'choice':
      return sql`${value} = to_jsonb(${wanted}::text)`;
    case 'number':
      if (!Number.isFinite(Number(wanted))) throw invalid(field, 'Enter a number.');
      return sql`jsonb_typeof(${value}) = 'number' and ${value} >= to_jsonb(${Number(wanted)}::numeric)`;
    case 'text':
      return sql`strpos(lower(${value} #>> '{}'), lower(${wanted})) > 0`;
  }
}

function scoresWithin([least, under]: [number, number]): SQL {
  return sql`(${fitScore} >= ${least}::float8 and ${fitScore} < ${under}::float8)`;
}

export function appliedTo(vacancyId: string | Placeholder, adminId: string | Placeholder): SQL | undefined {
  return and(eq(applications.vacancyId, vacancyId), notOwnApplication(adminId));
}

export function hasStatus(status: ApplicantFilters['status']): SQL | undefined {
  return status && (status === 'undecided' ? isUndecided : eq(applications.status, status));
}

/** Every filter but the status. */
export function narrowedBy({ vacancy }: ApplicantScope, filters: ApplicantFilters): SQL | undefined {
  const { q, fit, reply, minRating, hasCv } = filters;
  const answers = ANSWER_FILTERS.map((name, place) => {
    const [asked, wanted] = [vacancy.questions[place], filters[name]];
    return asked && wanted ? answered(asked, place, wanted) : undefined;
  });
  return and(
    fit && scoresWithin(FIT_BAND_SCORES[fit]),
    reply && replyOwed,
    reply === 'overdue' ? lte(applications.replyDueAt, now()) : undefined,
    minRating ? sql`${teamRating} >= ${minRating}` : undefined,
    hasCv === undefined ? undefined : (hasCv ? isNotNull : isNull)(applications.cvUrl),
    q ? holdsWords(q) : undefined,
    ...answers,
  );
}

export function matching(scope: ApplicantScope, filters: ApplicantFilters): SQL | undefined {
  return and(
    appliedTo(scope.vacancy.id, scope.adminId),
    hasStatus(filters.status),
    narrowedBy(scope, filters),
  );
}
