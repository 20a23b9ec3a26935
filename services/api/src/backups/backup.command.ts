import { appendFile, chmod, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { counted } from '@rung/shared/core';
import { type SQL, sql } from 'drizzle-orm';
import type { OperatorCommand, Output } from '../commands/operator-command';
import { Database } from '../platform/database/database';
import { knownMigrations } from '../platform/database/migrate';
import { OperatorError } from '../platform/operator-error';
import { FileStore } from '../platform/storage/file-store';
import { MANIFEST, type Manifest, ROWS_AT_A_TIME, storedColumns, storedKeys } from './backup-format';

async function writeTable(db: Database, name: string, columns: SQL, path: string): Promise<number> {
  await db.rows(sql`declare reading no scroll cursor for
    select to_jsonb(stored)::text as line from (select ${columns} from ${sql.identifier(name)}) stored`);
  for (let count = 0; ;) {
    const rows = await db.rows<{ line: string }>(sql.raw(`fetch ${ROWS_AT_A_TIME} from reading`));
    await appendFile(path, rows.map(({ line }) => `${line}\n`).join(''));
    count += rows.length;
    if (rows.length === ROWS_AT_A_TIME) continue;
    await db.rows(sql`close reading`);
    return count;
  }
}

/** Reads every table as of one moment, and gives the keys of the files that it refers to. */
function writeTables(db: Database, folder: string): Promise<string[]> {
  return db.transaction(async () => {
    await db.rows(sql`set transaction isolation level repeatable read, read only`);
    const contents: Manifest = { format: 1, migrations: knownMigrations().length, tables: {} };
    for (const [name, columns] of await storedColumns(db)) {
      contents.tables[name] = await writeTable(db, name, columns, join(folder, 'tables', `${name}.jsonl`));
    }
    await writeFile(join(folder, MANIFEST), JSON.stringify(contents));
    return storedKeys(db);
  });
}

async function writeFiles(store: FileStore, keys: string[], folder: string, output: Output): Promise<void> {
  for (const [index, key] of keys.entries()) {
    const content = await store.read(key).catch(() => {
      throw new OperatorError(
        `The file ${key} could not be read. If it was deleted just now, back up again.`,
      );
    });
    await writeFile(join(folder, 'files', key), content);
    if (index % 500 === 499) output.progress(index + 1, keys.length);
  }
}

export const backupCommand: OperatorCommand = {
  name: 'backup',
  summary: 'Write the whole instance, files included, to one archive',
  declare: (command) => command.argument('<file>', 'where to write it'),
  async run({ args: [file = ''], cwd }, services, output) {
    const target = resolve(cwd, file);
    // Built beside its target and then renamed, so that a failure never spoils an earlier backup.
    const folder = await mkdtemp(`${target}.unfinished-`).catch(() => {
      throw new OperatorError(`Cannot write in ${dirname(target)}.`);
    });
    try {
      await Promise.all(['tables', 'files'].map((name) => mkdir(join(folder, name))));
      const keys = await writeTables(services.get(Database), folder);
      await writeFiles(services.get(FileStore), keys, folder, output);
      const archive = join(folder, 'archive');
      const { create } = await import('tar');
      await create({ file: archive, cwd: folder, gzip: true, portable: true }, [MANIFEST, 'tables', 'files']);
      await chmod(archive, 0o600);
      await rename(archive, target);
      output.print(`Backed up the database and ${counted(keys.length, 'file')} to ${target}.`);
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  },
};
