import { once } from 'node:events';
import { existsSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { SMALL_PDF } from '../../test/client';
import { closedPort, launch, rung, scratchFolder } from '../../test/rung-process';
import { copyEmptyData } from '../../test/test-server';
import { connectEmbedded } from '../platform/database/embedded/connect-embedded';

const KILLS = Number(process.env.KILLS ?? 2);

vi.setConfig({ testTimeout: 240_000 + KILLS * 60_000 });

function expectOneLine({ code, stderr }, message) {
  expect({ code, lines: stderr.trim().split('\n') }).toEqual({
    code: 1,
    lines: [expect.stringMatching(message)],
  });
}

test('a bad setting, an unusable folder and a service that cannot be reached each give one clear line', async () => {
  const DATA_DIR = scratchFolder();
  const nowhere = `127.0.0.1:${await closedPort()}`;
  writeFileSync(join(DATA_DIR, 'a-file'), '');
  const faults = [
    [{ PORT: 'many' }, /^rung: Check these settings. PORT: Enter a number/],
    [{ DATA_DIR: join(DATA_DIR, 'a-file') }, /^rung: Cannot write in the data folder .*Check DATA_DIR/],
    [
      { DATABASE_URL: `postgres://rung:secret@${nowhere}/rung` },
      /^rung: Cannot reach the database at 127.0.0.1:\d+: (?!.*secret)/,
    ],
  ];
  await Promise.all(
    faults.map(async ([env, line]) => expectOneLine(await rung(['serve'], { DATA_DIR, ...env }), line)),
  );
});

test('data from a newer release is refused', async () => {
  const DATA_DIR = copyEmptyData(scratchFolder());
  const { pool, close } = await connectEmbedded(join(DATA_DIR, 'database'));
  await pool.query(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 4102444800000)`,
  );
  await close();
  expectOneLine(await rung(['serve'], { DATA_DIR }), /written by a newer release/);
});

/** Starts a post and holds back its body, until the server has taken the request up. */
async function halfSentPost(member) {
  const headers = {
    authorization: `Bearer ${member.accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const posting = request(`${member.serverUrl}/api/v1/posts`, { method: 'POST', headers });
  await once(posting, 'continue');
  return async () => (await once(posting.end('{"text":"Last"}'), 'response'))[0].resume().statusCode;
}

test('a running server guards its folder and port, carries out commands, and finishes open requests on SIGTERM', async () => {
  const DATA_DIR = copyEmptyData(scratchFolder());
  const server = await launch({ DATA_DIR }).ready();
  const admin = await server.employer();

  expectOneLine(await rung(['serve'], { DATA_DIR }), /is in use by another Rung process/);
  expectOneLine(await rung(['serve', '--memory'], { PORT: new URL(server.url).port }), /Port \d+ is in use/);
  expectOneLine(await rung(['moderator', 'nobody@example.com'], { DATA_DIR }), /No account has the address/);
  expect((await rung(['verify-organization', admin.orgId], { DATA_DIR })).stdout).toBe(
    'Larkfield Health is verified.\n',
  );
  expect((await admin.get(`/organizations/${admin.orgId}`)).verified).toBe(true);
  expect(statSync(join(DATA_DIR, 'control.json')).mode & 0o077).toBe(0);

  const finishPost = await halfSentPost(admin);
  const exitCode = server.stop('SIGTERM');
  const isRefused = () =>
    server.visitor.get('/health').then(
      () => false,
      () => true,
    );
  await vi.waitUntil(isRefused, { timeout: 60_000 });
  expect([await finishPost(), await exitCode]).toEqual([201, 0]);
  expect((await rung(['reset-link', admin.credentials.email], { DATA_DIR })).stdout).toMatch(
    /reset-password\?token=/,
  );
  expectOneLine(await rung(['serve', '--sample'], { DATA_DIR }), /has real members/);
});

test('killed during its first start and under writes, it reopens with every acknowledged write and file', async () => {
  const DATA_DIR = scratchFolder();
  const first = launch({ DATA_DIR });
  await vi.waitUntil(() => existsSync(join(DATA_DIR, 'database.new', 'base')), {
    timeout: 60_000,
    interval: 5,
  });
  await first.stop('SIGKILL');

  let server = await launch({ DATA_DIR }).ready();
  const member = await server.member();
  const acknowledged = { posts: [], files: [] };
  async function writeUntilKilled() {
    for (;;) {
      acknowledged.posts.push((await member.ok('POST', '/posts', { text: 'Kept' })).id);
      acknowledged.files.push((await member.upload()).url);
    }
  }

  for (let kill = 0; kill < KILLS; kill++) {
    const before = acknowledged.files.length;
    const writers = Promise.allSettled([writeUntilKilled(), writeUntilKilled()]);
    await vi.waitUntil(() => acknowledged.files.length > before, { timeout: 60_000 });
    await pause((kill * 137) % 400);
    await server.stop('SIGKILL');
    await writers;
    server = await launch({ DATA_DIR }).ready();
    Object.assign(member, { serverUrl: server.url });
  }

  expect((await member.all('/feed?limit=100')).map(({ id }) => id)).toEqual(
    expect.arrayContaining(acknowledged.posts),
  );
  for (const url of acknowledged.files) expect(await member.get(url)).toBe(SMALL_PDF);
});
