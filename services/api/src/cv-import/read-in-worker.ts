import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import type { ReceivedFile } from '../platform/http/endpoint';
import { Refusal } from '../platform/http/refusals';
import { ThreadPool } from '../platform/thread-pool';
import { type ReadProfile, unreadable } from './found-profile';
import type { WorkerReply } from './read-cv.worker';

const readers = new ThreadPool<ReceivedFile, WorkerReply>('read-cv', {
  maxOldGenerationSizeMb: 384,
  maxYoungGenerationSizeMb: 4,
});

export async function readInWorker(
  file: ReceivedFile,
  seconds = CV_IMPORT_LIMITS.seconds,
): Promise<ReadProfile> {
  const reply = await readers.run(file, seconds);
  if (!reply)
    throw unreadable('cv_too_long', 'This file took too long to read. Try a shorter or plainer copy.');
  if ('profile' in reply) return reply.profile;
  throw new Refusal(reply.status, reply.body);
}
