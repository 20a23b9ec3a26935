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
const OVER_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];
const inTurn = pLimit(2);

/** Reads a file in a thread of its own, which is ended when it takes too much time or memory. */
export function readInWorker(file: ReceivedFile, seconds = CV_IMPORT_LIMITS.seconds): Promise<ReadProfile> {
  return inTurn(async () => {
    const worker = new Worker(workerScript('read-cv'), {
      workerData: file,
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    });
    try {
      const signal = AbortSignal.timeout(seconds * 1000);
      const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply];
      if ('profile' in reply) return reply.profile;
      throw new Refusal(reply.status, reply.body);
    } catch (error) {
      if (!OVER_A_LIMIT.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
      throw unreadable('cv_too_long', 'This file took too long to read. Try a shorter or plainer copy.');
    } finally {
      await worker.terminate();
    }
  });
}
