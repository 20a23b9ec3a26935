import type { MessageInput } from '@rung/shared/chat';
import { mediaRoutes, type Upload } from '@rung/shared/media';
import { callEndpoint } from '../api/client';
import { isTemporary, Refusal } from '../api/errors';
import { deliverMessage } from '../live/deliver-message';
import { deviceStore, exclusively, tellOtherTabs } from '../storage';
import { filesIn, withUploadedUrls, type OutboxItem } from './item';

const PARK_AFTER_SERVER_ERRORS = 5;
const FIRST_BACKOFF_MS = 1000;
const LONGEST_BACKOFF_MS = 60_000;

export interface QueueListener {
  canSend(item: OutboxItem): boolean;
  changed(items: OutboxItem[]): void;
  progressed(item: OutboxItem, fraction: number): void;
  sent(item: OutboxItem, answer: unknown): void;
  /** Called before the item is dropped, so that what the member wrote is never only in memory. */
  refused(item: OutboxItem, error: unknown): void;
  /** Sending has stopped for now, with items left. */
  stalled(): void;
}

/** One account's waiting writes. The device's store is the truth, since other tabs work on the same queue. */
export class WriteQueue {
  private readonly prefix: string;
  private draining = false;
  private askedAgain = false;
  private stopped = false;
  private failuresInARow = 0;
  private notBefore = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private inFlight?: { id: string; controller: AbortController };

  constructor(
    accountId: string,
    private readonly listener: QueueListener,
  ) {
    this.prefix = `${accountId}/outbox/`;
  }

  async load(): Promise<OutboxItem[]> {
    const items = (await deviceStore.list<OutboxItem>(this.prefix)).map(([, item]) => item);
    if (!this.stopped) this.listener.changed(items);
    return items;
  }

  async add(item: OutboxItem): Promise<void> {
    await deviceStore.set(this.prefix + item.id, item);
    await this.announce();
  }

  async remove(id: string): Promise<void> {
    await deviceStore.remove(this.prefix + id);
    if (this.inFlight?.id === id) this.inFlight.controller.abort();
    await this.announce();
  }

  async unpark(items: OutboxItem[]): Promise<void> {
    for (const item of items) await this.save({ ...item, parked: false, serverErrors: 0 });
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.inFlight?.controller.abort();
  }

  /** Sends now, cutting a backoff short but never a wait that the server asked for. */
  async drain(): Promise<void> {
    this.askedAgain = true;
    if (this.draining) return;
    this.draining = true;
    try {
      while (this.askedAgain) {
        this.askedAgain = false;
        await exclusively(this.prefix, () => this.sendInOrder());
      }
    } finally {
      this.draining = false;
    }
  }

  private async sendInOrder(): Promise<void> {
    for (;;) {
      const items = await this.load();
      const inLine = items.filter((item) => !item.parked);
      if (inLine.length === 0 || this.stopped) return;
      const next = inLine.find((item) => this.listener.canSend(item));
      if (!next || Date.now() < this.notBefore) return this.listener.stalled();
      const blocked =
        next.subject && items.some((item) => item.id < next.id && item.subject === next.subject);
      if (blocked) await this.save({ ...next, parked: true });
      else if (!(await this.attempt(next))) return this.listener.stalled();
    }
  }

  /** Returns whether the queue can move on. */
  private async attempt(item: OutboxItem): Promise<boolean> {
    const controller = new AbortController();
    this.inFlight = { id: item.id, controller };
    try {
      const answer = await this.deliver(item, controller.signal);
      if (this.stopped) return false;
      this.listener.sent(item, answer);
    } catch (error) {
      if (controller.signal.aborted) return true;
      if (isTemporary(error)) return await this.postpone(item, error);
      // An earlier attempt, whose reply was lost, may have deleted it.
      const alreadyGone =
        item.endpoint.method === 'DELETE' && error instanceof Refusal && error.status === 404;
      if (alreadyGone) this.listener.sent(item, undefined);
      else this.listener.refused(item, error);
    } finally {
      this.inFlight = undefined;
    }
    this.failuresInARow = 0;
    await this.remove(item.id);
    return true;
  }

  private async deliver(item: OutboxItem, signal: AbortSignal): Promise<unknown> {
    const files = filesIn(item.input.body);
    for (const [index, file] of files.entries()) {
      if (item.uploaded[file.pickedId]) continue;
      const onProgress = (fraction: number): void =>
        this.listener.progressed(item, (index + fraction) / files.length);
      const options = { signal, onProgress, idempotencyKey: `${item.id}-${index}` };
      item.uploaded[file.pickedId] = (
        (await callEndpoint(mediaRoutes.upload, { file }, options)) as Upload
      ).url;
      await this.save(item);
    }
    if (signal.aborted) throw new Error('Cancelled');
    const body = withUploadedUrls(item.input.body, item.uploaded);
    if (item.endpoint.method === 'SOCKET')
      return deliverMessage({ ...(body as MessageInput), clientId: item.id });
    return callEndpoint(item.endpoint, { ...item.input, body }, { signal, idempotencyKey: item.id });
  }

  private async postpone(item: OutboxItem, error: unknown): Promise<boolean> {
    const refusal = error instanceof Refusal ? error : undefined;
    const serverErrors = item.serverErrors + (refusal && refusal.status >= 500 ? 1 : 0);
    const parked = serverErrors >= PARK_AFTER_SERVER_ERRORS;
    await this.save({ ...item, serverErrors, parked });

    const askedWait = refusal?.retryAfterMs ?? 0;
    const backoff = Math.min(FIRST_BACKOFF_MS * 2 ** this.failuresInARow, LONGEST_BACKOFF_MS);
    this.failuresInARow = parked ? 0 : this.failuresInARow + 1;
    this.notBefore = Date.now() + askedWait;
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => this.wake(), Math.max(askedWait, backoff));
    return parked;
  }

  private wake(): void {
    this.notBefore = 0;
    void this.drain();
  }

  private async save(item: OutboxItem): Promise<void> {
    await deviceStore.replace(this.prefix + item.id, item);
    await this.announce();
  }

  private async announce(): Promise<void> {
    tellOtherTabs('outbox');
    await this.load();
  }
}
