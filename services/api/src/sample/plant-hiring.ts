import type { ScreeningAnswer } from '@rung/shared/applications';
import type { Question } from '@rung/shared/vacancies';
import { ReplyPromiseQueries } from '../hiring/reply-promise.queries';
import { TeamReviewService } from '../hiring/team-review.service';
import { TemplateService } from '../hiring/templates.service';
import { ViewCounter } from '../hiring/view-counter';
import { atTime } from '../platform/clock';
import { VacancyService } from '../vacancies/vacancies.service';
import { cycle, daysAgo, type Planter, type SampleVacancy, type SampleWorld } from './sample-world';

const STARTS = ['Straight away', 'Within a month', 'In two months or more'];
const QUESTIONS: Question[] = [
  { text: 'Can you work on site two days a week?', kind: 'yesNo', choices: [], required: true },
  { text: 'How many years have you done this kind of work?', kind: 'number', choices: [], required: true },
  { text: 'When could you start?', kind: 'choice', choices: STARTS, required: false },
];

const NOTES = [
  'Clear, specific application. Worth asking how they handled their last handover.',
  'Lighter on the must-haves than some, but has clearly grown in each role.',
  'Has worked at about our size before. I would like a second opinion.',
];

const TEMPLATE = {
  decision: 'shortlisted',
  label: 'Phone call',
  text: 'Dear {name},\n\nWe enjoyed reading your application for {job}. Could we call you for twenty minutes this week?',
} as const;

function employersVacancies(world: SampleWorld): SampleVacancy[] {
  return world.vacancies.filter(({ adminId, status }) => adminId === world.employer.id && status !== 'draft');
}

export function sampleAnswers({ questions }: SampleVacancy, turn: number): ScreeningAnswer[] {
  const values = [turn % 4 !== 1, 1 + ((turn * 3) % 8), cycle(STARTS, turn)];
  return questions.map(({ text }, place) => ({ question: text, value: cycle(values, place) }));
}

export const plantQuestions: Planter = async (world) => {
  for (const vacancy of employersVacancies(world).filter((_, place) => place % 3 !== 2)) {
    await world.services.get(VacancyService).update(vacancy.adminId, vacancy.id, { questions: QUESTIONS });
    vacancy.questions = QUESTIONS;
  }
};

export const plantHiring: Planter = async (world) => {
  const team = world.services.get(TeamReviewService);
  const vacancies = employersVacancies(world);
  const opened = world.applications.filter(
    ({ vacancyId, status }) =>
      vacancies.some(({ id }) => id === vacancyId) && status !== 'submitted' && status !== 'withdrawn',
  );
  for (const [turn, { id, status, updatedAt }] of opened.entries()) {
    await team.rate(
      world.employer.id,
      id,
      (status === 'rejected' ? 2 : status === 'viewed' ? 3 : 4) + (turn % 2),
    );
    if (turn % 3 === 0)
      await atTime(updatedAt, () => team.addNote(world.employer.id, id, cycle(NOTES, turn / 3)));
  }

  for (const orgId of new Set(vacancies.map((vacancy) => vacancy.orgId)))
    await world.services.get(TemplateService).save(world.employer.id, orgId, TEMPLATE);

  const views = world.services.get(ViewCounter);
  for (const [place, { id }] of vacancies.entries()) {
    for (const member of world.members.slice(place * 4)) views.count(member.id, id);
  }
  await daysAgo(1, () => views.write());
  await world.services.get(ReplyPromiseQueries).tallyDue();
};
