import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { invalid } from '../platform/http/refusals';

/** What a chat or a wiki puts around a block that is copied out of it. */
const CODE_FENCE = /^```\w*(?=\r?\n)|\n```\s*$/g;
/** Cyrillic, Greek or Japanese read as Windows-1252. No Western word has so many accents and signs in a row. */
const ANOTHER_ALPHABET = /[À-ÿ][¡-ÿ]{3}|(?:ƒ.){3}/;

/**
 * The text of a file in UTF-8, UTF-16 or Windows-1252. Nothing is guessed from its letters, because in a
 * short table detectors take an accent for Greek or Polish.
 */
export function decodeText(bytes: Uint8Array): string {
  const isPlain = isUtf8(bytes);
  const text = legacyHookDecode(bytes, isPlain ? 'utf-8' : 'windows-1252');
  if (!isPlain && ANOTHER_ALPHABET.test(text))
    throw invalid(
      'file',
      'This file is in an old encoding that would garble its letters. Save it as CSV UTF-8 or .xlsx.',
    );
  return text.replace(CODE_FENCE, '');
}
