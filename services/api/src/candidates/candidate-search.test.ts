import { addDays } from 'date-fns';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Member } from '../../test/client';
import { addEntries, candidateIn, idsOf, rareWord, searchPath, trustedEmployer } from '../../test/discovery';
import { useServer } from '../../test/test-server';
import { Database } from '../platform/database/database';
import { fields, members } from '../profiles/profiles.tables';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { candidateEntryOf } from './candidate-indexer';
import { candidateEntries } from './candidates.tables';

const server = useServer();
let admin: Member;
beforeAll(async () => void (admin = await trustedEmployer(server)));

const find = async (query: Record<string, string>) => idsOf(await admin.all(searchPath(admin, query)));

describe('words', () => {
  const people: Record<string, string> = {};
  beforeAll(async () => {
    const profiles = {
      icu: [
        { title: 'Intensive Care Nurse' },
        'Triage',
        { kind: 'certificate', title: 'Advanced Life Support' },
      ],
      student: [
        { title: 'Student Nurse', organization: 'Harrowgate' },
        'Care planning',
        'Intensive tutoring',
      ],
      midwife: [{ title: 'Midwife' }, 'Triage'],
      cpp: ['C++', 'Java'],
      sharp: ['C#', 'JavaScript'],
    };
    for (const [name, entries] of Object.entries(profiles))
      people[(await candidateIn(server, 'Syntax', ...entries)).id] = name;
  });

  test.each([
    ['intensive care', ['icu', 'student']],
    ['"intensive care"', ['icu']],
    ['“intensive care”', ['icu']],
    ['"care intensive"', []],
    ['nurse OR midwife', ['icu', 'midwife', 'student']],
    ['(nurse OR midwife) triage', ['icu', 'midwife']],
    ['nurses -student', ['icu']],
    ['triage NOT "life support"', ['midwife']],
    ['-triage -nurse', ['cpp', 'sharp']],
    ['midw', ['midwife']],
    ['c++', ['cpp']],
    ['C#', ['sharp']],
    ['Java', ['cpp']],
    ['Harrowgate', []],
    ['Quill', []],
    ...['"', '(', '%', '_', '-', 'OR', "'", '\\', 'x & b', '!:*'].map((q): [string, string[]] => [q, []]),
  ])('%s finds %j', async (q, expected) => {
    expect((await find({ q, field: 'Syntax' })).map((id) => people[id]).sort()).toEqual(expected);
  });

  test('each row says which entry holds what was asked for', async () => {
    const [row] = (await admin.get(searchPath(admin, { q: '"life support" nurse OR doctor' }))).items;
    expect(row.match.criteria).toMatchObject([
      { label: 'life support', state: 'met', evidence: 'Advanced Life Support' },
      { label: 'nurse or doctor', state: 'met', evidence: 'Intensive Care Nurse' },
    ]);
  });
});

describe('other names for a job title', () => {
  const titles: Record<string, string> = {};
  beforeAll(async () => {
    const held = ['RN', 'Registered Nurse, Ward 4', 'Student Nurse', 'Software Developer'];
    for (const title of [...held, 'Senior Software Engineer', 'Python Developer', 'Golang Developer'])
      titles[(await candidateIn(server, 'Titles', { title })).id] = title;
  });

  test.each([
    ['RN', ['RN', 'Registered Nurse, Ward 4']],
    ['registered nurse', ['Registered Nurse, Ward 4', 'RN']],
    ['software developer', ['Software Developer', 'Senior Software Engineer']],
    ['senior software developer', ['Senior Software Engineer']],
    ['software engineer', ['Senior Software Engineer', 'Software Developer']],
    ['"software engineer"', ['Senior Software Engineer']],
    ['python developer', ['Python Developer']],
  ])('%s finds %j, with the title as typed first', async (q, expected) => {
    const rows = await admin.all(searchPath(admin, { q, field: 'Titles' }));
    expect(rows.map(({ userId }) => titles[userId])).toEqual(expected);
    for (const { userId, match } of rows) expect(match.criteria.at(-1).evidence).toBe(titles[userId]);
  });
});

