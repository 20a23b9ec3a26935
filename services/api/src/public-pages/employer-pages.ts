import { counted, type Page } from '@rung/shared/core';
import { appLinks, publicLinks } from '@rung/shared/links';
import { EMPLOYMENT_TYPE_LABELS, formatPay, formatPlace } from '@rung/shared/vacancies';
import type { OrganizationRow } from '../organizations/organizations.tables';
import type { VacancyBrief } from '../vacancies/vacancies.queries';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { type Markup, markup } from './markup';
import type { PageContent } from './page-frame';
import { chips, joinButton, namesCard, picture, proseCard } from './page-parts';

// With no script, the page cannot know the reader's zone, so it names the one that it uses.
const closingTime = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function dotted(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function byline({ verified, location }: OrganizationRow): Markup {
  return markup`<p class="muted">${dotted([verified && '✓ Verified', location])}</p>`;
}

export function vacancyPage(vacancy: VacancyRow, organization: OrganizationRow): PageContent {
  const { id, title, description, closesAt, minYears } = vacancy;
  const { name, logoUrl } = organization;
  const terms = [formatPlace(vacancy), EMPLOYMENT_TYPE_LABELS[vacancy.type]];
  const promise = `Promises a reply within ${counted(vacancy.replyDays, 'day')}`;
  return {
    title: `${title} at ${name}`,
    summary: dotted([...terms, formatPay(vacancy), description]),
    path: publicLinks.job(id),
    imageUrl: logoUrl,
    body: markup`<section class="card lead">
<div class="row">${picture(name, logoUrl)}
<div><a href="${publicLinks.organization(organization.id)}">${name}</a>${byline(organization)}</div></div>
<h1>${title}</h1>
<p class="strong">${formatPay(vacancy) ?? 'Pay not stated'}</p>
${chips([...terms, minYears ? `At least ${counted(minYears, 'year')}` : '', ...vacancy.fieldTags])}
<p class="muted">${dotted([promise, closesAt && `Closes ${closingTime.format(closesAt)} UTC`])}</p>
</section>
${proseCard('About the job', description)}
${proseCard('Requirements', vacancy.requirements)}
${namesCard('Must have', vacancy.mustHave)}
${namesCard('Nice to have', vacancy.niceToHave)}
${joinButton('Apply', appLinks.job(id))}`,
  };
}

function vacancyLink(vacancy: VacancyBrief): Markup {
  const facts = dotted([formatPlace(vacancy), EMPLOYMENT_TYPE_LABELS[vacancy.type], formatPay(vacancy)]);
  return markup`<a class="card" href="${publicLinks.job(vacancy.id)}"><h3>${vacancy.title}</h3><p class="muted">${facts}</p></a>`;
}

export function organizationPublicPage(organization: OrganizationRow, open: Page<VacancyBrief>): PageContent {
  const { id, name, description, logoUrl, website } = organization;
  return {
    title: `Jobs at ${name}`,
    summary: description || `The open vacancies at ${name}.`,
    path: publicLinks.organization(id),
    imageUrl: logoUrl,
    body: markup`<section class="card lead">
<div class="row">${picture(name, logoUrl)}<div><h1>${name}</h1>${byline(organization)}</div></div>
${website && markup`<a href="${website}" rel="nofollow ugc noopener">${new URL(website).host}</a>`}
</section>
${proseCard('About', description)}
<h2>Open vacancies</h2>
${open.items.length > 0 ? open.items.map(vacancyLink) : markup`<p class="card">There are no open vacancies just now.</p>`}
${open.nextCursor && markup`<a class="card" rel="next" href="?cursor=${open.nextCursor}">Older vacancies</a>`}
${joinButton('Follow on Rung', appLinks.organization(id))}`,
  };
}
