import { applicationRoutes, canWithdraw } from '@rung/shared/applications';
import {
  OPPORTUNITY_STATUS_LABELS,
  OPPORTUNITY_STATUSES,
  opportunityRoutes,
  type Opportunity,
  type OpportunityStatus,
} from '@rung/shared/opportunities';
import { call, invalidate, toastFailure } from '../api';
import { askToConfirm, showActions, toast, toastWithUndo, type MenuAction } from '../feedback';
import { mark } from './private-records';
import { SHARED_PATHS, TRACKER_PATHS } from './reads';

const STATUS_ICONS: Record<OpportunityStatus, MenuAction['icon']> = {
  saved: 'bookmark-outline',
  submitted: 'paper-plane-outline',
  viewed: 'eye-outline',
  shortlisted: 'ribbon-outline',
  rejected: 'close-circle-outline',
  hired: 'trophy-outline',
  withdrawn: 'exit-outline',
};

/** For a write that starts from a card, which may have left its list by the time that the answer comes. */
async function succeeds(write: Promise<unknown>, paths = TRACKER_PATHS): Promise<boolean> {
  const failed = await write.then(
    () => false,
    (error: unknown) => (toastFailure(error), true),
  );
  void invalidate(paths);
  return !failed;
}

export async function undoLast(id: string): Promise<void> {
  if (await succeeds(call(opportunityRoutes.undo, { params: { id } }))) toast('Undone.');
}

async function moveTo(id: string, status: OpportunityStatus): Promise<void> {
  if (await succeeds(call(opportunityRoutes.move, { params: { id }, body: { status } })))
    toastWithUndo(`Moved to ${OPPORTUNITY_STATUS_LABELS[status]}.`, () => void undoLast(id));
}

export type Arrangement = 'interview' | 'offer';

/** Interviews and offers are records, not statuses, but this menu is where people look for them. */
export function chooseMove(
  { id, title, status: current }: Opportunity,
  onArrange: (kind: Arrangement) => void,
): void {
  showActions(`Move ${title} to`, [
    { label: 'Interview', icon: 'calendar-outline', onPress: () => onArrange('interview') },
    { label: 'Offer', icon: 'gift-outline', onPress: () => onArrange('offer') },
    ...OPPORTUNITY_STATUSES.filter((status) => status !== current).map((status) => ({
      label: OPPORTUNITY_STATUS_LABELS[status],
      icon: STATUS_ICONS[status],
      onPress: () => moveTo(id, status),
    })),
  ]);
}

export function isWithdrawable({ applicationId, status }: Opportunity): boolean {
  return applicationId !== null && status !== 'saved' && canWithdraw(status);
}

export async function withdraw({ applicationId, title, organization }: Opportunity): Promise<void> {
  const confirmed = await askToConfirm({
    title: 'Withdraw this application?',
    message: `${organization} will be told. You can apply for ${title} again while it is open.`,
    confirmLabel: 'Withdraw',
    destructive: true,
  });
  if (confirmed && applicationId)
    await succeeds(call(applicationRoutes.withdraw, { params: { id: applicationId } }), SHARED_PATHS);
}

export function toggleArchived(job: Opportunity): void {
  const archived = !job.archived;
  void mark(job, { archived });
  if (archived) toastWithUndo('Archived. Only you can tell.', () => void mark(job, { archived: false }));
}
