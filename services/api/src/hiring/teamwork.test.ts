import { expect, test } from 'vitest';
import { joinTeam, vacancyWith } from '../../test/hiring';
import { useServer } from '../../test/test-server';

const server = useServer();

test('a rejection of the undecided spares whoever a colleague has shortlisted meanwhile', async () => {
  const { admin, ids, path, listed, decide } = await vacancyWith(server, ['Ann', 'Bo']);
  const colleague = await joinTeam(server, admin, await server.member());
  await decide([ids[0]], 'shortlisted');

  const body = { applicationIds: ids, status: 'rejected', undecidedOnly: true };
  expect(await colleague.ok('POST', `${path}/decisions`, body)).toMatchObject({
    moved: [ids[1]],
    skipped: [{ name: 'Ann', reason: 'Already shortlisted' }],
  });
  expect(await listed('status=shortlisted')).toEqual(['Ann']);
});

test('an application that one admin has opened is no longer unread news to another', async () => {
  const { admin, ids } = await vacancyWith(server, ['Ann', 'Bo']);
  const colleague = await joinTeam(server, admin, await server.member());
  await colleague.ok('POST', `/applications/${ids[0]}/view`);

  expect(await admin.notifications()).toMatchObject([
    { text: 'Bo applied for Registered Nurse.', read: false },
    { text: 'Ann applied for Registered Nurse.', read: true },
  ]);
});

test('templates are shared by the team, and saving under the same name replaces one', async () => {
  const admin = await server.employer();
  const colleague = await joinTeam(server, admin, await server.member());
  const path = `/organizations/${admin.orgId}/message-templates`;
  const template = { decision: 'rejected', label: 'No licence', text: 'Sorry, {name}.' };
  const { id } = await admin.ok('POST', path, template);
  await colleague.ok('POST', path, { ...template, text: 'Dear {name}, sorry.' });

  expect((await admin.get(path)).items).toEqual([{ ...template, id, text: 'Dear {name}, sorry.' }]);
  expect((await admin.send('POST', path, { ...template, text: 'Dear {nmae}' })).body.fields).toHaveProperty(
    'text',
  );
  await colleague.ok('DELETE', `/message-templates/${id}`);
  expect((await admin.get(path)).items).toEqual([]);
});

test('the list says how far each shortlisted applicant has come', async () => {
  const { admin, members, ids, path, decide } = await vacancyWith(server, ['Ann']);
  const step = async () => (await admin.get(`${path}/applications`)).items[0].step;
  const startsAt = '2099-01-05T09:00:00.000Z';
  await decide(ids, 'shortlisted');
  expect(await step()).toBeNull();

  const interview = await admin.ok('POST', `/applications/${ids[0]}/interviews`, { slots: [startsAt] });
  await members[0].ok('POST', `/interviews/${interview.id}/pick`, { startsAt });
  expect(await step()).toEqual({ kind: 'interview', status: 'scheduled', startsAt });
  const offer = await admin.ok('POST', `/applications/${ids[0]}/offers`, { amount: 50_000, currency: 'USD' });
  expect(await step()).toEqual({ kind: 'offer', status: 'open' });
  await admin.ok('POST', `/offers/${offer.id}/retract`);
  expect(await step()).toMatchObject({ kind: 'interview' });
});
