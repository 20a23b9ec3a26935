import { addDays } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Member } from '../../test/client';
import { useServer } from '../../test/test-server';
import { Database } from '../platform/database/database';
import { now } from '../platform/clock';
import { VacancyService } from '../vacancies/vacancies.service';
import { vacancies } from '../vacancies/vacancies.tables';

const server = useServer();
let seeker: Member;

beforeAll(async () => {
  seeker = await server.member();
});

/** An employer with these vacancies, oldest first, and a search among them alone. */
async function board(ads: (string | object)[], name?: string) {
  const admin = await server.employer(name);
  const published = [];
  for (const ad of ads) published.push(await admin.publish(typeof ad === 'string' ? { title: ad } : ad));
  const path = (query = {}) => `/vacancies?${new URLSearchParams({ orgId: admin.orgId, ...query })}`;
  const search = (query?: object) => seeker.get(path(query));
  const titles = async (query?: object) => (await search(query)).items.map((job) => job.title);
  return { admin, published, path, search, titles };
}

describe('words', () => {
  it('tells C, C++, C#, .NET and Java apart', async () => {
    const { titles } = await board([
      'C++ Developer',
      'C# Developer',
      'Embedded C Engineer',
      '.NET Lead',
      'Network Lead',
      'JavaScript Developer',
    ]);
    expect(await titles({ q: 'C++' })).toEqual(['C++ Developer']);
    expect(await titles({ q: 'c#' })).toEqual(['C# Developer']);
    expect(await titles({ q: 'C' })).toEqual(['Embedded C Engineer']);
    expect(await titles({ q: '.net' })).toEqual(['.NET Lead']);
    expect(await titles({ q: 'Java' })).toEqual([]);
  });

  it('answers punctuation with no error and not with everything', async () => {
    const { titles } = await board([{ title: 'Baker', description: 'A job in a bakery, and a good one.' }]);
    for (const text of ['"', '(', '%', '_', 'a & b', "':* | !", '\\']) {
      expect(await titles({ q: text })).toEqual([]);
      expect(await titles({ field: text })).toEqual([]);
      expect(await titles({ location: text })).toEqual([]);
    }
  });

  it('takes words in any order, half typed or mistyped', async () => {
    const { titles, search } = await board(['Senior Software Engineer', 'Engine Fitter']);
    const typed = [
      'enginer',
      'engineer software',
      'senior engineer',
      'softw',
      'engineerin',
      'sofwtare enginer',
    ];
    for (const q of typed) expect(await titles({ q }), q).toEqual(['Senior Software Engineer']);
    expect((await search({ q: 'Senior enginer' })).correctedQuery).toBe('senior engineer');
    expect((await search({ q: 'softw' })).correctedQuery).toBeNull();
    expect(await titles({ q: 'enginer', asTyped: true })).toEqual([]);
  });

  it('leaves a rare word alone when it is found', async () => {
    const { search } = await board([
      'Scale Technician',
      { title: 'Programmer', description: 'We write Scala.' },
    ]);
    expect(await search({ q: 'scala' })).toMatchObject({
      items: [{ title: 'Programmer' }],
      correctedQuery: null,
    });
  });

  it("is not misled by a typo in someone's ad", async () => {
    const { search } = await board([
      { title: 'Caretaker', description: 'Call the plumbr.' },
      ...Array(10).fill('Plumber'),
    ]);
    expect(await search({ q: 'plumbr' })).toMatchObject({ items: { length: 10 }, correctedQuery: 'plumber' });
  });

  it('folds accents both ways, and reads other scripts', async () => {
    const { search, titles } = await board([
      { title: 'Cook', location: 'Zürich' },
      { title: 'Porter', location: 'Zurich' },
      '高级软件工程师',
      'Ведущий Инженер',
    ]);
    for (const query of [{ q: 'zurich' }, { q: 'ZÜRICH' }, { location: 'zuri' }]) {
      expect((await search(query)).items.map((job) => job.location)).toEqual(['Zurich', 'Zürich']);
    }
    expect(await titles({ q: '工程师' })).toEqual(['高级软件工程师']);
    expect(await titles({ q: 'инжинер' })).toEqual(['Ведущий Инженер']);
  });
});

