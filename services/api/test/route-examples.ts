import type { Route } from '@rung/shared/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../src/platform/database/database';
import { newId } from '../src/platform/database/columns';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../src/sample/sample-accounts';
import type { SocketEvent } from '../src/socket/socket-server';
import { form, Member, SMALL_PDF } from './client';
import type { TestServer } from './test-server';

const member = (audience) => `(select id from members where email = '${SAMPLE_ACCOUNTS[audience].email}')`;
const SEEKER = member('seeker');
const ORG = `(select org_id from organization_admins where user_id = ${member('employer')} limit 1)`;
const own = (table, column = 'user_id') => `select id from ${table} where ${column} = ${SEEKER}`;
const any = (table) => `select id from ${table}`;

/** For each word that comes before an id in a path: a record of the sample seeker's or the sample employer's. */
const RECORDS = {
  applications: `${own('applications')} and org_id = ${ORG}`,
  blocks: `select ${SEEKER} as id`,
  'candidate-lists': any('candidate_lists'),
  'candidate-notes': any('candidate_notes'),
  'candidate-searches': any('candidate_searches'),
  candidates: `select ${SEEKER} as id`,
  comments: any('comments'),
  contacts: any('opportunity_contacts'),
  cvs: own('cvs'),
  eligibility: `select ${SEEKER} as id`,
  entries: own('entries'),
  fields: own('fields'),
  follows: `select ${SEEKER} as id`,
  groups: `select group_id as id from group_members where user_id = ${SEEKER}`,
  interviews: any('interviews'),
  invitations: own('invitations'),
  media: `${own('files', 'owner_id')} and not is_public`,
  members: `select ${SEEKER} as id`,
  'message-templates': any('message_templates'),
  'not-a-fit': `select ${SEEKER} as id`,
  notifications: own('notifications'),
  offers: any('offers'),
  opportunities: own('opportunities'),
  organizations: `select ${ORG} as id`,
  posts: own('posts'),
  'recommendation-requests': `${own('recommendation_requests', 'to_user_id')} and status = 'pending'`,
  recommendations: own('recommendations', 'subject_id'),
  reports: any('reports'),
  'saved-searches': own('saved_searches'),
  suspensions: `select ${SEEKER} as id`,
  tasks: any('opportunity_tasks'),
  team: `select ${member('employer')} as id`,
  'team-invitations': `select ${ORG} as id`,
  'team-notes': any('team_notes'),
  threads: `select thread_id as id from thread_sides where user_id = ${SEEKER}`,
  users: `select ${SEEKER} as id`,
  vacancies: `select vacancy_id as id from applications where user_id = ${SEEKER} and org_id = ${ORG}`,
  verifications: `select ${ORG} as id`,
};

export async function sampleMember(server: TestServer, audience: keyof typeof SAMPLE_ACCOUNTS) {
  const credentials = { email: SAMPLE_ACCOUNTS[audience].email, password: SAMPLE_PASSWORD };
  return new Member(server.url, credentials, await server.visitor.ok('POST', '/auth/signin', credentials));
}

export function inputSchema(schema: z.ZodType | undefined) {
  return schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Makes a request that each route and socket event would accept, aimed at records of the sample world. */
export async function examplesOn(server: TestServer) {
  const ids: Record<string, string> = {};
  for (const [word, query] of Object.entries(RECORDS)) {
    const [record] = await server.app.get(Database).rows(sql.raw(`${query} limit 1`));
    if (!record) throw new Error(`The sample world has no record for /${word}/.`);
    ids[word] = record.id;
  }
  const named = {
    orgId: ids.organizations,
    vacancyId: ids.vacancies,
    fieldId: ids.fields,
    userId: ids.users,
    threadId: ids.threads,
    applicationIds: [ids.applications],
    url: `/api/v1/media/${ids.media}`,
    currency: 'USD',
    criteria: { q: 'nurse' },
    email: 'someone@example.com',
  };

  function valueFor(schema, name = '') {
    if (name in named) return named[name];
    if (schema.anyOf ?? schema.oneOf) return valueFor((schema.anyOf ?? schema.oneOf)[0]);
    if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
    if (schema.type === 'object') {
      return Object.fromEntries(
        (schema.required ?? []).map((key) => [key, valueFor(schema.properties[key], key)]),
      );
    }
    if (schema.type === 'array') return [valueFor(schema.items)];
    if (schema.type === 'boolean') return true;
    if (schema.type !== 'string') return Math.max(schema.minimum ?? 1, 1);
    if (/Ids?$|^ids$/.test(name) || /uid$/.test(schema.format ?? '')) return newId();
    const isInstant = JSON.stringify(schema).includes('date-time') || /At$/.test(name);
    return isInstant ? '2099-01-01T09:00:00Z' : 'example'.padEnd(schema.minLength ?? 0, ' example');
  }

  const forRoute = (route: Route) => ({
    path: route.path
      .replace(':targetType/:targetId', `user/${ids.follows}`)
      .replace(/([\w-]+)\/:(\w+)/g, (_, word, name) => {
        if (/^id$|Id$/.test(name) && !ids[word])
          throw new Error(`Say which record ${route.path} is tested on.`);
        return `${word}/${ids[word] ?? 'example'}`;
      }),
    query: route.query ? valueFor(inputSchema(route.query)) : {},
    body: route.upload ? form(SMALL_PDF, 'cv.pdf') : route.body && valueFor(inputSchema(route.body)),
  });
  const forEvent = ({ data }: SocketEvent) => ({ text: 'example', ...valueFor(inputSchema(data)) });
  return { forRoute, forEvent };
}

export function send(client, { method }: Route, { path, query, body }) {
  return client.send(method, `${path}?${new URLSearchParams(query)}`, body);
}
