import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { TestServer } from './test-server';

const RUNG = fileURLToPath(new URL('../../../bin/rung.js', import.meta.url));

type Env = Record<string, string>;

/** A folder that is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'rung-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A loopback port that was ours a moment ago, and on which nothing listens now. */
export async function closedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const environment = (env: Env) => ({ PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...env });

/** Runs the built command to its end. */
export function rung(args: string[], env: Env) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [RUNG, ...args], { env: environment(env) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
}

/** Starts `rung serve` as a process of its own, which ends with the test. */
export function launch(env: Env, flags: string[] = []) {
  const child = spawn(process.execPath, [RUNG, 'serve', ...flags], {
    env: environment(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (signal: NodeJS.Signals) => {
    child.kill(signal);
    return (await exited)[0];
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  const ready = async () => {
    for await (const line of createInterface(child.stdout)) {
      return Object.assign(new TestServer(), { url: /http:\S+/.exec(line)?.[0], stop });
    }
    throw new Error('The server ended before it was ready.');
  };
  return { ready, stop };
}
