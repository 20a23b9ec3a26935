import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

test('a vacancy moves from draft to open, and between open and closed', async () => {
  const admin = await server.employer();
  const draft = await admin.draft();
  const move = (name: string) => admin.send('POST', `/vacancies/${draft.id}/${name}`);
  const refusals = (...names: string[]) => Promise.all(names.map(async (name) => (await move(name)).status));
  expect(draft).toMatchObject({ status: 'draft', publishedAt: null, replyDays: 14 });
  expect(await refusals('close', 'reopen')).toEqual([409, 409]);

  const { publishedAt } = (await move('publish')).body;
  expect(publishedAt).toEqual(expect.any(String));
  expect(await refusals('publish', 'reopen')).toEqual([409, 409]);
  expect((await move('close')).body.status).toBe('closed');
  expect(await refusals('publish', 'close')).toEqual([409, 409]);
  expect((await move('reopen')).body).toMatchObject({ status: 'open', publishedAt });
});

test('only a draft can be deleted', async () => {
  const admin = await server.employer();
  const [draft, open] = [await admin.draft(), await admin.publish()];
  expect((await admin.send('DELETE', `/vacancies/${open.id}`)).body.code).toBe('not_a_draft');
  await admin.ok('DELETE', `/vacancies/${draft.id}`);
  expect((await admin.send('GET', `/vacancies/${draft.id}`)).status).toBe(404);
});

test("another organization's admin changes nothing, and cannot tell that a draft exists", async () => {
  const [admin, other] = [await server.employer(), await server.employer()];
  const [draft, open] = [await admin.draft(), await admin.publish()];
  const attempts = [
    ['PATCH', ''],
    ['DELETE', ''],
    ['POST', '/publish'],
    ['POST', '/close'],
    ['POST', '/reopen'],
  ] as const;
  for (const [method, action] of attempts) {
    expect((await other.send(method, `/vacancies/${draft.id}${action}`, {})).status).toBe(404);
    expect((await other.send(method, `/vacancies/${open.id}${action}`, {})).status).toBe(403);
  }
  expect((await other.send('POST', '/vacancies', { orgId: admin.orgId, title: 'Cook' })).status).toBe(403);
  expect(await other.get(`/vacancies/mine?orgId=${admin.orgId}`)).toMatchObject({
    items: [],
    counts: { open: 0 },
  });
});

test('a vacancy closes by itself at its closing time, and reopening clears that', async () => {
  const [admin, member] = [await server.employer(), await server.member()];
  const closesAt = addHours(new Date(), 1);
  const { id } = await admin.publish({ title: 'Lamplighter', closesAt });
  const late = await admin.draft({ closesAt });
  await server.travelTo(addHours(closesAt, 1));

  expect((await member.get(`/vacancies/${id}`)).status).toBe('closed');
  expect((await member.get('/vacancies?q=lamplighter')).items).toEqual([]);
  expect(
    (await member.send('POST', '/applications', { vacancyId: id, fieldId: member.fieldId })).body.code,
  ).toBe('vacancy_closed');
  expect((await admin.send('POST', `/vacancies/${late.id}/publish`)).body.fields).toHaveProperty('closesAt');
  expect(await admin.ok('POST', `/vacancies/${id}/reopen`)).toMatchObject({ status: 'open', closesAt: null });
});

test('a closing time given in Los Angeles is kept as an instant', async () => {
  const admin = await server.employer();
  expect((await admin.draft({ closesAt: '2099-03-01T23:59:00-08:00' })).closesAt).toBe(
    '2099-03-02T07:59:00.000Z',
  );
});

test('pay keeps its cents and its order, and an ad its paragraphs and bullets', async () => {
  const admin = await server.employer();
  const vacancy = await admin.draft({
    salaryMin: 18.75,
    salaryPeriod: 'hour',
    description: 'One\r\n\r\n• Two\u0000',
  });
  expect(vacancy).toMatchObject({ salaryMin: 18.75, description: 'One\n\n• Two' });
  expect(
    (await admin.send('PATCH', `/vacancies/${vacancy.id}`, { salaryMax: 18 })).body.fields,
  ).toHaveProperty('salaryMax');
  expect(
    (
      await admin.send('POST', '/vacancies', {
        orgId: admin.orgId,
        title: 'Cook',
        salaryMin: 2,
        salaryMax: 1,
      })
    ).status,
  ).toBe(400);
});

test('My Vacancies is searched by title, with a count for each status', async () => {
  const admin = await server.employer();
  await admin.publish({ title: 'Night Nurse' });
  await admin.draft({ title: 'Day nurse' });
  await admin.draft({ title: 'Cook' });
  expect(await admin.get('/vacancies/mine?q=NURSE&status=draft')).toMatchObject({
    items: [{ title: 'Day nurse' }],
    counts: { draft: 1, open: 1, closed: 0 },
  });
  expect((await admin.get('/vacancies/mine?q=%25')).items).toEqual([]);
});
