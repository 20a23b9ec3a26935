import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { form } from '../../test/client';
import { useServer } from '../../test/test-server';
import { workbook } from '../../test/workbook';
import { stageReader } from './stage-names';

const server = useServer();
const send = (member, file, query = '') =>
  member.send('POST', `/opportunities/import?${query}`, form(file, 'jobs.csv'));
const listed = async (member) =>
  (await member.all('/opportunities?limit=100')).sort((a, b) => a.id.localeCompare(b.id));
const brief = ({ title, organization, status, appliedAt }) => [
  title,
  organization,
  status,
  appliedAt?.slice(0, 10),
];

async function imported(file, query) {
  const member = await server.member();
  const { body } = await send(member, file, query);
  return { member, body, jobs: await listed(member) };
}

const CLEAN =
  'Company,Job Title,Status,Date Applied,Salary\nCafé Nord,Cook,Applied,2024-04-03,18.75 an hour\nAcme,Analyst,Phone screen,2024-04-25,55-70k\n';

test.each([
  ['clean', CLEAN],
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['in UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'with a title, empty rows, semicolons and decimal commas',
    'My search;;\r\n\r\nSTAGE;date applied;ROLE;employer;pay\r\nAPPLIED;03.04.2024;Cook;Café Nord;18,75/hr\r\n;;;;\r\nphone screen;25.04.2024;Analyst;Acme;55.000 - 70.000\r\n',
  ],
  [
    'as a workbook',
    workbook([
      ['Position', 'Company', 'List', 'Applied', 'Salary'],
      ['Cook', 'Café Nord', 'Applied', 45385, '18.75 hourly'],
      ['Analyst', 'Acme', '📞 Interviewing', 'Apr 25, 2024', '55k to 70k'],
    ]),
  ],
])('a sheet saved %s gives the same jobs', async (_, file) => {
  const { jobs } = await imported(file);
  expect(jobs.map((job) => [...brief(job), job.salaryMax, job.salaryPeriod])).toEqual([
    ['Cook', 'Café Nord', 'submitted', '2024-04-03', 18.75, 'hour'],
    ['Analyst', 'Acme', 'shortlisted', '2024-04-25', 70_000, 'year'],
  ]);
});

describe('other trackers', () => {
  test("Teal's columns and stages", async () => {
    const { jobs, member } = await imported(
      'company_name,role,location,url,excitement,source,min_salary,max_salary,salary_currency,posted_at,archived_at,statusName\n' +
        'Acme,Analyst,Leeds,https://a.example/1,3,Board,50000,60000,GBP,2024-01-02,,negotiating\nInn,Cook,,,0,,0,0,,,2024-02-01,bookmarked\n',
    );
    expect(jobs).toMatchObject([
      { status: 'shortlisted', salaryMin: 50_000, currency: 'GBP' },
      { status: 'saved', salaryMin: null, archived: true },
    ]);
    expect((await member.get('/opportunities/insights')).funnel).toMatchObject({ applied: 1, offered: 1 });
  });

  test("JobSync's, with N/A for nothing", async () => {
    const { jobs } = await imported(
      'index,createdAt,applied,appliedDate,Company,JobTitle,jobType,workplaceType,Location,JobSource,Status\n' +
        '1,2024-03-01,Yes,2024-03-02,Acme,Analyst,FT,N/A,N/A,Indeed,Interview\n2,2024-03-01,No,N/A,Inn,Cook,PT,N/A,Leeds,N/A,Draft\n',
    );
    expect(jobs).toMatchObject([
      { status: 'shortlisted', location: null, source: 'Indeed' },
      { status: 'saved', appliedAt: null },
    ]);
  });

  test("LinkedIn's applications and saved jobs, month first, and none of the applicant's own details", async () => {
    const applications = (id, title) =>
      `Application Date,Contact Email,Contact Phone Number,Company Name,Job Title,Job Url,Resume Name,Question And Answers\n"2/7/24, 11:05 PM",me@example.com,555,Acme,${title},http://www.linkedin.com/jobs/view/${id},cv.pdf,\n`;
    const archive = zipSync({
      'Export/Jobs/Saved Jobs.csv': strToU8(
        'Saved Date,Job Url,Job Title,Company Name\n"1/2/24, 4:05 PM",https://linkedin.com/jobs/view/1/?trk=x,Analyst,Acme\n"1/3/24, 4:05 PM",https://linkedin.com/jobs/view/3,Baker,Inn\n',
      ),
      'Export/Jobs/Job Applications.csv': strToU8(applications(1, 'Analyst')),
      'Export/Jobs/Job Applications_1.csv': strToU8(applications(2, 'Cook')),
      'Export/messages.csv': strToU8('Company,Title\nPrivate,Words\n'),
    });
    const { jobs, body } = await imported(archive);
    expect(jobs.map(brief)).toEqual([
      ['Analyst', 'Acme', 'submitted', '2024-02-07'],
      ['Cook', 'Acme', 'submitted', '2024-02-07'],
      ['Baker', 'Inn', 'saved', undefined],
    ]);
    expect(body.problems).toMatchObject([{ file: 'Saved Jobs.csv', row: 2 }]);
    expect(JSON.stringify(jobs)).not.toContain('me@example.com');
    expect((await imported(applications(1, 'Analyst'))).jobs.map(brief)).toEqual([brief(jobs[0])]);
  });
});

