import type { History } from './records.queries';

export interface Act {
  kind: 'move' | 'interview' | 'offer';
  id: string;
}

/** The last thing that a member did to an outside job. A move that a new record caused is part of that act. */
export function lastAct({ moves, interviews, offers }: History): Act | undefined {
  const byHand = moves.filter(
    ({ undoable, status, interviewId, offerId }) =>
      undoable && !(status === 'shortlisted' && (interviewId ?? offerId)),
  );
  const acts: Act[] = [
    ...byHand.map(({ id }) => ({ kind: 'move' as const, id })),
    ...interviews.map(({ id }) => ({ kind: 'interview' as const, id })),
    ...offers.map(({ id }) => ({ kind: 'offer' as const, id })),
  ];
  return acts.sort((a, b) => (a.id < b.id ? -1 : 1)).at(-1);
}
