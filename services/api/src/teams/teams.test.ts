import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

async function teamOfTwo() {
  const [founder, colleague] = [await server.employer(), await server.member()];
  const team = `/organizations/${founder.orgId}/team`;
  await founder.ok('POST', team, { userId: colleague.id });
  await colleague.ok('POST', `/team-invitations/${founder.orgId}/accept`);
  return { founder, colleague, team };
}

test('an invited member is an admin only once they accept', async () => {
  const [founder, invited, stranger] = [
    await server.employer(),
    await server.member(),
    await server.member(),
  ];
  const team = `/organizations/${founder.orgId}/team`;
  const accept = `/team-invitations/${founder.orgId}/accept`;
  expect((await stranger.send('POST', team, { userId: stranger.id })).status).toBe(403);

  await founder.ok('POST', team, { userId: invited.id });
  expect((await founder.send('POST', team, { userId: invited.id })).body.code).toBe('already_invited');
  expect((await invited.send('GET', team)).status).toBe(403);
  expect(await invited.notifications()).toMatchObject([{ type: 'organization.invited' }]);
  expect(await invited.all('/team-invitations')).toMatchObject([{ inviterName: 'Pia Hart' }]);
  expect((await stranger.send('POST', accept)).status).toBe(404);

  expect((await invited.ok('POST', accept)).adminIds).toEqual([founder.id, invited.id]);
  expect((await invited.get(team)).invited).toEqual([]);
});

test('an invitation that was declined or taken back cannot be accepted', async () => {
  const [founder, invited] = [await server.employer(), await server.member()];
  const team = `/organizations/${founder.orgId}/team`;
  for (const end of [
    () => invited.ok('POST', `/team-invitations/${founder.orgId}/decline`),
    () => founder.ok('DELETE', `${team}/${invited.id}`),
  ]) {
    await founder.ok('POST', team, { userId: invited.id });
    await end();
    expect((await invited.send('POST', `/team-invitations/${founder.orgId}/accept`)).status).toBe(404);
  }
});

test('a removed admin loses access at once, and their invitations lapse', async () => {
  const { founder, colleague, team } = await teamOfTwo();
  const [applicant, friend] = [await server.member(), await server.member()];
  const vacancy = await founder.publish();
  const { url } = await applicant.upload();
  const application = await applicant.apply(vacancy, { cvUrl: url });
  await colleague.ok('POST', team, { userId: friend.id });
  const paths = [team, `/vacancies/${vacancy.id}/applications`, `/applications/${application.id}`, url];
  const allowed = () =>
    Promise.all(paths.map(async (path) => (await colleague.send('GET', path)).status === 200));
  expect(await allowed()).toEqual([true, true, true, true]);

  await founder.ok('DELETE', `${team}/${colleague.id}`);
  expect(await allowed()).toEqual([false, false, false, false]);
  expect(await friend.all('/team-invitations')).toEqual([]);
});

test('an organization keeps an admin, even when both leave at once', async () => {
  const { founder, colleague, team } = await teamOfTwo();
  const answers = await Promise.all(
    [founder, colleague].map((admin) => admin.send('DELETE', `${team}/${admin.id}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await founder.get(`/organizations/${founder.orgId}`)).adminIds).toHaveLength(1);
});
