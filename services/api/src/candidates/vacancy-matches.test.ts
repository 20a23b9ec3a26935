import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { candidateIn, idsOf, rareWord, searchPath, trustedEmployer } from '../../test/discovery';
import { useServer } from '../../test/test-server';

const server = useServer();

async function scene() {
  const title = rareWord();
  const best = await candidateIn(server, title, { title, startDate: '2015' }, 'postgres');
  const weaker = await candidateIn(server, title);
  const admin = await trustedEmployer(server, undefined, { title, mustHave: ['PostgreSQL'], minYears: 3 });
  const path = `/vacancies/${admin.vacancy.id}`;
  return {
    title,
    best,
    weaker,
    admin,
    path,
    matches: (more = '') => admin.all(`${path}/candidates?field=${title}${more}`),
  };
}

test('matches come best first, with the reasons that the member sees', async () => {
  const { best, weaker, path, matches } = await scene();
  const rows = await matches('&limit=1');
  expect(idsOf(rows)).toEqual([best.id, weaker.id]);
  expect(rows[0].match.criteria).toContainEqual(
    expect.objectContaining({ label: 'PostgreSQL', state: 'met', evidence: 'postgres' }),
  );
  expect((await best.get(path)).match.criteria).toEqual(rows[0].match.criteria);
});

test('a match is new for the sitting in which it is first seen', async () => {
  const { title, matches } = await scene();
  const newOnes = async () => idsOf((await matches()).filter(({ isNew }) => isNew));
  expect([(await newOnes()).length, (await newOnes()).length]).toEqual([2, 2]);
  await server.travelTo(addHours(new Date(), 1));
  const newcomer = await candidateIn(server, title);
  expect(await newOnes()).toEqual([newcomer.id]);
});

test('"not a fit" holds for one vacancy, and can be undone', async () => {
  const { title, best, weaker, admin, path, matches } = await scene();
  await admin.ok('PUT', `${path}/not-a-fit/${best.id}`);
  expect(idsOf(await matches())).toEqual([weaker.id]);
  expect(await matches('&notAFit=true')).toMatchObject([{ userId: best.id, notAFit: true }]);
  expect(idsOf(await admin.all(`/vacancies/${(await admin.publish({ title })).id}/candidates`))).toContain(
    best.id,
  );
  await admin.ok('DELETE', `${path}/not-a-fit/${best.id}`);
  expect(idsOf(await matches())).toEqual([best.id, weaker.id]);
});

test('search knows a skill by its other names', async () => {
  const { title, best, admin } = await scene();
  for (const query of [
    { q: 'PostgreSQL' },
    { q: 'postgres' },
    { skill: 'PostgreSQL' },
    { skill: 'Postgres' },
  ] as object[])
    expect(idsOf(await admin.all(searchPath(admin, { field: title, ...query })))).toEqual([best.id]);
  const [row] = await admin.all(searchPath(admin, { field: title, q: 'PostgreSQL' }));
  expect(row.match.criteria).toMatchObject([{ state: 'met', evidence: 'postgres' }]);
});

test('a wish that the vacancy does not meet is stated, to an employer who may see it', async () => {
  const { best, admin, path, matches } = await scene();
  await admin.ok('PATCH', path, { location: 'Zürich, Switzerland', remote: false, type: 'full' });
  async function unmet(wishes: object) {
    await best.ok('PATCH', '/me/preferences', wishes);
    return (await matches())[0].unmetWishes;
  }

  expect(await unmet({ places: ['Bern'], remote: true, types: ['part', 'contract'] })).toEqual([]);
  expect(await unmet({ openToWork: true })).toEqual([
    'Prefers Bern or remote work',
    'Prefers part-time or contract',
  ]);
  expect(await unmet({ places: ['Bern', 'zurich, CH'], types: [] })).toEqual([]);
  await admin.ok('PATCH', path, { remote: true });
  expect(await unmet({ places: ['Bern'] })).toEqual([]);
});
