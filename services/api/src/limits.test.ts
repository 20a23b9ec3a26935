import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { form, SMALL_PDF } from '../test/client';
import { useMailServer } from '../test/mail-server';
import { openSocket } from '../test/socket-client';
import { useServer } from '../test/test-server';
import { Database } from './platform/database/database';
import { RateLimits } from './platform/rate-limits';

const mailbox = useMailServer();
const server = useServer(Object.assign(mailbox.env, { RATE_LIMITS: 'on', TRUSTED_PROXIES: '1' }));

/** Makes two real calls, and counts those between them, which would take too long to make. */
async function statusesAround({ name, times }, key, call) {
  await call();
  for (let spent = 2; spent < times; spent++) await server.app.get(RateLimits).spend({ name, times }, key);
  return [await call(), await call()];
}

describe('behind a proxy', () => {
  const from = (forwarded, path, body) =>
    server.visitor.send('POST', path, body, { 'x-forwarded-for': forwarded }).then(({ status }) => status);

  test.each([
    ['an address, whatever it claims in front', (n) => `192.0.2.${n}, 203.0.113.7`, '203.0.113.8'],
    ['an IPv6 subscriber', (n) => `2001:db8:0:1::${n}`, '2001:db8:0:2::1'],
  ])('guesses are counted for %s, and lock nobody else out', async (_, guesser, neighbour) => {
    const { credentials } = await server.member();
    const guess = (n) => from(guesser(n), '/auth/signin', { ...credentials, password: 'not the one' });
    const guesses = await Promise.all(Array.from({ length: 16 }, (_, n) => guess(n)));
    expect(guesses.toSorted()).toEqual([...Array(15).fill(401), 429]);
    expect(await from(neighbour, '/auth/signin', credentials)).toBe(200);
  });

  test.each([
    ['/auth/signup', { name: 'sign-ups', times: 1000 }, 201],
    ['/auth/password-resets', { name: 'resets-by-network', times: 100 }, 204],
  ])('%s is limited for each address', async (path, limit, done) => {
    const call = (address) =>
      from(address, path, { email: `${crypto.randomUUID()}@example.com`, password: 'long enough' });
    expect(await statusesAround(limit, '203.0.113.9', () => call('203.0.113.9'))).toEqual([done, 429]);
    expect(await call('203.0.113.10')).toBe(done);
  });
});

test.each([
  ['searches', 1200, ['GET', '/vacancies?q=nurse'], 200],
  ['uploads', 600, ['POST', '/media', form(SMALL_PDF, 'cv.pdf')], 201],
  ['writes', 20_000, ['POST', '/posts', { text: 'Hello' }], 201],
])('%s are limited for each member', async (name, times, request, done) => {
  const [member, other] = [await server.member(), await server.member()];
  const call = async (client) => (await client.send(...request)).status;
  // Onboarding was a write too.
  if (name === 'writes') await server.app.get(RateLimits).refund({ name, times }, member.id);
  expect(await statusesAround({ name, times }, member.id, () => call(member))).toEqual([done, 429]);
  expect(await call(other)).toBe(done);
});

test('messages are limited, and a frame of more than 64 kB ends the socket', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const { id: threadId } = await member.ok('POST', '/threads', { userId: other.id });
  const socket = await openSocket(member);
  const say = () => socket.statusOf('message.send', { threadId, text: 'Hello' });
  expect(await statusesAround({ name: 'messages', times: 240 }, member.id, say)).toEqual([200, 429]);

  socket.send('message.send', { threadId, text: 'x'.repeat(64 * 1024) });
  expect(await socket.closed).toBe(1009);
});

test("a member's files end at 10 GB", async () => {
  const member = await server.member();
  await server.app.get(Database).rows(sql`
    insert into files (id, owner_id, type, content_type, name, bytes, created_at)
    select gen_random_uuid(), ${member.id}, 'video', 'video/mp4', 'clip.mp4', 2 ^ 30 - 10, now() from generate_series(1, 10)`);
  await member.upload();
  expect(await member.send('POST', '/media', form(SMALL_PDF, 'cv.pdf'))).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('10 GB') },
  });
});

test('a photo of too many pixels is refused by its header', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const sizeAt = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  photo.writeUInt16BE(11_000, sizeAt);
  photo.writeUInt16BE(11_000, sizeAt + 2);
  const { body } = await (await server.member()).send('POST', '/media', form(photo, 'wide.jpg'));
  expect(body.message).toBe('This photo has more than 120 megapixels.');
});

test('JSON that is too large or deeply nested is refused', async () => {
  const member = await server.member();
  const post = (body) =>
    member.fetch('/posts', { method: 'POST', body, headers: { 'content-type': 'application/json' } });
  expect((await post(JSON.stringify({ text: 'x'.repeat(2 ** 20) }))).status).toBe(413);
  expect((await post(`{"media":${'['.repeat(100_000)}${']'.repeat(100_000)}}`)).status).toBe(400);
});
