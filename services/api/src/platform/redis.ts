import type { OnApplicationShutdown } from '@nestjs/common';
import type { Redis } from 'ioredis';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

async function connect(url: string): Promise<Redis> {
  const { Redis } = await import('ioredis');
  const redis = new Redis(url, {
    lazyConnect: true,
    // A command fails at once while Redis is away, so that no request waits for it.
    enableOfflineQueue: false,
    commandTimeout: 1000,
    autoResubscribe: false,
    retryStrategy: () => 500,
  });
  redis.on('error', () => undefined);
  await redis.connect().catch(() => {
    redis.disconnect();
    throw new OperatorError(`Cannot reach Redis at ${new URL(url).host}.`);
  });
  return redis;
}

/** What several nodes share besides the database. On a single node there are no connections. */
export class RedisLink implements OnApplicationShutdown {
  constructor(readonly connections?: { commands: Redis; subscriber: Redis }) {}

  static async open({ env: { REDIS_URL: url } }: Settings): Promise<RedisLink> {
    return new RedisLink(url ? { commands: await connect(url), subscriber: await connect(url) } : undefined);
  }

  onApplicationShutdown(): void {
    for (const redis of Object.values(this.connections ?? {})) redis.disconnect();
  }
}
