import { useHeldDecisionDelivery } from '@/lib/hiring/decisions';
import { useFreshMember } from '@/lib/session/use-fresh-member';

/** What runs for as long as a member is signed in, whichever screen is showing: a line per hook. */
export function useMemberServices(): void {
  useFreshMember();
  useHeldDecisionDelivery();
}
