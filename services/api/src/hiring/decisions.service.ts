import { Injectable } from '@nestjs/common';
import { canDecide, stepsToDecide } from '@rung/shared/applications';
import { type DecisionsInput, type DecisionsReport, fillTemplate, UNDECIDED } from '@rung/shared/hiring';
import { ApplicationService } from '../applications/applications.service';
import { ChatService } from '../chat/chat.service';
import { Refusal } from '../platform/http/refusals';
import { VacancyService } from '../vacancies/vacancies.service';
import { ApplicantQueries } from './applicants.queries';

@Injectable()
export class DecisionService {
  constructor(
    private readonly queries: ApplicantQueries,
    private readonly applications: ApplicationService,
    private readonly vacancies: VacancyService,
    private readonly chat: ChatService,
  ) {}

  /** Moves every application that can move, and reports on the rest. */
  async decide(adminId: string, vacancyId: string, input: DecisionsInput): Promise<DecisionsReport> {
    const vacancy = await this.vacancies.administered(adminId, vacancyId);
    const held = await this.queries.hold({ adminId, vacancy }, input.applicationIds);
    const missing = [...new Set(input.applicationIds)].filter((id) => !held.some((row) => row.id === id));
    const report: DecisionsReport = {
      moved: [],
      skipped: missing.map((id) => ({ id, name: null, status: null, reason: 'Could not be found' })),
      unmessaged: [],
    };

    for (const application of held) {
      const { id, status, userId } = application;
      const name = application.applicant.displayName;
      if (!canDecide(status, input.status) || (input.undecidedOnly && !UNDECIDED.includes(status))) {
        const reason = status === 'withdrawn' ? 'Withdrew their application' : `Already ${status}`;
        report.skipped.push({ id, name, status, reason });
        continue;
      }
      await this.applications.move(application, stepsToDecide(status, input.status), adminId);
      report.moved.push(id);
      if (!input.message) continue;
      const text = fillTemplate(input.message, {
        name,
        job: vacancy.title,
        organization: vacancy.organization.name,
      });
      if (!(await this.message(adminId, userId, text))) {
        report.unmessaged.push({ id, name, reason: 'Was told the decision, but cannot be messaged' });
      }
    }
    return report;
  }

  /** Quietly, because the decision has its own notification. A block stops the message, not the decision. */
  private async message(adminId: string, userId: string, text: string): Promise<boolean> {
    try {
      await this.chat.sendTo(adminId, userId, text, { quietly: true });
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }
}
