import type { EmploymentType, VacancyInput } from '@rung/shared/vacancies';
import { addDays, startOfHour } from 'date-fns';
import { OrganizationService } from '../organizations/organizations.service';
import { found } from '../platform/http/refusals';
import { VacancyService } from '../vacancies/vacancies.service';
import { type Employer, readEmployers, readTrades, type Trade } from './sample-files';
import { cycle, daysAgo, type Planter, type SampleOrganization, type SampleWorld } from './sample-world';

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

async function establish(world: SampleWorld, employer: Employer, index: number): Promise<SampleOrganization> {
  const organizations = world.services.get(OrganizationService);
  const adminId = index === 0 ? world.employer.id : cycle(world.members.toReversed(), index).id;
  const { name, location, about } = employer;
  const { id } = await organizations.create(adminId, {
    name,
    location,
    description: `${about}\n\n${SAMPLE_MARK}`,
  });
  await organizations.verify(id);
  return { id, name, adminId };
}

export const plantEmployers: Planter = async (world) => {
  const vacancies = world.services.get(VacancyService);
  const trades = new Map(readTrades().map((trade) => [trade.name, trade]));

  for (const [index, employer] of readEmployers().entries()) {
    const organization = await daysAgo(110, () => establish(world, employer, index));
    const { id: orgId, adminId } = organization;
    world.organizations.push(organization);

    for (const [place, tradeName] of employer.hires.entries()) {
      const seed = world.vacancies.length;
      const rank = world.vacancies.filter(({ fieldTags }) => fieldTags.includes(tradeName)).length;
      const ad = writeAd(employer, found(trades.get(tradeName), 'trade'), rank, seed);
      const staysDraft = index === 0 && place === employer.hires.length - 1;
      const age = index === 0 ? 40 - place * 4.3 : 0.1 + ((seed * 13) % 450) / 10;
      const vacancy = await daysAgo(age, async () => {
        const draft = await vacancies.create(adminId, { ...ad, orgId });
        return staysDraft ? draft : vacancies.move(adminId, draft.id, 'publish');
      });
      world.vacancies.push({ ...vacancy, adminId });
    }
  }
};
