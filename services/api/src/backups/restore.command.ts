import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { OperatorCommand } from '../commands/operator-command';
import { Database } from '../platform/database/database';
import { knownMigrations, NEWER_DATA } from '../platform/database/migrate';
import { OperatorError } from '../platform/operator-error';
import { Settings } from '../platform/settings';
import { FileStore } from '../platform/storage/file-store';
import { members } from '../profiles/profiles.tables';
import { MANIFEST, type Manifest, manifest, storedKeys } from './backup-format';
import { loadTables, reasonOf } from './load-tables';

function refuseDamaged(): never {
  throw new OperatorError('This file is damaged or is not a Rung backup. Nothing was changed.');
}

function refuseToLoad(reason: string): never {
  throw new OperatorError(`This backup could not be loaded. ${reason}. Nothing was changed.`);
}

async function unpack(file: string, cwd: string): Promise<Manifest> {
  const { extract } = await import('tar');
  // Synchronous, so that nothing is still being written when a damaged file is cleared away.
  extract({
    sync: true,
    file,
    cwd,
    strict: true,
    filter: (_, entry) => 'type' in entry && entry.type === 'File',
  });
  return manifest.parse(JSON.parse(await readFile(join(cwd, MANIFEST), 'utf8')));
}

function replaceEverything(
  db: Database,
  store: FileStore,
  contents: Manifest,
  folder: string,
): Promise<void> {
  return db.transaction(async () => {
    const outdated = new Set(await storedKeys(db));
    await loadTables(db, contents, folder).catch((error: Error) => refuseToLoad(reasonOf(error)));
    const paths = new Map((await storedKeys(db)).map((key) => [key, join(folder, 'files', key)]));
    for (const [key, path] of paths)
      if (!existsSync(path)) refuseToLoad(`The file ${key} is missing from it`);
    // A key always names the same bytes, so storing them harms nothing if the commit then fails.
    for (const [key, path] of paths) await store.put(key, path);
    db.afterCommit(async () => {
      for (const key of outdated) if (!paths.has(key)) await store.remove(key);
    });
  });
}

export const restoreCommand: OperatorCommand = {
  name: 'restore',
  summary: 'Load a backup into this instance, whichever database it came from. Stop the server first',
  needsServerStopped: true,
  declare: (command) =>
    command.argument('<file>', 'the backup').option('--overwrite', 'replace the data that is here'),
  async run({ args: [file = ''], options, cwd }, services, output) {
    const db = services.get(Database);
    const source = resolve(cwd, file);
    if (!existsSync(source)) throw new OperatorError(`There is no file ${source}.`);
    if (!options.overwrite && (await db.orm.$count(members)) > 0) {
      throw new OperatorError('This instance already has data. Add --overwrite to replace all of it.');
    }
    const folder = await mkdtemp(join(services.get(Settings).folder('incoming'), 'restore-'));
    try {
      const contents = await unpack(source, folder).catch(refuseDamaged);
      if (contents.migrations > knownMigrations().length) throw new OperatorError(NEWER_DATA);
      await replaceEverything(db, services.get(FileStore), contents, folder);
      output.print(`Restored ${source}.`);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  },
};
