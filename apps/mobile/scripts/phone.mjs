import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

const app = path.dirname(import.meta.dirname);
const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;

const addresses = Object.values(networkInterfaces())
  .flat()
  .map(({ address }) => address)
  .filter((address) => PRIVATE_ADDRESS.test(address));
// Docker and VPNs add networks of their own, and home Wi-Fi is usually 192.168.
const host = process.env.HOST ?? addresses.find((address) => address.startsWith('192.')) ?? addresses[0];
if (!host) {
  console.error(
    "This computer is on no local network. Join the phone's Wi-Fi, or set HOST to this computer's address.",
  );
  process.exit(1);
}
const serverUrl = `http://${host}:${process.env.PORT ?? 3001}`;

function run(script, args, { env, ...options }) {
  return spawn(process.execPath, [script, ...args], { ...options, env: { ...process.env, ...env } });
}

console.log(`Anyone on this network can reach ${serverUrl} and its sample accounts until you stop this.`);
const children = [
  run(path.join(app, '../../bin/rung.js'), ['serve', '--sample'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: host, PUBLIC_URL: serverUrl },
  }),
  run(createRequire(import.meta.url).resolve('expo/bin/cli'), ['start', ...process.argv.slice(2)], {
    cwd: app,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host, EXPO_NO_TELEMETRY: '1' },
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGTERM', stopAll);
for (const child of children)
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
