import { z } from 'zod';
import { pageOf, route } from '../core';
import { cvChanges, cvInput, savedCv } from './cvs';
import { CV_IMPORT_LIMITS, entriesToSort, profilePreview, reviewedImport } from './imports';

export const cvRoutes = {
  mine: route({
    method: 'GET',
    path: '/me/cvs',
    summary:
      'All your CVs on one page, the last used first. One that you send with an application joins them',
    access: 'member',
    response: pageOf(savedCv),
  }),
  add: route({
    method: 'POST',
    path: '/me/cvs',
    summary: 'Keep an uploaded PDF or DOCX as a CV',
    access: 'member',
    body: cvInput,
    response: savedCv,
    status: 201,
  }),
  change: route({
    method: 'PATCH',
    path: '/me/cvs/:id',
    summary: 'Rename a CV, or choose the fields that it is the default for',
    access: 'owner',
    body: cvChanges,
    response: savedCv,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/cvs/:id',
    summary: 'Remove a CV from your list. Employers keep what was sent to them',
    access: 'owner',
  }),
};

export const cvImportRoutes = {
  preview: route({
    method: 'POST',
    path: '/me/imports',
    summary: "Read a PDF or DOCX CV, a JSON Resume or LinkedIn's archive. Nothing is saved",
    access: 'member',
    upload: { maxBytes: CV_IMPORT_LIMITS.archiveBytes },
    response: profilePreview,
    ownTransactions: true,
  }),
  sort: route({
    method: 'POST',
    path: '/me/imports/sorted',
    summary: 'For each entry, those of your fields that it seems to belong in. Nothing is saved',
    access: 'member',
    body: entriesToSort,
    response: z.object({ fieldIds: z.array(z.array(z.string())) }),
  }),
  save: route({
    method: 'POST',
    path: '/me/imports/reviewed',
    summary: 'Save what was read, each entry to its field. One that the field already has is skipped',
    access: 'member',
    body: reviewedImport,
    response: z.object({ created: z.int(), skipped: z.int() }),
  }),
};

export const cvExportRoutes = {
  pdf: route({
    method: 'GET',
    path: '/me/fields/:id/export.pdf',
    summary: 'A field as a one-column PDF CV',
    access: 'owner',
    response: 'file',
  }),
  jsonResume: route({
    method: 'GET',
    path: '/me/fields/:id/export.json',
    summary: 'A field as JSON Resume',
    access: 'owner',
    response: 'file',
  }),
  keep: route({
    method: 'POST',
    path: '/me/fields/:id/cv',
    summary: "Add a field's PDF to your CVs, ready to attach to an application",
    access: 'owner',
    response: savedCv,
    status: 201,
  }),
};
