import { INVITATIONS_PER_DAY } from '@rung/shared/invitations';
import { addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { trustedEmployer } from '../../test/discovery';
import { useServer } from '../../test/test-server';
import { RateLimits } from '../platform/rate-limits';
import { MemberService } from '../profiles/members.service';

const server = useServer();

async function scene() {
  const [admin, ada] = [await trustedEmployer(server), await server.member()];
  const path = `/vacancies/${admin.vacancy.id}/invitations`;
  const invite = (userId = ada.id, message?: string) => admin.send('POST', path, { userId, message });
  const answers = async () => (await admin.all(path)).map(({ status }) => status);
  return { admin, ada, path, invite, answers };
}

test('an invitation reaches the member, and applying accepts it', async () => {
  const { admin, ada, invite, answers } = await scene();
  expect((await invite(ada.id, 'Come and meet us.')).status).toBe(201);
  expect(await ada.notifications()).toMatchObject([
    { type: 'invitation.received', targetPath: `/jobs/${admin.vacancy.id}` },
  ]);
  expect(await ada.all('/invitations/mine')).toMatchObject([
    { message: 'Come and meet us.', sender: { id: admin.id }, vacancy: { organization: { verified: true } } },
  ]);
  expect(await answers()).toEqual(['pending']);

  await ada.apply(admin.vacancy);
  expect(await answers()).toEqual(['accepted']);
  expect(await ada.all('/invitations/mine')).toEqual([]);
});

test('only the member can decline, and they cannot be invited to that vacancy again', async () => {
  const { admin, ada, invite, answers } = await scene();
  const decline = `/invitations/${(await invite()).body.id}/decline`;
  expect((await admin.send('POST', decline)).status).toBe(404);
  expect((await ada.ok('POST', decline)).status).toBe('declined');
  expect(await answers()).toEqual(['declined']);
  expect((await invite()).body.code).toBe('already_invited');

  await ada.apply(admin.vacancy);
  expect(await answers()).toEqual(['accepted']);
  expect((await ada.send('POST', decline)).status).toBe(409);
});

test('ten invitations at once make one, and one notification', async () => {
  const { ada, invite } = await scene();
  const sent = await Promise.all(Array.from({ length: 10 }, () => invite()));
  expect(sent.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  expect(await ada.notifications()).toHaveLength(1);
});

test('it needs an admin, an open vacancy and a member in discovery who has not applied', async () => {
  const { admin, ada, path, invite } = await scene();
  const rival = await server.employer();
  expect((await rival.send('POST', path, { userId: ada.id })).status).toBe(403);
  expect((await rival.send('GET', path)).status).toBe(403);
  const draft = await admin.draft();
  expect((await admin.send('POST', `/vacancies/${draft.id}/invitations`, { userId: ada.id })).status).toBe(
    409,
  );
  expect((await invite(admin.id)).status).toBe(409);

  await rival.ok('PATCH', '/me/preferences', { discoverable: false });
  expect((await invite(rival.id)).status).toBe(404);
  await ada.apply(admin.vacancy);
  expect((await invite()).body.code).toBe('already_applied');
});

test('a block declines what was sent and refuses any more', async () => {
  const { admin, ada, invite, answers } = await scene();
  await invite();
  await ada.ok('PUT', `/blocks/${admin.id}`);
  expect(await answers()).toEqual(['declined']);
  const other = await admin.publish();
  expect((await admin.send('POST', `/vacancies/${other.id}/invitations`, { userId: ada.id })).status).toBe(
    403,
  );
});

test('an invitation to a vacancy that has closed no longer waits for an answer', async () => {
  const { admin, ada, invite } = await scene();
  await invite();
  await admin.ok('POST', `/vacancies/${admin.vacancy.id}/close`);
  expect(await ada.all('/invitations/mine')).toEqual([]);
});

test('an organization has a daily limit', async ({ onTestFinished }) => {
  const { ada, invite } = await scene();
  const members = server.app.get(MemberService);
  for (let sent = 0; sent < INVITATIONS_PER_DAY; sent++) {
    const { id } = await members.create(`invited${sent}@example.com`);
    await members.onboard(id, {
      displayName: 'Ben',
      headline: '',
      fields: ['Art'],
      interests: [],
      audience: 'seeker',
    });
    expect((await invite(id)).status).toBe(201);
  }
  const limits = Object.assign(server.app.get(RateLimits), { enforced: true });
  onTestFinished(() => void Object.assign(limits, { enforced: false }));

  expect((await invite()).status).toBe(429);
  expect(await ada.notifications()).toEqual([]);
  await server.travelTo(addHours(new Date(), 25));
  expect((await invite()).status).toBe(201);
});

test('several are invited at once, with a reason for each who cannot be', async () => {
  const { admin, ada, path, invite } = await scene();
  const ben = await server.member();
  await invite();

  expect(
    await admin.ok('POST', `${path}/batch`, { userIds: [ada.id, ben.id, ben.id], message: 'Hello.' }),
  ).toEqual({
    invited: [ben.id],
    skipped: [{ userId: ada.id, reason: 'This member has already been invited to this vacancy.' }],
  });
  expect(await ben.all('/invitations/mine')).toMatchObject([{ message: 'Hello.' }]);
});
