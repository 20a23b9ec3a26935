import type { INestApplicationContext } from '@nestjs/common';
import {
  type Audience,
  AUDIENCES,
  type EntryInput,
  entryInput,
  type MemberChanges,
  memberChanges,
} from '@rung/shared/profiles';
import { z } from 'zod';
import { PasswordService } from '../accounts/passwords.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import type { MemberWithFields } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { entries, fields, members } from '../profiles/profiles.tables';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts';
import {
  type Employer,
  readEmployers,
  readNamePool,
  readSampleFile,
  readTrades,
  type Trade,
} from './sample-files';
import { cycle, daysAgo, type SampleWorld } from './sample-world';

const OTHER_MEMBERS = 77;

interface Person {
  email: string;
  displayName: string;
  headline: string;
  audience: Audience;
  details: MemberChanges;
  fields: Record<string, EntryInput[]>;
}

const oneTapProfiles = z.record(
  z.enum(AUDIENCES),
  z.object({ details: memberChanges, fields: z.record(z.string(), z.array(entryInput)) }),
);

function careerIn(trade: Trade, seed: number, workplaces: Employer[], college: string): EntryInput[] {
  const moved = now().getFullYear() - 1 - (seed % 4);
  const began = moved - 1 - (seed % 7);
  const skills = trade.skills.filter((_, place) => (place + seed) % 4 !== 3);
  const job = (step: number): EntryInput => ({
    kind: 'experience',
    title: cycle(trade.titles, seed + step),
    organization: cycle(workplaces, seed + step).name,
  });
  return [
    {
      ...job(0),
      startDate: `${moved}-04`,
      description: `Most days involve ${skills.slice(0, 2).join(' and ')}.`,
    },
    { ...job(1), startDate: `${began}-09`, endDate: `${moved}-03` },
    ...skills.map((title): EntryInput => ({ kind: 'skill', title })),
    { kind: 'qualification', title: trade.qualification, organization: college, endDate: `${began}` },
    ...(trade.certificate ? [{ kind: 'certificate' as const, title: trade.certificate }] : []),
  ];
}

function inventPeople(): Person[] {
  const { given, family, colleges } = readNamePool();
  const employers = readEmployers();
  const trades = readTrades();
  // The sample accounts' own trades come round twice, so that their screens are the fullest.
  const rota = [...trades, ...trades.slice(0, 4)];
  return Array.from({ length: OTHER_MEMBERS }, (_, index) => {
    const trade = cycle(rota, index);
    const seed = index + Math.floor(index / rota.length);
    const workplaces = employers.slice(1).filter(({ hires }) => hires.includes(trade.name));
    const workplace = cycle(workplaces, seed);
    return {
      email: `member${index + 1}@sample.example`,
      displayName: `${cycle(given, index)} ${cycle(family, index * 5)}`,
      headline: `${cycle(trade.titles, seed)} at ${workplace.name}`,
      audience: index % 3 === 0 ? 'professional' : 'seeker',
      details: { location: index % 4 === 0 ? 'Portland, OR' : workplace.location },
      fields: { [trade.name]: careerIn(trade, seed, workplaces, cycle(colleges, index)) },
    };
  });
}

/** Written whole and indexed once, where onboarding and then adding entries would index it at every step. */
async function enrol(services: INestApplicationContext, person: Person): Promise<MemberWithFields> {
  const { email, details, fields: entriesByField, ...basics } = person;
  const { orm } = services.get(Database);
  const member = onlyRow(
    await orm
      .insert(members)
      .values({ email, ...basics, ...details, onboardedAt: now() })
      .returning(),
  );
  const userId = member.id;
  const own = await orm
    .insert(fields)
    .values(Object.keys(entriesByField).map((name, order) => ({ userId, name, order })))
    .returning();
  await orm
    .insert(entries)
    .values(
      own.flatMap(({ id: fieldId, name }) =>
        (entriesByField[name] ?? []).map((entry, order) => ({ ...entry, userId, fieldId, order })),
      ),
    );
  await services.get(ProfileHooks).changed.run({ userId });
  return { ...member, onboarded: true, fields: own };
}

export async function plantMembers(
  services: INestApplicationContext,
): Promise<Pick<SampleWorld, Audience | 'members'>> {
  const passwords = services.get(PasswordService);
  const hash = await passwords.hash(SAMPLE_PASSWORD);
  const profiles = readSampleFile('one-tap-profiles', oneTapProfiles);
  const oneTap = (audience: Audience): Promise<MemberWithFields> =>
    daysAgo(200, async () => {
      const member = await enrol(services, { ...SAMPLE_ACCOUNTS[audience], ...profiles[audience], audience });
      await passwords.store(member.id, hash);
      return member;
    });

  // Side by side, so that one is being indexed while the database stores another.
  const others = await Promise.all(
    inventPeople().map((person, index) => daysAgo(190 - index, () => enrol(services, person))),
  );
  return {
    seeker: await oneTap('seeker'),
    professional: await oneTap('professional'),
    employer: await oneTap('employer'),
    members: others,
  };
}
