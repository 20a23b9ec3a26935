import { offerRoutes, type Offer, type Opportunity } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { useWrite } from '@/lib/api';
import { useUsualCurrency } from '@/lib/preferences';
import { TRACKER_PATHS } from '@/lib/tracker';
import { OfferSheet } from './offer-sheet';

interface OwnOfferSheetProps {
  job: Opportunity;
  /** Left out, the sheet adds one. */
  offer?: Offer;
  onClose: () => void;
}

/** An offer that the member writes down for themselves. */
export function OwnOfferSheet({ job, offer, onClose }: OwnOfferSheetProps): ReactElement | null {
  const params = { id: offer?.id ?? job.id };
  const save = useWrite(offer ? offerRoutes.edit : offerRoutes.add, { invalidates: TRACKER_PATHS });
  const remove = useWrite(offerRoutes.remove, { invalidates: TRACKER_PATHS });
  const usualCurrency = useUsualCurrency();
  const currency = offer?.currency ?? job.currency ?? usualCurrency;
  if (currency === undefined) return null;
  return (
    <OfferSheet
      title={offer ? 'Edit offer' : 'Add an offer'}
      offer={offer}
      advertised={{ ...job, currency }}
      draftKey={`offer/${params.id}`}
      onSave={(body) => save.submit({ params, body })}
      onDelete={offer && (() => remove.send({ params }))}
      onClose={onClose}
    />
  );
}
