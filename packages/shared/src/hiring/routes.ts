import { z } from 'zod';
import { queryFlag, recordId, route } from '../core';
import { match } from '../matching';
import { applicantFilters, applicantPage, applicantQuery } from './applicants';
import { decisionsInput, decisionsReport, MAX_SELECTION } from './decisions';
import { hiringOverview, replyRecord, vacancyFunnel } from './figures';
import { MAX_STARS, teamNote, teamNoteInput, teamRecord } from './team';
import { teamTemplate, teamTemplateInput } from './templates';

const adminRead = { method: 'GET', access: 'admin' } as const;

export const hiringRoutes = {
  applicants: route({
    ...adminRead,
    path: '/vacancies/:id/applications',
    summary: "A vacancy's applicants, with counts by status. Listing makes nothing viewed",
    query: applicantQuery,
    response: applicantPage,
  }),
  selection: route({
    ...adminRead,
    path: '/vacancies/:id/applications/ids',
    summary: `The ids of up to ${MAX_SELECTION} applications that match the filters, to decide on together`,
    query: applicantFilters,
    response: z.object({ ids: z.array(z.string()) }),
  }),
  exportApplicants: route({
    ...adminRead,
    path: '/vacancies/:id/applications/export.csv',
    summary: 'The applicants that match the filters, as a spreadsheet',
    query: applicantFilters.extend({ hideNames: queryFlag.optional() }),
    response: 'file',
  }),
  fit: route({
    method: 'GET',
    path: '/applications/:id/fit',
    summary: 'How what was sent fits the vacancy, criterion by criterion',
    access: 'party',
    response: match,
  }),
  decide: route({
    method: 'POST',
    path: '/vacancies/:id/decisions',
    summary: 'Decide on applications, opened or not, with an optional message to each applicant',
    access: 'admin',
    body: decisionsInput,
    response: decisionsReport,
  }),
  funnel: route({
    ...adminRead,
    path: '/vacancies/:id/funnel',
    summary: 'How many viewed a vacancy, applied, were shortlisted and were hired',
    response: vacancyFunnel,
  }),
  overview: route({
    method: 'GET',
    path: '/hiring/overview',
    summary: 'What is waiting across the vacancies that you administer',
    access: 'member',
    query: z.object({ orgId: recordId.optional() }),
    response: hiringOverview,
  }),
  replyRecord: route({
    method: 'GET',
    path: '/organizations/:id/reply-record',
    summary: 'How many applications an organization answered in the time that it promised',
    access: 'member',
    response: replyRecord,
  }),
};

export const teamReviewRoutes = {
  record: route({
    ...adminRead,
    path: '/applications/:id/team',
    summary: "The team's notes, ratings and moves on an application",
    response: teamRecord,
  }),
  addNote: route({
    method: 'POST',
    path: '/applications/:id/team-notes',
    summary: 'Write a note that only the team can read',
    access: 'admin',
    body: teamNoteInput,
    response: teamNote,
    status: 201,
  }),
  removeNote: route({
    method: 'DELETE',
    path: '/applications/:id/team-notes/:noteId',
    summary: 'Delete a note of your own',
    access: 'admin',
  }),
  rate: route({
    method: 'PUT',
    path: '/applications/:id/rating',
    summary: 'Give your rating of an applicant, or clear it with null',
    access: 'admin',
    body: z.object({ stars: z.int().min(1).max(MAX_STARS).nullable() }),
    response: teamRecord,
  }),
};

const templates = { path: '/organizations/:orgId/message-templates', access: 'admin' } as const;

export const templateRoutes = {
  all: route({
    ...templates,
    method: 'GET',
    summary: "The decision messages that an organization's admins share, latest saved first",
    response: z.object({ items: z.array(teamTemplate) }),
  }),
  save: route({
    ...templates,
    method: 'POST',
    summary: 'Save a template for the team, in place of any with the same decision and name',
    body: teamTemplateInput,
    response: teamTemplate,
  }),
  remove: route({
    method: 'DELETE',
    path: '/message-templates/:id',
    summary: "Delete a team's template",
    access: 'admin',
  }),
};
