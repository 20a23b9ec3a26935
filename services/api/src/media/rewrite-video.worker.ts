import { parentPort } from 'node:worker_threads';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { blankWebm } from './blank-webm';

// It would write its remarks on members' files among the server's log lines.
Logging.level = LogLevel.Silent;

/** How much of the video is held while it is read, and again while it is written. */
const BUFFER_BYTES = 2 ** 20;

export interface VideoTask {
  source: string;
  extension: string;
  maxSeconds: number;
}
export type VideoFault = 'noPicture' | 'tooLong' | 'unplayable' | 'damaged';
export type VideoReply = { path: string; width: number; height: number } | VideoFault;

/** Copies the picture and the sound, as they were encoded, without the tags and the data tracks. */
async function copyTracks(input: Input, path: string, extension: string): Promise<boolean> {
  // The index goes first, so that a player can start before the rest has arrived.
  const format = new (extension === 'mov' ? MovOutputFormat : Mp4OutputFormat)({ fastStart: 'reserve' });
  const tracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (tracks.some((track) => track && !format.getSupportedCodecs().some((codec) => codec === track.codec)))
    return false;

  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(path, { chunkSize: BUFFER_BYTES }) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  await conversion.execute();
  return true;
}

async function rewrite(input: Input, { source, extension, maxSeconds }: VideoTask): Promise<VideoReply> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) return 'noPicture';
  if ((await input.computeDuration()) > maxSeconds) return 'tooLong';
  // Copying a WebM would hold everything from one key frame to the next, several times over.
  const isWebm = extension === 'webm';
  const path = isWebm ? source : `${source}.video`;
  const isClean = await (isWebm ? blankWebm(path) : copyTracks(input, path, extension));
  return isClean ? { path, width: picture.displayWidth, height: picture.displayHeight } : 'unplayable';
}

parentPort?.on('message', (task: VideoTask) => {
  const source = new FilePathSource(task.source, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  void rewrite(input, task)
    .catch((): VideoReply => 'damaged')
    .finally(() => input.dispose())
    .then((reply) => parentPort?.postMessage(reply));
});