describe('order', () => {
  const bestFirst = [
    { title: 'Data Analyst' },
    { title: 'Senior Data Analyst' },
    { title: 'Researcher', fieldTags: ['Data Analysts'] },
    { title: 'Policy Analyst', description: 'You know data.' },
    { title: 'Manager', requirements: 'You have led an analyst and read data.' },
  ];

  it('puts an old exact title above newer, weaker matches, unless newest first is asked', async () => {
    const { titles } = await board(bestFirst);
    const expected = bestFirst.map(({ title }) => title);
    expect(await titles({ q: 'data analyst' })).toEqual(expected);
    expect(await titles({ q: 'data analyst', sort: 'newest' })).toEqual(expected.toReversed());
    expect(await titles()).toEqual(expected.toReversed());
  });

  it('puts a title with all but one of the words above a newer one with fewer', async () => {
    const description = 'For a junior data analyst.';
    const { titles } = await board([
      { title: 'Data Analyst', description },
      { title: 'Junior Web Developer', description },
    ]);
    expect(await titles({ q: 'junior data analyst' })).toEqual(['Data Analyst', 'Junior Web Developer']);
  });

  it('finds what a whole word starts, after the word itself', async () => {
    const { titles } = await board([
      'Account Lead',
      'Accountant',
      { title: 'Clerk', description: 'Accountancy' },
    ]);
    expect(await titles({ q: 'account' })).toEqual(['Account Lead', 'Accountant', 'Clerk']);
  });

  it('searches for a title that no ad uses under its main name, and says so', async () => {
    const { search } = await board(['Registered Nurse']);
    expect(await search({ q: 'RN' })).toMatchObject({
      correctedQuery: 'Registered Nurse',
      items: [{ title: 'Registered Nurse' }],
    });
    expect((await search({ q: 'RN', asTyped: true })).items).toEqual([]);
  });

  it('pages without repeats or gaps while vacancies come and go', async () => {
    const { admin, published, search } = await board([...bestFirst, ...bestFirst]);
    const query = { q: 'data anaylst', limit: 3 };
    let page = await search(query);
    const seen = page.items.map((job) => job.id);
    await admin.publish(bestFirst[0]);
    await admin.ok('POST', `/vacancies/${seen[1]}/close`);
    while (page.nextCursor) {
      page = await search({ ...query, cursor: page.nextCursor });
      seen.push(...page.items.map((job) => job.id));
    }
    expect(seen.sort()).toEqual(published.map((job) => job.id).sort());
    expect((await seeker.send('GET', '/vacancies?cursor=nonsense')).status).toBe(400);
  });

  it('keeps its order when there are too many matches to sort', async () => {
    const { admin, path } = await board(['Welder']);
    const publishedAt = now();
    const mention = { orgId: admin.orgId, title: 'Fitter', description: 'Help a welder.', publishedAt };
    const rows = await server.app
      .get(Database)
      .orm.insert(vacancies)
      .values(Array.from({ length: 1100 }, () => ({ ...mention, status: 'open' as const })))
      .returning();
    await server.app.get(VacancyService).changed.run(rows);
    const [first, ...rest] = await seeker.all(path({ q: 'welder', limit: 100 }));
    expect(first.title).toBe('Welder');
    expect(rest.map((job) => job.id)).toEqual(
      rows
        .map((row) => row.id)
        .sort()
        .reverse(),
    );
  });
});

