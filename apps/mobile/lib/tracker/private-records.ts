import {
  opportunityRoutes,
  plannerRoutes,
  type Contact,
  type Opportunity,
  type OpportunityDetail,
  type Task,
} from '@rung/shared/opportunities';
import { enqueue, useQueued, type Outcome, type QueueOptions } from '../outbox';
import { TRACKER_PATHS } from './reads';

type Named = Pick<Opportunity, 'id' | 'title'>;
export type Marks = Partial<Pick<Opportunity, 'notes' | 'tags' | 'starred' | 'archived'>>;
type Sent = Promise<Outcome<unknown>>;

/** What a task's or a contact's queued write will leave: the record, or null once it is deleted. */
interface Pending<Item> {
  id: string;
  item: Item | null;
}

const subjectOf = (id: string): string => `opportunity:${id}`;

function about({ id, title }: Named, what: string, more: Partial<QueueOptions>): QueueOptions {
  return { label: `${what} for ${title}`, subject: subjectOf(id), invalidates: TRACKER_PATHS, ...more };
}

export function mark(job: Named, marks: Marks, draftKey?: string): Sent {
  return enqueue(
    opportunityRoutes.update,
    { params: { id: job.id }, body: marks },
    about(job, draftKey ? 'Notes' : 'A change', { draftKey, preview: marks }),
  );
}

export function putTask(job: Named, task: Task, draftKey?: string): Sent {
  const input = { params: { id: job.id, taskId: task.id }, body: task };
  return enqueue(
    plannerRoutes.putTask,
    input,
    about(job, 'A task', { draftKey, preview: { id: task.id, item: task } }),
  );
}

export function removeTask(job: Named, id: string): Sent {
  return enqueue(
    plannerRoutes.removeTask,
    { params: { id: job.id, taskId: id } },
    about(job, 'Deleting a task', { preview: { id, item: null } }),
  );
}

export function putContact(job: Named, contact: Contact, draftKey: string): Sent {
  const input = { params: { id: job.id, contactId: contact.id }, body: contact };
  return enqueue(
    plannerRoutes.putContact,
    input,
    about(job, 'A contact', { draftKey, preview: { id: contact.id, item: contact } }),
  );
}

export function removeContact(job: Named, id: string): Sent {
  return enqueue(
    plannerRoutes.removeContact,
    { params: { id: job.id, contactId: id } },
    about(job, 'Deleting a contact', { preview: { id, item: null } }),
  );
}

function previewsFor<Preview>(id: string, queued: { subject?: string; preview: unknown }[]): Preview[] {
  return queued.filter(({ subject }) => subject === subjectOf(id)).map(({ preview }) => preview as Preview);
}

function withPending<Item extends { id: string }>(items: Item[], pending: Pending<Item>[]): Item[] {
  const byId = new Map<string, Item | null>(items.map((item) => [item.id, item]));
  for (const { id, item } of pending) byId.set(id, item);
  return [...byId.values()].filter((item) => item !== null);
}

/** An opportunity with the notes, tags, star and archiving that are still in the outbox. */
export function useMarked<Job extends Opportunity>(job: Job): Job {
  return previewsFor<Marks>(job.id, useQueued(opportunityRoutes.update)).reduce<Job>(
    (marked, marks) => ({ ...marked, ...marks }),
    job,
  );
}

/** The same for its whole page, with tasks and contacts. */
export function useAsWritten(detail: OpportunityDetail): OpportunityDetail {
  type PlannerRoute = (typeof plannerRoutes)[keyof typeof plannerRoutes];
  const tasks = useQueued<PlannerRoute>(plannerRoutes.putTask, plannerRoutes.removeTask);
  const contacts = useQueued<PlannerRoute>(plannerRoutes.putContact, plannerRoutes.removeContact);
  return {
    ...useMarked(detail),
    tasks: withPending(detail.tasks, previewsFor<Pending<Task>>(detail.id, tasks)),
    contacts: withPending(detail.contacts, previewsFor<Pending<Contact>>(detail.id, contacts)),
  };
}
