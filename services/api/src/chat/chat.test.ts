import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openSocket } from '../../test/socket-client';
import { useServer } from '../../test/test-server';

const server = useServer();

async function conversation() {
  const [ada, ben] = await Promise.all([server.member(), server.member({ displayName: 'Ben Oak' })]);
  const { id: threadId } = await ada.ok('POST', '/threads', { userId: ben.id });
  return { ada, ben, threadId, adaSocket: await openSocket(ada) };
}

test('a pair has one thread, which the other member sees from its first message', async () => {
  const { ada, ben, threadId, adaSocket } = await conversation();
  expect(await ben.all('/threads')).toEqual([]);
  const benSocket = await openSocket(ben);
  adaSocket.send('message.send', { threadId, text: 'Hello' });

  expect(await benSocket.waitFor('message.new')).toMatchObject([
    { threadId, seq: 1, senderId: ada.id, text: 'Hello' },
  ]);
  expect(await benSocket.waitFor('thread.updated')).toMatchObject([
    { id: threadId, unreadCount: 1, online: true },
  ]);
  expect((await ben.ok('POST', '/threads', { userId: ada.id })).id).toBe(threadId);
});

test('messages sent while away come back in order, once each, with the right unread count', async () => {
  const { ben, threadId, adaSocket } = await conversation();
  for (const text of ['a', 'b', 'b', 'c', 'd'])
    adaSocket.send('message.send', { threadId, text, clientId: text });
  await adaSocket.waitFor('message.new', 5);

  const missed = await ben.all(`/threads/${threadId}/messages?after=1&limit=2`);
  expect(missed.map(({ seq, text }) => `${seq}${text}`)).toEqual(['2b', '3c', '4d']);
  expect(await ben.all('/threads')).toMatchObject([{ unreadCount: 4, lastMessage: { text: 'd' } }]);
  expect(await ben.notifications()).toMatchObject([
    { type: 'message.new', targetPath: `/messages/${threadId}` },
  ]);

  const benSocket = await openSocket(ben);
  benSocket.send('thread.read', { threadId, seq: 3 });
  benSocket.send('thread.read', { threadId });
  expect((await benSocket.waitFor('thread.updated', 2)).map(({ unreadCount }) => unreadCount)).toEqual([
    1, 0,
  ]);
  expect(await ben.get('/notifications/unread')).toEqual({ count: 0 });
});

test('only its two people can read a thread, write to it or open its images', async () => {
  const { ada, ben, threadId, adaSocket } = await conversation();
  const pixels = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const { url: imageUrl } = await ada.upload(await pixels.jpeg().toBuffer(), 'photo.jpg');
  adaSocket.send('message.send', { threadId, imageUrl });
  await adaSocket.waitFor('message.new');
  const stranger = await server.member();

  for (const path of [imageUrl, `/threads/${threadId}`, `/threads/${threadId}/messages`]) {
    expect([(await ben.send('GET', path)).status, (await stranger.send('GET', path)).status]).toEqual([
      200, 404,
    ]);
  }
  const strangerSocket = await openSocket(stranger);
  strangerSocket.send('message.send', { threadId, text: 'Hi', clientId: 'x' });
  strangerSocket.send('thread.read', { threadId });
  expect(await strangerSocket.waitFor('error', 2)).toMatchObject([
    { status: 404, clientId: 'x' },
    { status: 404 },
  ]);
});

test('a block ends messages both ways', async () => {
  const { ada, ben, threadId, adaSocket } = await conversation();
  await ben.ok('PUT', `/blocks/${ada.id}`);
  adaSocket.send('message.send', { threadId, text: 'Hello?' });

  expect(await adaSocket.waitFor('error')).toMatchObject([{ status: 403 }]);
  expect((await ben.send('POST', '/threads', { userId: ada.id })).status).toBe(403);
});

test('presence reaches those with whom a member has talked', async () => {
  const { ben, threadId, adaSocket } = await conversation();
  adaSocket.send('message.send', { threadId, text: 'Hello' });
  await adaSocket.waitFor('message.new');
  (await openSocket(ben)).socket.close();

  expect(await adaSocket.waitFor('presence', 2)).toEqual([
    { userId: ben.id, online: true },
    { userId: ben.id, online: false },
  ]);
});

test('a bad frame is refused and the socket carries on', async () => {
  const { threadId, adaSocket } = await conversation();
  adaSocket.socket.send('{');
  adaSocket.send('message.send', { threadId, text: '  ' });
  adaSocket.send('no.such', {});
  adaSocket.send('message.send', { threadId, text: 'Still here' });

  await adaSocket.waitFor('message.new');
  expect(adaSocket.received('error').map(({ status }) => status)).toEqual([400, 400, 400]);
});

test('a socket needs a session, and ends with it', async () => {
  expect(await (await openSocket(server.visitor)).closed).toBe(4401);
  const { ada, adaSocket } = await conversation();
  await ada.ok('POST', '/auth/signout');
  expect(await adaSocket.closed).toBe(4401);
});
