import { useEffect } from 'react';
import { saveDraft, useDraft } from '../drafts';
import { destinationOf, useArrivalPath } from '../navigation';

const ARRIVAL = 'arrival';

/** In onboarding. The link that led here is kept on the device, so that it outlives a reload. */
export function useKeepArrival(): void {
  const path = useArrivalPath();
  useEffect(() => {
    if (!path) return;
    saveDraft(ARRIVAL, path);
    useArrivalPath.setState(null);
  }, [path]);
}

/** The job or organization whose link led the member through sign-up, until they dismiss it. */
export function useArrival(): { vacancyId?: string; orgId?: string; dismiss: () => void } {
  const [path, , dismiss] = useDraft(ARRIVAL, '');
  return { ...(path && destinationOf(path)?.params), dismiss };
}
