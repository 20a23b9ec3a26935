import { opportunityRoutes, shortlistRoutes, type OpportunityDetail } from '@rung/shared/opportunities';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { MessageButton } from '@/components/chat';
import { Button, Card, Text } from '@/components/kit';
import { useWrite } from '@/lib/api';
import { askToConfirm } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { followUpDraft, isWithdrawable, SHARED_PATHS, TRACKER_PATHS, withdraw } from '@/lib/tracker';
import { ButtonRow } from './arrangement-panel';
import { MoveButton } from './move-button';

/** The page's main actions: what the member may do from where the job stands. */
export function OpportunityActions({ job }: { job: OpportunityDetail }): ReactElement {
  const { vacancyId, applicationId, employerContactId, status } = job;
  const stepBack = useWrite(shortlistRoutes.stepBack, { invalidates: SHARED_PATHS });
  if (!vacancyId)
    return <MoveButton job={job} label="Change status" icon="swap-horizontal" className="flex-1" />;

  async function confirmSteppingBack(id: string): Promise<void> {
    const message = `${job.organization} is told, and any interview or offer is called off.`;
    if (
      await askToConfirm({
        title: 'No longer interested?',
        message,
        confirmLabel: 'Tell them',
        destructive: true,
      })
    )
      stepBack.send({ params: { id } });
  }

  const isOpen = job.vacancyStatus === 'open';
  if (!applicationId || status === 'withdrawn')
    return (
      <Button
        label={isOpen ? (applicationId ? 'Apply again' : 'Apply') : 'Closed'}
        disabled={!isOpen}
        className="flex-1"
        onPress={() => go('Apply', { vacancyId })}
      />
    );
  return (
    <>
      {isWithdrawable(job) && <Button label="Withdraw" variant="secondary" onPress={() => withdraw(job)} />}
      {job.group === 'shortlisted' && (
        <Button
          label="No longer interested"
          size="small"
          className="self-stretch"
          variant="secondary"
          loading={stepBack.isPending}
          onPress={() => confirmSteppingBack(applicationId)}
        />
      )}
      {employerContactId ? (
        <MessageButton userId={employerContactId} variant="primary" size="regular" className="flex-1" />
      ) : (
        <Text tone="muted">This organization has no admin to write to.</Text>
      )}
    </>
  );
}

export function FollowUpCard({ job }: { job: OpportunityDetail }): ReactElement | null {
  const { id, silentSince, employerContactId } = job;
  const done = useWrite(opportunityRoutes.followedUp, { invalidates: TRACKER_PATHS });
  if (!silentSince) return null;
  return (
    <Card stripe="warning">
      <Text variant="heading">Time to follow up?</Text>
      <Text>
        It has been quiet for {differenceInCalendarDays(new Date(), silentSince)} days. A short, friendly note
        is usual by now.
      </Text>
      <ButtonRow>
        {employerContactId ? (
          <MessageButton
            label="Write a follow-up"
            variant="primary"
            userId={employerContactId}
            draft={followUpDraft(job)}
          />
        ) : null}
        <Button
          label="I have followed up"
          variant="secondary"
          size="small"
          loading={done.isPending}
          onPress={() => done.send({ params: { id } })}
        />
      </ButtonRow>
    </Card>
  );
}
