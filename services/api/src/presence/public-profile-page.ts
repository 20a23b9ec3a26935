import { appLinks, publicLinks } from '@rung/shared/links';
import { ENTRY_KIND_HEADINGS, ENTRY_KINDS, type EntryKind, formatEntryDates } from '@rung/shared/profiles';
import type { EntryRow, FieldRow, MemberRow } from '../profiles/profiles.tables';
import { type Markup, markup, proseMarkup } from '../public-pages/markup';
import type { PageContent } from '../public-pages/page-frame';
import { chips, joinButton, picture, proseCard } from '../public-pages/page-parts';

function entryMarkup(entry: EntryRow): Markup {
  const byline = [entry.organization, formatEntryDates(entry)].filter(Boolean).join(' · ');
  return markup`<div><p class="strong">${entry.title}</p>${byline && markup`<p class="muted">${byline}</p>`}${proseMarkup(entry.description ?? '')}</div>`;
}

function kindMarkup(kind: EntryKind, all: EntryRow[]): Markup | false {
  const entries = all.filter((entry) => entry.kind === kind);
  const content = kind === 'skill' ? chips(entries.map(({ title }) => title)) : entries.map(entryMarkup);
  return entries.length > 0 && markup`<h3 class="label">${ENTRY_KIND_HEADINGS[kind]}</h3>${content}`;
}

function fieldCard({ id, name }: FieldRow, all: EntryRow[]): Markup {
  const entries = all.filter(({ fieldId }) => fieldId === id);
  return markup`<section class="card"><h2 class="subject">${name}</h2>${ENTRY_KINDS.map((kind) => kindMarkup(kind, entries))}</section>`;
}

/** It never holds contact details, files, recommendations or preferences. */
export function publicProfilePage(
  handle: string,
  member: MemberRow,
  fields: FieldRow[],
  entries: EntryRow[],
): PageContent {
  const { id, displayName, headline, photoUrl, location, summary, links } = member;
  return {
    title: displayName,
    summary: headline || (summary ?? `${displayName} on Rung.`),
    path: publicLinks.member(handle),
    imageUrl: photoUrl,
    structuredData: {
      '@context': 'https://schema.org',
      '@type': 'ProfilePage',
      mainEntity: { '@type': 'Person', name: displayName, description: headline, sameAs: links },
    },
    body: markup`<section class="card lead">
<div class="row">${picture(displayName, photoUrl)}<div><h1>${displayName}</h1><p>${headline}</p><p class="muted">${location}</p></div></div>
${links.map((link) => markup`<a href="${link}" rel="me nofollow ugc noopener">${new URL(link).host}</a>`)}
</section>
${proseCard('About', summary ?? '')}
${fields.map((field) => fieldCard(field, entries))}
${joinButton('Follow on Rung', appLinks.member(id))}`,
  };
}
