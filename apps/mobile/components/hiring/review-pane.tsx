import {
  type ApplicationDetail,
  applicationRoutes,
  canDecide,
  type Decision,
  DECISIONS,
} from '@rung/shared/applications';
import { UNDECIDED } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MessageButton, openConversation } from '@/components/chat';
import { EmptyCard, IconButton, Loaded, Screen, Text } from '@/components/kit';
import { isFinal } from '@/lib/api';
import { showActions } from '@/lib/feedback';
import { pathsAfterMove, useApplication, type ApplicantList, type ApplicantView } from '@/lib/hiring';
import { decide, undoDecision, useExpectedStatus, type Verdict } from '@/lib/hiring/decisions';
import { useShownPerson } from '@/lib/hiring/hidden-names';
import { useReviewOrder, type ReviewOrder } from '@/lib/hiring/review-order';
import { openPath, setScreenParams } from '@/lib/navigation';
import { enqueue } from '@/lib/outbox';
import { useMember } from '@/lib/session';
import { useWide } from '@/lib/theme';
import { useKeys } from '@/lib/use-keys';
import { ApplicationReview } from './application-review';
import { DecisionButtons } from './decision-buttons';
import { DecisionSheet } from './decision-sheet';
import { DECISION_BUTTONS } from './decision-words';

const KEYS = 'J next · K previous · S shortlist · R reject · M message · U undo · 1 to 5 rate';

function show(application: { id: string } | undefined): void {
  if (application) setScreenParams({ applicationId: application.id });
}

/** Having an application on screen is what opens it. Reading one ahead of time does not. */
function useOpening({ id, vacancyId, status }: ApplicationDetail): void {
  useEffect(() => {
    if (status !== 'submitted') return;
    const options = { label: 'Opening an application', invalidates: pathsAfterMove(vacancyId) };
    void enqueue(applicationRoutes.view, { params: { id } }, options);
  }, [id, vacancyId, status]);
}

function OpenApplication({
  application,
  order,
}: {
  application: ApplicationDetail;
  order: ReviewOrder;
}): ReactElement {
  const { id, vacancyId, userId } = application;
  const { previous, ahead } = order;
  const expectedStatus = useExpectedStatus();
  const status = expectedStatus(application);
  const who = useShownPerson(application.applicant).displayName;
  const [writing, setWriting] = useState<Decision>();
  const wide = useWide();
  useOpening(application);
  useApplication(ahead[0]?.id ?? id);

  const verdictOf = (decision: Decision): Verdict => ({
    vacancyId,
    applicationIds: [id],
    status: decision,
    who,
  });
  function decideAndGoOn(verdict: Verdict): void {
    if (!canDecide(status, verdict.status)) return;
    decide(verdict, () => show(application));
    const stage = UNDECIDED.includes(status) ? UNDECIDED : [status];
    show(ahead.find((other) => stage.includes(expectedStatus(other))));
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
    m: () => openConversation(userId),
    u: undoDecision,
  });

  const footer = (
    <>
      <MessageButton userId={userId} icon={undefined} className="grow" />
      <DecisionButtons
        status={status}
        who="this applicant"
        prominent
        onDecide={(decision) => decideAndGoOn(verdictOf(decision))}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View className="-my-2 flex-row items-center">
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
        <Text variant="small" numberOfLines={2} className="flex-1 text-center">
          {wide ? KEYS : application.vacancy.title}
        </Text>
        <IconButton
          label="Decide with a message"
          icon="ellipsis-horizontal"
          disabled={possible.length === 0}
          onPress={showMore}
        />
      </View>
      <ApplicationReview application={application} status={status} />
      {writing && (
        <DecisionSheet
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
    return <OpenApplication key={id} application={read.data} order={order} />;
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
