import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import pLimit from 'p-limit';
import { workerScript } from '../paths';
import type { ReceivedFile } from '../platform/http/endpoint';
import { Refusal } from '../platform/http/refusals';
import { type ReadProfile, unreadable } from './found-profile';
import type { WorkerReply } from './read-cv.worker';

const MAX_HEAP_MB = 384;
/** Starting a thread costs more than reading a CV, so one that has finished waits this long for another. */
const IDLE_MS = 30_000;
const OVER_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];
const inTurn = pLimit(2);
const idle = new Map<Worker, NodeJS.Timeout>();

function dismiss(worker: Worker): void {
  idle.delete(worker);
  void worker.terminate();
}

function takeWorker(): Worker {
  for (const [worker, dismissal] of idle) {
    clearTimeout(dismissal);
    idle.delete(worker);
    return worker;
  }
  const worker = new Worker(workerScript('read-cv'), {
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  return worker.on('error', () => dismiss(worker));
}

async function ask(file: ReceivedFile, seconds: number): Promise<WorkerReply> {
  const worker = takeWorker();
  try {
    worker.ref();
    worker.postMessage(file);
    const signal = AbortSignal.timeout(seconds * 1000);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply];
    worker.unref();
    idle.set(worker, setTimeout(dismiss, IDLE_MS, worker).unref());
    return reply;
  } catch (error) {
    await worker.terminate();
    if (!OVER_A_LIMIT.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw unreadable('cv_too_long', 'This file took too long to read. Try a shorter or plainer copy.');
  }
}

/** Reads a file in another thread, which is ended when it takes too much time or memory. */
export async function readInWorker(
  file: ReceivedFile,
  seconds = CV_IMPORT_LIMITS.seconds,
): Promise<ReadProfile> {
  const reply = await inTurn(() => ask(file, seconds));
  if ('profile' in reply) return reply.profile;
  throw new Refusal(reply.status, reply.body);
}
