import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { createServer } from '../src/create-server';
import { Scheduler } from '../src/platform/scheduler';
import { Settings } from '../src/platform/settings';
import { Client, Member } from './client';

export async function newDatabase(serverUrl: string) {
  const name = `rung_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, serverUrl).href;
}

export class TestServer {
  app!: Awaited<ReturnType<typeof createServer>>;
  url = '';

  /** In memory, or in a new database on the PostgreSQL server that TEST_DATABASE_URL names. */
  async start(env: Record<string, string> = {}) {
    const settings = new Settings({ RATE_LIMITS: 'off', ...env }, { memory: true });
    const serverUrl = process.env.TEST_DATABASE_URL;
    if (serverUrl) Object.assign(settings, { databaseUrl: await newDatabase(serverUrl) });
    this.app = await createServer(settings);
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
  }

  get visitor() {
    return new Client(this.url);
  }

  /** Signs up and onboards a new member. */
  async member(onboarding: object = {}) {
    const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
    const session = await this.visitor.ok('POST', '/auth/signup', credentials);
    const member = new Member(this.url, credentials, session);
    const me = await member.ok('POST', '/me/onboarding', {
      displayName: 'Ada Quill',
      fields: ['Nursing'],
      ...onboarding,
    });
    member.fieldId = me.fields[0].id;
    return member;
  }

  /** A member with an organization. */
  async employer(name = 'Larkfield Health') {
    const admin = await this.member({
      displayName: 'Pia Hart',
      fields: ['Recruiting'],
      audience: 'employer',
    });
    admin.orgId = (await admin.ok('POST', '/organizations', { name, description: 'We care.' })).id;
    return admin;
  }

  /** Moves the clock until the test ends, and runs the scheduled work that is due by then. */
  async travelTo(time: Date) {
    vi.useFakeTimers({ toFake: ['Date'], now: time, shouldAdvanceTime: true });
    await this.app.get(Scheduler).runAll();
  }
}

/** A real server on a database of its own, for the tests of one file. */
export function useServer(env?: Record<string, string>) {
  const server = new TestServer();
  beforeAll(() => server.start(env));
  afterEach(() => void vi.useRealTimers());
  afterAll(() => server.app.close());
  return server;
}
