import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const { real } = globalThis as never;

export interface SentRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: unknown;
}
type Interceptor = (request: SentRequest, forward: () => Promise<Response>) => Promise<Response>;

const passThrough: Interceptor = (_, forward) => forward();
let interceptor = passThrough;

/** Stands between the app and the real server. Throwing drops the request, or after `forward` its reply. */
export function intercept(next = passThrough) {
  interceptor = next;
}

export const answerWith = (status: number, headers = {}) =>
  new real.Response(JSON.stringify({ code: 'staged', message: `Staged ${status}.` }), { status, headers });

export function phoneFetch(url: string, init = {}) {
  const { method = 'GET', headers = {}, body } = init as SentRequest;
  const path = new URL(url).pathname.replace('/api/v1', '');
  return interceptor({ method, path, headers, body }, () => real.fetch(url, init));
}

export const sockets = { latest: undefined, blocked: false };

export class PhoneSocket extends real.WebSocket {
  constructor(url: string) {
    super(url);
    sockets.latest = this;
    if (sockets.blocked) this.terminate();
  }
}

/** Does the native side's work for an upload: it reads each part that React Native's own FormData describes. */
export class PhoneUpload {
  upload = {};
  headers = {};
  status = 0;
  controller = new real.AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getResponseHeader(name) {
    return this.response.headers.get(name);
  }

  abort() {
    this.controller.abort();
  }

  async send(form) {
    const body = new real.FormData();
    for (const { fieldName, uri, headers } of form.getParts()) {
      const [, name] = /filename="(.*?)"/.exec(headers['content-disposition']);
      body.append(
        fieldName,
        new real.Blob([readFileSync(fileURLToPath(uri))], { type: headers['content-type'] }),
        name,
      );
    }
    try {
      this.response = await phoneFetch(this.url, {
        method: this.method,
        headers: this.headers,
        body,
        signal: this.controller.signal,
      });
      this.responseText = await this.response.text();
      this.status = this.response.status;
    } catch {
      this.status = 0;
    }
    this.onloadend();
  }
}
