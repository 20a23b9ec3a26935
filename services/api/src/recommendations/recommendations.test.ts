import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();
const TEXT = 'She ran the calmest night shift on the ward, and taught me most of what I know.';

async function pair() {
  const [subject, writer] = [await server.member(), await server.member()];
  return {
    subject,
    writer,
    ask: () =>
      subject.ok('POST', '/recommendation-requests', { toUserId: writer.id, fieldId: subject.fieldId }),
    write: (changes = {}) =>
      writer.send('POST', '/recommendations', {
        subjectId: subject.id,
        fieldId: subject.fieldId,
        text: TEXT,
        ...changes,
      }),
    onProfile: async () =>
      (await writer.get(`/users/${subject.id}`)).fields.map((field) => field.recommendations.length),
  };
}

test('writing needs a request or a mutual follow, and never works for yourself', async () => {
  const { subject, writer, write } = await pair();
  await writer.ok('PUT', `/follows/user/${subject.id}`);
  expect((await write()).status).toBe(403);
  await subject.ok('PUT', `/follows/user/${writer.id}`);

  expect((await write({ subjectId: writer.id, fieldId: writer.fieldId })).status).toBe(409);
  expect((await write({ text: 'Too short.' })).body.fields).toEqual({ text: 'Use at least 50 characters.' });
  expect((await write({ fieldId: writer.fieldId })).status).toBe(404);
  expect((await write()).status).toBe(201);
  expect((await write()).body.code).toBe('already_recommended');
});

test('a request becomes written or declined, and a declined one allows nothing', async () => {
  const { writer, ask, write } = await pair();
  await writer.ok('POST', `/recommendation-requests/${(await ask()).id}/decline`);
  expect((await write()).status).toBe(403);
  await ask();
  await write();

  expect((await writer.all('/recommendation-requests')).map(({ status }) => status)).toEqual([
    'written',
    'declined',
  ]);
});

test('only its subject hides a recommendation, and it moves when its field is deleted', async () => {
  const { subject, writer, ask, write, onProfile } = await pair();
  await ask();
  const path = `/recommendations/${(await write()).body.id}`;
  expect((await writer.send('PATCH', path, { visible: false })).status).toBe(404);
  await subject.ok('PATCH', path, { visible: false });
  expect(await onProfile()).toEqual([0]);
  await subject.ok('PATCH', path, { visible: true });

  await subject.ok('POST', '/me/fields', { name: 'Baking' });
  const heir = await subject.ok('POST', '/me/fields', { name: 'Teaching' });
  await subject.ok('DELETE', `/me/fields/${subject.fieldId}?moveTo=${heir.id}`);
  expect(await onProfile()).toEqual([0, 1]);
});
