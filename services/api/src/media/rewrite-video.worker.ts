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
  type OutputFormat,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

// It would write its remarks on members' files among the server's log lines.
Logging.level = LogLevel.Silent;

/** How much of the video is held while it is read, and again while it is written. */
const BUFFER_BYTES = 2 ** 20;

export interface VideoTask {
  source: string;
  path: string;
  extension: string;
  maxSeconds: number;
}
export type VideoFault = 'noPicture' | 'tooLong' | 'unplayable' | 'damaged';
export type VideoReply = { width: number; height: number } | VideoFault;

function containerFor(extension: string): OutputFormat {
  if (extension === 'webm') return new WebMOutputFormat();
  // The index goes first, so that a player can start before the rest has arrived.
  const options = { fastStart: 'reserve' } as const;
  return extension === 'mov' ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
}

async function rewrite(input: Input, { path, extension, maxSeconds }: VideoTask): Promise<VideoReply> {
  const [picture, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (!picture) return 'noPicture';
  if ((await input.computeDuration()) > maxSeconds) return 'tooLong';
  const format = containerFor(extension);
  for (const { codec } of sound ? [picture, sound] : [picture])
    if (!codec || !format.getSupportedCodecs().includes(codec)) return 'unplayable';

  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(path, { chunkSize: BUFFER_BYTES }) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  await conversion.execute();
  return { width: picture.displayWidth, height: picture.displayHeight };
}

parentPort?.on('message', (task: VideoTask) => {
  const source = new FilePathSource(task.source, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  void rewrite(input, task)
    .catch((): VideoReply => 'damaged')
    .finally(() => input.dispose())
    .then((reply) => parentPort?.postMessage(reply));
});
