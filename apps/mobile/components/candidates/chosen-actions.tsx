import { type Candidate, MAX_COMPARED } from '@rung/shared/candidates';
import { useState, type ReactElement } from 'react';
import type { Yardstick } from '@/lib/candidates';
import { toast } from '@/lib/feedback';
import { go } from '@/lib/navigation';
import { useKeys } from '@/lib/use-keys';
import { KeyHints } from '../hiring/key-hints';
import { SelectionCount } from '../hiring/selection-count';
import { Button } from '../kit';
import { InviteSheet } from './invite-sheet';

interface ChosenActionsProps extends Yardstick {
  candidates: Candidate[];
  onClear: () => void;
}

/** A footer for the candidates who are ticked. */
export function ChosenActions({ candidates, orgId, vacancyId, onClear }: ChosenActionsProps): ReactElement {
  const [inviting, setInviting] = useState(false);
  const count = candidates.length;

  function compare(): void {
    const people = candidates.map(({ userId, fieldId }) => `${userId}.${fieldId}`).join();
    if (count >= 2 && count <= MAX_COMPARED) go('CompareCandidates', { orgId, people, vacancyId });
    else toast(`Select 2 to ${MAX_COMPARED} candidates to compare them.`);
  }

  useKeys({ c: compare, i: () => setInviting(true) });

  return (
    <>
      <SelectionCount count={count} onClear={onClear} />
      <Button label="Compare" variant="secondary" size="small" className="grow" onPress={compare} />
      <Button
        label={`Invite ${count} to apply`}
        size="small"
        className="grow"
        onPress={() => setInviting(true)}
      />
      <KeyHints hints={['C compare', 'I invite']} />
      {inviting && (
        <InviteSheet
          candidates={candidates}
          orgId={orgId}
          vacancyId={vacancyId}
          onSent={onClear}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}
