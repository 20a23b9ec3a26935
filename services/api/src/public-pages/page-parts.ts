import { thumbnailUrl } from '@rung/shared/media';
import { type Markup, markup, proseMarkup } from './markup';

/** A logo or photo, or else the name's initial. */
export function picture(name: string, url: string | null): Markup {
  return url
    ? markup`<img class="picture" src="${thumbnailUrl(url)}" alt="">`
    : markup`<span class="picture" aria-hidden="true">${Array.from(name)[0]?.toUpperCase()}</span>`;
}

export function chips(labels: string[]): Markup | false {
  const items = labels.filter(Boolean).map((label) => markup`<li>${label}</li>`);
  return items.length > 0 && markup`<ul class="chips">${items}</ul>`;
}

export function proseCard(heading: string, text: string): Markup | false {
  return text !== '' && markup`<section class="card"><h2>${heading}</h2>${proseMarkup(text)}</section>`;
}

export function namesCard(heading: string, names: string[]): Markup | false {
  return names.length > 0 && markup`<section class="card"><h2>${heading}</h2>${chips(names)}</section>`;
}

/** The main action, which stays in reach. It leads through sign-up, which a member passes straight through. */
export function joinButton(label: string, appPath: string): Markup {
  return markup`<div class="pinned"><a class="button" href="/sign-up?next=${encodeURIComponent(appPath)}">${label}</a></div>`;
}
