import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import { accountRoutes } from '@rung/shared/accounts';
import { API_PREFIX, type Route, type RouteInput, type RouteOutput } from '@rung/shared/core';
import { organizationRoutes } from '@rung/shared/organizations';
import { memberRoutes, type OnboardingInput } from '@rung/shared/profiles';
import { vacancyRoutes, type VacancyInput } from '@rung/shared/vacancies';

export const PASSWORD = 'correct horse battery';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Tests share one server, so a name that is searched for or counted needs a word of its own. */
export const uniqueWord = () =>
  randomUUID()
    .slice(-10)
    .replace(/\d/g, (digit) => 'ghijklmnop'[Number(digit)]);

export function clientFor(request: APIRequestContext, accessToken?: string) {
  return async <R extends Route>(
    route: R,
    input?: RouteInput<R> & { file?: TestFile },
  ): Promise<RouteOutput<R>> => {
    const { params = {}, query, body, file } = (input ?? {}) as Record<string, never>;
    const path = route.path.replace(/:(\w+)/g, (_, name) => params[name]);
    const answer = await request.fetch(API_PREFIX + path, {
      method: route.method,
      params: query,
      ...(file ? { multipart: { file } } : { data: body }),
      headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    });
    if (!answer.ok()) throw new Error(`${route.method} ${path}: ${answer.status()} ${await answer.text()}`);
    return answer.status() === 204 ? (undefined as RouteOutput<R>) : answer.json();
  };
}

export type TestMember = Awaited<ReturnType<World['member']>>;

/** Sets a scene through the API, so that a test only drives the screens that it is about. */
export class World {
  constructor(private readonly request: APIRequestContext) {}

  /** An onboarded member. `call(route, input)` calls the API as them. */
  async member(details: Partial<OnboardingInput> = {}) {
    const credentials = { email: `${uniqueWord()}@example.test`, password: PASSWORD };
    const { accessToken } = await clientFor(this.request)(accountRoutes.signUp, { body: credentials });
    const call = clientFor(this.request, accessToken);
    const body = {
      displayName: `Ada ${uniqueWord()}`,
      headline: 'Engineer',
      fields: ['Engineering'],
      ...details,
    };
    return { ...(await call(memberRoutes.onboard, { body })), ...credentials, accessToken, call };
  }

  organization(admin: TestMember, name = `Works ${uniqueWord()}`) {
    return admin.call(organizationRoutes.create, { body: { name, description: 'We build bridges.' } });
  }

  /** An open vacancy, in a new organization unless `orgId` is given. */
  async vacancy(admin: TestMember, details: Partial<Omit<VacancyInput, 'closesAt'>> = {}) {
    const body = {
      title: `Engineer ${uniqueWord()}`,
      description: 'Design and inspect bridges.',
      requirements: 'Three years on site.',
      fieldTags: ['Engineering'],
      location: 'Leeds',
      remote: false,
      type: 'full' as const,
      ...details,
      orgId: details.orgId ?? (await this.organization(admin)).id,
    };
    const { id } = await admin.call(vacancyRoutes.create, { body });
    return admin.call(vacancyRoutes.publish, { params: { id } });
  }
}
