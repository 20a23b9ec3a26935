import { stat } from 'node:fs/promises';
import { MEDIA_LIMITS } from '@rung/shared/media';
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
import { Refusal, tooLarge, wrongFile } from '../platform/http/refusals';

// It would write its remarks on members' files among the server's log lines.
Logging.level = LogLevel.Silent;

// A recorder that stops at two minutes runs over by a frame or two.
const GRACE_SECONDS = 0.5;
/** How much of the video is held while it is read, and again while it is written. */
const BUFFER_BYTES = 2 ** 20;

interface PreparedVideo {
  path: string;
  bytes: number;
  width: number;
  height: number;
}

function containerFor(extension: string): OutputFormat {
  if (extension === 'webm') return new WebMOutputFormat();
  // The index goes first, so that a player can start before the rest has arrived.
  const options = { fastStart: 'reserve' } as const;
  return extension === 'mov' ? new MovOutputFormat(options) : new Mp4OutputFormat(options);
}

async function rewrite(input: Input, path: string, extension: string): Promise<PreparedVideo> {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw wrongFile('This file has no picture. Choose a video.');
  if ((await input.computeDuration()) > MEDIA_LIMITS.videoSeconds + GRACE_SECONDS) {
    throw tooLarge(`This video is longer than ${MEDIA_LIMITS.videoSeconds / 60} minutes.`);
  }
  const sound = await input.getPrimaryAudioTrack();
  const format = containerFor(extension);
  for (const { codec } of sound ? [picture, sound] : [picture]) {
    if (!codec || !format.getSupportedCodecs().includes(codec))
      throw wrongFile('This video is in a format that browsers cannot play. Save it as MP4 (H.264).');
  }
  const target = new FilePathTarget(path, { chunkSize: BUFFER_BYTES });
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  await conversion.execute();
  return { path, bytes: (await stat(path)).size, width: picture.displayWidth, height: picture.displayHeight };
}

/**
 * Copies the picture and the sound, as they were encoded, into a new file beside the source. That leaves behind
 * the tags and the data tracks in which a camera records where it was.
 */
export async function prepareVideo(source: string, extension: string): Promise<PreparedVideo> {
  const input = new Input({
    source: new FilePathSource(source, { maxCacheSize: BUFFER_BYTES }),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    return await rewrite(input, `${source}.video`, extension);
  } catch (error) {
    throw error instanceof Refusal ? error : wrongFile('This video is damaged and could not be read.');
  } finally {
    input.dispose();
  }
}
