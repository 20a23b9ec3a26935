import { cleanLine } from '@rung/shared/core';

const LENGTH = 80;

/** Enough of a post's first line to know it by, in a row. */
export function openingOf(text: string): string {
  const characters = Array.from(cleanLine(text.split('\n', 1)[0] ?? ''));
  if (characters.length === 0) return 'A post with photos or a video';
  return characters.length > LENGTH
    ? `${characters.slice(0, LENGTH).join('').replace(/ \S*$/, '')}…`
    : characters.join('');
}
