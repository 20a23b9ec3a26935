/** Shorter text on one line is a paragraph, not an ad that has lost its line breaks. */
const MIN_FLATTENED_LENGTH = 400;

const BULLET = / ?[•▪●]\s*|(?:^| )[·¿]\t\s*|(?:^| {2})[·¿*-]\s+(?=\p{Lu})/gu;

/** Gives back the bullets and paragraphs of an ad that an export put on one line. */
export function restoreLayout(text: string): string {
  if (text.includes('\n')) return text;
  const bulleted = text.replace(/[ \u00a0]{2,}/g, '  ').replace(BULLET, '\n• ');
  // Each line break was turned into a space, so a blank line left two.
  const paragraphed =
    text.length < MIN_FLATTENED_LENGTH
      ? bulleted
      : bulleted
          .replace(/ {2}(?=\(?\d{1,2}[.)]\s)/g, '\n')
          .replace(/(?<!^\(?\d{1,2}[.)]|•) {2}(?=\p{Lu})/gmu, '\n\n');
  return paragraphed
    .replace(/[ \t]+/g, ' ')
    .replace(/ \n/g, '\n')
    .replace(/^•\s*\n/gm, '')
    .trim();
}
