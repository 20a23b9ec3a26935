type Headers = Record<string, string>;

/** Calls the API by its documented paths, as an outside program would. */
export class Client {
  accessToken?: string;

  constructor(readonly serverUrl: string) {}

  /** `path` is below /api/v1, or an address that the server gave. */
  fetch(path: string, init: RequestInit & { headers?: Headers } = {}) {
    return fetch(this.serverUrl + (path.startsWith('/api/') ? path : `/api/v1${path}`), {
      ...init,
      headers: { ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }), ...init.headers },
    });
  }

  async send(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const response = await this.fetch(
      path,
      body instanceof FormData
        ? { method, body, headers }
        : { method, body: JSON.stringify(body), headers: { 'content-type': 'application/json', ...headers } },
    );
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** The answer's body. A refusal fails the test. */
  async ok(method: string, path: string, body?: unknown, headers?: Headers) {
    const answer = await this.send(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get(path: string) {
    return this.ok('GET', path);
  }

  /** Every item of a list, page after page. */
  async all(path: string) {
    const items = [];
    for (let cursor = ''; ;) {
      const page = await this.get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
      items.push(...page.items);
      if (!page.nextCursor) return items;
      cursor = page.nextCursor;
    }
  }
}

export function form(content: string | Uint8Array, name: string) {
  const data = new FormData();
  data.append('file', new Blob([content]), name);
  return data;
}

export const SMALL_PDF = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

export class Member extends Client {
  readonly id: string;
  refreshToken: string;
  /** Their first professional field. */
  fieldId = '';
  /** The organization of an employer. */
  orgId = '';

  constructor(
    serverUrl: string,
    readonly credentials: { email: string; password: string },
    session: { accessToken: string; refreshToken: string; user: { id: string } },
  ) {
    super(serverUrl);
    this.id = session.user.id;
    this.accessToken = session.accessToken;
    this.refreshToken = session.refreshToken;
  }

  /** Refreshes an access token that has expired, as it has after the clock is moved. */
  override async fetch(...request: Parameters<Client['fetch']>) {
    const response = await super.fetch(...request);
    if (response.status !== 401) return response;
    const renewed = await new Client(this.serverUrl).send('POST', '/auth/refresh', {
      refreshToken: this.refreshToken,
    });
    if (renewed.status !== 200) return response;
    this.accessToken = renewed.body.accessToken;
    this.refreshToken = renewed.body.refreshToken;
    return super.fetch(...request);
  }

  upload(content: string | Uint8Array = SMALL_PDF, name = 'cv.pdf') {
    return this.ok('POST', '/media', form(content, name));
  }

  draft(vacancy: object = {}) {
    return this.ok('POST', '/vacancies', {
      orgId: this.orgId,
      title: 'Registered Nurse',
      description: 'Look after our patients.',
      requirements: '',
      fieldTags: [],
      location: 'Portland',
      remote: false,
      type: 'full',
      ...vacancy,
    });
  }

  async publish(vacancy: object = {}) {
    return this.ok('POST', `/vacancies/${(await this.draft(vacancy)).id}/publish`);
  }

  apply(vacancy: { id: string }, application: object = {}) {
    return this.ok('POST', '/applications', { vacancyId: vacancy.id, fieldId: this.fieldId, ...application });
  }

  /** Opens an application and decides on it. */
  async decide(application: { id: string }, status: string) {
    await this.ok('POST', `/applications/${application.id}/view`);
    return this.ok('POST', `/applications/${application.id}/status`, { status });
  }

  notifications() {
    return this.all('/notifications');
  }
}
