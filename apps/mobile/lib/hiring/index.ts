import { type ApplicationDetail, applicationRoutes } from '@rung/shared/applications';
import {
  type applicantQuery,
  type HiringOverview,
  hiringRoutes,
  type ReplyRecord,
  type TeamRecord,
  teamReviewRoutes,
  type VacancyFunnel,
} from '@rung/shared/hiring';
import type { Match } from '@rung/shared/matching';
import type { z } from 'zod';
import {
  call,
  routeUrl,
  usePagedRead,
  useRead,
  useWrite,
  type PagedReadOf,
  type Read,
  type Write,
} from '../api';
import { saveFile } from '../files';

const PAGE_SIZE = 40;

/** The search, filters and order of a list. All are text, so that they can travel in a link. */
export type ApplicantView = Omit<
  z.input<typeof applicantQuery>,
  'cursor' | 'limit' | 'minRating' | 'hasCv'
> & {
  minRating?: string;
  hasCv?: string;
};
export type ApplicantList = PagedReadOf<typeof hiringRoutes.applicants>;

interface ApplicantsInput {
  params: { id: string };
  query: z.input<typeof applicantQuery>;
}

function inputFor(id: string, { minRating, ...view }: ApplicantView): ApplicantsInput {
  return {
    params: { id },
    query: { ...view, minRating: minRating ? Number(minRating) : undefined, limit: PAGE_SIZE },
  };
}

export function useApplicants(vacancyId: string, view: ApplicantView): ApplicantList {
  return usePagedRead(hiringRoutes.applicants, inputFor(vacancyId, view), { keepPrevious: true });
}

export async function readMatchingIds(vacancyId: string, view: ApplicantView): Promise<string[]> {
  return (await call(hiringRoutes.selection, inputFor(vacancyId, view))).ids;
}

export function exportApplicants(vacancyId: string, view: ApplicantView, hideNames: boolean): Promise<void> {
  const { params, query } = inputFor(vacancyId, view);
  return saveFile(routeUrl(hiringRoutes.exportApplicants, { params, query: { ...query, hideNames } }));
}

export function useApplication(id: string): Read<ApplicationDetail> {
  return useRead(applicationRoutes.detail, { params: { id } });
}

export function useApplicationFit(id: string): Read<Match> {
  return useRead(hiringRoutes.fit, { params: { id } });
}

export function useTeamRecord(id: string): Read<TeamRecord> {
  return useRead(teamReviewRoutes.record, { params: { id } });
}

type TeamWrite = (typeof teamReviewRoutes)['addNote' | 'removeNote' | 'rate'];

export function useTeamWrite<R extends TeamWrite>(
  route: R,
  { id, vacancyId }: { id: string; vacancyId: string },
): Write<R> {
  return useWrite(route, {
    invalidates: [`/applications/${id}/team`, `/vacancies/${vacancyId}/applications`],
  });
}

export function useFunnel(id: string): Read<VacancyFunnel> {
  return useRead(hiringRoutes.funnel, { params: { id } });
}

export function useHiringOverview(orgId?: string): Read<HiringOverview> {
  return useRead(hiringRoutes.overview, { query: { orgId } });
}

export function useReplyRecord(id: string): Read<ReplyRecord> {
  return useRead(hiringRoutes.replyRecord, { params: { id } });
}
