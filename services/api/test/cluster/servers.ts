import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { S3 } from '@aws-sdk/client-s3';
import { onTestFinished, vi } from 'vitest';
import { scratchFolder } from '../rung-process';

const PATIENCE = { timeout: 90_000, interval: 250 };

export async function freePorts(count: number) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => String(server.address().port));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

function run(program: string, args: string[], env = {}) {
  const child = spawn(program, args, {
    cwd: scratchFolder(),
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);
  return { child, kill };
}

export async function startRedis() {
  const [port] = await freePorts(1);
  async function start() {
    const { child, kill } = run('redis-server', ['--port', port, '--bind', '127.0.0.1', '--save', '']);
    let log = '';
    child.stdout.on('data', (text) => (log += text));
    await vi.waitUntil(() => log.includes('Ready to accept'), PATIENCE);
    return kill;
  }
  const kill = await start();
  return { env: { REDIS_URL: `redis://127.0.0.1:${port}` }, restart: () => kill().then(start) };
}

export async function startS3() {
  const parts = ['master', 'volume', 'filer', 's3'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(parts.length);
  const local = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-s3.port.iceberg=0',
  ];
  const small = ['-master.volumeSizeLimitMB=16', '-volume.max=30'];
  const [accessKeyId, secretAccessKey] = ['rung', 'a secret for this test'];
  const listening = parts.map((part, index) => `-${part}=${ports[index]}`);
  run('weed', ['server', '-s3', ...local, ...small, ...listening], {
    AWS_ACCESS_KEY_ID: accessKeyId,
    AWS_SECRET_ACCESS_KEY: secretAccessKey,
  });

  const env = { S3_BUCKET: 'rung', S3_ENDPOINT: `http://127.0.0.1:${ports[6]}` };
  const s3 = new S3({
    endpoint: env.S3_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  await vi.waitFor(() => s3.createBucket({ Bucket: env.S3_BUCKET }), PATIENCE);
  return { env: { ...env, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } };
}

/** Stops the PostgreSQL server of scripts/with-postgres.sh as a crash would, and starts it again. */
export async function restartPostgres() {
  await promisify(exec)(process.env.TEST_DATABASE_RESTART);
}
