import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const RUNG = fileURLToPath(new URL('../../bin/rung.js', import.meta.url));

/** A server with the sample world, on a free port. The one that the other tests share starts empty. */
export async function startSampleServer() {
  const server = spawn(process.execPath, [RUNG, 'serve', '--memory', '--sample'], {
    env: { ...process.env, PORT: '0', RATE_LIMITS: 'off' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(server.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    server.stdout.resume();
    return { url, stop: () => server.kill() };
  }
  throw new Error('The sample server ended before it was ready.');
}
