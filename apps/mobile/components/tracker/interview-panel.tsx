import { interviewRoutes, type Interview, type InterviewStatus } from '@rung/shared/opportunities';
import { isPast } from 'date-fns/isPast';
import type { ReactElement, ReactNode } from 'react';
import { Button, type Tone } from '@/components/kit';
import { routeUrl } from '@/lib/api';
import { openLink, saveFile } from '@/lib/files';
import { formatDayAndTime } from '@/lib/time';
import { deviceTimeZone } from '@/lib/tracker';
import { ArrangementPanel, ButtonRow } from './arrangement-panel';

const STATES: Record<InterviewStatus, { label: string; tone: Tone }> = {
  proposed: { label: 'Time to be picked', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'success' },
  declined: { label: 'Did not suit', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export function isAhead({ status, startsAt }: Interview): boolean {
  return status === 'scheduled' && startsAt !== null && !isPast(startsAt);
}

interface InterviewPanelProps {
  interview: Interview;
  /** Beside Add to calendar. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function InterviewPanel({ interview, actions, children }: InterviewPanelProps): ReactElement {
  const { id, status, startsAt, minutes, place, note } = interview;
  const ahead = isAhead(interview);
  const callLink = place?.match(/https?:\/\/\S+/)?.[0];
  const zoneCity = deviceTimeZone().replace(/.*\//, '').replaceAll('_', ' ');
  return (
    <ArrangementPanel
      headline={startsAt ? formatDayAndTime(startsAt) : 'Interview'}
      state={status === 'scheduled' && !ahead ? { label: 'Held', tone: 'muted' } : STATES[status]}
      facts={[`${minutes} minutes · ${zoneCity} time`, place]}
      note={note}
    >
      {children}
      {(ahead || Boolean(actions)) && (
        <ButtonRow>
          {ahead && (
            <Button
              label="Add to calendar"
              icon="calendar-outline"
              variant="tinted"
              size="small"
              onPress={() => saveFile(routeUrl(interviewRoutes.calendar, { params: { id } }))}
            />
          )}
          {status === 'scheduled' && callLink ? (
            <Button
              label="Open the link"
              icon="videocam-outline"
              variant="tinted"
              size="small"
              onPress={() => openLink(callLink)}
            />
          ) : null}
          {actions}
        </ButtonRow>
      )}
    </ArrangementPanel>
  );
}
