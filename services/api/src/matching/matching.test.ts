import { EventEmitter, once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from '../../test/rung-process';
import { useServer } from '../../test/test-server';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { ProfileHooks } from '../profiles/profile-hooks';
import { importVocabularyCommand } from './import-vocabulary.command';

const server = useServer();

const skill = (title: string) => ({ kind: 'skill', title });
const role = (title: string, more: object = {}) => ({ kind: 'experience', title, ...more });

async function memberWith(field: string, entries: object[] = [], onboarding: object = {}) {
  const member = await server.member({ fields: [field], ...onboarding });
  for (const entry of entries) await member.ok('POST', `/me/fields/${member.fieldId}/entries`, entry);
  return member;
}

async function matchOf(member: Awaited<ReturnType<typeof memberWith>>, vacancy: { id: string }) {
  return (await member.get(`/vacancies/${vacancy.id}`)).match;
}

describe('a match', () => {
  it('meets skills under other names, and names the entry that shows each', async () => {
    const employer = await server.employer();
    const vacancy = await employer.publish({
      title: 'Backend Developer',
      mustHave: ['PostgreSQL', 'Node.js', 'Data Analysis'],
      niceToHave: ['MySQL', 'Welding'],
    });
    const member = await memberWith(
      'Software Engineering',
      ['postgres', 'NodeJS', 'data analysis '].map(skill),
    );
    const { criteria } = await matchOf(member, vacancy);
    expect(criteria.slice(1)).toEqual([
      { kind: 'must', label: 'PostgreSQL', state: 'met', evidence: 'postgres' },
      { kind: 'must', label: 'Node.js', state: 'met', evidence: 'NodeJS' },
      { kind: 'must', label: 'Data Analysis', state: 'met', evidence: 'data analysis' },
      { kind: 'nice', label: 'MySQL', state: 'related', evidence: 'postgres' },
      { kind: 'nice', label: 'Welding', state: 'missing', evidence: null },
    ]);
  });

  it('says so when only a tag ties the role to the member', async () => {
    const [employer, nurse] = await Promise.all([server.employer(), memberWith('Nursing')]);
    const roleFor = async (title) =>
      (await matchOf(nurse, await employer.publish({ title, fieldTags: ['Nursing'] }))).criteria[0];
    expect(await roleFor('Fleet Manager')).toMatchObject({ evidence: 'Nursing', through: 'Nursing' });
    expect(await roleFor('Staff Nurse')).not.toHaveProperty('through');
  });

  it('does not find Go, R or Java in "go-to-market for our JavaScript tools"', async () => {
    const vacancy = await (
      await server.employer()
    ).publish({ title: 'Product Marketer', description: 'Lead go-to-market for our JavaScript tools' });
    const member = await memberWith('Marketing', ['Go', 'R', 'Java'].map(skill));
    const { criteria } = await matchOf(member, vacancy);
    expect(criteria.filter(({ evidence }) => ['Go', 'R', 'Java'].includes(evidence))).toEqual([]);
    const { reason } = (await member.all('/vacancies/suggested')).find(({ id }) => id === vacancy.id);
    expect(reason).toMatch(/your field Marketing$/);
  });

  it('counts overlapping roles once', async () => {
    const vacancy = await (await server.employer()).publish({ minYears: 6 });
    const member = await memberWith('Nursing', [
      role('RN', { startDate: '2019-01', endDate: '2022-12' }),
      role('RN', { startDate: '2021-01', endDate: '2023-12' }),
    ]);
    expect((await matchOf(member, vacancy)).criteria.slice(0, 2)).toMatchObject([
      { kind: 'role', state: 'met' },
      { kind: 'years', state: 'related', evidence: '5 years' },
    ]);
  });

  it('matches terms that the vocabulary lacks by their words', async () => {
    const vacancy = await (
      await server.employer()
    ).publish({ title: 'Zorblax Wrangler', mustHave: ['Quux Tuning'] });
    const member = await memberWith('zorblax wranglers', [skill('quux-tuning')]);
    expect(await matchOf(member, vacancy)).toMatchObject({
      level: 'strong',
      criteria: [{ state: 'met' }, { state: 'met' }],
    });
  });
});

describe('a strong fit', () => {
  it('needs every must-have and the years, and no licence is implied', async () => {
    const employer = await server.employer();
    const mustHave = ['AutoCAD', 'Stormwater Management', 'Hydrology', 'Surveying'];
    const vacancy = await employer.publish({
      title: 'Civil Engineer',
      mustHave,
      niceToHave: ['PE License'],
      minYears: 3,
    });
    const engineer = (skills: string[], endDate: string) =>
      memberWith('Civil Engineer', [
        role('Civil Engineer', { startDate: '2015-01', endDate }),
        ...skills.map(skill),
      ]);
    const [whole, tooNew, lacking] = [
      await engineer(mustHave, '2018-12'),
      await engineer(mustHave, '2017-06'),
      await engineer(mustHave.slice(1), '2024-12'),
    ];
    const found = (await employer.all(`/vacancies/${vacancy.id}/candidates`)).slice(0, 3);
    expect(found.map(({ userId, match }) => [userId, match.level])).toEqual([
      [whole.id, 'strong'],
      [tooNew.id, 'good'],
      [lacking.id, 'good'],
    ]);
    expect(found[0].match.criteria.at(-1)).toMatchObject({ label: 'PE License', state: 'missing' });
  });
});

describe('the ranking', () => {
  it('follows edits and deletions at once, before and after it is tidied', async () => {
    const employer = await server.employer();
    const vacancy = await employer.publish({ title: 'Quillmaker' });
    const found = async () =>
      (await employer.all(`/vacancies/${vacancy.id}/candidates`)).map(({ userId }) => userId);
    const [leaving, changing] = [await memberWith('Quillmaker'), await memberWith('Inkmixer')];
    expect(await found()).toEqual([leaving.id]);
    await changing.ok('PATCH', `/me/fields/${changing.fieldId}`, { name: 'Quillmaker' });
    expect(await found()).toEqual([leaving.id, changing.id]);
    await leaving.ok('DELETE', '/me', { password: leaving.credentials.password });
    expect(await found()).toEqual([changing.id]);
    await server.app.get(Scheduler).runAll();
    expect(await found()).toEqual([changing.id]);
    await changing.ok('PATCH', `/me/fields/${changing.fieldId}`, { name: 'Inkmixer' });
    expect(await found()).toEqual([]);
  });

  // The embedded database has one connection, so nothing there commits out of order.
  it.runIf(process.env.TEST_DATABASE_URL)('takes in a change that commits after a later one', async () => {
    const employer = await server.employer();
    const vacancy = await employer.publish({ title: 'Sealcarver' });
    const found = async () =>
      (await employer.all(`/vacancies/${vacancy.id}/candidates`)).map(({ userId }) => userId);
    const slow = await memberWith('Waxpourer');
    const [db, events] = [server.app.get(Database), new EventEmitter()];
    const edit = db.transaction(async () => {
      await db.rows(sql`update fields set name = 'Sealcarver' where user_id = ${slow.id}`);
      await server.app.get(ProfileHooks).changed.run({ userId: slow.id });
      events.emit('written');
      await once(events, 'commit');
    });
    await once(events, 'written');
    const quick = await memberWith('Sealcarver');
    expect(await found()).toEqual([quick.id]);
    events.emit('commit');
    await edit;
    expect(await found()).toEqual([slow.id, quick.id]);
  });
});

describe('fairness', () => {
  it('gives one score whatever the name, photo, school, age or gaps', async () => {
    const vacancy = await (
      await server.employer()
    ).publish({ mustHave: ['Triage', 'Wound Care'], minYears: 5 });
    const career = (school: string, first: string, second: string) => [
      role('Staff Nurse', { startDate: first, endDate: first }),
      role('Staff Nurse', { startDate: second, endDate: second }),
      { kind: 'qualification', title: 'BSN', organization: school, description: school, endDate: first },
      skill('Triage'),
    ];
    const one = await memberWith('Nursing', career('Harvard', '2022', '2023'), {
      displayName: 'Emily Walsh',
    });
    const other = await memberWith('Nursing', career('Wound Care College', '1985', '2010'), {
      displayName: 'Lakisha Okoye',
    });
    const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
      .png()
      .toBuffer();
    await other.ok('PATCH', '/me', { photoUrl: (await other.upload(picture, 'me.png')).url });
    const [first, second] = [await matchOf(one, vacancy), await matchOf(other, vacancy)];
    expect(first.score).toBeGreaterThan(0);
    expect({ ...second, fieldId: first.fieldId }).toEqual(first);
  });

  it('ranks use above listing, and a real fit above 200 skills, each member once', async () => {
    const employer = await server.employer();
    const mustHave = ['MIG Welding', 'TIG Welding', 'Blueprint Reading'];
    const vacancy = await employer.publish({ title: 'Welder', mustHave });
    const stuffed = await memberWith(
      'Welder',
      [...mustHave, ...Array.from({ length: 197 }, (_, at) => `Trick ${at}`)].map(skill),
    );
    const listed = await memberWith('Welder', mustHave.slice(0, 2).map(skill), {
      fields: ['Welder', 'Welding'],
    });
    const used = await memberWith('Welder', [
      { ...role('Hand'), description: 'Did MIG welding and TIG welding.' },
    ]);
    const found = await employer.all(`/vacancies/${vacancy.id}/candidates`);
    expect(found.slice(0, 3).map(({ userId }) => userId)).toEqual([used.id, listed.id, stuffed.id]);
    expect(found.filter(({ userId }) => userId === listed.id)).toHaveLength(1);
    expect(await matchOf(used, vacancy)).toMatchObject(found[0].match);
    const counts = await employer.ok('POST', '/vacancies/fit-counts', vacancy);
    expect(counts.strong).toBe(found.filter(({ match }) => match.level === 'strong').length);
    expect((await used.send('POST', '/vacancies/fit-counts', vacancy)).status).toBe(403);
  }, 120_000);
});

describe('proposals', () => {
  it('tells must from nice, and skips degrees, names of units and perks', async () => {
    const proposal = await (
      await server.employer()
    ).ok('POST', '/vacancies/proposals', {
      title: 'Data Analyst',
      description: 'Join the Bureau of Fire Prevention.\nBenefits\nFree yoga and life insurance.',
      requirements: [
        'A degree in statistics or accounting and three (3) years of experience within the last 10 years.',
        'Strong SQL and postgres.',
        'Nice to have',
        'Experience with Tableau',
      ].join('\n'),
    });
    expect(proposal).toMatchObject({ mustHave: ['SQL', 'PostgreSQL'], niceToHave: ['Tableau'], minYears: 3 });
  });
});

describe('suggested jobs', () => {
  const idsFor = async (member) => (await member.all('/vacancies/suggested')).map(({ id }) => id);

  it('follow tags through the vocabulary, refine by preferences, and leave out what was applied to', async () => {
    const employer = await server.employer();
    const publish = (more: object) =>
      employer.publish({ title: 'Team Member', fieldTags: ['Plumber'], ...more });
    const [leeds, york, applied] = [
      await publish({ location: 'Leeds' }),
      await publish({ location: 'York' }),
      await publish({}),
    ];
    const member = await memberWith('Plumbing');
    await member.apply(applied);
    expect((await idsFor(member)).slice(0, 2)).toEqual([york.id, leeds.id]);
    await member.ok('PATCH', '/me/preferences', { places: ['leeds'] });
    expect((await idsFor(member)).slice(0, 2)).toEqual([leeds.id, york.id]);
    await employer.ok('POST', `/vacancies/${york.id}/close`);
    expect((await idsFor(member)).filter((id) => id === applied.id || id === york.id)).toEqual([]);
    expect((await member.get(`/vacancies/${leeds.id}/similar`)).items[0].id).toBe(applied.id);
  });

  it('keep to one field when asked', async () => {
    const employer = await server.employer();
    const publish = (tag: string) => employer.publish({ title: 'Team Member', fieldTags: [tag] });
    const [falconry, thatching, juggling] = [
      await publish('Falconry'),
      await publish('Thatching'),
      await publish('Juggling'),
    ];
    const member = await memberWith('Falconry', [], { interests: ['Juggling'] });
    const { id } = await member.ok('POST', '/me/fields', { name: 'Thatching' });
    expect(await idsFor(member)).toEqual(expect.arrayContaining([falconry.id, thatching.id, juggling.id]));
    expect((await member.get(`/vacancies/suggested?fieldId=${id}`)).items).toMatchObject([
      { id: thatching.id },
    ]);
  });

  it('hold a minimum pay only against pay in its own currency', async () => {
    const employer = await server.employer();
    const publish = (currency: string) =>
      employer.publish({ title: 'Team Member', fieldTags: ['Beekeeping'], salaryMin: 50_000, currency });
    const [pounds, dollars] = [await publish('GBP'), await publish('USD')];
    const member = await memberWith('Beekeeping');
    await member.ok('PATCH', '/me/preferences', { minPay: 60_000, currency: 'USD' });
    expect((await idsFor(member)).slice(0, 2)).toEqual([pounds.id, dollars.id]);
  });

  it('give each field a turn near the top, and lower repeats of one ad', async () => {
    const employer = await server.employer();
    const publish = (title: string, location: string) => employer.publish({ title, location });
    const farming = await publish('Dairy Farmer', 'Hull');
    const other = await publish('Librarian', 'Bath');
    for (let copy = 0; copy < 5; copy++) await publish('Librarian', 'Leeds');
    const member = await memberWith('Librarian', [role('Librarian')], {
      fields: ['Librarian', 'Dairy Farming'],
    });
    expect((await idsFor(member)).slice(0, 3)).toEqual(expect.arrayContaining([farming.id, other.id]));
  });

  it('learn from "Not for me", which can be undone', async () => {
    const publish = async (title: string) =>
      (await server.employer()).publish({ title, fieldTags: ['Sailing'] });
    const [cook, porter, another] = [
      await publish('Pastry Chef'),
      await publish('Security Guard'),
      await publish('Security Guard'),
    ];
    const member = await memberWith('Sailing');
    await member.ok('PUT', `/vacancies/${another.id}/not-for-me`);
    expect((await idsFor(member)).slice(0, 2)).toEqual([cook.id, porter.id]);
    await member.ok('DELETE', `/vacancies/${another.id}/not-for-me`);
    expect((await idsFor(member)).slice(0, 3)).toEqual([another.id, porter.id, cook.id]);
  });
});

describe('the vocabulary', () => {
  it('completes an abbreviation to its main name', async () => {
    const member = await server.member();
    expect((await member.get('/vocabulary?kind=field&q=rn')).values[0]).toBe('Registered Nurse');
    expect((await member.get('/vocabulary?kind=skill&q=postg')).values[0]).toBe('PostgreSQL');
  });

  it('takes in a release by its headers, re-indexes, and gives its credit', async () => {
    const employer = await server.employer();
    const vacancy = await employer.publish({ title: 'Glimmerwright' });
    const member = await memberWith('Snarkcatcher');
    const candidates = async () =>
      (await employer.all(`/vacancies/${vacancy.id}/candidates`)).map(({ userId }) => userId);
    const cwd = scratchFolder();
    const run = () =>
      importVocabularyCommand.run({ name: '', args: ['.'], options: {}, cwd }, server.app, {
        print() {},
        progress() {},
      });
    await expect(run()).rejects.toThrow('no O*NET or ESCO files');
    expect(await candidates()).toEqual([]);

    writeFileSync(
      join(cwd, 'any name.txt'),
      '\uFEFFO*NET-SOC Code\tAlternate Title\r\n99-0001.00\tSnarkcatcher\r\n',
    );
    writeFileSync(
      join(cwd, 'other.txt'),
      'O*NET-SOC Code\tTitle\tDescription\n99-0001.00\tGlimmerwrights\tInvented.\n',
    );
    await member.ok('POST', `/me/fields/${member.fieldId}/entries`, { kind: 'skill', title: 'Boojum' });
    writeFileSync(
      join(cwd, 'skills.csv'),
      'conceptType,conceptUri,skillType,preferredLabel,altLabels\nKnowledgeSkillCompetence,urn:1,knowledge,Snarklore,Boojum\n',
    );
    await run();
    expect(await candidates()).toEqual([member.id]);
    expect(await employer.all(`/candidates?orgId=${employer.orgId}&q=Snarklore`)).toMatchObject([
      { userId: member.id },
    ]);
    expect((await member.get('/vocabulary/credits')).credits.join()).toContain('CC BY 4.0');
  });
});
