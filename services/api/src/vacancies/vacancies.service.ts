import { isDeepStrictEqual } from 'node:util';
import { eq, lte, type SQL } from 'drizzle-orm';
import { Injectable } from '@nestjs/common';
import {
  payInOrder,
  VACANCY_MOVES,
  type VacancyChanges,
  type VacancyInput,
  type VacancyMove,
} from '@rung/shared/vacancies';
import { z } from 'zod';
import { AddressConfirmation } from '../mail/address-confirmation';
import { OrganizationService } from '../organizations/organizations.service';
import { administeredOnlyBy } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { Hook } from '../platform/hook';
import { againstRule, checked, found, invalid, notFound } from '../platform/http/refusals';
import { Scheduler } from '../platform/scheduler';
import { ProfileHooks } from '../profiles/profile-hooks';
import {
  type OwnVacancies,
  type OwnVacanciesQuery,
  type VacancyBrief,
  VacancyQueries,
  type VacancyRecord,
} from './vacancies.queries';
import { type NewVacancy, vacancies, type VacancyRow } from './vacancies.tables';

const MOVE_REFUSALS: Record<VacancyMove, string> = {
  publish: 'Only a draft can be published.',
  close: 'Only an open vacancy can be closed.',
  reopen: 'Only a closed vacancy can be reopened.',
};

const mergedPay = z.any().check(payInOrder);

function isPast(time: Date | null | undefined): boolean {
  return !!time && time <= now();
}

function refusePastClosing(closesAt: Date | null | undefined): void {
  if (isPast(closesAt))
    throw invalid('closesAt', 'The closing time has passed. Choose a later one, or none.');
}

@Injectable()
export class VacancyService {
  /** Vacancies were created, edited or moved; these are their rows now. Indexes are kept from here. */
  readonly changed = new Hook<VacancyRow[]>();
  /** `adminId` is null when the vacancy closed by itself. */
  readonly moved = new Hook<{ vacancy: VacancyRow; move: VacancyMove; adminId: string | null }>();

  constructor(
    private readonly db: Database,
    private readonly queries: VacancyQueries,
    private readonly organizations: OrganizationService,
    scheduler: Scheduler,
    profiles: ProfileHooks,
    private readonly confirmation: AddressConfirmation,
  ) {
    profiles.leaving.listen(({ userId }) => this.closeWhere(administeredOnlyBy(userId, vacancies.orgId)));
    scheduler.every(5, 'Closing vacancies', () => this.closeDue());
  }

  async create(userId: string, input: VacancyInput): Promise<VacancyRecord> {
    const organization = await this.organizations.administered(userId, input.orgId);
    refusePastClosing(input.closesAt);
    const created = await this.queries.insert([input]);
    await this.changed.run(created);
    return { ...onlyRow(created), organization };
  }

  /** Adds checked rows of organizations that the importer administers, and counts those that were new. */
  async addImported(rows: NewVacancy[], publish: boolean): Promise<number> {
    const published = publish && { status: VACANCY_MOVES.publish.to, publishedAt: now() };
    const created = await this.queries.insert(rows.map((row) => ({ ...row, ...published })));
    if (created.length > 0) await this.changed.run(created);
    return created.length;
  }

  /** The vacancy, whoever asks. One whose closing time has just passed already reads as closed. */
  async get(id: string): Promise<VacancyRecord> {
    const vacancy = found(await this.queries.byId(id), 'vacancy');
    return vacancy.status === 'open' && isPast(vacancy.closesAt) ? { ...vacancy, status: 'closed' } : vacancy;
  }

  /** The vacancy, unless it is a draft of an organization that the member does not administer. */
  async visibleTo(userId: string, id: string): Promise<VacancyRecord> {
    const vacancy = await this.get(id);
    if (vacancy.status !== 'draft') return vacancy;
    const { adminIds } = await this.organizations.get(vacancy.orgId);
    if (!adminIds.includes(userId)) throw notFound('vacancy');
    return vacancy;
  }

