import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, inject, vi } from 'vitest';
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

/** Gives a data folder the empty embedded database of test/prepare.ts. */
export function copyEmptyData(folder: string) {
  cpSync(inject('emptyDataDir'), folder, { recursive: true });
  return folder;
}

export class TestServer {
  app!: Awaited<ReturnType<typeof createServer>>;
  url = '';

  /** On the embedded database, or in a new one on the PostgreSQL server that TEST_DATABASE_URL names. */
  async start(env: Record<string, string>) {
    const serverUrl = process.env.TEST_DATABASE_URL;
    const DATABASE_URL = serverUrl && (await newDatabase(serverUrl));
    this.app = await createServer(new Settings({ RATE_LIMITS: 'off', DATABASE_URL, ...env }));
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
  let DATA_DIR = '';
  beforeAll(() => {
    DATA_DIR = copyEmptyData(mkdtempSync(join(tmpdir(), 'rung-test-')));
    return server.start({ ...env, DATA_DIR });
  });
  afterEach(() => void vi.useRealTimers());
  afterAll(async () => {
    await server.app.close();
    rmSync(DATA_DIR, { recursive: true });
  });
  return server;
}
