import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../test/test-server';
import { ChatService } from '../chat/chat.service';
import { ModerationService } from './moderation.service';

const server = useServer();
let moderator;
let reporter;

beforeAll(async () => {
  [moderator, reporter] = [await server.member(), await server.member()];
  await server.app.get(ModerationService).setModerator(moderator.id, true);
});

async function judge(targetType, targetId, verdict) {
  const { id } = await reporter.ok('POST', '/reports', { targetType, targetId, reason: 'A scam' });
  const [queued] = await moderator.all('/moderation/reports');
  await moderator.ok('POST', `/moderation/reports/${id}/verdict`, { verdict });
  expect(await moderator.all('/moderation/reports')).toEqual([]);
  return queued;
}

test('a reported post is queued for moderators only, and stays or goes by their verdict', async () => {
  const author = await server.member({ displayName: 'Sam Spam' });
  const { id } = await author.ok('POST', '/posts', { text: 'Send me money' });
  expect((await reporter.send('GET', '/moderation/reports')).status).toBe(403);

  expect(await judge('post', id, 'dismiss')).toMatchObject({
    excerpt: 'Send me money',
    authorName: 'Sam Spam',
    reason: 'A scam',
  });
  expect((await reporter.send('GET', `/posts/${id}`)).status).toBe(200);
  await judge('post', id, 'remove');
  expect((await reporter.send('GET', `/posts/${id}`)).status).toBe(404);
});

test('a removed comment leaves the count, and a removed message keeps only its place', async () => {
  const author = await server.member();
  const post = await reporter.ok('POST', '/posts', { text: 'Hello' });
  await judge(
    'comment',
    (await author.ok('POST', `/posts/${post.id}/comments`, { text: 'Rude' })).id,
    'remove',
  );
  expect((await reporter.get(`/posts/${post.id}`)).commentCount).toBe(0);

  const { id, threadId } = await server.app.get(ChatService).sendTo(author.id, reporter.id, 'Rude');
  expect((await moderator.send('POST', '/reports', { targetType: 'message', targetId: id })).status).toBe(
    404,
  );
  await judge('message', id, 'remove');
  expect(await reporter.all(`/threads/${threadId}/messages`)).toMatchObject([
    { seq: 1, text: 'A moderator removed this message.' },
  ]);
});

test('a removed vacancy cannot be reopened, and a removed organization cannot publish', async () => {
  const admin = await server.employer();
  const [reported] = [await admin.publish(), await admin.publish()];
  await judge('vacancy', reported.id, 'remove');
  expect((await admin.send('POST', `/vacancies/${reported.id}/reopen`)).status).toBe(403);
  expect(await admin.all('/vacancies/mine?status=open')).toHaveLength(1);

  await judge('organization', admin.orgId, 'remove');
  expect(await admin.all('/vacancies/mine?status=open')).toEqual([]);
  await expect(admin.publish()).rejects.toThrow('403');
});

test('a suspended member is signed out and kept out until reinstated', async () => {
  const member = await server.member();
  const signIn = async () => (await server.visitor.send('POST', '/auth/signin', member.credentials)).status;
  await judge('member', member.id, 'suspend');
  expect([(await member.send('GET', '/me')).status, await signIn()]).toEqual([401, 403]);
  expect(await moderator.all('/moderation/suspensions')).toMatchObject([{ id: member.id }]);

  await moderator.ok('DELETE', `/moderation/suspensions/${member.id}`);
  expect(await signIn()).toBe(200);
});
