import type { RefusalBody } from '@rung/shared/core';
import { toast } from '../feedback';

/** A failure whose message is fit to show a person. */
export class ReadableError extends Error {}

/** The server answered with a 4xx or a 5xx. */
export class Refusal extends ReadableError {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: RefusalBody,
    readonly retryAfterMs?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

/** No answer came: the network is down, or the server is, or it took too long. */
export class Unreachable extends ReadableError {
  constructor() {
    super("Can't connect. Check your connection and try again.");
  }
}

/** Whether the same request might succeed later. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof Refusal) return error.status >= 500 || [401, 408, 429].includes(error.status);
  return error instanceof Unreachable;
}

/** The server has said no, so a cached copy must not be shown either. */
export function isFinal(error: unknown): boolean {
  return error instanceof Refusal && !isTemporary(error);
}

export function failureMessage(error: unknown): string {
  return error instanceof ReadableError ? error.message : 'Something went wrong. Try again.';
}

export function toastFailure(error: unknown): void {
  toast(failureMessage(error), { tone: 'danger' });
}

export interface FailedCall {
  method: string;
  /** The route's pattern, which holds no ids or typed text. */
  path: string;
  error: unknown;
}

const observers = new Set<(failure: FailedCall) => void>();

export function onFailedCall(observer: (failure: FailedCall) => void): () => void {
  observers.add(observer);
  return () => observers.delete(observer);
}

export function announceFailedCall(failure: FailedCall): void {
  observers.forEach((observer) => observer(failure));
}