describe('filters', () => {
  const ads = [
    { title: 'Nurse', fieldTags: ['Nursing'], location: 'Leeds', salaryMin: 30, salaryPeriod: 'hour' },
    { title: 'Editor', fieldTags: ['Publishing'], location: 'New York, NY', remote: true, type: 'part' },
    {
      title: 'Printer',
      fieldTags: ['Publishing', 'Print'],
      location: 'York',
      salaryMin: 1,
      salaryMax: 61_999,
    },
  ];

  it('applies each one', async () => {
    const { titles } = await board(ads);
    expect(await titles({ field: 'publishing' })).toEqual(['Printer', 'Editor']);
    expect(await titles({ location: 'new york' })).toEqual(['Editor']);
    expect(await titles({ remote: true })).toEqual(['Editor']);
    expect(await titles({ remote: false })).toEqual(['Printer', 'Nurse']);
    expect(await titles({ type: 'part' })).toEqual(['Editor']);
    expect((await seeker.send('GET', '/vacancies?minPay=lots')).body.fields).toHaveProperty('minPay');
  });

  it('compares pay as the yearly figure that is shown', async () => {
    const { titles } = await board(ads);
    expect(await titles({ minPay: 62_000 })).toEqual(['Nurse']);
    expect(await titles({ minPay: 62_400 })).toEqual(['Nurse']);
    expect(await titles({ minPay: 62_401 })).toEqual([]);
    expect(await titles({ minPay: 10 })).toEqual(['Printer', 'Nurse']);
  });

  it('never takes one currency for another', async () => {
    const paid = (title: string, salaryMin: number, currency: string | null) => ({
      title,
      salaryMin,
      currency,
    });
    const { titles } = await board([
      paid('Yen', 3_000_000, 'JPY'),
      paid('Unnamed', 65_000, null),
      paid('Low', 40_000, 'GBP'),
      paid('High', 70_000, 'GBP'),
    ]);
    expect(await titles({ minPay: 60_000, currency: 'gbp' })).toEqual(['High', 'Unnamed']);
    expect(await titles({ minPay: 60_000 })).toEqual(['High', 'Unnamed']);
    expect(await titles({ minPay: 2_000_000, currency: 'JPY' })).toEqual(['Yen']);
    expect(await titles({ currency: 'JPY' })).toHaveLength(4);
  });

  it('counts the posted date from now', async () => {
    const { admin, titles } = await board(['Older']);
    await server.travelTo(addDays(new Date(), 3));
    await admin.publish({ title: 'Newer' });
    expect(await titles({ postedWithinDays: 1 })).toEqual(['Newer']);
    expect(await titles({ postedWithinDays: 7 })).toEqual(['Newer', 'Older']);
  });

  it('says which to drop when nothing matches', async () => {
    const { search } = await board(ads);
    expect(await search({ q: 'nruse', location: 'leeds', type: 'part' })).toMatchObject({
      items: [],
      correctedQuery: 'nurse',
      filtersToDrop: ['type'],
    });
  });

  it('suggests the fields and places of open vacancies', async () => {
    await board([
      { fieldTags: ['Quarrying', 'Safety'], location: 'Québec' },
      { fieldTags: ['Quality Control'] },
      { fieldTags: ['Quality Control'] },
    ]);
    const values = async (query: string) => (await seeker.get(`/vacancies/filter-values?${query}`)).values;
    expect(await values('filter=field&q=qua')).toEqual(['Quality Control', 'Quarrying']);
    expect(await values('filter=field&q=q')).toEqual(['Quality Control', 'Quarrying']);
    expect(await values('filter=location&q=queb')).toEqual(['Québec']);
  });
});

describe('the index', () => {
  it('follows drafts, edits, closing, reopening and a renamed organization', async () => {
    const { admin, titles } = await board([], 'Oakmere Foods');
    const { id } = await admin.draft({ title: 'Butcher' });
    expect(await titles()).toEqual([]);
    await admin.ok('POST', `/vacancies/${id}/publish`);
    expect(await titles({ q: 'oakmere butcher' })).toEqual(['Butcher']);
    await admin.ok('PATCH', `/vacancies/${id}`, { title: 'Grocer' });
    await admin.ok('PATCH', `/organizations/${admin.orgId}`, { name: 'Thornby Foods' });
    expect(await titles({ q: 'thornby grocer' })).toEqual(['Grocer']);
    expect([...(await titles({ q: 'oakmere' })), ...(await titles({ q: 'butcher' }))]).toEqual([]);
    await admin.ok('POST', `/vacancies/${id}/close`);
    expect(await titles()).toEqual([]);
    await admin.ok('POST', `/vacancies/${id}/reopen`);
    expect(await titles()).toEqual(['Grocer']);
  });
});
