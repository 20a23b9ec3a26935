import { sql } from 'drizzle-orm';
import { beforeAll, expect, test, vi } from 'vitest';
import { useServer } from '../../../test/test-server';
import { Database } from './database';

const server = useServer();
let db;
const note = (text) => db.rows(sql`insert into notes values (${text})`);
const has = async (text) => (await db.rows(sql`select from notes where text = ${text}`)).length > 0;

beforeAll(async () => {
  db = server.app.get(Database);
  await db.rows(sql`create table notes (text text primary key)`);
});

test('a failure undoes nested work and drops its effects, without touching a neighbour', async () => {
  const effect = vi.fn();
  const failing = db.transaction(async () => {
    await db.transaction(() => note('undone'));
    db.afterCommit(effect);
    throw new Error('No');
  });
  await Promise.all([expect(failing).rejects.toThrow('No'), note('neighbour')]);

  expect([await has('undone'), await has('neighbour')]).toEqual([false, true]);
  expect(effect).not.toHaveBeenCalled();
});

test('an effect runs after the commit, and may query', async () => {
  let seen;
  await db.transaction(async () => {
    db.afterCommit(async () => (seen = await has('committed')));
    await note('committed');
  });
  expect(seen).toBe(true);
});

test('a transaction whose failed statement was swallowed does not report success', async () => {
  const careless = db.transaction(async () => {
    await note('twice');
    await note('twice').catch(() => undefined);
  });
  await expect(careless).rejects.toThrow('already failed');
});

test('a transaction holds no connection before its first query', async () => {
  let release;
  const waiting = db.transaction(() => new Promise((resolve) => (release = resolve)));
  await note('meanwhile');
  release();
  await waiting;
  expect(await has('meanwhile')).toBe(true);
});

test('deleting a member, a file or a vacancy finds what refers to it through an index', async () => {
  const unindexed = await db.rows(sql`
    select conname from pg_constraint
    where confrelid::regclass::text in ('members', 'files', 'vacancies')
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(unindexed).toEqual([]);
});
