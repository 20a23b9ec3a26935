import { z } from 'zod';
import { recordId, route } from '../core';
import { entry, entryInput, fieldName, newOrder, professionalField } from './entries';
import { memberChanges, memberProfile, onboardingInput, ownMember } from './members';

export const fieldInput = z.object({ name: fieldName });

export const memberRoutes = {
  me: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    access: 'member',
    response: ownMember,
  }),
  onboard: route({
    method: 'POST',
    path: '/me/onboarding',
    summary: 'Finish onboarding',
    access: 'member',
    body: onboardingInput,
    response: ownMember,
  }),
  update: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your own details',
    access: 'member',
    body: memberChanges,
    response: ownMember,
  }),
  profile: route({
    method: 'GET',
    path: '/users/:id',
    summary: "A member's profile",
    access: 'member',
    response: memberProfile,
  }),
};

export const fieldRoutes = {
  add: route({
    method: 'POST',
    path: '/me/fields',
    summary: 'Add a professional field',
    access: 'member',
    body: fieldInput,
    response: professionalField,
    status: 201,
  }),
  rename: route({
    method: 'PATCH',
    path: '/me/fields/:id',
    summary: 'Rename a field',
    access: 'owner',
    body: fieldInput,
    response: professionalField,
  }),
  reorder: route({
    method: 'PUT',
    path: '/me/fields/order',
    summary: 'Reorder your fields',
    access: 'member',
    body: newOrder,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/fields/:id',
    summary:
      'Delete a field and its entries. Its recommendations go to `moveTo`, or else the first other field',
    access: 'owner',
    query: z.object({ moveTo: recordId.optional() }),
  }),
};

export const entryRoutes = {
  add: route({
    method: 'POST',
    path: '/me/fields/:id/entries',
    summary: 'Add an entry to a field',
    access: 'owner',
    body: entryInput,
    response: entry,
    status: 201,
  }),
  replace: route({
    method: 'PUT',
    path: '/me/entries/:id',
    summary: 'Replace an entry',
    access: 'owner',
    body: entryInput,
    response: entry,
  }),
  reorder: route({
    method: 'PUT',
    path: '/me/fields/:id/entries/order',
    summary: "Reorder a field's entries",
    access: 'owner',
    body: newOrder,
  }),
  copy: route({
    method: 'POST',
    path: '/me/entries/:id/copy',
    summary: 'Copy an entry to another of your fields',
    access: 'owner',
    body: z.object({ fieldId: recordId }),
    response: entry,
    status: 201,
  }),
  remove: route({ method: 'DELETE', path: '/me/entries/:id', summary: 'Delete an entry', access: 'owner' }),
};
