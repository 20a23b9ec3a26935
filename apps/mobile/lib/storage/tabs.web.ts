import type { SharedTopic } from './tabs';

const channel = new BroadcastChannel('rung');

/** Plain HTTP has no locks. There, idempotency keys alone keep a repeated request harmless. */
export async function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return window.isSecureContext ? await navigator.locks.request(name, work) : work();
}

export function tellOtherTabs(topic: SharedTopic): void {
  channel.postMessage(topic);
}

export function onOtherTabChange(topic: SharedTopic, listener: () => void): void {
  channel.addEventListener('message', ({ data }) => data === topic && listener());
}
