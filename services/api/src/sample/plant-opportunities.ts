import type { OpportunityStatus, OutsideJobInput } from '@rung/shared/opportunities';
import { addDays, format, set } from 'date-fns';
import type { ApplicationRow } from '../applications/applications.tables';
import { InterviewService } from '../opportunities/interviews.service';
import { OfferService } from '../opportunities/offers.service';
import { OutsideJobService } from '../opportunities/outside-jobs.service';
import { OwnArrangementService } from '../opportunities/own-arrangements.service';
import { PlannerService } from '../opportunities/planner.service';
import { TrackingService } from '../opportunities/tracking.service';
import { newId } from '../platform/database/columns';
import { cycle, daysAgo, type Planter, type SampleWorld } from './sample-world';

const inDays = (days: number, hours: number): Date =>
  set(addDays(new Date(), days), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
const startDate = (): string => format(inDays(35, 9), 'yyyy-MM-dd');

const OUTSIDE_JOBS: [
  title: string,
  organization: string,
  source: string,
  age: number,
  status: OpportunityStatus,
][] = [
  ['Reporting Analyst', 'Tidewater Mutual', 'Job board', 66, 'rejected'],
  ['Clinical Informatics Nurse', 'Saddleback Clinics', 'Referral', 52, 'rejected'],
  ['Junior Data Scientist', 'Quillon Labs', 'Job board', 45, 'submitted'],
  ['Nurse Educator', 'Fernhollow College', 'Careers page', 38, 'withdrawn'],
  ['BI Developer', 'Copperline Freight', 'Job board', 31, 'rejected'],
  ['Population Health Analyst', 'Three Rivers County', 'Careers page', 11, 'viewed'],
  ['Utilization Review Nurse', 'Brightmoor Insurance', 'Job board', 9, 'submitted'],
  ['Research Data Coordinator', 'Ashgrove Institute', 'Referral', 1, 'submitted'],
  ['Healthcare Analytics Consultant', 'Merrow & Vale', 'Job board', 2, 'saved'],
];

async function plantOutsideJobs({ services, seeker }: SampleWorld): Promise<void> {
  const jobs = services.get(OutsideJobService);
  const own = services.get(OwnArrangementService);
  const add = (age: number, job: OutsideJobInput): Promise<string> =>
    daysAgo(age, () => jobs.create(seeker.id, { location: 'Portland, OR', ...job }));

  for (const [title, organization, source, age, status] of OUTSIDE_JOBS) {
    const fieldName = title.includes('Nurse') ? 'Nursing' : 'Data Analysis';
    const id = await add(age, {
      title,
      organization,
      source,
      fieldName,
      status: status === 'saved' ? status : 'submitted',
    });
    if (status === 'rejected' && age > 40)
      await daysAgo(age * 0.8, () =>
        own.addInterview(seeker.id, id, { startsAt: inDays(-Math.round(age * 0.7), 10), minutes: 45 }),
      );
    await daysAgo(age * 0.6, () => jobs.move(seeker.id, id, status));
  }

  const id = await add(27, {
    title: 'Quality Improvement Analyst',
    organization: 'Willowmere Hospice',
    status: 'submitted',
    source: 'Referral',
    fieldName: 'Data Analysis',
    url: 'https://willowmere.example/jobs/418',
    tags: ['Hybrid', 'Top pick'],
    starred: true,
    notes: 'Team of four, two days a week on site. They liked the falls report.\nAsk about the study budget.',
  });
  await daysAgo(15, () =>
    own.addInterview(seeker.id, id, { startsAt: inDays(-9, 10), minutes: 45, place: 'Video call' }),
  );
  await daysAgo(2, () =>
    own.addOffer(seeker.id, id, {
      amount: 41.5,
      currency: 'USD',
      period: 'hour',
      startDate: startDate(),
      deadline: inDays(5, 17),
    }),
  );
  const planner = services.get(PlannerService);
  await planner.putTask(seeker.id, id, newId(), {
    title: 'Ask about the study budget',
    dueAt: inDays(1, 11),
    done: false,
  });
  await planner.putContact(seeker.id, id, newId(), {
    name: 'Noor Haddad',
    role: 'Head of Quality',
    email: 'noor@willowmere.example',
  });
}

/** Takes shortlisted applications, in turn, to an agreed interview, an offer, and times still to pick. */
async function plantShortlist(
  { services, vacancies }: SampleWorld,
  applications: ApplicationRow[],
): Promise<void> {
  const interviews = services.get(InterviewService);
  for (const [turn, { id, userId, vacancyId }] of applications.entries()) {
    const adminId = vacancies.find((vacancy) => vacancy.id === vacancyId)?.adminId ?? '';
    const story = cycle(['agreed', 'offered', 'proposed'], turn);
    if (story === 'offered') {
      const terms = {
        amount: 84_000,
        currency: 'USD',
        period: 'year',
        startDate: startDate(),
        deadline: inDays(6, 17),
      } as const;
      await services
        .get(OfferService)
        .make(adminId, id, { ...terms, note: '25 days of leave, and a yearly training budget.' });
      continue;
    }
    const first = inDays(2 + turn, 14);
    const slots = [first, inDays(3 + turn, 10), inDays(3 + turn, 15)];
    const interview = await interviews.propose(adminId, id, {
      slots,
      minutes: 45,
      place: 'Main office, second floor',
      note: 'You will meet two of the team. There is nothing to prepare.',
    });
    if (story === 'agreed') await interviews.pick(userId, interview.id, first);
  }
}

export const plantOpportunities: Planter = async (world) => {
  const { seeker, applications, vacancies, organizations } = world;
  await plantOutsideJobs(world);

  const shortlisted = applications.filter(({ status }) => status === 'shortlisted');
  await plantShortlist(
    world,
    shortlisted.filter(({ userId }) => userId === seeker.id),
  );
  await plantShortlist(
    world,
    shortlisted
      .filter(({ userId, orgId }) => userId !== seeker.id && orgId === organizations[0]?.id)
      .slice(0, 4),
  );

  const applied = new Set(
    applications.filter(({ userId }) => userId === seeker.id).map(({ vacancyId }) => vacancyId),
  );
  const suited = vacancies.filter(
    ({ id, status, fieldTags }) =>
      status === 'open' && !applied.has(id) && seeker.fields.some(({ name }) => fieldTags.includes(name)),
  );
  for (const { id } of suited.slice(-3)) await world.services.get(TrackingService).save(seeker.id, id);
};
