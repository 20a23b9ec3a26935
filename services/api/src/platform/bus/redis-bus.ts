import { EventEmitter } from 'node:events';
import type { Redis } from 'ioredis';
import { EventBus, type Listener } from './event-bus';

const ignore = (): undefined => undefined;

/** While Redis is away nothing here waits for it: what was published is already safe in the database. */
export class RedisBus extends EventBus {
  private readonly local = new EventEmitter().setMaxListeners(0);

  /** A connection that subscribes can do nothing else, so there are two. */
  constructor(
    private readonly commands: Redis,
    private readonly subscriber: Redis,
  ) {
    super();
    subscriber.on('message', (channel, message) => this.local.emit(channel, message));
  }

  publish(channel: string, message: string): void {
    this.commands.publish(channel, message).catch(ignore);
  }

  async subscribe(channel: string, listener: Listener): Promise<() => Promise<void>> {
    const stop = async (): Promise<void> => {
      if (this.local.off(channel, listener).listenerCount(channel) > 0) return;
      await this.subscriber.unsubscribe(channel).catch(ignore);
    };
    this.local.on(channel, listener);
    await this.subscriber.subscribe(channel).catch(async (cause: unknown) => {
      await stop();
      throw Object.assign(new Error('Redis is away.', { cause }), { code: 'ECONNREFUSED' });
    });
    return stop;
  }

  async listenedTo(channels: string[]): Promise<Set<string>> {
    const namesAndCounts = await this.commands.pubsub('NUMSUB', ...channels).catch(() => []);
    return new Set(channels.filter((_, index) => Number(namesAndCounts[index * 2 + 1]) > 0));
  }

  onGap(callback: () => void): void {
    this.subscriber.on('close', callback);
  }
}
