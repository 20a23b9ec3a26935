import { useHeldDecisionDelivery } from '@/lib/hiring/decisions';
import { useThreadUpdates } from '@/lib/chat';
import { useReviewAfterOnboarding } from '@/lib/cvs/review-after-onboarding';
import { useLiveUpdates } from '@/lib/live';
import { useOfflineCopies } from '@/lib/offline-copies';
import { usePush } from '@/lib/push';
import { useFreshMember } from '@/lib/session/use-fresh-member';
import { useDeviceReminders } from '@/lib/tracker/use-device-reminders';

/** What runs for as long as a member is signed in, whichever screen is showing: a line per hook. */
export function useMemberServices(): void {
  useFreshMember();
  useReviewAfterOnboarding();
  usePush();
  useDeviceReminders();
  useHeldDecisionDelivery();
  useOfflineCopies();
  useLiveUpdates();
  useThreadUpdates();
}
