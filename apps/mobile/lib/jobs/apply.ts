import {
  applicationInput,
  applicationRoutes,
  checkAnswers,
  screeningAnswer,
} from '@rung/shared/applications';
import { cvForField, type SavedCv } from '@rung/shared/cvs';
import type { JobDetail } from '@rung/shared/jobs';
import type { Question } from '@rung/shared/vacancies';
import { z } from 'zod';
import { create } from 'zustand';
import { isPickedFile, type PickedFile } from '../files';
import { enqueue, type Outcome } from '../outbox';

/** A CV on the server, or a file on this device that goes up with the application. */
export type ChosenCv = { url: string; name: string } | PickedFile;

const applyFields = applicationInput
  .pick({ fieldId: true, coverNote: true })
  .extend({ cv: z.custom<ChosenCv | 'usual'>().nullable(), answers: z.array(screeningAnswer) });
export type ApplyValues = z.input<typeof applyFields>;

/** The answers are checked here as on the server, since a queued application may be sent much later. */
export function applyForm(questions: Question[]): typeof applyFields {
  return applyFields.superRefine(({ answers }, context) => {
    for (const [path, message] of Object.entries(checkAnswers(questions, answers).problems))
      context.addIssue({ code: 'custom', path: path.split('.'), message });
  });
}

export function applyDraftKey(vacancyId: string): string {
  return `apply/${vacancyId}`;
}

export type ReadyApplication = Omit<ApplyValues, 'cv'> & { cv: ChosenCv | null };

/** Until the member chooses a CV themselves, it is the usual one of whichever field they present. */
export function withItsCv(values: ApplyValues, cvs: SavedCv[]): ReadyApplication {
  return { ...values, cv: values.cv === 'usual' ? (cvForField(cvs, values.fieldId) ?? null) : values.cv };
}

/** How many applications have been sent since the app started. */
export const useApplicationsSent = create(() => 0);

export function sendApplication(
  job: JobDetail,
  { cv, ...typed }: ReadyApplication,
): Promise<Outcome<unknown>> {
  return enqueue(
    applicationRoutes.submit,
    { body: { ...typed, vacancyId: job.id, cvUrl: isPickedFile(cv) ? cv : cv?.url } },
    {
      label: `Application to ${job.title}`,
      subject: `vacancy:${job.id}`,
      draftKey: applyDraftKey(job.id),
      invalidates: ['/vacancies', '/applications', '/opportunities', '/me/cvs'],
      preview: { title: job.title, organization: job.organization },
    },
  );
}
