import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { extract } from 'tar';
import { expect, test, vi } from 'vitest';
import { Member } from '../../test/client';
import { sampleMember } from '../../test/route-examples';
import { launch, rung, scratchFolder } from '../../test/rung-process';
import { copyEmptyData, newDatabase } from '../../test/test-server';

vi.setConfig({ testTimeout: 300_000 });

/** An instance whose folder is new, on the PostgreSQL server if the tests have one. */
async function emptyInstance() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return {
    DATA_DIR: copyEmptyData(scratchFolder()),
    DATABASE_URL: serverUrl ? await newDatabase(serverUrl) : '',
  };
}

async function rowsIn(backup) {
  const cwd = scratchFolder();
  await extract({ file: backup, cwd });
  const { tables } = JSON.parse(readFileSync(join(cwd, 'manifest.json'), 'utf8'));
  const rowsOf = (name) =>
    readFileSync(join(cwd, 'tables', `${name}.jsonl`), 'utf8')
      .split('\n')
      .sort();
  return Object.fromEntries(Object.keys(tables).map((name) => [name, rowsOf(name)]));
}

test('a backup of a running server restores whole, never over data unasked, and never from a damaged file', async () => {
  const [original, copy] = [{ DATA_DIR: copyEmptyData(scratchFolder()) }, await emptyInstance()];
  const [backup, damaged, again] = ['backup', 'damaged', 'again'].map((name) =>
    join(original.DATA_DIR, name),
  );
  const source = await launch(original, ['--sample']).ready();
  const member = await source.member({ displayName: 'Zoë "Z" \\ Quill' });
  const file = await member.upload();
  expect((await rung(['backup', backup], original)).stdout).toMatch(/^Backed up the database and \d+ files/);
  expect((await rung(['restore', backup], original)).stderr).toMatch(/Stop the server/);
  await source.stop('SIGKILL');

  expect((await rung(['restore', backup], copy)).code).toBe(0);
  expect((await rung(['restore', backup], copy)).stderr).toMatch(/already has data/);
  writeFileSync(damaged, readFileSync(backup).subarray(0, -2000));
  expect((await rung(['restore', damaged, '--overwrite'], copy)).stderr).toMatch(
    /damaged.*Nothing was changed/,
  );
  await rung(['backup', again], copy);
  expect(await rowsIn(again)).toEqual(await rowsIn(backup));

  const restored = await launch(copy).ready();
  const session = await restored.visitor.ok('POST', '/auth/signin', member.credentials);
  const returning = new Member(restored.url, member.credentials, session);
  expect(await returning.get(file.url)).toMatch(/^%PDF/);
  expect((await returning.get('/vacancies?q=electrician')).items.length).toBeGreaterThan(0);
  const admin = await restored.employer();
  expect((await returning.apply(await admin.publish(), { fieldId: member.fieldId })).status).toBe(
    'submitted',
  );
});

// Every later release must open this whole. Never replace it: add the backup of each new release beside it.
test('the backup of release 0.1.0 opens whole', async () => {
  const fixture = fileURLToPath(new URL('../../test/backups/0.1.0.tar.gz', import.meta.url));
  const instance = await emptyInstance();
  const again = join(instance.DATA_DIR, 'again');
  expect(await rung(['restore', fixture], instance)).toMatchObject({ code: 0 });
  await rung(['backup', again], instance);

  const [then, today] = [await rowsIn(fixture), await rowsIn(again)];
  for (const [table, rows] of Object.entries(then)) expect(today[table], table).toHaveLength(rows.length);
  const seeker = await sampleMember(await launch(instance).ready(), 'seeker');
  const [application] = await seeker.all('/applications/mine');
  expect((await seeker.get(`/applications/${application.id}`)).snapshot.entries.length).toBeGreaterThan(0);
  expect(await seeker.get(application.cvUrl)).toMatch(/^%PDF/);
});
