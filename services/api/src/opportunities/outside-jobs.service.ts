import { Injectable } from '@nestjs/common';
import { counted } from '@rung/shared/core';
import { MAX_OPPORTUNITIES, type OpportunityStatus, type OutsideJobInput } from '@rung/shared/opportunities';
import { now } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { againstRule } from '../platform/http/refusals';
import { lastAct } from './last-act';
import { OfferQueries } from './offers.queries';
import { OpportunityQueries } from './opportunities.queries';
import { OpportunityService, refuseFutureApplying, refuseUnlessOutside } from './opportunities.service';
import type { NewOpportunity, OpportunityRow } from './opportunities.tables';
import { RecordQueries } from './records.queries';

export type NewOutsideJob = Omit<NewOpportunity, 'userId'> & { status: OpportunityStatus };
type Cause = { interviewId: string } | { offerId: string };

// PostgreSQL takes 65,535 parameters in a statement.
const ROWS_PER_INSERT = 500;

/** Jobs found elsewhere, whose status is the member's to set. */
@Injectable()
export class OutsideJobService {
  constructor(
    private readonly queries: OpportunityQueries,
    private readonly records: RecordQueries,
    private readonly offers: OfferQueries,
    private readonly opportunities: OpportunityService,
  ) {}

  async create(userId: string, input: OutsideJobInput): Promise<string> {
    refuseFutureApplying(input.appliedAt);
    const id = newId();
    await this.addAll(userId, [
      { ...input, id, appliedAt: input.status === 'saved' ? null : (input.appliedAt ?? now()) },
    ]);
    return id;
  }

  async addAll(userId: string, jobs: NewOutsideJob[]): Promise<void> {
    if ((await this.queries.countOf(userId)) + jobs.length > MAX_OPPORTUNITIES)
      throw againstRule(
        'too_many',
        `You can track ${counted(MAX_OPPORTUNITIES, 'job')}. Delete some old ones first.`,
      );
    for (let start = 0; start < jobs.length; start += ROWS_PER_INSERT) {
      const rows = jobs
        .slice(start, start + ROWS_PER_INSERT)
        .map((job) => ({ ...job, id: job.id ?? newId(), userId }));
      await this.queries.insert(rows);
      await this.records.addMoves(
        rows
          .filter(({ status }) => status !== 'saved')
          .map(({ id, status, movedAt }) => ({ opportunityId: id, status, createdAt: movedAt })),
      );
    }
  }

  async remove(userId: string, id: string): Promise<void> {
    refuseUnlessOutside(await this.opportunities.held(userId, id));
    await this.queries.remove(id);
  }

  async move(userId: string, id: string, status: OpportunityStatus): Promise<void> {
    const job = await this.opportunities.held(userId, id);
    refuseUnlessOutside(job);
    await this.moveHeld(job, status);
  }

  /** Leaving Saved counts as applying, at `appliedBy` unless the job already has a date. */
  async moveHeld(
    job: OpportunityRow,
    status: OpportunityStatus,
    cause?: Cause,
    appliedBy = now(),
  ): Promise<void> {
    if (job.status === status) return;
    await this.records.addMoves([{ opportunityId: job.id, status, undoable: true, ...cause }]);
    const appliedAt = job.appliedAt ?? (job.status === 'saved' ? appliedBy : null);
    await this.queries.update(job.id, { status, appliedAt, movedAt: now() });
  }

  async undo(userId: string, id: string): Promise<void> {
    const job = await this.opportunities.held(userId, id);
    refuseUnlessOutside(job);
    const history = await this.records.history(id);
    const act = lastAct(history);
    if (!act) throw againstRule('nothing_to_undo', 'There is nothing to undo.');
    const answeredOfferId = history.moves.find((move) => move.id === act.id)?.offerId;
    if (answeredOfferId) await this.offers.update(answeredOfferId, { status: 'open', closedAt: null });
    await this.records.remove(act.kind, id, act.id);
    await this.retrace(job);
  }

  /** Once a move, an interview or an offer is gone, puts the job where the rest of its history leads. */
  async retrace(job: OpportunityRow): Promise<void> {
    const {
      moves,
      interviews: [interview],
      offers: [offer],
    } = await this.records.history(job.id);
    const last = moves.at(-1);
    const status = last?.status ?? 'saved';
    await this.queries.update(job.id, {
      status,
      movedAt: last?.createdAt ?? job.createdAt,
      appliedAt: last ? job.appliedAt : null,
    });
    const cause = interview ? { interviewId: interview.id } : offer && { offerId: offer.id };
    const lostItsShortlisting =
      job.status === 'shortlisted' && !moves.some((move) => move.status === 'shortlisted');
    if (cause && lostItsShortlisting) await this.moveHeld({ ...job, status }, 'shortlisted', cause);
  }
}
