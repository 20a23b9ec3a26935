import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { form, type Member } from '../../test/client';
import { launch, rung, scratchFolder } from '../../test/rung-process';
import { copyEmptyData, useServer } from '../../test/test-server';
import { workbook } from '../../test/workbook';
import { restoreLayout } from './ad-layout';
import { tagReader } from './tag-reader';

const server = useServer();

const POSTINGS = `Job ID,Agency,Business Title,Job Category,Full-Time/Part-Time indicator,Salary Range From,Salary Range To,Salary Frequency,Job Description,Minimum Qual Requirements,Preferred Skills,Post Until
1,Harbour Office,Clerk,"Policy, Research & Analysis",,0,52000,Annual,Duties: • File • Answer,A diploma,Typing,2099-07-01
2,Harbour Office,Clerk,Health,P,18.75,18.75,Hourly,Evenings,,ERROR: #NAME?,
3,Parks Office,Gardener,,F,0,0,Annual,Prune,,,01-MAY-2019
4,Parks Office,,,F,1,2,Annual,No title,,,
5,Parks Office,Ranger,,F,lots,2,Annual,Walk,,,
`;

const send = (admin: Member, file: string | Uint8Array, query = '') =>
  admin.send('POST', `/vacancies/import?orgId=${admin.orgId}&${query}`, form(file, 'jobs'));

async function stored(admin: Member) {
  const summaries = (await admin.all('/vacancies/mine')).toReversed();
  return Promise.all(summaries.map(({ id }) => admin.get(`/vacancies/${id}`)));
}

test('good rows go in, bad ones are listed, and a second run adds nothing', async () => {
  const admin = await server.employer();
  const query = 'currency=usd&timeZone=America/New_York';
  const preview = await send(admin, POSTINGS, `${query}&preview=true`);
  expect(await stored(admin)).toEqual([]);

  const { body } = await send(admin, POSTINGS, query);
  expect(body).toEqual(preview.body);
  expect(body).toMatchObject({ created: 2, skipped: 3, pastClosing: 1, faulty: 2 });
  expect(body.problems).toEqual([
    { row: 5, cause: 'Title: Use at least 2 characters.' },
    { row: 6, cause: 'Salary Range From: "lots" is not a number.' },
  ]);
  expect(await stored(admin)).toMatchObject([
    {
      orgId: admin.orgId,
      status: 'draft',
      type: 'full',
      fieldTags: ['Policy, Research & Analysis'],
      salaryMin: null,
      salaryMax: 52_000,
      currency: 'USD',
      description: 'Duties:\n• File\n• Answer',
      requirements: 'A diploma\n\nPreferred Skills:\nTyping',
      closesAt: '2099-07-02T03:59:00.000Z',
    },
    { title: 'Clerk', type: 'part', salaryMin: 18.75, salaryPeriod: 'hour', requirements: '' },
  ]);

  expect((await send(admin, POSTINGS, query)).body).toMatchObject({ created: 0, alreadyImported: 2 });
  expect((await send(admin, POSTINGS, 'ignoreClosingDates=true')).body).toMatchObject({ created: 1 });
});

test('without a reference, only identical rows are one job, even when sent twice at once', async () => {
  const admin = await server.employer();
  const file = workbook([
    ['Role', 'City', 'Salary'],
    ['Luthier', 'Leeds', '£55-70k'],
    ['Luthier', 'York', '18.75 an hour'],
    ['Luthier', 'Leeds', '£55-70k'],
  ]);
  const reports = await Promise.all([send(admin, file, 'publish=true'), send(admin, file, 'publish=true')]);
  expect(reports[0].body.created + reports[1].body.created).toBe(2);
  expect((await admin.get('/vacancies?q=luthier')).items).toMatchObject([
    { location: 'York', salaryMin: 18.75, salaryPeriod: 'hour' },
    { location: 'Leeds', salaryMin: 55_000, salaryMax: 70_000, currency: 'GBP' },
  ]);
});

test('a preview asks what the file leaves open, and an import refuses to guess', async () => {
  const admin = await server.employer();
  const file = 'Stelle;Deadline\nKoch;03/04/2099\n';
  expect((await send(admin, file, 'preview=true')).body.layout.questions).toMatchObject([
    { choice: 'dateOrder' },
  ]);
  expect((await send(admin, file)).body.fields).toHaveProperty('map');
  expect((await send(admin, file, 'map=title=Stelle')).body.fields).toHaveProperty('dateOrder');
  await send(admin, file, 'map=title=Stelle&dateOrder=day-first&timeZone=UTC');
  expect(await stored(admin)).toMatchObject([{ title: 'Koch', closesAt: '2099-04-03T23:59:00.000Z' }]);
});

test("nobody imports into another's organization, by id or by name", async () => {
  const [owner, other] = [await server.employer('Harbour Office'), await server.employer()];
  await send(other, POSTINGS, 'organizationsFromFile=true');
  other.orgId = owner.orgId;
  expect((await send(other, POSTINGS)).status).toBe(403);
  expect(await stored(owner)).toEqual([]);
  expect(await stored(other)).toHaveLength(2);
});

test('tags that run together are told apart by those that stand alone', () => {
  const names = ['Health', 'Legal Affairs', 'Policy, Research & Analysis'];
  const pairs = names.flatMap((one) =>
    names.filter((other) => other !== one).map((other) => `${one} ${other}`),
  );
  const read = tagReader([...names, ...pairs, 'Mental Health']);
  expect(read('Policy, Research & Analysis Health')).toEqual(['Policy, Research & Analysis', 'Health']);
  expect(read('Mental Health')).toEqual(['Mental Health']);
  expect(tagReader(['Data', 'Science', 'Data Science'])('Data Science, Nursing')).toEqual([
    'Data Science',
    'Nursing',
  ]);
});

test('a long ad on one line gets its paragraphs and numbered items back', () => {
  const intro = 'We build bridges. '.repeat(30).trim();
  expect(restoreLayout(`${intro}  You need:   1.  A degree; or  2. Four years  - Drive`)).toBe(
    `${intro}\n\nYou need:\n1. A degree; or\n2. Four years\n• Drive`,
  );
});

test('the command creates organizations and publishes, with or without a running server', async () => {
  const env = { DATA_DIR: copyEmptyData(scratchFolder()) };
  const file = join(env.DATA_DIR, 'postings.csv');
  writeFileSync(file, POSTINGS);
  const running = await launch(env).ready();
  const admin = await running.member();
  const args = ['import-vacancies', file, '--admin', admin.credentials.email, '--currency', 'USD'];

  const first = await rung(args, env);
  expect(first.stdout).toMatch(/Row 5: Title[^]*Published 2 vacancies[^]*--ignore-closing-dates/);
  expect((await admin.get('/vacancies?q=clerk')).items[0].organization.name).toBe('Harbour Office');

  await running.stop('SIGTERM');
  const second = await rung([...args, '--ignore-closing-dates'], env);
  expect(second.stdout).toContain('Published 1 vacancy.\nCreated 1 organization.\nSkipped 2 rows already');
});