test('a member is listed once, under the best field, and an old job title outranks newer mentions', async () => {
  const word = rareWord();
  const both = await server.member({ fields: ['Baking', 'Brewing', 'Boating'] });
  const [baking, brewing, boating] = (await both.get('/me')).fields;
  await addEntries(both, [word], baking.id);
  for (const { id } of [brewing, boating]) await addEntries(both, [{ title: `${word} lead` }], id);
  const mentions = [await candidateIn(server, 'Baking', word), await candidateIn(server, 'Baking', word)];

  const rows = await admin.all(searchPath(admin, { q: word, limit: '1' }));
  expect(idsOf(rows)).toEqual([both.id, ...mentions.map(({ id }) => id).reverse()]);
  expect(rows[0].fieldId).toBe(brewing.id);
});

test('every count is what its filter then finds', async () => {
  const q = rareWord();
  const job = (startDate: string, endDate: string) => ({ title: q, startDate, endDate });
  const ada = await candidateIn(
    server,
    'Pottery',
    job('2019-01', '2022-12'),
    job('2021-01', '2023-12'),
    'Glazing',
  );
  const ben = await candidateIn(server, 'pottery', job('2020-01', '2021-06'), 'glazing', 'Kilns');
  await candidateIn(server, 'Weaving', q);
  await ada.ok('PATCH', '/me', { location: 'Zürich, Switzerland' });
  await ben.ok('PATCH', '/me/preferences', { openToWork: true });

  const counts = await admin.get(searchPath(admin, { q }, '/candidates/counts'));
  expect(counts).toMatchObject({ total: 3, complete: true, openToWork: 1 });
  expect(counts.fields).toEqual([
    { value: 'Pottery', count: 2 },
    { value: 'Weaving', count: 1 },
  ]);
  for (const filter of ['field', 'skill', 'location'])
    for (const { value, count } of counts[`${filter}s`])
      expect(await find({ q, [filter]: value })).toHaveLength(count);
  for (const { minYears, count } of counts.years) expect(await find({ q, minYears })).toHaveLength(count);

  expect(await find({ q, location: 'zurich' })).toEqual([ada.id]);
  expect(await find({ q, minYears: '5' })).toEqual([ada.id]);
  expect(await find({ q, minYears: '6' })).toEqual([]);
  expect(idsOf(await admin.all(`${searchPath(admin, { q })}&skill=Glazing&skill=Kilns`))).toEqual([ben.id]);
});

test('an ongoing role keeps adding years without an edit', async () => {
  const q = rareWord();
  const ada = await candidateIn(server, 'Pottery', {
    title: q,
    startDate: new Date().toISOString().slice(0, 7),
  });
  expect(await find({ q, minYears: '0.1' })).toEqual([]);
  await server.travelTo(addDays(new Date(), 20));
  expect(await find({ q, minYears: '0.1' })).toEqual([ada.id]);
});

test('bad input is refused beside its field', async () => {
  for (const query of [{ cursor: 'e30' }, { minYears: 'many' }, { q: 'a'.repeat(5000) }] as object[]) {
    const { status, body } = await admin.send('GET', searchPath(admin, { ...query }));
    expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(query)]);
  }
});

test('a search with more matches than are sorted or counted still pages through each member once', async () => {
  const q = rareWord();
  const { orm } = server.app.get(Database);
  const { skills } = server.app.get(VocabularyService).current;
  const crowd = await orm
    .insert(members)
    .values(Array.from({ length: 520 }, (_, n) => ({ email: `${q}${n}@example.com` })))
    .returning();
  const own = crowd.flatMap(({ id }) =>
    [0, 1].map((order) => ({ userId: id, name: `${q} ${order}`, order })),
  );
  const editedAt = new Date();
  const rows = await orm.insert(fields).values(own).returning();
  await orm
    .insert(candidateEntries)
    .values(rows.map((field) => ({ ...candidateEntryOf(field, [], null, skills), editedAt })));

  expect(await find({ q, limit: '100' })).toEqual(
    crowd
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
  expect((await admin.get(searchPath(admin, { q }, '/candidates/counts'))).complete).toBe(false);
});
