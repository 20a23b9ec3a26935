import { useFocusEffect } from '@react-navigation/native';
import {
  APPLICATION_STATUS_LABELS,
  type ApplicationStatus,
  canDecide,
  type Decision,
} from '@rung/shared/applications';
import type { RouteInput } from '@rung/shared/core';
import { type DecisionsReport, hiringRoutes, pathsAfterMove, UNDECIDED } from '@rung/shared/hiring';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { call } from '../api';
import { clearDraft, readDraft, saveDraft, useDraft } from '../drafts';
import { dismissToast, toastWithUndo } from '../feedback';
import { enqueue, useQueued } from '../outbox';
import { readMatchingIds, type ApplicantView } from '.';
import { useAutoReplies, type HiringVacancy } from './templates';

const UNDO_MS = 6000;
/** A request is one transaction, and a short one keeps the server answering others. */
const BATCH = 25;
/** The decision that can still be taken back is kept as a draft, so that it outlives the app. */
const HELD = 'held-decision';

export interface Verdict {
  vacancyId: string;
  applicationIds: string[];
  status: Decision;
  message?: string | null;
  /** Whether the admin saw them as undecided, and so does not mean anyone whom a colleague has shortlisted since. */
  undecidedOnly: boolean;
  /** "Ada Quill" or "12 applicants". */
  who: string;
}

/** The latest report that has something to tell, until it has been read. */
export const useDecisionsReport = create<DecisionsReport | null>(() => null);
/** Verdicts between the end of their hold and the outbox's answer. */
const useUnderway = create<{ verdicts: Verdict[] }>(() => ({ verdicts: [] }));

let countdown: { timer: ReturnType<typeof setTimeout>; toastId: number; onUndo?: () => void } | undefined;

function requestsFor({
  vacancyId,
  applicationIds,
  status,
  message,
  undecidedOnly,
}: Verdict): RouteInput<typeof hiringRoutes.decide>[] {
  return Array.from({ length: Math.ceil(applicationIds.length / BATCH) }, (_, part) => ({
    params: { id: vacancyId },
    body: {
      applicationIds: applicationIds.slice(part * BATCH, (part + 1) * BATCH),
      status,
      message,
      undecidedOnly,
    },
  }));
}

/** One that already stands as decided is no exception: this verdict may have been sent twice. */
function showExceptions(verdict: Verdict, parts: DecisionsReport[]): void {
  const report = {
    moved: parts.flatMap(({ moved }) => moved),
    skipped: parts.flatMap(({ skipped }) => skipped).filter(({ status }) => status !== verdict.status),
    unmessaged: parts.flatMap(({ unmessaged }) => unmessaged),
  };
  if (report.skipped.length + report.unmessaged.length > 0) useDecisionsReport.setState(report, true);
}

async function queueVerdict(verdict: Verdict): Promise<void> {
  useUnderway.setState(({ verdicts }) => ({ verdicts: [...verdicts, verdict] }));
  const { vacancyId, who } = verdict;
  const outcomes = await Promise.all(
    requestsFor(verdict).map((request) =>
      enqueue(hiringRoutes.decide, request, {
        label: `Your decision on ${who}`,
        invalidates: pathsAfterMove(vacancyId, request.body.applicationIds),
        subject: `vacancy:${vacancyId}`,
      }),
    ),
  );
  useUnderway.setState(({ verdicts }) => ({ verdicts: verdicts.filter((other) => other !== verdict) }));
  showExceptions(
    verdict,
    outcomes.flatMap((outcome) => (outcome.status === 'sent' ? outcome.answer : [])),
  );
}

/** Drops the held decision unsent, and gives it. */
function takeBackDecision(): Verdict | undefined {
  const held = readDraft(HELD) as Verdict | undefined;
  if (held) clearDraft(HELD);
  if (countdown) {
    clearTimeout(countdown.timer);
    dismissToast(countdown.toastId);
    countdown = undefined;
  }
  return held;
}

