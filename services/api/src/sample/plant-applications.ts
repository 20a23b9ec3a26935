import type { ApplicationStatus } from '@rung/shared/applications';
import { differenceInHours } from 'date-fns';
import { ApplicationService } from '../applications/applications.service';
import { SubmissionService } from '../applications/submission.service';
import type { MemberWithFields } from '../profiles/members.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { sampleAnswers } from './plant-hiring';
import { sampleCv } from './sample-cv';
import { cycle, daysAgo, type Planter, type SampleVacancy, type SampleWorld } from './sample-world';

type Story = ApplicationStatus[];

const SHORTLISTED: Story = ['viewed', 'shortlisted'];
const REJECTED: Story = ['viewed', 'rejected'];
const SEEKER_STORIES: Story[] = [
  SHORTLISTED,
  [],
  ['viewed'],
  REJECTED,
  SHORTLISTED,
  ['withdrawn'],
  [],
  [...SHORTLISTED, 'hired'],
  SHORTLISTED,
  ['viewed'],
];
const OTHER_STORIES: Story[] = [
  [],
  ['viewed'],
  SHORTLISTED,
  [],
  REJECTED,
  [],
  [...SHORTLISTED, 'rejected'],
  ['withdrawn'],
  [],
  [...SHORTLISTED, 'hired'],
  REJECTED,
];

const NOTES = [
  (title: string): string =>
    `I have done most of what this ${title} role asks for, and I would like to do it somewhere that plans ahead. I can start in four weeks.`,
  (_: string, employer: string): string =>
    `A former colleague speaks well of ${employer}, and your ad is the first I have read that says what the days are like. I would be glad to talk.`,
  (): null => null,
];

function fieldFor(member: MemberWithFields, vacancy: SampleVacancy): string | undefined {
  return member.fields.find(({ name }) => vacancy.fieldTags.includes(name))?.id;
}

/** Applies some time after the vacancy was published, then plays the story out over the days since. */
async function play(
  world: SampleWorld,
  member: MemberWithFields,
  vacancy: SampleVacancy,
  story: Story,
  cvUrl?: string,
): Promise<void> {
  const applications = world.services.get(ApplicationService);
  const turn = world.applications.length;
  const age =
    (differenceInHours(new Date(), vacancy.createdAt) / 24) *
    (story.length > 0 ? 0.9 - (turn % 5) / 10 : 0.1 + (turn % 5) / 12);
  let application: SampleWorld['applications'][number] = await daysAgo(age, () =>
    world.services.get(SubmissionService).submit(member.id, {
      vacancyId: vacancy.id,
      fieldId: fieldFor(member, vacancy) ?? '',
      coverNote: cycle(NOTES, turn)(vacancy.title, vacancy.organization.name),
      cvUrl,
      answers: sampleAnswers(vacancy, turn),
    }),
  );
  for (const [index, status] of story.entries()) {
    const actorId = status === 'withdrawn' ? member.id : vacancy.adminId;
    application = await daysAgo(age * (0.85 - index * 0.2), () =>
      applications.move(application, [status], actorId),
    );
  }
  world.applications.push(application);
}

export const plantApplications: Planter = async (world) => {
  const open = world.vacancies.filter(({ status }) => status === 'open');
  const employers = open.filter(({ adminId }) => adminId === world.employer.id);

  const seekerCv = await sampleCv(world, world.seeker);
  const suited = open.filter(
    (vacancy, index) => fieldFor(world.seeker, vacancy) && (index % 2 === 1 || index === 0),
  );
  for (const [index, story] of SEEKER_STORIES.entries()) {
    await play(world, world.seeker, cycle(suited, index), story, seekerCv);
  }

  // A third of each trade does not apply, which leaves the employer people to discover.
  for (const [index, member] of world.members.entries()) {
    const chosen = employers.filter(
      (vacancy, place) => fieldFor(member, vacancy) && (index + place + Math.floor(index / 18)) % 3 !== 2,
    );
    const cvUrl = chosen.length > 0 && index % 3 === 0 ? await sampleCv(world, member) : undefined;
    for (const vacancy of chosen)
      await play(world, member, vacancy, cycle(OTHER_STORIES, world.applications.length), cvUrl);
  }

  const filled = cycle(employers, 4);
  const closed = await daysAgo(0.5, () =>
    world.services.get(VacancyService).move(filled.adminId, filled.id, 'close'),
  );
  filled.status = closed.status;
};
