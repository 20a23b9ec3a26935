import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../platform/operator-error';
import type { Invocation, Output } from './operator-command';

// Only one process can open the embedded database, so a running server carries out commands for others.
// It listens on loopback, and its port and token are in a file that only the data folder's owner can read.

const LOOPBACK = '127.0.0.1';

interface ChannelAddress {
  port: number;
  token: string;
}

type Report = { line: string } | { done: number; total: number } | { failure: string } | { finished: true };
type Performer = (invocation: Invocation, output: Output) => Promise<void>;

function addressFile(dataDir: string): string {
  return join(dataDir, 'control.json');
}

async function perform(
  incoming: IncomingMessage,
  reply: ServerResponse,
  performer: Performer,
): Promise<void> {
  const report = (entry: Report): void => void reply.write(`${JSON.stringify(entry)}\n`);
  try {
    await performer((await json(incoming)) as Invocation, {
      print: (line) => report({ line }),
      progress: (done, total) => report({ done, total }),
    });
    report({ finished: true });
  } catch (error) {
    report({ failure: (error as Error).message });
  }
  reply.end();
}

export async function acceptCommands(dataDir: string, performer: Performer): Promise<void> {
  const token = randomBytes(32).toString('hex');
  const server = createServer((incoming, reply) => {
    const offered = Buffer.from(incoming.headers.authorization ?? '');
    const known = offered.length === token.length && timingSafeEqual(offered, Buffer.from(token));
    if (known) void perform(incoming, reply, performer);
    else reply.writeHead(403).end();
  });
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  const address: ChannelAddress = { port: (server.address() as AddressInfo).port, token };
  await rm(addressFile(dataDir), { force: true });
  await writeFile(addressFile(dataDir), JSON.stringify(address), { mode: 0o600 });
}

async function connect(dataDir: string, invocation: Invocation): Promise<IncomingMessage> {
  const { port, token } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as ChannelAddress;
  const outgoing = request({ host: LOOPBACK, port, method: 'POST', headers: { authorization: token } });
  const [reply] = (await once(outgoing.end(JSON.stringify(invocation)), 'response')) as [IncomingMessage];
  return reply;
}

export async function sendCommand(dataDir: string, invocation: Invocation, output: Output): Promise<void> {
  const reply = await connect(dataDir, invocation).catch(() => {
    throw new OperatorError(`Another command, or a server that is starting, is using ${dataDir}. Try again.`);
  });
  for await (const text of createInterface(reply)) {
    const report = JSON.parse(text) as Report;
    if ('finished' in report) return;
    if ('failure' in report) throw new OperatorError(report.failure);
    if ('line' in report) output.print(report.line);
    else output.progress(report.done, report.total);
  }
  throw new OperatorError('The server stopped before the command finished.');
}
