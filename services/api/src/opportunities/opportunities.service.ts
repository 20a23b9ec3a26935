import { Injectable } from '@nestjs/common';
import type { Page } from '@rung/shared/core';
import {
  MAX_RECORDS_EACH,
  OPPORTUNITY_STATUSES,
  type OpportunityChanges,
  type OpportunityCounts,
  type OpportunityFilter,
  type OpportunityQuery,
  outsideFacts,
} from '@rung/shared/opportunities';
import { payInOrder } from '@rung/shared/vacancies';
import { addDays } from 'date-fns';
import { z } from 'zod';
import { now } from '../platform/clock';
import { againstRule, checked, found, invalid } from '../platform/http/refusals';
import { type Act, lastAct } from './last-act';
import { NextUpQueries, type Step } from './next-up.queries';
import { type ListedOpportunity, OpportunityQueries, type WholeOpportunity } from './opportunities.queries';
import type { OpportunityRow } from './opportunities.tables';
import { type History, type Plans, type RecordKind, RecordQueries } from './records.queries';

export type OpportunityCard = ListedOpportunity & { next: Step | null };
export type OpportunityInFull = WholeOpportunity &
  History &
  Plans & { next: Step | null; silentSince: Step['at']; undoable: Act['kind'] | null };

const mergedPay = z.any().check(payInOrder);

/** A day's grace, because today in Auckland is still tomorrow in UTC. */
export function isFutureDay(date: Date): boolean {
  return date > addDays(now(), 1);
}

export function refuseFutureApplying(appliedAt: Date | undefined): void {
  if (appliedAt && isFutureDay(appliedAt)) throw invalid('appliedAt', 'This date has not come yet.');
}

export function refuseUnlessOutside({ vacancyId }: OpportunityRow): void {
  if (vacancyId)
    throw againstRule('not_outside', 'This job is on Rung, so its details and status follow the employer.');
}

@Injectable()
export class OpportunityService {
  constructor(
    private readonly queries: OpportunityQueries,
    private readonly records: RecordQueries,
    private readonly nextUp: NextUpQueries,
  ) {}

  async list(userId: string, query: OpportunityQuery): Promise<Page<OpportunityCard>> {
    const page = await this.queries.page(userId, query);
    const steps = await this.nextUp.ofOpportunities(page.items.map(({ id }) => id));
    const items = page.items.map((item) => ({
      ...item,
      next: steps.find(({ opportunityId }) => opportunityId === item.id) ?? null,
    }));
    return { ...page, items };
  }

  async counts(userId: string, filter: OpportunityFilter): Promise<OpportunityCounts> {
    const sizes = await this.queries.groupSizes(userId, filter);
    const entries = OPPORTUNITY_STATUSES.map((status) => [
      status,
      sizes.find(({ group }) => group === status)?.size ?? 0,
    ]);
    return {
      ...(await this.queries.totals(userId)),
      groups: Object.fromEntries(entries) as OpportunityCounts['groups'],
    };
  }

  async inFull(userId: string, id: string): Promise<OpportunityInFull> {
    const opportunity = found(await this.queries.whole(userId, id), 'opportunity');
    const [history, plans, steps] = await Promise.all([
      this.records.history(id),
      this.records.plans(id),
      this.nextUp.ofOpportunities([id]),
    ]);
    return {
      ...opportunity,
      ...history,
      ...plans,
      next: steps[0] ?? null,
      silentSince: steps.find(({ kind }) => kind === 'follow_up')?.at ?? null,
      undoable: opportunity.vacancyId ? null : (lastAct(history)?.kind ?? null),
    };
  }

  async idOfApplication(userId: string, applicationId: string): Promise<string> {
    return found(await this.queries.idOfApplication(userId, applicationId), 'application');
  }

  /** The member's own opportunity, locked until the transaction ends; anyone else is refused. */
  async held(userId: string, id: string): Promise<OpportunityRow> {
    return found(await this.queries.hold(userId, id), 'opportunity');
  }

  async update(userId: string, id: string, changes: OpportunityChanges): Promise<void> {
    const before = await this.held(userId, id);
    if (Object.keys(changes).some((name) => name in outsideFacts.shape)) refuseUnlessOutside(before);
    if (changes.appliedAt && before.status === 'saved')
      throw invalid('appliedAt', 'Move this job to Submitted first.');
    refuseFutureApplying(changes.appliedAt);
    checked(mergedPay, { ...before, ...changes });
    // A vacancy that is brought back from the archive is saved again, or nothing would hold it in the list.
    const restored = changes.archived === false && before.vacancyId && before.status === 'saved';
    await this.queries.update(id, { ...changes, ...(restored && { saved: true }) });
  }

  async followedUp(userId: string, id: string): Promise<void> {
    await this.held(userId, id);
    await this.queries.update(id, { followedUpAt: now() });
  }

  /** Called after adding one, so that replacing a record is never refused. */
  async refuseTooMany(kind: RecordKind, id: string): Promise<void> {
    if ((await this.records.countOf(kind, id)) > MAX_RECORDS_EACH)
      throw againstRule('too_many', `One job can hold ${MAX_RECORDS_EACH} ${kind}s.`);
  }
}
