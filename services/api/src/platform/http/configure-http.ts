import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { API_PREFIX } from '@rung/shared/core';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import type { Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { Log } from '../log';
import { Settings } from '../settings';
import { serveApiDocs } from './api-docs';
import { RouteCatalog } from './route-catalog';
import { serveWebApp } from './web-app';

function securityHeaders({ env }: Settings): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Picked files are shown and read through blob: and data: addresses before they are uploaded.
        'img-src': ["'self'", 'blob:', 'data:'],
        'media-src': ["'self'", 'blob:'],
        'connect-src': [
          "'self'",
          'blob:',
          'data:',
          ...(env.SENTRY_DSN ? [new URL(env.SENTRY_DSN).origin] : []),
        ],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would break plain HTTP on a local network.
        'upgrade-insecure-requests': null,
      },
    },
  });
}

const identifyRequest: RequestHandler = (request, response, next) => {
  request.id = randomUUID();
  response.setHeader('X-Request-Id', request.id);
  next();
};

function requestLog({ logger }: Log): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    // The route's pattern stands in for the address, which can hold a search or a signed link.
    customSuccessObject: (request, _response, entry: object) => ({
      ...entry,
      route: (request.route as { path?: string } | undefined)?.path,
    }),
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
}

export function configureHttp(app: NestExpressApplication): void {
  const routes = app.get(RouteCatalog).all();
  app.set('trust proxy', app.get(Settings).env.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(identifyRequest);
  if (app.get(Log).logger.isLevelEnabled('info')) app.use(requestLog(app.get(Log)));
  app.use(securityHeaders(app.get(Settings)), serveWebApp(), compression({ threshold: '4kb' }));
  app.use(`${API_PREFIX}/auth`, cookieParser());
  app.useBodyParser('json', { limit: '1mb' });
  app.use(serveApiDocs(routes));
}
