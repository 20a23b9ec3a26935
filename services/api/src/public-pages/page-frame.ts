import { Injectable } from '@nestjs/common';
import { cleanLine } from '@rung/shared/core';
import type { Response } from 'express';
import { Settings } from '../platform/settings';
import { jsonLd, type Markup, markup } from './markup';
import { PAGE_STYLE } from './page-style';

const PREVIEW_LENGTH = 200;
const POLICY =
  "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'";

export interface PageContent {
  title: string;
  /** For link previews, which show its start. */
  summary: string;
  /** The page's own address, from the root. */
  path: string;
  imageUrl: string | null;
  structuredData?: object;
  body: Markup;
}

function shortened(text: string): string {
  const characters = Array.from(cleanLine(text));
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

/** The document around every public page, with its link preview. */
@Injectable()
export class PageFrame {
  constructor(private readonly settings: Settings) {}

  absolute(path: string): string {
    return this.settings.publicUrl + path;
  }

  send(response: Response, { title, summary, path, imageUrl, structuredData, body }: PageContent): void {
    const preview = shortened(summary);
    const head = markup`<meta name="description" content="${preview}">
<link rel="canonical" href="${this.absolute(path)}">
<meta property="og:site_name" content="Rung">
<meta property="og:type" content="website">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${preview}">
<meta property="og:url" content="${this.absolute(path)}">
${imageUrl && markup`<meta property="og:image" content="${this.absolute(imageUrl)}">`}
<meta name="twitter:card" content="summary">
${structuredData && jsonLd(structuredData)}`;
    this.write(response, title, head, body);
  }

  /** A page that says why there is nothing to show, and where to go instead. */
  sendNotice(
    response: Response,
    status: 404 | 410,
    title: string,
    onward: { label: string; path: string },
  ): void {
    const body = markup`<section class="card lead"><h1>${title}</h1>
<a class="button" href="${onward.path}">${onward.label}</a></section>`;
    this.write(response.status(status), title, markup`<meta name="robots" content="noindex">`, body);
  }

  sendMissing(response: Response): void {
    this.sendNotice(response, 404, 'This page could not be found', { label: 'Go to Rung', path: '/' });
  }

  private write(response: Response, title: string, head: Markup, body: Markup): void {
    const { source } = markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Rung</title>
${head}
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><a class="wordmark" href="/">Rung</a><a href="/sign-in">Sign in</a></header>
<main>${body}</main>
</body>
</html>`;
    response
      .set({ 'Content-Security-Policy': POLICY, 'Cache-Control': 'no-cache' })
      .type('html')
      .send(source);
  }
}
