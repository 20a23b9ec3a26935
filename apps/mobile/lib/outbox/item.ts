import type { Endpoint } from '../api/client';
import type { LooseInput } from '../api/urls';
import { isPickedFile, type PickedFile } from '../files/picked-file';

/** A chat message waits like any other write, and then goes as an event on the socket. */
export const MESSAGE_ENDPOINT = { method: 'SOCKET', path: 'message.send' } as const;
export type QueuedEndpoint = Endpoint | typeof MESSAGE_ENDPOINT;

/** One write that waits on the device. Items outlive app updates, so only add optional properties. */
export interface OutboxItem<Input = LooseInput, Preview = unknown> {
  /** Sorts in the order of queueing, and is the idempotency key. */
  id: string;
  endpoint: QueuedEndpoint;
  input: Input;
  label: string;
  subject?: string;
  preview: Preview;
  draft?: { key: string; value: unknown };
  invalidates: readonly string[];
  queuedAt: string;
  /** The address of each file that has gone up already, by its `pickedId`. */
  uploaded: Record<string, string>;
  serverErrors: number;
  /** Set aside after too many server errors, or behind an item that was, until the member retries or discards it. */
  parked: boolean;
}

export function filesIn(value: unknown): PickedFile[] {
  if (isPickedFile(value)) return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(filesIn) : [];
}

export function withUploadedUrls(value: unknown, uploaded: Record<string, string>): unknown {
  if (isPickedFile(value)) return uploaded[value.pickedId];
  if (Array.isArray(value)) return value.map((part) => withUploadedUrls(part, uploaded));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, part]) => [name, withUploadedUrls(part, uploaded)]),
  );
}
