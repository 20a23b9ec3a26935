import type { EmploymentType, VacancyInput } from '@rung/shared/vacancies';
import { addDays, startOfHour, subMinutes } from 'date-fns';
import { OrganizationService } from '../organizations/organizations.service';
import { found } from '../platform/http/refusals';
import { VacancyQueries } from '../vacancies/vacancies.queries';
import { VacancyService } from '../vacancies/vacancies.service';
import type { NewVacancy } from '../vacancies/vacancies.tables';
import { type Employer, readEmployers, readTrades, type Trade } from './sample-files';
import {
  cycle,
  daysAgo,
  type Planter,
  type SampleOrganization,
  type SampleVacancy,
  type SampleWorld,
} from './sample-world';

type Established = SampleOrganization & SampleVacancy['organization'];

const TYPES: EmploymentType[] = ['full', 'full', 'full', 'full', 'part', 'full', 'contract'];
const SAMPLE_MARK = 'Sample data: this is invented.';

function bullets(lines: string[]): string {
  return lines.map((line) => `• ${line}`).join('\n');
}

function payFor(
  { pay: [low, high, salaryPeriod] }: Trade,
  seed: number,
  junior: boolean,
): Partial<VacancyInput> {
  const step = { hour: 0.25, day: 5, week: 10, month: 50, year: 1000 }[salaryPeriod];
  const scaled = (amount: number): number =>
    Math.round((amount * (junior ? 0.7 : 1 + (seed % 5) / 25)) / step) * step;
  return { salaryMin: scaled(low), salaryMax: scaled(high), salaryPeriod };
}

/** `rank` counts the vacancies of this trade so far, and `seed` those of every trade. */
function writeAd(employer: Employer, trade: Trade, rank: number, seed: number): Omit<VacancyInput, 'orgId'> {
  const title = cycle(trade.titles, rank);
  const trainee = /Intern|Apprentice/.test(title);
  const minYears = trainee ? null : /Senior|Manager|Supervisor/.test(title) ? 5 : 1 + (seed % 3);
  const mustHave = [cycle(trade.skills, 0), cycle(trade.skills, 1 + (rank % 2))];
  const niceToHave = [cycle(trade.skills, 3), cycle(trade.skills, 4)];
  const duties = trade.duties.filter((_, place) => place !== 1 + (seed % 4));
  return {
    title,
    description: [
      `${employer.name}: ${employer.about}`,
      trade.pitch,
      `What you will do:\n${bullets(duties)}`,
      SAMPLE_MARK,
    ].join('\n\n'),
    requirements: bullets([
      minYears ? `${minYears}+ years in a similar role` : 'No experience needed: we will train you',
      `Confident with ${mustHave.join(' and ')}`,
      `${niceToHave.join(' or ')} would be a plus`,
    ]),
    fieldTags: [trade.name],
    location: employer.location,
    remote: trade.remote && seed % 2 === 1,
    type: title.includes('Intern') ? 'internship' : cycle(TYPES, seed),
    ...(seed % 11 !== 10 && { ...payFor(trade, seed, trainee), currency: employer.currency }),
    mustHave,
    niceToHave,
    minYears,
    closesAt: seed % 5 === 3 ? startOfHour(addDays(new Date(), 2 + (seed % 19))) : null,
  };
}

async function establish(world: SampleWorld, employer: Employer, index: number): Promise<Established> {
  const organizations = world.services.get(OrganizationService);
  const adminId = index === 0 ? world.employer.id : cycle(world.members.toReversed(), index).id;
  const { name, location, about } = employer;
  const organization = await organizations.create(adminId, {
    name,
    location,
    description: `${about}\n\n${SAMPLE_MARK}`,
  });
  await organizations.verify(organization.id);
  return { ...organization, verified: true, adminId };
}

export const plantEmployers: Planter = async (world) => {
  const trades = new Map(readTrades().map((trade) => [trade.name, trade]));
  const employers = readEmployers();
  const organizations = await daysAgo(110, () =>
    Promise.all(employers.map((employer, index) => establish(world, employer, index))),
  );
  world.organizations.push(...organizations);

  const ads: NewVacancy[] = [];
  for (const [index, employer] of employers.entries()) {
    for (const [place, tradeName] of employer.hires.entries()) {
      const seed = ads.length;
      const rank = ads.filter(({ fieldTags }) => fieldTags?.includes(tradeName)).length;
      const staysDraft = index === 0 && place === employer.hires.length - 1;
      const age = index === 0 ? 40 - place * 4.3 : 0.1 + ((seed * 13) % 450) / 10;
      const createdAt = subMinutes(new Date(), age * 24 * 60);
      ads.push({
        ...writeAd(employer, found(trades.get(tradeName), 'trade'), rank, seed),
        ...(!staysDraft && { status: 'open', publishedAt: createdAt }),
        orgId: cycle(organizations, index).id,
        createdAt,
      });
    }
  }
  // In one step, as an import adds them.
  const vacancies = await world.services.get(VacancyQueries).insert(ads);
  await world.services.get(VacancyService).changed.run(vacancies);
  for (const vacancy of vacancies) {
    const organization = found(
      organizations.find(({ id }) => id === vacancy.orgId),
      'organization',
    );
    world.vacancies.push({ ...vacancy, organization, adminId: organization.adminId });
  }
};
