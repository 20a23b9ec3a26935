import { Injectable } from '@nestjs/common';
import { type RateLimiterAbstract, RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { tooOften } from './http/refusals';
import { RedisLink } from './redis';
import { Settings } from './settings';

export interface RateLimit {
  name: string;
  times: number;
  perSeconds: number;
}

@Injectable()
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterAbstract>();
  /** Off for benchmarks. A daily quota that is counted in the database checks this too. */
  readonly enforced: boolean;

  constructor(
    private readonly redis: RedisLink,
    settings: Settings,
  ) {
    this.enforced = settings.env.RATE_LIMITS === 'on';
  }

  /** Counts one use by `key`, and refuses the request once there are too many. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    if (!this.enforced) return;
    const { consumedPoints, msBeforeNext } = await this.limiter(limit).penalty(key);
    if (consumedPoints > limit.times) throw tooOften(Math.ceil(msBeforeNext / 1000));
  }

  /** Gives back a use that turned out to be harmless, such as a sign-in that succeeded. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    if (this.enforced) await this.limiter(limit).reward(key);
  }

  private limiter(limit: RateLimit): RateLimiterAbstract {
    const limiter = this.limiters.get(limit.name) ?? this.newLimiter(limit);
    this.limiters.set(limit.name, limiter);
    return limiter;
  }

  /** Nodes count together in Redis, and each by itself while Redis is away. */
  private newLimiter({ name, times, perSeconds }: RateLimit): RateLimiterAbstract {
    const options = { keyPrefix: name, points: times, duration: perSeconds };
    const local = new RateLimiterMemory(options);
    const storeClient = this.redis.connections?.commands;
    return storeClient ? new RateLimiterRedis({ ...options, storeClient, insuranceLimiter: local }) : local;
  }
}
