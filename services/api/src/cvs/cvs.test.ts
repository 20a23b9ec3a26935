import { cvForField, MAX_CVS } from '@rung/shared/cvs';
import { expect, test } from 'vitest';
import { SMALL_PDF } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

const keep = async (member, name) =>
  member.ok('POST', '/me/cvs', { url: (await member.upload(SMALL_PDF, `${name}.pdf`)).url });

test("a field's default is offered, or else the last CV that was sent", async () => {
  const [member, admin] = await Promise.all([server.member(), server.employer()]);
  const offered = async () => cvForField(await member.all('/me/cvs'), member.fieldId)?.name;
  const { url } = await member.upload(SMALL_PDF, 'Sent.pdf');
  await member.apply(await admin.publish(), { cvUrl: url });
  const [first, second] = [await keep(member, 'First'), await keep(member, 'Second')];
  expect(await offered()).toBe('Sent');

  for (const { id } of [first, second])
    await member.ok('PATCH', `/me/cvs/${id}`, { defaultForFieldIds: [member.fieldId] });
  await member.ok('PATCH', `/me/cvs/${second.id}`, { name: 'Wards' });
  expect(await offered()).toBe('Wards');
  await member.ok('DELETE', `/me/cvs/${second.id}`);
  expect(await offered()).toBe('Sent');

  await member.ok('DELETE', `/me/cvs/${(await member.all('/me/cvs'))[0].id}`);
  expect((await admin.fetch(url)).status).toBe(200);
});

test("another member's CVs, files and fields are out of reach", async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const cv = await keep(member, 'Mine');
  expect((await other.send('POST', '/me/cvs', { url: cv.url })).status).toBe(400);
  expect((await other.send('PATCH', `/me/cvs/${cv.id}`, { name: 'Taken' })).status).toBe(404);
  expect((await other.send('DELETE', `/me/cvs/${cv.id}`)).status).toBe(404);
  expect(
    (await member.send('PATCH', `/me/cvs/${cv.id}`, { defaultForFieldIds: [other.fieldId] })).status,
  ).toBe(400);
});

test('a full list refuses another CV, but never an application', async () => {
  const [member, admin] = await Promise.all([server.member(), server.employer()]);
  for (let count = 0; count < MAX_CVS; count += 1) await keep(member, `CV ${count}`);
  const { url } = await member.upload(SMALL_PDF, 'Latest.pdf');
  expect((await member.send('POST', '/me/cvs', { url })).body.code).toBe('too_many_cvs');
  await member.apply(await admin.publish(), { cvUrl: url });
  const names = (await member.all('/me/cvs')).map(({ name }) => name);
  expect([names.length, names[0], names.at(-1)]).toEqual([MAX_CVS, 'Latest', 'CV 1']);
});

test("a career changer's entries are sorted between their fields", async () => {
  const member = await server.member();
  const add = async (name) => (await member.ok('POST', '/me/fields', { name })).id;
  const [nursing, data] = [member.fieldId, await add('Data Analysis')];
  const entries = [
    { kind: 'experience', title: 'Registered Nurse, Medical ICU' },
    {
      kind: 'experience',
      title: 'Quality Improvement Nurse',
      description: 'Wrote SQL queries for our reports.',
    },
    { kind: 'skill', title: 'SQL' },
    { kind: 'skill', title: 'Medication Administration' },
    { kind: 'skill', title: 'Spanish' },
  ];
  expect((await member.ok('POST', '/me/imports/sorted', { entries })).fieldIds).toEqual([
    [nursing],
    [nursing, data],
    [data],
    [nursing],
    [nursing, data],
  ]);
});
