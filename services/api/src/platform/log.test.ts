import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSocket } from '../../test/socket-client';
import { useServer } from '../../test/test-server';
import { Database } from './database/database';

const server = useServer({ LOG_LEVEL: 'info' });

test("logs are JSON with a request id, and hold no token, password or member's text, even of a failure", async () => {
  const written = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => written.mockRestore());
  const [member, other] = [await server.member({ displayName: 'Secret Name' }), await server.member()];
  const signedIn = await server.visitor.send('POST', '/auth/signin', { ...member.credentials, cookie: true });
  const cookie = signedIn.headers.get('set-cookie').split(';')[0];
  await server.visitor.ok('POST', '/auth/refresh', {}, { cookie });
  await member.get('/vacancies?q=secret+search');
  const link = await member.get(`/media-links?url=${(await member.upload(undefined, 'secret.pdf')).url}`);
  await server.visitor.get(link.url);
  await member.send('GET', '/secret-address');

  // Any text now fails, with a message from the database that quotes it.
  for (const table of ['posts', 'messages'])
    await server.app.get(Database).rows(sql`alter table ${sql.identifier(table)} add check (text::int > 0)`);
  const failed = await member.send('POST', '/posts', { text: 'Secret\npost' });
  const { id: threadId } = await member.ok('POST', '/threads', { userId: other.id });
  expect(
    await (await openSocket(member)).statusOf('message.send', { threadId, text: 'Secret message' }),
  ).toBe(500);

  const log = written.mock.calls.map(([line]) => line);
  const requestId = failed.headers.get('x-request-id');
  expect(log.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ requestId, stack: '22P02 invalid input syntax for type integer' }),
      expect.objectContaining({ req: { id: requestId, method: 'POST' }, res: { statusCode: 500 } }),
      expect.objectContaining({ route: '/api/v1/vacancies' }),
      expect.objectContaining({ msg: 'A socket frame failed' }),
    ]),
  );
  const secrets = [
    'secret',
    ...Object.values(member.credentials),
    member.accessToken,
    cookie.split('=')[1],
    link.url.slice(-40),
  ];
  expect(secrets.filter((secret) => log.join('').toLowerCase().includes(secret.toLowerCase()))).toEqual([]);
});
