import { z } from 'zod';
import { pageOf, pageQuery, prose, route } from '../core';
import { insights, readersTimeZone, weeklyGoal } from './insights';
import { nextUpItem } from './next-up';
import {
  contact,
  contactInput,
  MAX_AD,
  opportunity,
  opportunityChanges,
  opportunityCounts,
  opportunityDetail,
  opportunityFilter,
  opportunityQuery,
  opportunityStatus,
  outsideJobInput,
  pastedAdFacts,
  task,
  taskInput,
} from './opportunities';

export const saveRoutes = {
  save: route({
    method: 'PUT',
    path: '/vacancies/:id/save',
    summary: 'Save a vacancy, which puts it among your opportunities',
    access: 'member',
  }),
  unsave: route({
    method: 'DELETE',
    path: '/vacancies/:id/save',
    summary: 'Unsave a vacancy. An application stays, and one with notes of yours is archived',
    access: 'member',
  }),
};

const ownDetail = { access: 'owner', response: opportunityDetail } as const;

export const opportunityRoutes = {
  list: route({
    method: 'GET',
    path: '/opportunities',
    summary: 'Everything that you track, the latest to move first',
    access: 'member',
    query: opportunityQuery,
    response: pageOf(opportunity),
  }),
  counts: route({
    method: 'GET',
    path: '/opportunities/counts',
    summary: 'How many of your opportunities are in each group, and the tags in use',
    access: 'member',
    query: opportunityFilter,
    response: opportunityCounts,
  }),
  nextUp: route({
    method: 'GET',
    path: '/opportunities/next-up',
    summary: 'What is about to happen or waits for you, as an applicant or as an admin',
    access: 'member',
    query: pageQuery.extend({ side: z.enum(['applicant', 'admin']).default('applicant') }),
    response: pageOf(nextUpItem),
  }),
  insights: route({
    method: 'GET',
    path: '/opportunities/insights',
    summary: 'Your funnel, applications a week, and reply rates',
    access: 'member',
    query: z.object({ timeZone: readersTimeZone }),
    response: insights,
  }),
  setGoal: route({
    method: 'PUT',
    path: '/opportunities/goal',
    summary: 'Set how many applications a week you aim for',
    access: 'member',
    body: weeklyGoal,
    response: weeklyGoal,
  }),
  readAd: route({
    method: 'POST',
    path: '/opportunities/read-ad',
    summary: 'Find the title, organization, place and pay in a pasted ad. Nothing is saved or fetched',
    access: 'member',
    body: z.object({ text: prose(1, MAX_AD) }),
    response: pastedAdFacts,
  }),
  create: route({
    method: 'POST',
    path: '/opportunities',
    summary: 'Track a job that you found elsewhere',
    access: 'member',
    body: outsideJobInput,
    response: opportunityDetail,
    status: 201,
  }),
  detail: route({
    ...ownDetail,
    method: 'GET',
    path: '/opportunities/:id',
    summary: 'An opportunity with its history, interviews, offers, tasks and contacts',
  }),
  ofApplication: route({
    ...ownDetail,
    method: 'GET',
    path: '/applications/:id/opportunity',
    summary: 'The opportunity that an application of yours belongs to',
  }),
  update: route({
    ...ownDetail,
    method: 'PATCH',
    path: '/opportunities/:id',
    summary: 'Change your notes, tags or star, archive it, or edit an outside job',
    body: opportunityChanges,
  }),
  remove: route({
    method: 'DELETE',
    path: '/opportunities/:id',
    summary: 'Delete an outside job',
    access: 'owner',
  }),
  move: route({
    ...ownDetail,
    method: 'POST',
    path: '/opportunities/:id/status',
    summary: 'Move an outside job to any status',
    body: z.object({ status: opportunityStatus }),
  }),
  undo: route({
    ...ownDetail,
    method: 'POST',
    path: '/opportunities/:id/undo',
    summary: "Take back an outside job's last move, interview or offer",
  }),
  followedUp: route({
    ...ownDetail,
    method: 'POST',
    path: '/opportunities/:id/followed-up',
    summary: 'Note that you have followed up, which restarts the count of silent days',
  }),
};

const ownTask = { path: '/opportunities/:id/tasks/:taskId', access: 'owner' } as const;
const ownContact = { path: '/opportunities/:id/contacts/:contactId', access: 'owner' } as const;

/** The caller chooses the id, so that a record made offline can be changed before it has been sent. */
export const plannerRoutes = {
  putTask: route({
    ...ownTask,
    method: 'PUT',
    summary: 'Add or replace a task',
    body: taskInput,
    response: task,
  }),
  removeTask: route({ ...ownTask, method: 'DELETE', summary: 'Delete a task' }),
  putContact: route({
    ...ownContact,
    method: 'PUT',
    summary: 'Add or replace a contact',
    body: contactInput,
    response: contact,
  }),
  removeContact: route({ ...ownContact, method: 'DELETE', summary: 'Delete a contact' }),
};
