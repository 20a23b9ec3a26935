import {
  offerRoutes,
  type Offer,
  type OfferAnswer,
  type OpportunityDetail,
} from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { Button, Text } from '@/components/kit';
import { useWrite } from '@/lib/api';
import { askToConfirm } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { SHARED_PATHS } from '@/lib/tracker';
import { ButtonRow } from './arrangement-panel';
import { hasLapsed, offeredPay, OfferPanel } from './offer-panel';
import { OwnOfferSheet } from './own-offer-sheet';
import { adding, RecordSection } from './record-section';

export function OffersSection({ job }: { job: OpportunityDetail }): ReactElement {
  const [sheet, setSheet] = useState<{ offer?: Offer }>();
  const reply = useWrite(offerRoutes.answer, { invalidates: SHARED_PATHS });

  async function answer(offer: Offer, choice: OfferAnswer['answer']): Promise<void> {
    const verb = choice === 'accepted' ? 'Accept' : 'Decline';
    const confirmed =
      !offer.applicationId ||
      (await askToConfirm({
        title: `${verb} ${offeredPay(offer)}?`,
        message: `${job.organization} is told at once.`,
        confirmLabel: `${verb} the offer`,
        destructive: choice === 'declined',
      }));
    if (confirmed)
      reply.send({ params: { id: offer.id }, body: { answer: choice, revision: offer.revision } });
  }

  return (
    <RecordSection title="Offers" action={adding('an offer', () => setSheet({}))}>
      {job.offers.length === 0 && (
        <Text variant="caption">
          {job.vacancyId
            ? 'An offer from the employer appears here.'
            : 'Add one to compare it with your others.'}
        </Text>
      )}
      {[...job.offers].reverse().map((offer) => {
        const [open, own] = [offer.status === 'open', !offer.applicationId];
        return (
          <OfferPanel key={offer.id} offer={offer}>
            {(open || own) && (
              <ButtonRow>
                {open && (own || !hasLapsed(offer)) && (
                  <Button
                    label="Accept"
                    size="small"
                    disabled={reply.isPending}
                    onPress={() => answer(offer, 'accepted')}
                  />
                )}
                {open && (
                  <Button
                    label="Decline"
                    variant="secondary"
                    size="small"
                    disabled={reply.isPending}
                    onPress={() => answer(offer, 'declined')}
                  />
                )}
                {own && (
                  <Button
                    label="Edit"
                    spokenLabel="Edit offer"
                    variant="secondary"
                    size="small"
                    onPress={() => setSheet({ offer })}
                  />
                )}
                {open && (
                  <Button label="Compare" variant="ghost" size="small" onPress={() => go('CompareOffers')} />
                )}
              </ButtonRow>
            )}
            {offer.status === 'accepted' && !own && job.status === 'shortlisted' && (
              <Text variant="caption">{job.organization} has been asked to confirm the hire.</Text>
            )}
          </OfferPanel>
        );
      })}
      {sheet && <OwnOfferSheet job={job} offer={sheet.offer} onClose={() => setSheet(undefined)} />}
    </RecordSection>
  );
}
