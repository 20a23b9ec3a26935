import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** What a chat or a wiki puts around a block that is copied out of it. */
const CODE_FENCE = /^```\w*(?=\r?\n)|\n```\s*$/g;

/**
 * The text of a file in UTF-8, UTF-16 or Windows-1252. Nothing is guessed from its letters, because in a
 * short table detectors take an accent for Greek or Polish.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(CODE_FENCE, '');
}
