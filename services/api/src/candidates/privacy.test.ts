import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import type { Member } from '../../test/client';
import { addEntries, candidateIn, idsOf, rareWord, searchPath, trustedEmployer } from '../../test/discovery';
import { useServer } from '../../test/test-server';

const server = useServer();

type Employer = Member & { vacancy: { id: string } };

const WISHES = { openToWork: true, places: ['Leeds'], remote: true, types: ['part'], minPay: 987_654 };

/** Three equal candidates in a field of their own. Ada is the middle one in every order. */
async function scene(orgName = `Works ${rareWord()}`) {
  const field = rareWord();
  const ad = { title: field, mustHave: ['Glazing'], location: 'Leeds', salaryMax: 50_000 };
  const admin = await trustedEmployer(server, orgName, ad);
  const person = () => candidateIn(server, field, 'Glazing');
  const [, ada] = [await person(), await person(), await person()];

  /** Every answer that an employer can get about the three: rows, order, cursors and counts. */
  const everythingSeenBy = (viewer: Employer) => {
    const matches = `/vacancies/${viewer.vacancy.id}/candidates?field=${field}`;
    const filters: Record<string, string>[] = [
      {},
      { openToWork: 'true' },
      { openToWork: 'false' },
      { limit: '2' },
      { location: 'Leeds' },
      { q: 'Leeds OR remote' },
    ];
    const paths = [
      ...filters.flatMap((filter) => [
        `${matches}&${new URLSearchParams(filter)}`,
        searchPath(viewer, { field, ...filter }),
        searchPath(viewer, { field, ...filter }, '/candidates/counts'),
      ]),
      searchPath(viewer, { vacancyId: viewer.vacancy.id }, `/candidates/${ada.id}`),
      searchPath(viewer, {}, `/candidates/${ada.id}`),
      `/users/${ada.id}`,
    ];
    return Promise.all([
      ...paths.map((path) => viewer.get(path)),
      viewer.ok('POST', '/vacancies/fit-counts', { ...ad, orgId: viewer.orgId }),
    ]);
  };

  /** Ada's wishes must change nothing at all for this viewer. */
  async function expectHiddenFrom(viewer: Employer, preferences: object = {}) {
    const before = await everythingSeenBy(viewer);
    expect(idsOf(before[0].items)).toContain(ada.id);
    await ada.ok('PATCH', '/me/preferences', { ...WISHES, ...preferences });
    expect(await everythingSeenBy(viewer)).toEqual(before);
  }

  const openOnes = async (viewer: Member = admin) =>
    idsOf(await viewer.all(searchPath(viewer, { field, openToWork: 'true' })));
  return { field, ad, admin, ada, everythingSeenBy, expectHiddenFrom, openOnes };
}

describe('open to work', () => {
  test('is off until the member says so, and then a verified, hiring organization sees it with their wishes', async () => {
    const { admin, ada, field, openOnes } = await scene();
    expect(await openOnes()).toEqual([]);
    await ada.ok('PATCH', '/me/preferences', WISHES);
    expect(await openOnes()).toEqual([ada.id]);
    const [row] = await admin.all(`/vacancies/${admin.vacancy.id}/candidates?openToWork=true&field=${field}`);
    expect([row.openToWork, row.wants]).toEqual([true, { places: ['Leeds'], remote: true, types: ['part'] }]);
  });

  test('is hidden from an organization that has lost its mark', async () => {
    const { admin, expectHiddenFrom } = await scene();
    await admin.ok('PATCH', `/organizations/${admin.orgId}`, { name: 'Renamed' });
    await expectHiddenFrom(admin);
  });

  test('is hidden from an organization with no open vacancy', async () => {
    const { admin, expectHiddenFrom } = await scene();
    await admin.ok('POST', `/vacancies/${admin.vacancy.id}/close`);
    await expectHiddenFrom(admin);
  });

  test('is hidden from an organization that the member hides from, and from no other', async () => {
    const { admin, ada, expectHiddenFrom, openOnes } = await scene();
    await expectHiddenFrom(admin, { hiddenFromOrgIds: [admin.orgId] });
    expect(await openOnes(await trustedEmployer(server, 'Elsewhere'))).toEqual([ada.id]);
  });

  test('is hidden from its admin through another organization too', async () => {
    const { admin, expectHiddenFrom } = await scene();
    const other = await admin.ok('POST', '/organizations', { name: 'Side Venture', description: '' });
    await expectHiddenFrom(admin, { hiddenFromOrgIds: [other.id] });
  });

  test.each([
    ['picked under another name', (orgId: string) => ({ organization: 'The Mill', orgId })],
    ['named apart from case, punctuation and suffix', () => ({ organization: 'harlow + finch, LTD.' })],
    ['whose role ends in the future', () => ({ organization: 'Harlow-Finch', endDate: '2099' })],
  ])("is hidden from the admin of the member's workplace, %s", async (_, workplace) => {
    const { admin, ada, expectHiddenFrom } = await scene();
    const { id } = await admin.ok('POST', '/organizations', { name: 'Harlow & Finch', description: '' });
    await addEntries(ada, [{ title: 'Potter', startDate: '2020', ...workplace(id) }]);
    await expectHiddenFrom(admin);
  });

  test('follows the profile: joining hides it, even in a field out of discovery, and leaving shows it', async () => {
    const { admin, ada, openOnes } = await scene('Tarn Pottery');
    const side = await ada.ok('POST', '/me/fields', { name: 'Baking' });
    await ada.ok('PATCH', '/me/preferences', { ...WISHES, hiddenFieldIds: [side.id] });
    const job = { kind: 'experience', title: 'Baker', organization: 'Tarn Pottery Inc', startDate: '2020' };
    const [entry] = await addEntries(ada, [job], side.id);
    expect(await openOnes(admin)).toEqual([]);
    await ada.ok('PUT', `/me/entries/${entry.id}`, { ...job, endDate: '2021' });
    expect(await openOnes(admin)).toEqual([ada.id]);
  });

  test('is announced by a saved search only to those who may see it', async () => {
    const { admin, ada, field } = await scene();
    const allowed = await trustedEmployer(server, 'Elsewhere');
    for (const viewer of [admin, allowed])
      await viewer.ok('POST', `/organizations/${viewer.orgId}/candidate-searches`, {
        criteria: { field, openToWork: true },
      });
    await ada.ok('PATCH', '/me/preferences', { ...WISHES, hiddenFromOrgIds: [admin.orgId] });
    await server.travelTo(addHours(new Date(), 2));
    expect([(await admin.notifications()).length, (await allowed.notifications()).length]).toEqual([0, 1]);
  });
});

