import { Injectable } from '@nestjs/common';
import { REMINDER_LEAD_MINUTES } from '@rung/shared/opportunities';
import { createEvent } from 'ics';
import { ApplicationService } from '../applications/applications.service';
import { againstRule, found } from '../platform/http/refusals';
import { InterviewQueries } from './interviews.queries';
import { OpportunityQueries } from './opportunities.queries';
import type { InterviewRow } from './opportunities.tables';

@Injectable()
export class InterviewCalendar {
  constructor(
    private readonly interviews: InterviewQueries,
    private readonly opportunities: OpportunityQueries,
    private readonly applications: ApplicationService,
  ) {}

  /** An interview as an iCalendar event, in UTC so that each calendar shows its owner's time. */
  async eventFor(userId: string, id: string): Promise<string> {
    const interview = found(await this.interviews.byId(id), 'interview');
    const title = await this.titleFor(userId, interview);
    const { startsAt, minutes, place, note, status, revision } = interview;
    if (!startsAt) throw againstRule('no_time', 'No time has been picked for this interview yet.');
    const { value, error } = createEvent({
      uid: `${id}@rung`,
      productId: 'Rung',
      sequence: revision,
      title,
      start: startsAt.getTime(),
      startInputType: 'utc',
      duration: { minutes },
      location: place ?? undefined,
      description: note ?? undefined,
      status: status === 'scheduled' ? 'CONFIRMED' : 'CANCELLED',
      alarms: [
        {
          action: 'display',
          description: 'Interview',
          trigger: { minutes: REMINDER_LEAD_MINUTES.interview, before: true },
        },
      ],
    });
    if (!value) throw new Error('The calendar event could not be written.', { cause: error });
    return value;
  }

  /** Also refuses whoever is on neither side. */
  private async titleFor(userId: string, { opportunityId, applicationId }: InterviewRow): Promise<string> {
    const own = await this.opportunities.whole(userId, opportunityId);
    if (own) return `Interview: ${own.title} at ${own.organization}`;
    const application = await this.applications.seenBy(userId, found(applicationId, 'interview'));
    const { applicant, vacancy } = await this.applications.inFull(application);
    return `Interview: ${applicant.displayName} for ${vacancy.title}`;
  }
}
