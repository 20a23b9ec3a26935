import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';
import { Database } from './database/database';
import { Settings } from './settings';

const server = useServer();

test('what has expired is cleared on a schedule, and not before', async () => {
  const [settings, start] = [server.app.get(Settings), new Date()];
  const member = await server.member();
  await member.upload();
  await member.ok('POST', '/posts', { text: 'Once' }, { 'idempotency-key': 'once' });
  mkdirSync(join(settings.folder('incoming'), 'upload-cut-off-by-a-crash'));

  async function leftAfter(days) {
    await server.travelTo(addDays(start, days));
    const [rows] = await server.app.get(Database).rows(sql`
      select (select count(*)::int from sessions) as sessions, (select count(*)::int from idempotency_keys) as keys`);
    const [files, incoming] = ['files', 'incoming'].map((name) => readdirSync(settings.folder(name)).length);
    return { ...rows, files, incoming };
  }
  expect(await leftAfter(0)).toEqual({ incoming: 1, files: 1, keys: 1, sessions: 1 });
  expect(await leftAfter(29)).toEqual({ incoming: 0, files: 1, keys: 1, sessions: 1 });
  expect(await leftAfter(31)).toEqual({ incoming: 0, files: 0, keys: 0, sessions: 1 });
  expect(await leftAfter(61)).toEqual({ incoming: 0, files: 0, keys: 0, sessions: 0 });
});