  /** The vacancy, for an admin of its organization; anyone else is refused. */
  async administered(userId: string, id: string): Promise<VacancyRecord> {
    const vacancy = await this.visibleTo(userId, id);
    await this.organizations.administered(userId, vacancy.orgId);
    return vacancy;
  }

  administeredBy(userId: string, query: OwnVacanciesQuery): Promise<OwnVacancies> {
    return this.queries.administeredBy(userId, query);
  }

  /** Adds its vacancy to each row, in one query. */
  async attachTo<Row extends { vacancyId: string }>(
    rows: Row[],
  ): Promise<(Row & { vacancy: VacancyBrief })[]> {
    const briefs = await this.queries.briefs(rows.map((row) => row.vacancyId));
    const byId = new Map(briefs.map((brief) => [brief.id, brief]));
    return rows.flatMap((row) => {
      const vacancy = byId.get(row.vacancyId);
      return vacancy ? [{ ...row, vacancy }] : [];
    });
  }

  async update(userId: string, id: string, changes: VacancyChanges): Promise<VacancyRecord> {
    await this.closeDue();
    const before = await this.administered(userId, id);
    checked(mergedPay, { ...before, ...changes });
    if (changes.closesAt?.getTime() !== before.closesAt?.getTime()) refusePastClosing(changes.closesAt);
    const vacancy = await this.queries.update(id, before.status, changes);
    if (!vacancy) throw againstRule('vacancy_moved', 'This vacancy has just changed status. Save again.');
    if (vacancy.questionsLocked && !isDeepStrictEqual(vacancy.questions, before.questions)) {
      throw againstRule(
        'questions_locked',
        'The questions cannot change once someone has applied.',
        'questions',
      );
    }
    await this.changed.run([vacancy]);
    return { ...vacancy, organization: before.organization };
  }

  async move(adminId: string, id: string, move: VacancyMove): Promise<VacancyRecord> {
    await this.closeDue();
    const { organization, closesAt } = await this.administered(adminId, id);
    const { from, to } = VACANCY_MOVES[move];
    if (to === 'open') await this.confirmation.refuseIfUnconfirmed(adminId);
    const vacancy = await this.queries.update(id, from, {
      status: to,
      ...(move === 'publish' && { publishedAt: now() }),
      ...(move === 'reopen' && { closesAt: null }),
    });
    if (!vacancy) throw againstRule('invalid_move', MOVE_REFUSALS[move]);
    if (move === 'publish') refusePastClosing(closesAt);
    await this.changed.run([vacancy]);
    await this.moved.run({ vacancy, move, adminId });
    return { ...vacancy, organization };
  }

  async remove(userId: string, id: string): Promise<void> {
    await this.administered(userId, id);
    if (!(await this.queries.removeDraft(id))) {
      throw againstRule('not_a_draft', 'Only a draft can be deleted. Close this vacancy instead.');
    }
  }

  async admitApplicant({ id, questions }: VacancyRow): Promise<void> {
    const admitted = await this.queries.admitApplicant(id);
    if (!admitted) throw againstRule('vacancy_closed', 'Closed. This job no longer takes applications.');
    if (!isDeepStrictEqual(admitted.questions, questions)) {
      throw againstRule('questions_changed', 'The questions have just changed. Read them and apply again.');
    }
  }

  releaseApplicant(id: string): Promise<void> {
    return this.queries.releaseApplicant(id);
  }

  /** Closes one vacancy, or all of an organization's, without an admin's say. */
  closeUnattended(which: { id: string } | { orgId: string }): Promise<void> {
    return this.closeWhere('id' in which ? eq(vacancies.id, which.id) : eq(vacancies.orgId, which.orgId));
  }

  private closeDue(): Promise<void> {
    return this.closeWhere(lte(vacancies.closesAt, now()));
  }

  private closeWhere(condition: SQL): Promise<void> {
    return this.db.transaction(async () => {
      const closed = await this.queries.closeWhere(condition);
      if (closed.length > 0) await this.changed.run(closed);
      for (const vacancy of closed) await this.moved.run({ vacancy, move: 'close', adminId: null });
    });
  }
}
