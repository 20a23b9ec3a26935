import { Injectable } from '@nestjs/common';
import type { Side } from '@rung/shared/applications';
import type { InterviewStatus, ProposalInput } from '@rung/shared/opportunities';
import type { ApplicationRow } from '../applications/applications.tables';
import { now } from '../platform/clock';
import { againstRule, found, invalid } from '../platform/http/refusals';
import { InterviewQueries } from './interviews.queries';
import type { InterviewRow } from './opportunities.tables';
import { reminderFor } from './reminder-times';
import { ShortlistService } from './shortlist.service';

type Proposal = Pick<
  InterviewRow,
  'status' | 'slots' | 'startsAt' | 'remindAt' | 'minutes' | 'place' | 'note'
>;

const ALREADY: Record<InterviewStatus, string> = {
  proposed: 'No time has been picked for this interview yet.',
  scheduled: 'A time has already been picked for this interview.',
  declined: 'These times were declined.',
  cancelled: 'This interview was cancelled.',
};

function asProposal({ slots, minutes, place = null, note = null }: ProposalInput): Proposal {
  if (slots.some((slot) => slot <= now())) throw invalid('slots', 'One of these times has passed.');
  const distinct = [...new Set(slots.map((slot) => slot.toISOString()))].sort();
  return { status: 'proposed', slots: distinct, startsAt: null, remindAt: null, minutes, place, note };
}

/** Interviews that an employer arranges with a shortlisted applicant. */
@Injectable()
export class InterviewService {
  constructor(
    private readonly queries: InterviewQueries,
    private readonly shortlist: ShortlistService,
  ) {}

  async propose(adminId: string, applicationId: string, input: ProposalInput): Promise<InterviewRow> {
    const application = await this.shortlist.held(adminId, applicationId, 'admin');
    refuseIfSteppedBack(application);
    const interview = await this.queries.insert({
      ...(await this.shortlist.linkTo(application)),
      ...asProposal(input),
    });
    await this.shortlist.tell(
      'applicant',
      application,
      'interview.proposed',
      (name, title) => `${name} would like to interview you for ${title}. Pick a time.`,
    );
    return interview;
  }

  async reschedule(adminId: string, id: string, input: ProposalInput): Promise<InterviewRow> {
    const { application } = await this.held(adminId, id, 'admin', ['proposed', 'scheduled', 'declined']);
    refuseIfSteppedBack(application);
    await this.shortlist.tell(
      'applicant',
      application,
      'interview.moved',
      (name, title) => `${name} proposed new times for your interview for ${title}. Pick one.`,
    );
    return this.queries.update(id, asProposal(input));
  }

  async cancel(adminId: string, id: string): Promise<InterviewRow> {
    const { application } = await this.held(adminId, id, 'admin', ['proposed', 'scheduled', 'declined']);
    await this.shortlist.tell(
      'applicant',
      application,
      'interview.cancelled',
      (name, title) => `${name} cancelled your interview for ${title}.`,
    );
    return this.queries.update(id, { status: 'cancelled' });
  }

  async pick(userId: string, id: string, startsAt: Date): Promise<InterviewRow> {
    const { application, interview } = await this.held(userId, id, 'applicant', ['proposed']);
    if (!interview.slots.includes(startsAt.toISOString()) || startsAt <= now())
      throw againstRule('time_not_offered', 'This time is no longer on offer. Pick another.');
    await this.shortlist.tell(
      'admin',
      application,
      'interview.scheduled',
      (name, title) => `${name} picked a time for their interview for ${title}.`,
    );
    return this.queries.update(id, {
      status: 'scheduled',
      startsAt,
      remindAt: reminderFor('interview', startsAt),
    });
  }

  async decline(userId: string, id: string): Promise<InterviewRow> {
    const { application, interview } = await this.held(userId, id, 'applicant', ['proposed', 'scheduled']);
    if (interview.startsAt && interview.startsAt <= now())
      throw againstRule('invalid_move', 'This interview has already begun.');
    await this.shortlist.tell(
      'admin',
      application,
      'interview.declined',
      (name, title) => `${name} cannot make the interview for ${title}. Propose other times.`,
    );
    return this.queries.update(id, { status: 'declined' });
  }

  private async held(
    userId: string,
    id: string,
    side: Side,
    expected: InterviewStatus[],
  ): Promise<{ application: ApplicationRow; interview: InterviewRow }> {
    const applicationId = found((await this.queries.byId(id))?.applicationId, 'interview');
    const application = await this.shortlist.held(userId, applicationId, side);
    // Read again, since the other side may have changed it while this waited for the lock.
    const interview = found(await this.queries.byId(id), 'interview');
    if (!expected.includes(interview.status)) throw againstRule('invalid_move', ALREADY[interview.status]);
    return { application, interview };
  }
}

function refuseIfSteppedBack({ steppedBackAt }: ApplicationRow): void {
  if (steppedBackAt) throw againstRule('stepped_back', 'This applicant is no longer interested.');
}