export function undoDecision(): void {
  const onUndo = countdown?.onUndo;
  if (takeBackDecision()) onUndo?.();
}

export function sendHeldDecision(): void {
  const held = takeBackDecision();
  if (held) void queueVerdict(held);
}

/**
 * A closing tab has no time for the outbox, so what is unsent also leaves at once, in a form that outlives the page.
 * Deciding twice moves and messages nobody twice, and what fails here still goes through the outbox.
 */
async function sendBeforeLeaving(): Promise<void> {
  const held = readDraft(HELD) as Verdict | undefined;
  const unsent = [...useUnderway.getState().verdicts, ...(held ? [held] : [])];
  await Promise.allSettled(
    unsent.flatMap(requestsFor).map((request) => call(hiringRoutes.decide, request, { keepalive: true })),
  );
  if (readDraft(HELD) === held) sendHeldDecision();
}

/** Shows a decision as made, and sends it once the time to take it back has passed or another is made. */
export function decide(verdict: Verdict, onUndo?: () => void): void {
  sendHeldDecision();
  saveDraft(HELD, verdict);
  countdown = {
    onUndo,
    timer: setTimeout(sendHeldDecision, UNDO_MS),
    toastId: toastWithUndo(
      `${APPLICATION_STATUS_LABELS[verdict.status]} ${verdict.who}${verdict.message ? ', with a message' : ''}.`,
      undoDecision,
      UNDO_MS,
    ),
  };
}

/** Sends a decision that was held when the app last ended, and one that is held when it goes out of sight. */
export function useHeldDecisionDelivery(): void {
  useEffect(() => {
    sendHeldDecision();
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') void sendBeforeLeaving();
    });
    return () => watch.remove();
  }, []);
}

export function useSendDecisionOnLeaving(): void {
  useFocusEffect(useCallback(() => sendHeldDecision, []));
}

/** Gives an application's status as it will be once the decisions made on this device have arrived. */
export function useExpectedStatus(): (application: {
  id: string;
  status: ApplicationStatus;
}) => ApplicationStatus {
  const [held] = useDraft<Verdict | null>(HELD, null);
  const underway = useUnderway(({ verdicts }) => verdicts);
  const queued = useQueued(hiringRoutes.decide).map(({ input }) => input.body);
  const unsent = [...queued, ...underway, ...(held ? [held] : [])];
  return ({ id, status }) =>
    unsent.reduce(
      (expected, next) =>
        next.applicationIds.includes(id) && canDecide(expected, next.status) ? next.status : expected,
      status,
    );
}

/** Where the applicants stand who are decided on together. */
export type Stage = 'undecided' | 'shortlisted';

export function stageOf(status: ApplicationStatus): Stage | undefined {
  if (UNDECIDED.includes(status)) return 'undecided';
  return status === 'shortlisted' ? status : undefined;
}

/** Gives the ids of everyone in a list who is at a stage, but for those just decided on this device. */
export function useIdsAtStage(vacancyId: string): (stage: Stage, view?: ApplicantView) => Promise<string[]> {
  const expectedStatus = useExpectedStatus();
  return async (stage, view = {}) => {
    const status = stage === 'undecided' ? 'viewed' : stage;
    const narrowed = UNDECIDED.find((undecided) => undecided === view.status);
    const ids = await readMatchingIds(vacancyId, { ...view, status: narrowed ?? stage });
    return ids.filter((id) => expectedStatus({ id, status }) === status);
  };
}

/** Gives the verdict of one tap or key on one applicant, with its auto-reply if the admin has chosen one. */
export function useVerdictOn(
  vacancy: HiringVacancy,
): (applicant: { id: string; status: ApplicationStatus; who: string }, decision: Decision) => Verdict {
  const { templateFor } = useAutoReplies(vacancy);
  return ({ id, status, who }, decision) => ({
    vacancyId: vacancy.id,
    applicationIds: [id],
    status: decision,
    message: templateFor(decision)?.text,
    undecidedOnly: stageOf(status) === 'undecided',
    who,
  });
}
