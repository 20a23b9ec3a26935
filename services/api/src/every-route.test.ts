import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { examplesOn, inputSchema, sampleMember, send } from '../test/route-examples';
import { openSocket } from '../test/socket-client';
import { useServer } from '../test/test-server';
import { RouteCatalog } from './platform/http/route-catalog';
import { plantSampleWorld } from './sample/plant-sample-world';
import { SocketServer } from './socket/socket-server';

vi.setConfig({ testTimeout: 300_000, hookTimeout: 300_000 });

const server = useServer();
let routes, events, examples, seeker, employer;

beforeAll(async () => {
  await plantSampleWorld(server.app);
  routes = server.app.get(RouteCatalog).all();
  events = server.app.get(SocketServer).events;
  examples = await examplesOn(server);
  [seeker, employer] = [await sampleMember(server, 'seeker'), await sampleMember(server, 'employer')];
});

const callerOf = ({ access }) => ({ anyone: server.visitor, admin: employer })[access] ?? seeker;

/** Calls each route with its example, and lists the answers whose status is not among those allowed. */
async function surprises(client, chosen, allowed) {
  const found = [];
  for (const route of chosen) {
    const { status, body } = await send(client, route, examples.forRoute(route));
    if (!allowed.includes(status))
      found.push(`${route.method} ${route.path}: ${status} ${JSON.stringify(body.fields) ?? ''}`);
  }
  return found;
}

const STRANGERS = {
  'another member': () => server.member(),
  'an admin of another organization': () => server.employer('Rival'),
  async 'a removed admin'() {
    const admin = await server.member();
    const [{ id: orgId }] = await employer.all('/organizations/mine');
    await employer.ok('POST', `/organizations/${orgId}/team`, { userId: admin.id });
    await admin.ok('POST', `/team-invitations/${orgId}/accept`);
    await employer.ok('DELETE', `/organizations/${orgId}/team/${admin.id}`);
    return admin;
  },
  async 'a blocked member'() {
    const blocked = await server.member();
    for (const blocker of [seeker, employer]) await blocker.ok('PUT', `/blocks/${blocked.id}`);
    return blocked;
  },
};

const GUARDED = ['owner', 'admin', 'party', 'moderator'];
const isGuarded = ({ access }) => GUARDED.includes(access);

test('every route and socket event states who may call it', () => {
  const unstated = [...routes, ...events].filter(
    ({ access }) => !['anyone', 'member', ...GUARDED].includes(access),
  );
  expect(unstated).toEqual([]);
});

test('every socket event turns a visitor away, and accepts the same frame from its rightful sender', async () => {
  expect(events.length).toBeGreaterThan(0);
  for (const event of events) {
    const [visiting, rightful] = [await openSocket(server.visitor), await openSocket(callerOf(event))];
    visiting.send(event.name, examples.forEvent(event));
    expect(await visiting.closed, event.name).toBe(4401);
    expect(await rightful.statusOf(event.name, examples.forEvent(event)), event.name).toBe(200);
  }
});

test('a visitor is turned away from every route that is not open to anyone', async () => {
  expect(
    await surprises(
      server.visitor,
      routes.filter(({ access }) => access !== 'anyone'),
      [401],
    ),
  ).toEqual([]);
});

test.each(Object.keys(STRANGERS))(
  "%s is turned away from other people's records on every route and socket event",
  async (who) => {
    const stranger = await STRANGERS[who]();
    expect(await surprises(stranger, routes.filter(isGuarded), [403, 404])).toEqual([]);
    const socket = await openSocket(stranger);
    for (const event of events.filter(isGuarded))
      expect([403, 404], event.name).toContain(await socket.statusOf(event.name, examples.forEvent(event)));
  },
);

const HOSTILE = [
  ...[null, true, [], {}, [[]], [null], { toString: 1 }, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    "'",
    '"',
    '\\',
    '%',
    '(',
    ':*',
    '&|!',
    '__proto__',
    'constructor',
    '😀'.repeat(50),
  ],
  ...[
    'x'.repeat(3000),
    '0000-00-00',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[-1, 1e30, 'a\0', ['0000-01-01T00:00:00.000Z', 'x'], [1e30, 1e30, 1e30]].map((position) =>
    Buffer.from(JSON.stringify(position)).toString('base64url'),
  ),
];

function spoiled(route) {
  const example = examples.forRoute(route);
  const value = fc.constantFrom(...HOSTILE);
  const changing = (part, values) =>
    Object.keys(inputSchema(route[part])?.properties ?? {}).map((name) =>
      values.map((changed) => ({ ...example, [part]: { ...example[part], [name]: changed } })),
    );
  return [
    ...changing(
      'query',
      value.map((changed) => (typeof changed === 'string' ? changed : JSON.stringify(changed))),
    ),
    ...changing(
      'body',
      fc.oneof({ weight: 3, arbitrary: value }, { weight: 1, arbitrary: fc.array(value, { maxLength: 2 }) }),
    ),
    ...(route.method === 'GET' ? [] : [value.map((body) => ({ ...example, body }))]),
    fc
      .constantFrom('%00', '%E0%A4%A', '1')
      .map((id) => ({ ...example, path: route.path.replace(/:\w+/g, id) })),
  ];
}

test('malformed and extreme values in a socket event never get a 500', async () => {
  const faults = [];
  for (const event of events) {
    const socket = await openSocket(callerOf(event));
    const example = examples.forEvent(event);
    const changed = Object.keys(inputSchema(event.data).properties).flatMap((name) =>
      HOSTILE.map((value) => ({ ...example, [name]: value })),
    );
    for (const data of [...HOSTILE, ...changed])
      if ((await socket.statusOf(event.name, data)) >= 500) faults.push([event.name, data]);
  }
  expect(faults).toEqual([]);
});

test('malformed and extreme values in a request never get a 500', async () => {
  const faults = new Set();
  // Those that end things go last, so that the others still have records to work on.
  const ordered = routes.toSorted((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));
  for (const route of ordered) {
    for (const [seed, requests] of spoiled(route).entries()) {
      for (const request of fc.sample(requests, {
        seed: seed + route.path.length * 100,
        numRuns: Number(process.env.FUZZ_RUNS ?? 3),
      })) {
        const { status } = await send(callerOf(route), route, request);
        if (status >= 500) faults.add(`${route.method} ${JSON.stringify(request).slice(0, 300)}`);
      }
    }
  }
  expect([...faults]).toEqual([]);
});