test('a preview saves nothing and says what is open; the choices settle it', async () => {
  const member = await server.member();
  const file = 'Stelle,Company,Status,Date,Salary\nKoch,Inn,Absage,03/04/2024,competitive\n,Acme,Applied,,\n';
  const { body: preview } = await send(member, file, 'preview=true&map=title=Stelle');
  expect(preview.layout.questions).toMatchObject([{ choice: 'dateOrder' }]);
  expect(preview.stages).toEqual([
    { name: 'Absage', rows: 1, stage: null },
    { name: 'Applied', rows: 1, stage: 'submitted' },
  ]);
  expect((await send(member, file)).status).toBe(400);
  expect((await send(member, file, 'map=title=Stelle')).body.message).toContain('03/04/2024');
  expect(await listed(member)).toEqual([]);

  const { body } = await send(
    member,
    file,
    'map=title=Stelle&dateOrder=day-first&stage=rejected=absage&timeZone=Pacific/Auckland',
  );
  expect(body).toMatchObject({
    created: 1,
    skipped: 1,
    problems: [{ row: 3, cause: 'It has no title.' }],
    warnings: [{ row: 2 }],
  });
  expect(await listed(member)).toMatchObject([
    { status: 'rejected', appliedAt: '2024-04-02T23:00:00.000Z', notes: 'Pay: competitive' },
  ]);
});

test.each([
  ['Need to apply', 'saved'],
  ['Waiting to hear back', 'submitted'],
  ['Applied - no interview yet', 'submitted'],
  ['2nd round', 'interviewed'],
  ['Interview 1/12', 'interviewed'],
  ['Interviewed, waiting for offer', 'interviewed'],
  ['Rejected after interview', 'rejected'],
  ['Position filled', 'rejected'],
  ['Not hired', 'rejected'],
  ['Offer rejected', 'withdrawn'],
  ['Declined', null],
  ['Not submitted', null],
])('the stage "%s" is read as %s', (name, stage) => {
  expect(stageReader([])(name)).toBe(stage);
});

test('a day without a year is the latest such day', async () => {
  await server.travelTo(new Date('2031-01-06T12:00Z'));
  const { jobs } = await imported(
    'Role,Company,Applied,Salary\nCook,Inn,10/29,?\nBaker,Inn,Nov 13,not listed\nChef,Inn,1/2,\n',
  );
  expect(jobs.map(({ appliedAt, notes }) => [appliedAt.slice(0, 10), notes])).toEqual([
    ['2030-10-29', null],
    ['2030-11-13', null],
    ['2031-01-02', null],
  ]);
});

test('the same job is not added twice, and two jobs are never merged', async () => {
  const file = [
    'Title,Company,Link,Location,Date applied',
    'Analyst,Acme,https://acme.example/job?id=1&utm_source=mail,,',
    'Data Analyst,ACME,http://www.acme.example/job/?gclid=9&id=1,,',
    'Analyst,Acme,https://acme.example/job?id=2,,',
    'Cook,Inn,https://inn.example/careers,,',
    'Baker,Inn,https://inn.example/careers,,',
    'Nurse,Clinic,,Leeds,2024-01-05',
    'Nurse,Clinic,,York,2024-01-05',
    'Nurse,Clinic,,Leeds,2024-06-05',
    'nurse,clinic,,Leeds,2024-06-05',
  ].join('\n');
  const member = await server.member();
  const [one, other] = (await Promise.all([send(member, file), send(member, file)]))
    .map(({ body }) => body)
    .sort((a, b) => b.created - a.created);
  expect([one.created, other.created]).toEqual([7, 0]);
  expect(one.problems.map(({ row }) => row)).toEqual([3, 10]);
});

