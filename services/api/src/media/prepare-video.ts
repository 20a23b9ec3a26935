import { stat } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@rung/shared/media';
import { type Refusal, tooLarge, wrongFile } from '../platform/http/refusals';
import { ThreadPool } from '../platform/thread-pool';
import type { VideoFault, VideoReply, VideoTask } from './rewrite-video.worker';

// A recorder that stops at two minutes runs over by a frame or two.
const GRACE_SECONDS = 0.5;
const WORKING_SECONDS = 120;

// A small heap is collected often, which frees the frames that have been copied.
const rewriters = new ThreadPool<VideoTask, VideoReply>('rewrite-video', {
  maxOldGenerationSizeMb: 64,
  maxYoungGenerationSizeMb: 2,
});

const REFUSALS: Record<VideoFault, () => Refusal> = {
  noPicture: () => wrongFile('This file has no picture. Choose a video.'),
  tooLong: () => tooLarge(`This video is longer than ${MEDIA_LIMITS.videoSeconds / 60} minutes.`),
  unplayable: () => wrongFile('This video is in a format that browsers cannot play. Save it as MP4 (H.264).'),
  damaged: () => wrongFile('This video is damaged and could not be read.'),
};

interface PreparedVideo {
  path: string;
  bytes: number;
  width: number;
  height: number;
}

/** Rids a video of the metadata in which a camera records where it was. Nothing is encoded again. */
export async function prepareVideo(source: string, extension: string): Promise<PreparedVideo> {
  const maxSeconds = MEDIA_LIMITS.videoSeconds + GRACE_SECONDS;
  const reply = (await rewriters.run({ source, extension, maxSeconds }, WORKING_SECONDS)) ?? 'damaged';
  if (typeof reply === 'string') throw REFUSALS[reply]();
  return { ...reply, bytes: (await stat(reply.path)).size };
}
