import { useEffect } from 'react';
import { clearDraft, readDraft, saveDraft } from '../drafts';
import { go, navigationRef } from '../navigation';

const REVIEW_WAITING = 'review-after-onboarding';

export function askForReviewAfterOnboarding(): void {
  saveDraft(REVIEW_WAITING, true);
}

/** Opens the review of a CV that was read in onboarding, once, over the Feed that onboarding leads to. */
export function useReviewAfterOnboarding(): void {
  useEffect(() => {
    function open(): void {
      if (
        !readDraft(REVIEW_WAITING) ||
        !navigationRef.isReady() ||
        navigationRef.getCurrentRoute()?.name !== 'Feed'
      )
        return;
      clearDraft(REVIEW_WAITING);
      go('ProfileImport');
    }
    open();
    return navigationRef.addListener('state', open);
  }, []);
}