const RECORDS = {
  tasks: [
    { title: 'Send portfolio', done: false, dueAt: '2099-01-11T09:00:00.000Z' },
    { title: '"Pay" | perks |', done: true, dueAt: null },
  ],
  contacts: [{ name: 'Dana', role: null, email: 'dana@example.com', phone: '555 0100' }],
  interviews: [
    { startsAt: '2024-07-01T14:30:00.000Z', minutes: 45, place: 'Zoom', note: 'Ask about\n\nshifts' },
  ],
  offers: [
    {
      amount: 18.75,
      currency: 'EUR',
      period: 'hour',
      startDate: '2099-03-01',
      deadline: '2099-02-01T17:00:00.000Z',
      note: 'Car',
    },
  ],
};

async function addRecords(member, job) {
  for (const kind of ['tasks', 'contacts'])
    for (const record of RECORDS[kind])
      await member.ok('PUT', `${job}/${kind}/${crypto.randomUUID()}`, record);
  for (const kind of ['interviews', 'offers']) await member.ok('POST', `${job}/${kind}`, RECORDS[kind][0]);
}

test('an export holds no formula and imports back unchanged', async () => {
  const [admin, member] = [await server.employer(), await server.member()];
  await admin.decide(
    await member.apply(await admin.publish({ salaryMin: 18.75, salaryPeriod: 'hour' })),
    'shortlisted',
  );
  for (const notes of ['+2 days remote', '=1+1', 'one\ntwo', 'N/A', 'N/A']) {
    const job = {
      title: 'Cook',
      organization: 'Café "Nørd", Ltd',
      status: 'submitted',
      notes,
      tags: ['-a', 'b'],
      starred: true,
    };
    const { id } = await member.ok('POST', '/opportunities', job);
    if (notes === 'N/A') await addRecords(member, `/opportunities/${id}`);
  }
  const exported = async (who) =>
    Buffer.from(await (await who.fetch('/opportunities/export.csv?timeZone=America/New_York')).arrayBuffer());
  const file = await exported(member);
  expect(file.toString()).toMatch(/^\ufeffTitle,/);
  expect(file.toString()).not.toMatch(/(^|,)"?[=+-]/m);

  const copy = await imported(file, 'timeZone=America/New_York');
  expect(copy.body.warnings).toEqual([]);
  expect(await copy.member.get(`/opportunities/${copy.jobs.at(-1).id}`)).toMatchObject(RECORDS);
  expect(file.toString()).toContain('Send portfolio | To do | 2099-01-11 04:00 -05:00');
  expect(copy.jobs.map(({ notes }) => notes)).toEqual([
    null,
    '+2 days remote',
    '=1+1',
    'one\ntwo',
    'N/A',
    'N/A',
  ]);
  expect((await exported(copy.member)).toString()).toBe(file.toString());
  expect((await copy.member.get('/opportunities/insights')).funnel).toEqual(
    (await member.get('/opportunities/insights')).funnel,
  );
  expect((await send(member, file, 'timeZone=America/New_York')).body).toMatchObject({
    created: 0,
    skipped: 6,
  });
});

test('2,000 rows go in, and a file past a limit is refused', async () => {
  const member = await server.member();
  const rows = (count) =>
    `Title,Company,Status,Link\n${Array.from({ length: count }, (_, n) => `Analyst,Acme,Applied,https://a.example/${n}`).join('\n')}`;
  expect((await send(member, rows(2000))).body).toMatchObject({ created: 2000, skipped: 0 });
  expect((await send(member, rows(10_001))).status).toBe(413);
  expect((await send(member, 'x'.repeat(10 * 2 ** 20 + 1))).status).toBe(413);
  expect((await send(member, '%PDF-1.4\n')).status).toBe(415);
});
