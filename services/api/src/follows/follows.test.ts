import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

test('people are suggested by shared fields plus mutual follows, leaving out those already followed', async () => {
  const me = await server.member({ fields: ['Baking', 'Welding'] });
  const both = await server.member({ displayName: 'Both', fields: ['baking', 'Welding'] });
  const friendOfFriend = await server.member({ displayName: 'Known', fields: ['Law'] });
  const friend = await server.member({ displayName: 'Friend', fields: ['Baking'] });
  await server.member({ displayName: 'Stranger', fields: ['Law'] });
  await me.ok('PUT', `/follows/user/${friend.id}`);
  for (const { id } of [both, friendOfFriend]) await friend.ok('PUT', `/follows/user/${id}`);

  expect(
    (await me.all('/suggestions/people?limit=2')).map(({ displayName, reason }) => [displayName, reason]),
  ).toEqual([
    ['Both', 'Also in Baking, Welding · Followed by 1 person you follow'],
    ['Known', 'Followed by 1 person you follow'],
    ['Stranger', 'Recently joined'],
  ]);
});

test("organizations hiring in a member's field are suggested first, until they are followed", async () => {
  const me = await server.member({ fields: ['Nursing'] });
  const clinic = await server.employer('Clinic');
  await clinic.publish({ fieldTags: ['nursing'] });
  await server.employer('Quiet');
  const suggested = async () => (await me.all('/suggestions/organizations')).map(({ reason }) => reason);

  expect(await suggested()).toEqual(['Hiring in Nursing', 'Recently joined']);
  await me.ok('PUT', `/follows/org/${clinic.orgId}`);
  expect(await suggested()).toEqual(['Recently joined']);
});

test('following twice counts and notifies once', async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  await Promise.all([1, 2].map(() => ada.ok('PUT', `/follows/user/${ben.id}`)));

  expect(await ada.get(`/users/${ben.id}`)).toMatchObject({ following: true, followerCount: 1 });
  expect(await ben.notifications()).toMatchObject([{ type: 'follow.new', targetPath: `/members/${ada.id}` }]);
  expect((await ada.send('PUT', `/follows/user/${ada.id}`)).status).toBe(409);
});
