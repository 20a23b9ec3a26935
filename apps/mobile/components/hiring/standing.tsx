import {
  APPLICATION_STATUS_LABELS,
  type Application,
  type ApplicationStatus,
} from '@rung/shared/applications';
import { DUE_SOON_DAYS, UNDECIDED } from '@rung/shared/hiring';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import { Chip, STATUS_TONES, StatusPill } from '@/components/kit';
import { formatDaysAway } from '@/lib/time';

function ReplyDue({ dueAt, brief }: { dueAt: string; brief: boolean }): ReactElement | null {
  if (isPast(dueAt)) return <StatusPill label="Reply overdue" tone="danger" icon="alert-circle" />;
  const soon = differenceInCalendarDays(dueAt, new Date()) <= DUE_SOON_DAYS;
  if (brief && !soon) return null;
  return (
    <Chip
      label={`Reply due ${formatDaysAway(dueAt)}`}
      icon="time-outline"
      tone={soon ? 'warning' : 'muted'}
    />
  );
}

/** An application's status, and the reply that it is owed. It goes in a `ChipRow`. */
export function Standing({
  application,
  status,
  brief = false,
}: {
  application: Application;
  status: ApplicationStatus;
  /** Leaves out a reply's date until it is near. */
  brief?: boolean;
}): ReactElement {
  return (
    <>
      <StatusPill label={APPLICATION_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      {status === 'shortlisted' && application.steppedBackAt ? (
        <Chip label="Said no" icon="exit-outline" tone="warning" />
      ) : null}
      {UNDECIDED.includes(status) &&
        (application.repliedAt ? (
          <Chip label="Messaged" icon="chatbubble-outline" />
        ) : (
          <ReplyDue dueAt={application.replyDueAt} brief={brief} />
        ))}
    </>
  );
}
