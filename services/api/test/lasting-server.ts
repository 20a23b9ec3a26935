import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { createServer } from '../src/create-server';
import { Settings } from '../src/platform/settings';
import { Member } from './client';
import { copyEmptyData, TestServer } from './test-server';

/** A server for one test, which keeps its data when it restarts. No other may be running in the test's file. */
export async function lastingServer() {
  const DATA_DIR = copyEmptyData(mkdtempSync(join(tmpdir(), 'rung-lasting-')));
  const server = new TestServer();
  async function restart() {
    await server.app?.close();
    server.app = await createServer(new Settings({ DATA_DIR, RATE_LIMITS: 'off' }));
    await server.app.listen(0, '127.0.0.1');
    server.url = await server.app.getUrl();
  }
  const signInAgain = async ({ credentials }: Member) =>
    new Member(server.url, credentials, await server.visitor.ok('POST', '/auth/signin', credentials));

  await restart();
  onTestFinished(async () => {
    vi.useRealTimers();
    await server.app.close();
    rmSync(DATA_DIR, { recursive: true });
  });
  return Object.assign(server, { restart, signInAgain });
}
