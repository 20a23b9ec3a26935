import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { scratchFolder } from '../../../../test/rung-process';
import { openPglite } from './open-pglite';

test('a commit reaches the disk, and so does a checkpoint', async () => {
  const database = await openPglite(join(scratchFolder(), 'database'));
  await database.exec('create table notes (text text)');
  const fsync = vi.spyOn(fs, 'fsyncSync');

  await database.exec("insert into notes values ('kept')");
  expect(fsync).toHaveBeenCalledOnce();
  await database.exec('checkpoint');
  expect(fsync.mock.calls.length).toBeGreaterThan(2);
  await database.close();
});
