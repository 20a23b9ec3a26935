import { MEDIA_LIMITS } from '@rung/shared/media';
import { tooLarge, wrongFile } from '../platform/http/refusals';

// A recorder that stops at two minutes runs over by a frame or two.
const GRACE_SECONDS = 0.5;

interface VideoMeasures {
  width: number;
  height: number;
  seconds: number;
}

async function readMeasures(path: string): Promise<VideoMeasures | undefined> {
  const { ALL_FORMATS, FilePathSource, Input } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(path), formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) return undefined;
    return { width: track.displayWidth, height: track.displayHeight, seconds: await input.computeDuration() };
  } catch {
    return undefined;
  } finally {
    input.dispose();
  }
}

export async function measureVideo(path: string): Promise<{ width: number; height: number }> {
  const measures = await readMeasures(path);
  if (!measures) throw wrongFile('This video is damaged and could not be read.');
  if (measures.seconds > MEDIA_LIMITS.videoSeconds + GRACE_SECONDS) {
    throw tooLarge(`This video is longer than ${MEDIA_LIMITS.videoSeconds / 60} minutes.`);
  }
  return { width: measures.width, height: measures.height };
}
