import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { addEntries, candidateIn, idsOf, rareWord, searchPath, trustedEmployer } from '../../test/discovery';
import { useServer } from '../../test/test-server';
import { OrganizationQueries } from '../organizations/organizations.queries';

const server = useServer();

async function team() {
  const [admin, colleague, ada] = [
    await trustedEmployer(server),
    await server.member(),
    await server.member(),
  ];
  await server.app.get(OrganizationQueries).addAdmin(admin.orgId, colleague.id);
  colleague.orgId = admin.orgId;
  return {
    admin,
    colleague,
    ada,
    rival: await server.employer('Rival'),
    base: `/organizations/${admin.orgId}`,
  };
}

test("a list is shared by the organization's admins and by nobody else", async () => {
  const { admin, colleague, ada, rival, base } = await team();
  const list = await admin.ok('POST', `${base}/candidate-lists`, { name: 'Night shift' });
  const path = `/candidate-lists/${list.id}`;
  expect((await colleague.send('POST', `${base}/candidate-lists`, { name: 'night SHIFT' })).status).toBe(409);
  for (const adder of [admin, colleague]) await adder.ok('PUT', `${path}/candidates/${ada.id}`);
  await colleague.ok('PATCH', path, { name: 'Nights' });
  expect(await admin.all(`${base}/candidate-lists`)).toMatchObject([{ name: 'Nights', size: 1 }]);
  expect(await colleague.all(`${path}/candidates`)).toMatchObject([{ userId: ada.id, listIds: [list.id] }]);
  expect((await rival.get(searchPath(rival, {}, `/candidates/${ada.id}`))).listIds).toEqual([]);

  for (const [method, refused] of [
    ['GET', `${base}/candidate-lists`],
    ['GET', `${path}/candidates`],
    ['PUT', `${path}/candidates/${ada.id}`],
    ['DELETE', `${path}/candidates/${ada.id}`],
    ['DELETE', path],
  ] as const)
    expect((await rival.send(method, refused)).status).toBe(403);

  await ada.ok('PATCH', '/me/preferences', { discoverable: false });
  expect(await admin.all(`${path}/candidates`)).toEqual([]);
  expect(await admin.all(`${base}/candidate-lists`)).toMatchObject([{ size: 0 }]);
  await ada.ok('PATCH', '/me/preferences', { discoverable: true });
  expect(idsOf(await admin.all(`${path}/candidates`))).toEqual([ada.id]);
  await admin.ok('DELETE', `${path}/candidates/${ada.id}`);
  expect(await admin.all(`${path}/candidates`)).toEqual([]);
});

test('notes are for the team, never for the candidate, even one who joins it', async () => {
  const { admin, colleague, ada, rival, base } = await team();
  const path = `${base}/candidates/${ada.id}/notes`;
  const note = await admin.ok('POST', path, { text: 'Call in March.' });
  expect(await colleague.all(path)).toMatchObject([{ text: 'Call in March.', authorName: 'Pia Hart' }]);
  for (const outsider of [ada, rival]) expect((await outsider.send('GET', path)).status).toBe(403);
  expect((await rival.get(searchPath(rival, {}, `/candidates/${ada.id}`))).noteCount).toBe(0);
  await server.app.get(OrganizationQueries).addAdmin(admin.orgId, ada.id);
  expect((await ada.send('GET', path)).status).toBe(404);

  expect((await colleague.send('DELETE', `/candidate-notes/${note.id}`)).status).toBe(404);
  await admin.ok('DELETE', `/candidate-notes/${note.id}`);
  expect(await admin.all(path)).toEqual([]);
});

test('past applicants are pointed out to that organization alone', async () => {
  const { admin, ada, rival } = await team();
  await admin.decide(await ada.apply(admin.vacancy), 'rejected');
  expect((await admin.get(searchPath(admin, {}, `/candidates/${ada.id}`))).applications).toMatchObject([
    { title: 'Registered Nurse', status: 'rejected' },
  ]);
  expect((await rival.get(searchPath(rival, {}, `/candidates/${ada.id}`))).applications).toEqual([]);
});

test('a saved search tells of each new match once', async () => {
  const { admin, colleague, base } = await team();
  const q = rareWord();
  const known = await candidateIn(server, 'Pottery', q);
  const save = () => admin.ok('POST', `${base}/candidate-searches`, { criteria: { q } });
  const { id } = await save();
  expect((await save()).id).toBe(id);
  expect((await colleague.send('GET', `/candidate-searches/${id}`)).status).toBe(404);

  await addEntries(known, ['Glazing']);
  const newcomer = await candidateIn(server, 'Pottery', q);
  await server.travelTo(addHours(new Date(), 2));
  await addEntries(newcomer, ['Glazing']);
  await server.travelTo(addHours(new Date(), 30));
  expect(await admin.notifications()).toMatchObject([
    {
      type: 'alert.candidates',
      text: `1 new candidate matches “${q}”.`,
      targetPath: `/candidates?searchId=${id}`,
    },
  ]);

  await admin.ok('PATCH', `/candidate-searches/${id}`, { alerts: false });
  await candidateIn(server, 'Pottery', q);
  await server.travelTo(addHours(new Date(), 30));
  expect(await admin.notifications()).toHaveLength(1);
});
