import { EventEmitter } from 'node:events';
import { EventBus, type Listener } from './event-bus';

export class LocalBus extends EventBus {
  private readonly emitter = new EventEmitter().setMaxListeners(0);

  publish(channel: string, message: string): void {
    this.emitter.emit(channel, message);
  }

  subscribe(channel: string, listener: Listener): Promise<() => Promise<void>> {
    this.emitter.on(channel, listener);
    return Promise.resolve(() => Promise.resolve(void this.emitter.off(channel, listener)));
  }

  listenedTo(channels: string[]): Promise<Set<string>> {
    return Promise.resolve(new Set(channels.filter((channel) => this.emitter.listenerCount(channel) > 0)));
  }

  /** Nothing is lost within one process. */
  onGap(): void {}
}
