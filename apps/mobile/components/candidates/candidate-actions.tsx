import type { Candidate } from '@rung/shared/candidates';
import { appLinks } from '@rung/shared/links';
import { useState, type ReactElement } from 'react';
import { toastFailure } from '@/lib/api';
import { useFitVerdict, type Yardstick } from '@/lib/candidates';
import { toastWithUndo } from '@/lib/feedback';
import { useNamesHidden } from '@/lib/hiring/hidden-names';
import { openPath } from '@/lib/navigation';
import { writeTo } from '../hiring/write-to';
import { Button, ChipRow, ChoiceChip } from '../kit';
import { standingWith } from './candidate-marks';
import { InviteSheet } from './invite-sheet';
import { AddToListSheet } from './list-sheets';

type ActionProps = Yardstick & { candidate: Candidate };

/** What is pinned to the foot of a candidate: Message, and Invite until they have applied. */
export function ContactActions({ candidate, orgId, vacancyId }: ActionProps): ReactElement {
  const [inviting, setInviting] = useState(false);
  const application = candidate.applications.find(
    (sent) => sent.vacancyId === vacancyId && sent.status !== 'withdrawn',
  );
  return (
    <>
      <Button
        label="Message"
        icon="chatbubble-outline"
        variant="secondary"
        onPress={() => writeTo(candidate.userId)}
      />
      {application ? (
        <Button
          label="View application"
          className="flex-1"
          onPress={() => openPath(appLinks.review(application.vacancyId, application.id))}
        />
      ) : (
        <Button
          {...(standingWith(candidate, vacancyId)
            ? { label: 'Invite to another', variant: 'tinted' }
            : { label: 'Invite to apply' })}
          className="flex-1"
          onPress={() => setInviting(true)}
        />
      )}
      {inviting && (
        <InviteSheet
          candidates={[candidate]}
          orgId={orgId}
          vacancyId={vacancyId}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}

function NotAFitChip({ candidate, vacancyId }: { candidate: Candidate; vacancyId: string }): ReactElement {
  const setAside = useFitVerdict('setAside', vacancyId);
  const restore = useFitVerdict('restore', vacancyId);
  const params = { id: vacancyId, userId: candidate.userId };
  const undo = (): void => restore.send({ params });
  const announce = (): unknown => toastWithUndo('Set aside for this vacancy.', undo);
  return (
    <ChoiceChip
      role="checkbox"
      label="Not a fit"
      spokenLabel="Not a fit for this vacancy"
      icon="remove-circle-outline"
      selected={candidate.notAFit}
      onPress={candidate.notAFit ? undo : () => void setAside.submit({ params }).then(announce, toastFailure)}
    />
  );
}

export function SortingActions({ candidate, orgId, vacancyId }: ActionProps): ReactElement {
  const [listing, setListing] = useState(false);
  const hidden = useNamesHidden();
  const lists = candidate.listIds.length;
  return (
    <ChipRow>
      <ChoiceChip
        label={lists === 0 ? 'Add to list' : lists === 1 ? 'On a list' : `On ${lists} lists`}
        icon={lists === 0 ? 'bookmark-outline' : 'bookmark'}
        onPress={() => setListing(true)}
      />
      {vacancyId && <NotAFitChip candidate={candidate} vacancyId={vacancyId} />}
      {!hidden && (
        <ChoiceChip
          label="Profile"
          spokenLabel="Profile in full"
          onPress={() => openPath(appLinks.member(candidate.userId))}
        />
      )}
      {listing && <AddToListSheet orgId={orgId} candidate={candidate} onClose={() => setListing(false)} />}
    </ChipRow>
  );
}
