import { type Unzipped, unzipSync } from 'fflate';
import { Refusal, tooLarge, wrongFile } from '../platform/http/refusals';

/** Unpacks only the files that `wanted` picks by path. None can grow past the size that it declares. */
export function unzipChosen(
  archive: Uint8Array,
  wanted: (path: string) => boolean,
  maxBytes: number,
): Unzipped {
  let total = 0;
  try {
    return unzipSync(archive, {
      filter({ name, size, originalSize }) {
        if (!wanted(name)) return false;
        total += Math.max(size, originalSize);
        if (total > maxBytes)
          throw tooLarge(`This file unpacks to more than ${Math.round(maxBytes / 2 ** 20)} MB.`);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof Refusal ? error : wrongFile('This file is damaged and could not be unpacked.');
  }
}
