import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SectionedExpress } from './platform/http/sectioned-express';
import { RungModule } from './rung.module';
import { configureHttp } from './platform/http/configure-http';
import type { Settings } from './platform/settings';

/** The whole server with its database open and migrated, not yet listening. */
export async function createServer(settings: Settings): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    RungModule.forSettings(settings),
    new SectionedExpress(),
    {
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  configureHttp(app);
  return app.init();
}
