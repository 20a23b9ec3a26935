import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Route } from '@rung/shared/core';
import type { Express, RequestHandler } from 'express';
import { describeApi } from './openapi';

const PATH = '/api/docs';

@Module({})
class DocsModule {}

async function createDocs(routes: Route[]): Promise<Express> {
  const { SwaggerModule } = await import('@nestjs/swagger');
  const docs = await NestFactory.create<NestExpressApplication>(DocsModule, { logger: false });
  SwaggerModule.setup(PATH, docs, describeApi(routes));
  docs.disable('x-powered-by');
  return docs.getHttpAdapter().getInstance();
}

/** Serves the OpenAPI page from an app of its own, which is only loaded once somebody asks for it. */
export function serveApiDocs(routes: Route[]): RequestHandler {
  let docs: Promise<Express> | undefined;
  return (request, response, next) =>
    request.url.startsWith(PATH)
      ? (docs ??= createDocs(routes)).then((serve) => serve(request, response, next))
      : next();
}
