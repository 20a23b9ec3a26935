import { blockRoutes } from '@rung/shared/blocks';
import { moderationRoutes } from '@rung/shared/moderation';
import type { MemberSummary } from '@rung/shared/profiles';
import {
  call,
  queryClient,
  toastFailure,
  usePagedRead,
  useRead,
  useWrite,
  type PagedReadOf,
  type Write,
} from '../api';
import { askToConfirm, toast } from '../feedback';

const RARELY_CHANGES_MS = 10 * 60_000;

export function useBlockedMembers(): PagedReadOf<typeof blockRoutes.list> {
  return usePagedRead(blockRoutes.list);
}

export async function setBlocked(
  { id: userId, displayName }: MemberSummary,
  blocked: boolean,
): Promise<void> {
  const confirmed =
    !blocked ||
    (await askToConfirm({
      title: `Block ${displayName}?`,
      message:
        'Neither of you will be able to message, invite or follow the other, or see their posts. They are not told.',
      confirmLabel: 'Block',
      destructive: true,
    }));
  if (!confirmed) return;
  await call(blocked ? blockRoutes.block : blockRoutes.unblock, { params: { userId } }).then(() => {
    toast(
      blocked ? `${displayName} is blocked. You can undo this in Settings.` : `${displayName} is unblocked.`,
    );
    // A block reaches into nearly every list.
    return queryClient.invalidateQueries();
  }, toastFailure);
}

export function useIsModerator(): boolean {
  return useRead(moderationRoutes.standing, {}, { staleTime: RARELY_CHANGES_MS }).data?.moderator ?? false;
}

export function useReportQueue(): PagedReadOf<typeof moderationRoutes.queue> {
  return usePagedRead(moderationRoutes.queue);
}

export function useSuspendedMembers(): PagedReadOf<typeof moderationRoutes.suspended> {
  return usePagedRead(moderationRoutes.suspended);
}

export function useModerationWrite<Name extends 'report' | 'settle' | 'reinstate'>(
  name: Name,
): Write<(typeof moderationRoutes)[Name]> {
  return useWrite(moderationRoutes[name], { invalidates: ['/moderation'] });
}
