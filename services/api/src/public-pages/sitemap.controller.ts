import { Controller, Header, Param } from '@nestjs/common';
import { recordId } from '@rung/shared/core';
import { publicLinks } from '@rung/shared/links';
import { MEDIA_URL_PREFIX } from '@rung/shared/media';
import { PublicPage } from '../platform/http/public-page';
import { found } from '../platform/http/refusals';
import { markup } from './markup';
import { PageFrame } from './page-frame';
import { PublicPageQueries } from './public-pages.queries';

/** With their organizations, this many stay well within the 50,000 addresses that a sitemap may hold. */
const VACANCIES_PER_SITEMAP = 10_000;

@Controller()
export class SitemapController {
  constructor(
    private readonly frame: PageFrame,
    private readonly queries: PublicPageQueries,
  ) {}

  @PublicPage('/robots.txt')
  @Header('Content-Type', 'text/plain; charset=utf-8')
  robots(): string {
    const allowed = ['/public/', '/sitemap', MEDIA_URL_PREFIX].map((path) => `Allow: ${path}`);
    return [
      'User-agent: *',
      ...allowed,
      'Disallow: /',
      `Sitemap: ${this.frame.absolute('/sitemap.xml')}`,
      '',
    ].join('\n');
  }

  /** The addresses themselves while they fit in one file, and after that an index of the parts. */
  @PublicPage('/sitemap.xml')
  @Header('Content-Type', 'application/xml')
  async sitemap(): Promise<string> {
    const starts = await this.queries.runStarts(VACANCIES_PER_SITEMAP);
    if (starts.length === 1) return this.part(starts[0]);
    if (starts.length === 0) return this.listing('urlset', 'url', []);
    return this.listing(
      'sitemapindex',
      'sitemap',
      starts.map((start) => `/sitemap-${start}.xml`),
    );
  }

  @PublicPage('/sitemap-:start.xml')
  @Header('Content-Type', 'application/xml')
  async part(@Param('start') start: unknown): Promise<string> {
    const open = await this.queries.openFrom(
      found(recordId.safeParse(start).data, 'sitemap'),
      VACANCIES_PER_SITEMAP,
    );
    const paths = open.flatMap(({ id, orgId }) => [publicLinks.organization(orgId), publicLinks.job(id)]);
    return this.listing('urlset', 'url', [...new Set(paths)]);
  }

  private listing(root: string, entry: string, paths: string[]): string {
    const entries = paths.map(
      (path) => markup`<${entry}><loc>${this.frame.absolute(path)}</loc></${entry}>\n`,
    );
    return markup`<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
${entries}</${root}>`.source;
  }
}
