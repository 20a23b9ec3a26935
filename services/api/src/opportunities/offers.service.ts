import { Injectable } from '@nestjs/common';
import type { Side } from '@rung/shared/applications';
import type { Page, PageQuery } from '@rung/shared/core';
import type { OfferAnswer, OfferInput } from '@rung/shared/opportunities';
import { ApplicationService } from '../applications/applications.service';
import type { ApplicationRow } from '../applications/applications.tables';
import { now } from '../platform/clock';
import { againstRule, found, invalid } from '../platform/http/refusals';
import { refuseUnlessOpen, termsOf } from './offer-terms';
import { type HeldOfferRow, OfferQueries } from './offers.queries';
import type { OfferRow } from './opportunities.tables';
import { OwnArrangementService } from './own-arrangements.service';
import { ShortlistService } from './shortlist.service';

function refusePastDeadline({ deadline }: OfferInput): void {
  if (deadline && deadline <= now()) throw invalid('deadline', 'This time has passed. Choose a later one.');
}

/** Offers that an employer makes to a shortlisted applicant. */
@Injectable()
export class OfferService {
  constructor(
    private readonly queries: OfferQueries,
    private readonly shortlist: ShortlistService,
    private readonly applications: ApplicationService,
    private readonly own: OwnArrangementService,
  ) {}

  heldBy(userId: string, query: PageQuery): Promise<Page<HeldOfferRow>> {
    return this.queries.heldBy(userId, query);
  }

  /** A better offer may follow a declined one, which puts the applicant back in the running. */
  async make(adminId: string, applicationId: string, input: OfferInput): Promise<OfferRow> {
    const application = await this.shortlist.held(adminId, applicationId, 'admin');
    refusePastDeadline(input);
    if (application.steppedBackAt) {
      if ((await this.queries.ofApplication(applicationId)).at(-1)?.status !== 'declined')
        throw againstRule('stepped_back', 'This applicant is no longer interested.');
      await this.applications.setSteppedBack(applicationId, null);
    }
    const offer = await this.queries.insert({
      ...(await this.shortlist.linkTo(application)),
      ...termsOf(input),
    });
    if (!offer) throw againstRule('offer_stands', 'This applicant already has an offer.');
    await this.shortlist.tell(
      'applicant',
      application,
      'offer.made',
      (name, title) => `${name} made you an offer for ${title}.`,
    );
    return offer;
  }

  async revise(adminId: string, id: string, input: OfferInput): Promise<OfferRow> {
    const { application, offer } = await this.held(adminId, id, 'admin');
    refusePastDeadline(input);
    await this.shortlist.tell(
      'applicant',
      application,
      'offer.revised',
      (name, title) => `${name} revised their offer for ${title}.`,
    );
    return this.queries.update(id, { ...termsOf(input), revision: offer.revision + 1 });
  }

  async retract(adminId: string, id: string): Promise<OfferRow> {
    const { application } = await this.held(adminId, id, 'admin');
    await this.shortlist.tell(
      'applicant',
      application,
      'offer.retracted',
      (name, title) => `${name} took back their offer for ${title}.`,
    );
    return this.queries.update(id, { status: 'retracted', closedAt: now() });
  }

  async answer(userId: string, id: string, { answer, revision }: OfferAnswer): Promise<OfferRow> {
    if (!(await this.queries.byId(id))?.applicationId) return this.own.answerOffer(userId, id, answer);
    const { application, offer } = await this.held(userId, id, 'applicant');
    if (revision !== undefined && revision !== offer.revision)
      throw againstRule('offer_revised', 'This offer has just been revised. Read the new terms first.');
    if (answer === 'accepted' && offer.deadline && offer.deadline < now())
      throw againstRule('offer_expired', 'The deadline has passed. Ask the employer to extend it.');
    if (answer === 'declined') await this.shortlist.recordNo(application);
    const prompt =
      answer === 'accepted' ? 'Mark them as hired.' : 'Make another, or close their application.';
    await this.shortlist.tell(
      'admin',
      application,
      `offer.${answer}`,
      (name, title) => `${name} ${answer} your offer for ${title}. ${prompt}`,
    );
    return this.queries.update(id, { status: answer, closedAt: now() });
  }

  private async held(
    userId: string,
    id: string,
    side: Side,
  ): Promise<{ application: ApplicationRow; offer: OfferRow }> {
    const applicationId = found((await this.queries.byId(id))?.applicationId, 'offer');
    const application = await this.shortlist.held(userId, applicationId, side);
    // Read again, since the other side may have changed it while this waited for the lock.
    const offer = found(await this.queries.byId(id), 'offer');
    refuseUnlessOpen(offer);
    return { application, offer };
  }
}
