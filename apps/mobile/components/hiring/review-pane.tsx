import {
  type ApplicationDetail,
  applicationRoutes,
  canDecide,
  type Decision,
  DECISIONS,
} from '@rung/shared/applications';
import {
  countOf,
  type ListedApplicant,
  pathsAfterMove,
  type StatusCounts,
  UNDECIDED,
} from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyCard, IconButton, Loaded, Screen, Text } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { showActions, toast } from '@/lib/feedback';
import { useApplication, useApplicationFit, type ApplicantList, type ApplicantView } from '@/lib/hiring';
import {
  decide,
  stageOf,
  undoDecision,
  useExpectedStatus,
  useVerdictOn,
  type Stage,
  type Verdict,
} from '@/lib/hiring/decisions';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { useReviewOrder, type ReviewOrder } from '@/lib/hiring/review-order';
import { openPath, setScreenParams } from '@/lib/navigation';
import { enqueue } from '@/lib/outbox';
import { useMember } from '@/lib/session';
import { useKeys } from '@/lib/use-keys';
import { ApplicationReview } from './application-review';
import { AutoRepliesChip } from './auto-replies';
import { DecisionButtons } from './decision-buttons';
import { DecisionSheet } from './decision-sheet';
import { DECISION_BUTTONS } from './decision-words';
import { KeyHints } from './key-hints';
import { writeTo } from './write-to';

const KEYS = ['J next', 'K previous', 'S shortlist', 'R reject', 'M message', 'U undo', '1 to 5 rate'];

function show(application: { id: string } | undefined): void {
  if (application) setScreenParams({ applicationId: application.id });
}

/** Having an application on screen is what opens it. Reading one ahead of time does not. */
function useOpening({ id, vacancyId, status }: ApplicationDetail): void {
  useEffect(() => {
    if (status !== 'submitted') return;
    const options = { label: 'Opening an application', invalidates: pathsAfterMove(vacancyId, [id]) };
    void enqueue(applicationRoutes.view, { params: { id } }, options);
  }, [id, vacancyId, status]);
}

interface OpenApplicationProps {
  application: ApplicationDetail;
  order: ReviewOrder;
  counts: StatusCounts | undefined;
}

/** It stays mounted from one applicant to the next, so that a button keeps the keyboard's focus. */
function OpenApplication({ application, order, counts }: OpenApplicationProps): ReactElement {
  const { id, vacancy, userId } = application;
  const { previous, ahead } = order;
  const expectedStatus = useExpectedStatus();
  const status = expectedStatus(application);
  const who = useShownPerson(application.applicant).displayName;
  const verdictOn = useVerdictOn(vacancy);
  const [writing, setWriting] = useState<Decision>();
  useOpening(application);
  useApplication(ahead[0]?.id ?? id);
  useApplicationFit(ahead[0]?.id ?? id);

  const verdictOf = (decision: Decision): Verdict => verdictOn({ id, status, who }, decision);
  const nextAt = (stage: Stage | undefined): ListedApplicant | undefined =>
    ahead.find((other) => stageOf(expectedStatus(other)) === stage);
  const nextUndecided = nextAt('undecided');
  function decideAndGoOn(verdict: Verdict): void {
    if (!canDecide(status, verdict.status)) {
      // A colleague may have been a moment quicker.
      toast(`This application is already ${status}.`);
      return show(nextUndecided);
    }
    decide(verdict, () => show(application));
    // After a hire, the next step is to close the vacancy, which this review offers.
    if (verdict.status !== 'hired') show(nextAt(stageOf(status)));
  }
  const possible = DECISIONS.filter((decision) => canDecide(status, decision));
  const showMore = (): void =>
    showActions(
      who,
      possible.map((decision) => {
        const { label, icon } = DECISION_BUTTONS[decision];
        return { label: `${label} with a message`, icon, onPress: () => setWriting(decision) };
      }),
    );

  useKeys({
    j: () => show(ahead[0]),
    k: () => show(previous),
    s: () => decideAndGoOn(verdictOf('shortlisted')),
    r: () => decideAndGoOn(verdictOf('rejected')),
    m: () => writeTo(userId),
    u: undoDecision,
  });

  const footer = (
    <>
      <Button
        label="Message"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => writeTo(userId)}
      />
      <DecisionButtons
        status={status}
        who="this applicant"
        prominent
        onDecide={(decision) =>
          decision === 'hired' ? setWriting(decision) : decideAndGoOn(verdictOf(decision))
        }
      />
      {possible.length === 0 && nextUndecided && (
        <Button label="Next to decide" size="small" className="grow" onPress={() => show(nextUndecided)} />
      )}
      <KeyHints hints={KEYS} />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View className="flex-row items-center border-b border-line px-2">
        <IconButton
          label="Previous applicant"
          icon="chevron-back"
          disabled={!previous}
          onPress={() => show(previous)}
        />
        <IconButton
          label="Next applicant"
          icon="chevron-forward"
          disabled={ahead.length === 0}
          onPress={() => show(ahead[0])}
        />
        <Text variant="caption" className="flex-1 px-1">
          {counts && `${countOf(counts, UNDECIDED).toLocaleString('en-US')} to decide`}
        </Text>
        <AutoRepliesChip vacancy={vacancy} />
        <IconButton
          label={`More for ${who}`}
          icon="ellipsis-horizontal"
          disabled={possible.length === 0}
          onPress={showMore}
        />
      </View>
      <Screen key={id}>
        <ApplicationReview application={application} status={status} />
      </Screen>
      {writing && (
        <DecisionSheet
          orgId={vacancy.orgId}
          verdict={verdictOf(writing)}
          onConfirm={decideAndGoOn}
          onClose={() => setWriting(undefined)}
        />
      )}
    </Screen>
  );
}

/** One application, with the way to its neighbours in the list. */
export function ReviewPane({
  id,
  list,
  view,
}: {
  id: string;
  list: ApplicantList;
  view: ApplicantView;
}): ReactElement {
  const read = useApplication(id);
  const order = useReviewOrder(list, view, id);
  const me = useMember().id;
  if (read.data && read.data.userId !== me && !isFinal(read.error)) {
    return <OpenApplication application={read.data} order={order} counts={list.firstPage?.counts} />;
  }
  const action = { label: 'Open it in My Applications', onPress: () => openPath(appLinks.application(id)) };
  return (
    <Screen>
      <Loaded read={read}>
        {() => (
          <EmptyCard
            icon="person-outline"
            title="This is your own application"
            message="Only other admins can review it."
            action={action}
          />
        )}
      </Loaded>
    </Screen>
  );
}
