import type { Opportunity } from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/kit';
import { chooseMove, type Arrangement } from '@/lib/tracker';
import { OwnInterviewSheet } from './interview-sheets';
import { OwnOfferSheet } from './own-offer-sheet';

/** Moves a job found elsewhere to another status, or on to an interview or an offer. */
export function MoveButton({
  job,
  ...button
}: Omit<ButtonProps, 'onPress'> & { job: Opportunity }): ReactElement {
  const [adding, setAdding] = useState<Arrangement>();
  const close = (): void => setAdding(undefined);
  return (
    <>
      <Button {...button} onPress={() => chooseMove(job, setAdding)} />
      {adding === 'interview' && <OwnInterviewSheet opportunityId={job.id} onClose={close} />}
      {adding === 'offer' && <OwnOfferSheet job={job} onClose={close} />}
    </>
  );
}
