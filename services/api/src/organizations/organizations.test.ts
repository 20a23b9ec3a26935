import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';
import { ModerationService } from '../moderation/moderation.service';

const server = useServer();

async function moderator() {
  const member = await server.member();
  await server.app.get(ModerationService).setModerator(member.id, true);
  return member;
}

test('any member reads the page, and only an admin edits it', async () => {
  const [admin, member] = [await server.employer(), await server.member()];
  const page = `/organizations/${admin.orgId}`;
  expect((await member.send('PATCH', page, { name: 'Mine now' })).status).toBe(403);
  expect((await admin.send('PATCH', page, { website: 'mailto:a@example.com' })).body.fields).toHaveProperty(
    'website',
  );

  await admin.ok('PATCH', page, { website: 'example.com' });
  expect(await member.get(page)).toMatchObject({
    name: 'Larkfield Health',
    website: 'https://example.com',
    verified: false,
  });
  expect(await member.all('/organizations/mine')).toEqual([]);
});

test('a moderator grants the Verified mark on request, and a rename clears it', async () => {
  const [admin, judge] = [await server.employer(), await moderator()];
  const page = `/organizations/${admin.orgId}`;
  const answer = `/moderation/verifications/${admin.orgId}`;
  const vacancy = await admin.publish();
  expect((await judge.send('POST', `${page}/verification`, { note: 'Not mine' })).status).toBe(403);
  await admin.ok('POST', `${page}/verification`, { note: 'Company number 123' });
  expect((await admin.send('GET', '/moderation/verifications')).status).toBe(403);
  expect((await admin.send('POST', answer, { granted: true })).status).toBe(403);
  expect(await judge.all('/moderation/verifications')).toMatchObject([{ note: 'Company number 123' }]);

  await judge.ok('POST', answer, { granted: true });
  expect((await judge.get(`/vacancies/${vacancy.id}`)).organization.verified).toBe(true);
  expect(await admin.notifications()).toMatchObject([{ text: 'Larkfield Health is now verified.' }]);
  expect((await admin.ok('PATCH', page, { name: 'Larkfield Health', location: 'Leeds' })).verified).toBe(
    true,
  );
  expect((await admin.ok('PATCH', page, { name: 'Another' })).verified).toBe(false);
});

test('a request ends when it is turned down, or when the name changes', async () => {
  const [admin, judge] = [await server.employer(), await moderator()];
  const page = `/organizations/${admin.orgId}`;
  const answer = `/moderation/verifications/${admin.orgId}`;
  await admin.ok('POST', `${page}/verification`, { note: 'Trust us' });
  await judge.ok('POST', answer, { granted: false });
  expect(await admin.get(`${page}/verification`)).toEqual({ requestedAt: null });

  await admin.ok('POST', `${page}/verification`, { note: 'Trust us' });
  await admin.ok('PATCH', page, { name: 'A famous bank' });
  expect((await judge.send('POST', answer, { granted: true })).status).toBe(404);
  expect((await admin.get(page)).verified).toBe(false);
});
