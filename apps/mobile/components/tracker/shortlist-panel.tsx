import { applicationRoutes, type Decision } from '@rung/shared/applications';
import {
  interviewRoutes,
  offerRoutes,
  shortlistRoutes,
  type Interview,
  type Offer,
  type ShortlistProgress,
} from '@rung/shared/opportunities';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Card, Loaded, SectionHeading, Text } from '@/components/kit';
import { useRead, useWrite } from '@/lib/api';
import { askToConfirm } from '@/lib/feedback';
import { formatDayAndTime } from '@/lib/time';
import { SHARED_PATHS } from '@/lib/tracker';
import { ButtonRow } from './arrangement-panel';
import { InterviewPanel, isAhead } from './interview-panel';
import { ProposalSheet } from './interview-sheets';
import { OfferPanel } from './offer-panel';
import { OfferSheet } from './offer-sheet';

type OpenSheet = { kind: 'times'; interview?: Interview } | { kind: 'offer'; offer?: Offer };

const WRITE = { invalidates: SHARED_PATHS };

/** Asks the admin to set the status once the applicant has given their answer. */
function OutcomePrompt({
  applicationId,
  progress,
}: {
  applicationId: string;
  progress: ShortlistProgress;
}): ReactElement | null {
  const decide = useWrite(applicationRoutes.decide, WRITE);
  const answer = progress.offers.at(-1)?.status;
  const deciding = (status: Decision) => (): void =>
    decide.send({ params: { id: applicationId }, body: { status } });
  if (answer === 'accepted')
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title="They accepted your offer"
        action={{ label: 'Mark as hired', onPress: deciding('hired') }}
      />
    );
  if (!progress.steppedBackAt) return null;
  return (
    <Banner
      tone="warning"
      icon="exit-outline"
      title={answer === 'declined' ? 'They declined your offer' : 'They are no longer interested'}
      message="Closing it sets the status to rejected. They see it as their own choice."
      action={{ label: 'Close application', onPress: deciding('rejected') }}
    />
  );
}

function Progress({
  applicationId,
  progress,
}: {
  applicationId: string;
  progress: ShortlistProgress;
}): ReactElement | null {
  const { status, steppedBackAt, interviews, offers } = progress;
  const [sheet, setSheet] = useState<OpenSheet>();
  const revised = sheet?.kind === 'offer' ? sheet.offer : undefined;
  const offerTarget = { id: revised?.id ?? applicationId };
  const saveOffer = useWrite(revised ? offerRoutes.revise : offerRoutes.make, WRITE);
  const retract = useWrite(offerRoutes.retract, WRITE);
  const cancel = useWrite(interviewRoutes.cancel, WRITE);
  const ad = useRead(
    applicationRoutes.detail,
    { params: { id: applicationId } },
    { enabled: status === 'shortlisted' },
  ).data?.ad;
  const live = status === 'shortlisted';
  if (!live && interviews.length + offers.length === 0) return null;

  const lastOffer = offers.at(-1)?.status;
  const canInterview = live && !steppedBackAt;
  const canOffer =
    live && lastOffer !== 'open' && lastOffer !== 'accepted' && (!steppedBackAt || lastOffer === 'declined');
  const close = (): void => setSheet(undefined);
  const confirming = (confirmLabel: string, act: () => void) => async (): Promise<void> => {
    if (
      await askToConfirm({
        title: `${confirmLabel}?`,
        message: 'The applicant is told at once.',
        confirmLabel,
        cancelLabel: 'Keep it',
        destructive: true,
      })
    )
      act();
  };

  return (
    <Card>
      <SectionHeading title="Interviews and offer" />
      {live && <OutcomePrompt applicationId={applicationId} progress={progress} />}
      {interviews.map((interview) => (
        <InterviewPanel
          key={interview.id}
          interview={interview}
          actions={
            canInterview &&
            (isAhead(interview) || interview.status === 'proposed' || interview.status === 'declined') && (
              <>
                <Button
                  label="Propose other times"
                  variant="secondary"
                  size="small"
                  onPress={() => setSheet({ kind: 'times', interview })}
                />
                <Button
                  label="Cancel"
                  spokenLabel="Cancel interview"
                  variant="ghost"
                  size="small"
                  onPress={confirming('Cancel the interview', () =>
                    cancel.send({ params: { id: interview.id } }),
                  )}
                />
              </>
            )
          }
        >
          {!interview.startsAt && (
            <Text variant="caption">
              Offered: {interview.slots.map((slot) => formatDayAndTime(slot)).join('; ')}
            </Text>
          )}
        </InterviewPanel>
      ))}
      {offers.map((offer) => (
        <OfferPanel key={offer.id} offer={offer}>
          {offer.status === 'open' && (
            <ButtonRow>
              <Button
                label="Revise"
                variant="secondary"
                size="small"
                onPress={() => setSheet({ kind: 'offer', offer })}
              />
              <Button
                label="Take back"
                variant="ghost"
                size="small"
                onPress={confirming('Take back the offer', () => retract.send({ params: { id: offer.id } }))}
              />
            </ButtonRow>
          )}
        </OfferPanel>
      ))}
      <ButtonRow>
        {canInterview && (
          <Button
            label={interviews.length > 0 ? 'Add an interview' : 'Propose an interview'}
            icon="calendar-outline"
            className="grow"
            variant="tinted"
            size="small"
            onPress={() => setSheet({ kind: 'times' })}
          />
        )}
        {canOffer && (
          <Button
            label="Make an offer"
            icon="gift-outline"
            className="grow"
            variant="tinted"
            size="small"
            onPress={() => setSheet({ kind: 'offer' })}
          />
        )}
      </ButtonRow>
      {sheet?.kind === 'times' && (
        <ProposalSheet applicationId={applicationId} interview={sheet.interview} onClose={close} />
      )}
      {sheet?.kind === 'offer' && (
        <OfferSheet
          title={revised ? 'Revise the offer' : 'Make an offer'}
          saveLabel="Send offer"
          offer={revised}
          advertised={ad}
          draftKey={`offer/${offerTarget.id}`}
          onSave={(body) => saveOffer.submit({ params: offerTarget, body })}
          onClose={close}
        />
      )}
    </Card>
  );
}

/** The employer's side of an applicant's interviews and offer. Before shortlisting it shows nothing. */
export function ShortlistPanel({ applicationId }: { applicationId: string }): ReactElement | null {
  const read = useRead(shortlistRoutes.progress, { params: { id: applicationId } });
  // Most applicants are not shortlisted, so a skeleton would mostly stand for nothing.
  if (read.isPending) return null;
  return (
    <Loaded read={read}>
      {(progress) => <Progress key={applicationId} applicationId={applicationId} progress={progress} />}
    </Loaded>
  );
}
