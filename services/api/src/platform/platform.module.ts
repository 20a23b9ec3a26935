import { createSecretKey } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { type DynamicModule, Module, type OnApplicationShutdown } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, DiscoveryModule } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Database } from './database/database';
import { EndpointInterceptor } from './http/endpoint.interceptor';
import { Idempotency } from './http/idempotency';
import { RefusalFilter } from './http/refusal.filter';
import { RouteCatalog } from './http/route-catalog';
import { UploadReceiver } from './http/upload-receiver';
import { LinkTokens } from './link-tokens';
import { LiveEvents } from './live-events';
import { Log } from './log';
import { OUTSIDE_NEEDS } from './outside-needs';
import { RateLimits } from './rate-limits';
import { Scheduler } from './scheduler';
import { Settings } from './settings';

/** What every domain may use without importing it. */
@Module({})
export class PlatformModule implements OnApplicationShutdown {
  constructor(
    private readonly settings: Settings,
    private readonly db: Database,
  ) {}

  static forSettings(settings: Settings): DynamicModule {
    const secretKey = createSecretKey(settings.tokenSecret, 'utf8');
    const shared = [
      { provide: Settings, useValue: settings },
      ...OUTSIDE_NEEDS,
      Idempotency,
      LinkTokens,
      LiveEvents,
      Log,
      RateLimits,
      RouteCatalog,
      Scheduler,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [DiscoveryModule, JwtModule.register({ global: true, secretOrKeyProvider: () => secretKey })],
      providers: [
        ...shared,
        UploadReceiver,
        { provide: APP_INTERCEPTOR, useClass: EndpointInterceptor },
        { provide: APP_FILTER, useClass: RefusalFilter },
      ],
      exports: shared,
    };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.db.close();
    if (this.settings.scratchDir) await rm(this.settings.scratchDir, { recursive: true, force: true });
  }
}
