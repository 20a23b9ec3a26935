import { parentPort } from 'node:worker_threads';
import type { RefusalBody } from '@rung/shared/core';
import type { ReceivedFile } from '../platform/http/endpoint';
import { Refusal } from '../platform/http/refusals';
import type { ReadProfile } from './found-profile';
import { readCvFile } from './read-cv-file';

export type WorkerReply = { profile: ReadProfile } | { status: number; body: RefusalBody };

async function reply(file: ReceivedFile): Promise<WorkerReply> {
  try {
    return { profile: await readCvFile(file) };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, body: error.body };
    throw error;
  }
}

parentPort?.on('message', (file: ReceivedFile) => {
  void reply(file).then((answer) => parentPort?.postMessage(answer));
});
