import { Injectable } from '@nestjs/common';
import { type InterviewInput, isLive, type OfferAnswer, type OfferInput } from '@rung/shared/opportunities';
import { min } from 'date-fns';
import { now } from '../platform/clock';
import { againstRule, found } from '../platform/http/refusals';
import { InterviewQueries } from './interviews.queries';
import { refuseUnlessOpen, termsOf } from './offer-terms';
import { OfferQueries } from './offers.queries';
import { OpportunityService } from './opportunities.service';
import type { InterviewRow, OfferRow, OpportunityRow } from './opportunities.tables';
import { OutsideJobService } from './outside-jobs.service';
import { RecordQueries } from './records.queries';
import { reminderFor } from './reminder-times';

function timingOf({
  place = null,
  note = null,
  ...input
}: InterviewInput): Pick<InterviewRow, keyof InterviewInput | 'remindAt'> {
  return { ...input, place, note, remindAt: reminderFor('interview', input.startsAt) };
}

/**
 * Interviews and offers that a member writes down. They move an outside job; on an application here, whose
 * status is the employer's to set, they are only private records.
 */
@Injectable()
export class OwnArrangementService {
  constructor(
    private readonly interviews: InterviewQueries,
    private readonly offers: OfferQueries,
    private readonly records: RecordQueries,
    private readonly opportunities: OpportunityService,
    private readonly outsideJobs: OutsideJobService,
  ) {}

  async addInterview(userId: string, opportunityId: string, input: InterviewInput): Promise<InterviewRow> {
    const job = await this.pursued(userId, opportunityId);
    const interview = await this.interviews.insert({
      opportunityId,
      status: 'scheduled',
      ...timingOf(input),
    });
    await this.opportunities.refuseTooMany('interview', opportunityId);
    // Filling in the past of a job that has ended must not reopen it.
    const isHistory = job.status !== 'saved' && !isLive(job.status) && input.startsAt < now();
    if (!job.vacancyId && !isHistory)
      await this.outsideJobs.moveHeld(
        job,
        'shortlisted',
        { interviewId: interview.id },
        min([input.startsAt, now()]),
      );
    return interview;
  }

  async editInterview(userId: string, id: string, input: InterviewInput): Promise<InterviewRow> {
    await this.holderOf(userId, 'interview', id);
    return this.interviews.update(id, timingOf(input));
  }

  async addOffer(userId: string, opportunityId: string, input: OfferInput): Promise<OfferRow> {
    const job = await this.pursued(userId, opportunityId);
    const offer = found(await this.offers.insert({ opportunityId, ...termsOf(input) }), 'offer');
    await this.opportunities.refuseTooMany('offer', opportunityId);
    if (!job.vacancyId) await this.outsideJobs.moveHeld(job, 'shortlisted', { offerId: offer.id });
    return offer;
  }

  async editOffer(userId: string, id: string, input: OfferInput): Promise<OfferRow> {
    await this.holderOf(userId, 'offer', id);
    return this.offers.update(id, termsOf(input));
  }

  async answerOffer(userId: string, id: string, answer: OfferAnswer['answer']): Promise<OfferRow> {
    const job = await this.holderOf(userId, 'offer', id);
    refuseUnlessOpen(found(await this.offers.byId(id), 'offer'));
    if (!job.vacancyId)
      await this.outsideJobs.moveHeld(job, answer === 'accepted' ? 'hired' : 'withdrawn', { offerId: id });
    return this.offers.update(id, { status: answer, closedAt: now() });
  }

  async remove(userId: string, kind: 'interview' | 'offer', id: string): Promise<void> {
    const job = await this.holderOf(userId, kind, id);
    await this.records.remove(kind, job.id, id);
    if (!job.vacancyId) await this.outsideJobs.retrace(job);
  }

  private async pursued(userId: string, opportunityId: string): Promise<OpportunityRow> {
    const job = await this.opportunities.held(userId, opportunityId);
    if (job.vacancyId && !job.applicationId) throw againstRule('not_applied', 'Apply for this job first.');
    return job;
  }

  private async holderOf(userId: string, kind: 'interview' | 'offer', id: string): Promise<OpportunityRow> {
    const record = found(await (kind === 'interview' ? this.interviews : this.offers).byId(id), kind);
    const job = await this.opportunities.held(userId, record.opportunityId);
    if (record.applicationId)
      throw againstRule('not_own_record', `Only the employer can change this ${kind}.`);
    return job;
  }
}
