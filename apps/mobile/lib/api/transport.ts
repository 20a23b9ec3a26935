import { refusalBody } from '@rung/shared/core';
import { useServerReached } from './connection';
import { Refusal, Unreachable } from './errors';
import { absoluteUrl } from './urls';

export const TIMEOUT_MS = 15_000;
/** Once a file has gone, the server may need a while to convert or import it. */
const PROCESSING_TIMEOUT_MS = 120_000;

export interface Exchange {
  method: string;
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  keepalive?: boolean;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function retryDelay(retryAfter: string | null): number | undefined {
  if (!retryAfter) return undefined;
  return (
    (/^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now()) || undefined
  );
}

function readAnswer(status: number, text: string, retryAfter: string | null): unknown {
  const body = parseJson(text);
  // A page in place of JSON is a Wi-Fi portal answering for the server.
  if (status < 400 && text && body === undefined) throw noAnswer();
  useServerReached.setState(true);
  if (status < 400) return body;
  const unexplained = { code: 'server_error', message: 'The server had a problem. Try again in a moment.' };
  throw new Refusal(status, refusalBody.safeParse(body).data ?? unexplained, retryDelay(retryAfter));
}

function noAnswer(signal?: AbortSignal): Unreachable {
  if (!signal?.aborted) useServerReached.setState(false);
  return new Unreachable();
}

async function timedFetch<Result>(
  { method, url, headers, signal, keepalive }: Exchange,
  body: string | undefined,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await read(
      await fetch(absoluteUrl(url), { method, headers, body, keepalive, signal: controller.signal }),
    );
  } catch {
    throw noAnswer(signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export async function exchangeJson(exchange: Exchange, body: unknown): Promise<unknown> {
  const headers =
    body === undefined ? exchange.headers : { ...exchange.headers, 'Content-Type': 'application/json' };
  const [response, text] = await timedFetch(
    { ...exchange, headers },
    JSON.stringify(body),
    async (answer) => [answer, await answer.text()] as const,
  );
  return readAnswer(response.status, text, response.headers.get('Retry-After'));
}

/** Only the wait for the first byte is timed, since a large file may rightly take long. */
export async function exchangeDownload(exchange: Exchange): Promise<Response> {
  const response = await timedFetch(exchange, undefined, (answer) => Promise.resolve(answer));
  if (!response.ok) readAnswer(response.status, await response.text(), null);
  return response;
}

/** Uses XMLHttpRequest because `fetch` reports no progress. It times out for stalling, never for being slow. */
export async function exchangeUpload(
  { method, url, headers, signal }: Exchange,
  form: FormData,
  onProgress?: (fraction: number) => void,
): Promise<unknown> {
  const request = new XMLHttpRequest();
  const abort = (): void => request.abort();
  let timer = setTimeout(abort, TIMEOUT_MS);
  request.upload.onprogress = ({ loaded, total }) => {
    clearTimeout(timer);
    timer = setTimeout(abort, loaded < total ? TIMEOUT_MS : PROCESSING_TIMEOUT_MS);
    if (total > 0) onProgress?.(loaded / total);
  };
  signal?.addEventListener('abort', abort);
  await new Promise((resolve) => {
    request.onloadend = resolve;
    request.open(method, absoluteUrl(url));
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send(form);
  });
  clearTimeout(timer);
  signal?.removeEventListener('abort', abort);
  if (request.status === 0) throw noAnswer(signal);
  return readAnswer(request.status, request.responseText, request.getResponseHeader('Retry-After'));
}
