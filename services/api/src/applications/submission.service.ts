import { Injectable } from '@nestjs/common';
import { adSnapshot, type ApplicationInput, checkAnswers, snapshotOf } from '@rung/shared/applications';
import { addHours } from 'date-fns';
import { MediaService } from '../media/media.service';
import { now } from '../platform/clock';
import { againstRule, invalid, Refusal } from '../platform/http/refusals';
import { EntryService } from '../profiles/entries.service';
import { MemberService } from '../profiles/members.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { ApplicationHooks } from './application-hooks';
import { ApplicationQueries } from './applications.queries';
import type { FullApplication } from './applications.service';
import { searchTextOf } from './search-text';

const REMINDER_HOURS_AHEAD = 48;

function replyPromise(replyDays: number): { createdAt: Date; replyDueAt: Date; remindAt: Date } {
  const createdAt = now();
  const hours = replyDays * 24;
  const remindAt = addHours(createdAt, Math.max(hours - REMINDER_HOURS_AHEAD, hours / 2));
  return { createdAt, replyDueAt: addHours(createdAt, hours), remindAt };
}

@Injectable()
export class SubmissionService {
  constructor(
    private readonly queries: ApplicationQueries,
    private readonly hooks: ApplicationHooks,
    private readonly members: MemberService,
    private readonly entries: EntryService,
    private readonly vacancies: VacancyService,
    private readonly media: MediaService,
  ) {
    media.allowReading((url, userId) => queries.wasFileSentTo(url, userId));
  }

  async submit(userId: string, input: ApplicationInput): Promise<FullApplication> {
    const vacancy = await this.vacancies.visibleTo(userId, input.vacancyId);
    const applicant = await this.members.withFields(userId);
    const field = applicant.fields.find(({ id }) => id === input.fieldId);
    if (!field) throw invalid('fieldId', 'Choose one of your professional fields.');
    const cv = input.cvUrl
      ? await this.media.owned({ url: input.cvUrl, ownerId: userId, field: 'cvUrl', types: ['document'] })
      : undefined;

    const { answers, problems } = checkAnswers(vacancy.questions, input.answers ?? []);
    const application = await this.queries.insert({
      ...input,
      ...replyPromise(vacancy.replyDays),
      answers,
      userId,
      orgId: vacancy.orgId,
      fieldName: field.name,
      cvName: cv?.name,
    });
    if (!application) throw againstRule('already_applied', 'Already applied');

    const entries = await this.entries.ofField(field.id);
    const snapshots = { snapshot: snapshotOf(applicant, field.name, entries), ad: adSnapshot.parse(vacancy) };
    const fileUrls = [cv?.url, ...entries.map((entry) => entry.fileUrl)].flatMap((url) => url ?? []);
    const searchText = searchTextOf(applicant.displayName, snapshots.snapshot, application.coverNote);
    await this.queries.keepWhatWasSent(application.id, { ...snapshots, searchText }, fileUrls);
    const history = await this.queries.recordSteps(application.id, ['submitted'], userId);
    // Late, because it locks the vacancy's row against other applicants until the commit.
    await this.vacancies.admitApplicant(vacancy);
    // Last, so that nobody corrects their answers only to learn that they cannot apply.
    if (Object.keys(problems).length > 0) {
      const message = "Your answers to the employer's questions need another look.";
      throw new Refusal(400, { code: 'invalid', message, fields: problems });
    }

    const counted = { ...vacancy, applicantCount: vacancy.applicantCount + 1 };
    await this.hooks.submitted.run({
      application,
      vacancy: counted,
      snapshot: snapshots.snapshot,
      applicantName: applicant.displayName,
    });
    return { ...application, ...snapshots, vacancy: counted, applicant, history };
  }
}
