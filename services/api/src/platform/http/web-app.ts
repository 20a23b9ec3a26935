import { extname } from 'node:path';
import type { RequestHandler } from 'express';
import staticFiles from 'express-static-gzip';
import { WEB_APP_DIR } from '../../paths';

/** Addresses that controllers answer. Every other one belongs to the app. */
const SERVER_PATHS = /^\/(api\/|public\/|sitemap[\w-]*\.xml$|robots\.txt$)/;
const HAS_CONTENT_HASH = /[\da-f]{32}/;

/** Serves the built web app, and its first page for any address that the app's own navigation handles. */
export function serveWebApp(): RequestHandler {
  const files = staticFiles(WEB_APP_DIR, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // Exported fonts sit under a folder named .pnpm.
      dotfiles: 'allow',
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HAS_CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return (request, response, next) => {
    if (SERVER_PATHS.test(request.path)) return next();
    if (!extname(request.path)) request.url = '/index.html';
    files(request, response, next);
  };
}
