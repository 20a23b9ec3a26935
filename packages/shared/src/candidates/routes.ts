import { z } from 'zod';
import { pageOf, pageQuery, queryFlag, recordId, route } from '../core';
import { candidate } from './candidates';
import { candidateCounts, candidateCriteria } from './criteria';
import {
  candidateList,
  candidateListInput,
  candidateNote,
  candidateNoteInput,
  candidateSearch,
  candidateSearchInput,
} from './shortlists';

const read = { method: 'GET', access: 'admin' } as const;
const searchQuery = candidateCriteria.extend({ orgId: recordId });
const notAFit = { path: '/vacancies/:id/not-a-fit/:userId', access: 'admin' } as const;

export const candidateRoutes = {
  forVacancy: route({
    ...read,
    path: '/vacancies/:id/candidates',
    summary: 'The members who match a vacancy, best first. With `notAFit`, those that the team set aside',
    query: pageQuery.extend({ ...candidateCriteria.shape, notAFit: queryFlag.optional() }),
    response: pageOf(candidate),
  }),
  search: route({
    ...read,
    path: '/candidates',
    summary: 'Search members by field, skills, job titles and certificates',
    query: searchQuery.extend(pageQuery.shape),
    response: pageOf(candidate),
  }),
  counts: route({
    ...read,
    path: '/candidates/counts',
    summary: 'How many members a search finds, and how many each further filter would leave',
    query: searchQuery,
    response: candidateCounts,
  }),
  detail: route({
    ...read,
    path: '/candidates/:userId',
    summary: 'One candidate, matched against a vacancy if one is named',
    query: searchQuery
      .pick({ orgId: true, q: true })
      .extend({ fieldId: recordId.optional(), vacancyId: recordId.optional() }),
    response: candidate,
  }),
  setAside: route({ ...notAFit, method: 'PUT', summary: 'Mark a member as not a fit for a vacancy' }),
  restore: route({ ...notAFit, method: 'DELETE', summary: "Put a member back among a vacancy's matches" }),
};

const lists = { path: '/organizations/:orgId/candidate-lists', access: 'admin' } as const;
const list = { path: '/candidate-lists/:id', access: 'admin' } as const;
const listed = { path: '/candidate-lists/:id/candidates/:userId', access: 'admin' } as const;

export const candidateListRoutes = {
  all: route({
    ...lists,
    method: 'GET',
    summary: "The lists that an organization's admins share, newest first",
    query: pageQuery,
    response: pageOf(candidateList),
  }),
  create: route({
    ...lists,
    method: 'POST',
    summary: 'Start a list of candidates',
    body: candidateListInput,
    response: candidateList,
    status: 201,
  }),
  rename: route({ ...list, method: 'PATCH', summary: 'Rename a list', body: candidateListInput }),
  remove: route({ ...list, method: 'DELETE', summary: 'Delete a list' }),
  candidates: route({
    ...read,
    path: '/candidate-lists/:id/candidates',
    summary: "A list's candidates, the latest added first",
    query: pageQuery,
    response: pageOf(candidate),
  }),
  add: route({
    ...listed,
    method: 'PUT',
    summary: 'Add a candidate to a list, under one of their fields',
    query: z.object({ fieldId: recordId.optional() }),
  }),
  drop: route({ ...listed, method: 'DELETE', summary: 'Take a candidate off a list' }),
};

const notes = { path: '/organizations/:orgId/candidates/:userId/notes', access: 'admin' } as const;

export const candidateNoteRoutes = {
  all: route({
    ...notes,
    method: 'GET',
    summary: "The team's notes on a candidate, newest first",
    query: pageQuery,
    response: pageOf(candidateNote),
  }),
  add: route({
    ...notes,
    method: 'POST',
    summary: "Write a note that only the organization's admins can read",
    body: candidateNoteInput,
    response: candidateNote,
    status: 201,
  }),
  remove: route({
    method: 'DELETE',
    path: '/candidate-notes/:id',
    summary: 'Delete your own note',
    access: 'owner',
  }),
};

const searches = { path: '/organizations/:orgId/candidate-searches', access: 'admin' } as const;
const ownSearch = { path: '/candidate-searches/:id', access: 'owner' } as const;

export const candidateSearchRoutes = {
  all: route({
    ...searches,
    method: 'GET',
    summary: 'Your saved candidate searches for an organization, newest first',
    query: pageQuery,
    response: pageOf(candidateSearch),
  }),
  create: route({
    ...searches,
    method: 'POST',
    summary: 'Save a candidate search, to be told when more members match it',
    body: candidateSearchInput,
    response: candidateSearch,
    status: 201,
  }),
  detail: route({
    ...ownSearch,
    method: 'GET',
    summary: 'A saved candidate search',
    response: candidateSearch,
  }),
  update: route({
    ...ownSearch,
    method: 'PATCH',
    summary: "Turn a candidate search's alerts on or off",
    body: candidateSearch.pick({ alerts: true }),
    response: candidateSearch,
  }),
  remove: route({ ...ownSearch, method: 'DELETE', summary: 'Delete a saved candidate search' }),
};
