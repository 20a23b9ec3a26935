import { paragraphsOf, type ProseLine } from '@rung/shared/core';

/** Text that is already safe to send as HTML or XML. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Every interpolated string is escaped, so that what a member wrote can only ever be text. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(template.map((literal, place) => literal + sourceOf(parts[place])).join(''));
}

/** Structured data for search engines. With `<` escaped, no value can close the element. */
export function jsonLd(data: object): Markup {
  const json = new Markup(JSON.stringify(data).replaceAll('<', '\\u003c'));
  return markup`<script type="application/ld+json">${json}</script>`;
}

function paragraphMarkup(lines: ProseLine[]): Markup[] {
  const isBullet = (place: number): boolean => lines[place]?.marker === '•';
  return lines.map(({ text, marker }, place) =>
    isBullet(place)
      ? markup`${!isBullet(place - 1) && markup`<ul>`}<li>${text}</li>${!isBullet(place + 1) && markup`</ul>`}`
      : markup`<p>${marker && `${marker} `}${text}</p>`,
  );
}

/** A person's text, with its paragraphs and bullets. */
export function proseMarkup(text: string): Markup {
  return markup`${text && paragraphsOf(text).map(paragraphMarkup)}`;
}
