import { APPLICATION_STATUS_LABELS } from '@rung/shared/applications';
import type { Candidate } from '@rung/shared/candidates';
import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { openPath } from '@/lib/navigation';
import { formatDay } from '@/lib/time';
import { Card, IconRow, STATUS_TONES, StatusPill, Text } from '../kit';
import { InvitationPill } from './candidate-marks';

/** A candidate's applications to the organization, and the invitations that did not become one. */
export function CandidateHistory({ candidate }: { candidate: Candidate }): ReactElement | null {
  const invitations = candidate.invitations.filter(({ status }) => status !== 'accepted');
  if (candidate.applications.length + invitations.length === 0) return null;
  return (
    <Card flush>
      <Text variant="heading" level={2} className="px-4 pt-4">
        With your organization
      </Text>
      {invitations.map(({ vacancyId, title, status }) => (
        <IconRow
          key={vacancyId}
          icon="paper-plane-outline"
          label={title}
          detail="Invitation"
          trailing={<InvitationPill status={status} />}
        />
      ))}
      {candidate.applications.map(({ id, vacancyId, title, status, createdAt }) => (
        <IconRow
          key={id}
          icon="document-text-outline"
          label={title}
          detail={`Applied ${formatDay(createdAt)}`}
          trailing={<StatusPill label={APPLICATION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
          onPress={() => openPath(appLinks.review(vacancyId, id))}
        />
      ))}
    </Card>
  );
}
