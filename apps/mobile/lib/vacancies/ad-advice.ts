import { adDraft, type FitCounts, matchingRoutes, type Proposal } from '@rung/shared/matching';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { call } from '../api';
import { useDebounced } from '../use-debounced';
import type { AdControl } from './ad-form';

const PAUSE_MS = 600;
const MIN_TITLE_LENGTH = 3;

/** What matching makes of an ad while it is typed. It only helps, so a failure shows nothing. */
export function useAdAdvice(control: AdControl, orgId: string): { proposal?: Proposal; fits?: FitCounts } {
  const typed = adDraft.safeParse(useWatch({ control })).data;
  const settled = useDebounced(JSON.stringify(typed ?? { title: '' }), PAUSE_MS);
  const draft = adDraft.parse(JSON.parse(settled));
  const { title, description, requirements } = draft;
  const options = { enabled: title.length >= MIN_TITLE_LENGTH, placeholderData: keepPreviousData, gcTime: 0 };

  const proposal = useQuery({
    queryKey: ['ad-proposal', title, description, requirements],
    queryFn: ({ signal }) =>
      call(matchingRoutes.propose, { body: { title, description, requirements } }, { signal }),
    ...options,
  });
  const fits = useQuery({
    queryKey: ['ad-fits', orgId, settled],
    queryFn: ({ signal }) => call(matchingRoutes.countFits, { body: { ...draft, orgId } }, { signal }),
    ...options,
  });
  return options.enabled ? { proposal: proposal.data, fits: fits.data } : {};
}
