import type { Route, RouteInput, RouteOutput } from '@rung/shared/core';
import { appendPickedFile } from '../files/file-vault';
import type { PickedFile } from '../files/picked-file';
import { newId } from '../ids';
import { currentAccountId, useSession } from '../session/store';
import { announceFailedCall, Refusal } from './errors';
import { currentAccessToken, refreshSession, signedOutRefusal } from './tokens';
import { exchangeDownload, exchangeJson, exchangeUpload } from './transport';
import { routeUrl, type LooseInput } from './urls';

export interface CallOptions {
  signal?: AbortSignal;
  /** Give the same key to each attempt at one write. Left out, a POST gets a new one. */
  idempotencyKey?: string;
  /** From 0 to 1, for an upload. */
  onProgress?: (fraction: number) => void;
  /** Lets a small request finish after a browser's tab has closed. */
  keepalive?: boolean;
}

export type CallInput<R extends Route> = RouteInput<R> &
  (R extends { upload: object } ? { file: PickedFile } : unknown);

/** The input may be left out when the route needs none. */
export type CallArguments<R extends Route, Options> =
  object extends CallInput<R>
    ? [input?: CallInput<R>, options?: Options]
    : [input: CallInput<R>, options?: Options];

export type Endpoint = Pick<Route, 'method' | 'path' | 'access'>;
type Attempt<Result> = (headers: Record<string, string>) => Promise<Result>;

const bearer = (token: string | null): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};

async function asMember<Result>(attempt: Attempt<Result>): Promise<Result> {
  const accountId = currentAccountId();
  const token = await currentAccessToken();
  try {
    return await attempt(bearer(token));
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 401)) throw error;
    if (currentAccountId() !== accountId) throw signedOutRefusal();
    // A slower call may learn of the expiry after another has already refreshed.
    const latest = useSession.getState().accessToken;
    return attempt(bearer(latest && latest !== token ? latest : await refreshSession()));
  }
}

export async function callEndpoint(
  endpoint: Endpoint,
  input: LooseInput & { file?: PickedFile },
  { signal, idempotencyKey, onProgress, keepalive }: CallOptions = {},
): Promise<unknown> {
  const { method, path, access } = endpoint;
  const once: Record<string, string> =
    method === 'POST' ? { 'Idempotency-Key': idempotencyKey ?? newId() } : {};
  const attempt: Attempt<unknown> = async (authorization) => {
    const exchange = {
      method,
      url: routeUrl(endpoint, input),
      headers: { ...authorization, ...once },
      signal,
      keepalive,
    };
    if (!input.file) return exchangeJson(exchange, input.body);
    const form = new FormData();
    await appendPickedFile(form, input.file);
    return exchangeUpload(exchange, form, onProgress);
  };
  try {
    return await (access === 'anyone'
      ? attempt(bearer(useSession.getState().accessToken))
      : asMember(attempt));
  } catch (error) {
    if (!signal?.aborted) announceFailedCall({ method, path, error });
    throw error;
  }
}

/** Calls a route. It throws `Refusal` for a 4xx or 5xx, and `Unreachable` when no answer comes. */
export function call<R extends Route>(
  route: R,
  ...[input, options]: CallArguments<R, CallOptions>
): Promise<RouteOutput<R>> {
  return callEndpoint(route, input ?? {}, options) as Promise<RouteOutput<R>>;
}

/** Downloads a private file or an export, by its address on the server. */
export function fetchFile(url: string): Promise<Response> {
  return asMember((headers) => exchangeDownload({ method: 'GET', url, headers }));
}
