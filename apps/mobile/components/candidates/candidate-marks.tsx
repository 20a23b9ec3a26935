import type { Candidate } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import { INVITATION_STATUS_LABELS, type InvitationStatus } from '@rung/shared/invitations';
import type { ReactElement } from 'react';
import { Chip, ChipRow, StatusPill, type Tone } from '../kit';
import { MatchPill } from '../matching/match-parts';

const INVITATION_TONES: Record<InvitationStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  declined: 'muted',
};

export function InvitationPill({ status }: { status: InvitationStatus }): ReactElement {
  return <StatusPill label={INVITATION_STATUS_LABELS[status]} tone={INVITATION_TONES[status]} />;
}

/** "Nursing · 6 years · Leeds". */
export function describeCandidate({ fieldName, years, location }: Candidate): string {
  return [fieldName, years > 0 && counted(years, 'year'), location].filter(Boolean).join(' · ');
}

/** Where a candidate stands with a vacancy: `accepted` once they have applied, invited or not. */
export function standingWith(
  { applications, invitations }: Candidate,
  vacancyId?: string,
): InvitationStatus | undefined {
  if (applications.some((sent) => sent.vacancyId === vacancyId && sent.status !== 'withdrawn'))
    return 'accepted';
  return invitations.find((invitation) => invitation.vacancyId === vacancyId)?.status;
}

export function CandidateMarks({
  candidate,
  vacancyId,
}: {
  candidate: Candidate;
  vacancyId?: string;
}): ReactElement | null {
  const standing = standingWith(candidate, vacancyId);
  const marks = [
    vacancyId && <MatchPill key="match" match={candidate.match} />,
    candidate.isNew && <StatusPill key="new" label="New" tone="accent" />,
    candidate.openToWork && <StatusPill key="open" label="Open to work" tone="success" icon="sunny" />,
    ...candidate.unmetWishes.map((wish) => (
      <Chip key={wish} label={wish} tone="warning" icon="alert-circle-outline" />
    )),
    standing && <InvitationPill key="standing" status={standing} />,
    standing !== 'accepted' && candidate.applications.length > 0 && (
      <StatusPill key="past" label="Past applicant" tone="info" />
    ),
    candidate.notAFit && <StatusPill key="aside" label="Not a fit" tone="muted" />,
  ].filter(Boolean);
  return marks.length > 0 ? <ChipRow>{marks}</ChipRow> : null;
}
