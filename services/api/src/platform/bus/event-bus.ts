export type Listener = (message: string) => void;

/** Carries messages between whoever publishes on a channel and whoever listens to it, on any node. */
export abstract class EventBus {
  abstract publish(channel: string, message: string): void;
  /** Resolves, once listening, to the function that stops it. */
  abstract subscribe(channel: string, listener: Listener): Promise<() => Promise<void>>;
  /** Those of the channels that someone listens to. */
  abstract listenedTo(channels: string[]): Promise<Set<string>>;
  /** Calls back when messages may have been lost, so that listeners can catch up another way. */
  abstract onGap(callback: () => void): void;
}