test('minimum pay changes nothing, even for an employer who sees the rest', async () => {
  const { admin, ada, everythingSeenBy } = await scene();
  await ada.ok('PATCH', '/me/preferences', { ...WISHES, minPay: null });
  const before = await everythingSeenBy(admin);
  for (const minPay of [10_000, 987_654]) {
    await ada.ok('PATCH', '/me/preferences', { minPay });
    expect(await everythingSeenBy(admin)).toEqual(before);
  }
  expect(
    (await admin.send('POST', `/vacancies/${admin.vacancy.id}/invitations`, { userId: ada.id })).status,
  ).toBe(201);
});

describe('discovery', () => {
  test.each([
    ['leaves it', (ada: Member) => ada.ok('PATCH', '/me/preferences', { ...WISHES, discoverable: false })],
    [
      'takes their field out',
      (ada: Member) => ada.ok('PATCH', '/me/preferences', { hiddenFieldIds: [ada.fieldId] }),
    ],
    ['blocks the admin', (ada: Member, admin: Member) => ada.ok('PUT', `/blocks/${admin.id}`)],
    ['deletes their account', (ada: Member) => ada.ok('DELETE', '/me', ada.credentials)],
  ])('has no trace of a member who %s', async (_, withdraw) => {
    const { admin, ada, field } = await scene();
    const matches = `/vacancies/${admin.vacancy.id}/candidates?field=${field}`;
    expect(idsOf(await admin.all(matches))).toContain(ada.id);
    await withdraw(ada, admin);
    for (const path of [matches, searchPath(admin, { q: field })])
      expect(idsOf(await admin.all(path))).not.toContain(ada.id);
    expect(await admin.get(searchPath(admin, { field }, '/candidates/counts'))).toMatchObject({
      total: 2,
      openToWork: 0,
    });
    for (const query of [{}, { vacancyId: admin.vacancy.id }] as Record<string, string>[])
      expect((await admin.send('GET', searchPath(admin, query, `/candidates/${ada.id}`))).status).toBe(404);
  });

  test('still finds a member under the fields that they left in it', async () => {
    const { admin, ada } = await scene();
    const side = await ada.ok('POST', '/me/fields', { name: rareWord() });
    await ada.ok('PATCH', '/me/preferences', { hiddenFieldIds: [ada.fieldId] });
    expect(await admin.all(searchPath(admin, { q: side.name }))).toMatchObject([
      { fieldId: side.id, skills: [] },
    ]);
    const asked = { vacancyId: admin.vacancy.id, fieldId: ada.fieldId };
    expect((await admin.get(searchPath(admin, asked, `/candidates/${ada.id}`))).fieldId).toBe(side.id);
  });

  test("is only for an organization's own admins", async () => {
    const { admin, ada } = await scene();
    const vacancy = `/vacancies/${admin.vacancy.id}`;
    for (const path of [
      '/candidates',
      '/candidates/counts',
      `/candidates/${admin.id}`,
      `${vacancy}/candidates`,
    ])
      expect((await ada.send('GET', searchPath(admin, {}, path))).status).toBe(403);
    for (const method of ['PUT', 'DELETE'])
      expect((await ada.send(method, `${vacancy}/not-a-fit/${admin.id}`)).status).toBe(403);
  });
});
