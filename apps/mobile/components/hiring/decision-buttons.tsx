import { type ApplicationStatus, canDecide, type Decision } from '@rung/shared/applications';
import type { ReactElement } from 'react';
import { Button } from '@/components/kit';
import { DECISION_BUTTONS } from './decision-words';

interface DecisionButtonsProps {
  status: ApplicationStatus;
  /** Whom they decide on, for screen readers. */
  who: string;
  onDecide: (decision: Decision) => void;
  /** Makes the step forward the screen's main action. */
  prominent?: boolean;
}

/** Reject, and the next step forward, as far as the status allows them. */
export function DecisionButtons({
  status,
  who,
  onDecide,
  prominent = false,
}: DecisionButtonsProps): ReactElement[] {
  const offered: Decision[] = ['rejected', status === 'shortlisted' ? 'hired' : 'shortlisted'];
  return offered
    .filter((decision) => canDecide(status, decision))
    .map((decision) => (
      <Button
        key={decision}
        {...DECISION_BUTTONS[decision]}
        {...(prominent && decision !== 'rejected' && { variant: 'primary' })}
        spokenLabel={`${DECISION_BUTTONS[decision].label} ${who}`}
        size="small"
        className="grow"
        onPress={() => onDecide(decision)}
      />
    ));
}
