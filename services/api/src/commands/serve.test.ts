import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { SMALL_PDF } from '../../test/client';
import { launch, rung, scratchFolder } from '../../test/rung-process';
import { copyEmptyData } from '../../test/test-server';

vi.setConfig({ testTimeout: 240_000 });

function expectOneLine({ code, stderr }, message) {
  expect({ code, lines: stderr.trim().split('\n') }).toEqual({
    code: 1,
    lines: [expect.stringMatching(message)],
  });
}

test('a bad setting and an unreachable database each give one clear line', async () => {
  const DATA_DIR = scratchFolder();
  expectOneLine(await rung(['serve'], { DATA_DIR, PORT: 'many' }), /PORT: Enter a number/);
  const DATABASE_URL = 'postgres://rung:secret@127.0.0.1:1/rung';
  expectOneLine(
    await rung(['serve'], { DATA_DIR, DATABASE_URL }),
    /^rung: Cannot reach the database at 127.0.0.1:1: /,
  );
});

test('a running server guards its folder and port, carries out commands, and keeps its data', async () => {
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

  expect(await server.stop('SIGTERM')).toBe(0);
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

  for (let kill = 0; kill < Number(process.env.KILLS ?? 2); kill++) {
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
