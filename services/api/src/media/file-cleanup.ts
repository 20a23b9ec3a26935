import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { Settings } from '../platform/settings';
import { FileStore } from '../platform/storage/file-store';
import { storageKey, UNUSED_DAYS } from './media.service';
import { files } from './media.tables';

/** A request clears up after itself, so only a crash leaves anything here for a day. */
async function removeInterrupted(incoming: string): Promise<void> {
  for (const name of await readdir(incoming)) {
    const path = join(incoming, name);
    const left = await stat(path).catch(() => null);
    if (left && left.mtime < subDays(now(), 1)) await rm(path, { recursive: true, force: true });
  }
}

@Injectable()
export class FileCleanup {
  constructor(
    private readonly db: Database,
    private readonly store: FileStore,
    settings: Settings,
    scheduler: Scheduler,
  ) {
    scheduler.every(6 * 3600, 'Clearing interrupted uploads', () =>
      removeInterrupted(settings.folder('incoming')),
    );
    scheduler.every(6 * 3600, 'Clearing unused uploads', () =>
      db.transaction(() => this.removeUnused(lt(files.createdAt, subDays(now(), UNUSED_DAYS)))),
    );
  }

  /** Deletes a former member's files, apart from those that something else still shows, such as a logo. */
  async releaseAllOf(ownerId: string): Promise<void> {
    await this.removeUnused(eq(files.ownerId, ownerId));
    await this.db.orm.update(files).set({ ownerId: null, name: 'file' }).where(eq(files.ownerId, ownerId));
  }

  private async removeUnused(condition: SQL): Promise<void> {
    const removed = await this.db.orm
      .delete(files)
      .where(and(condition, ...(await this.unusedConditions())))
      .returning({ url: files.url });
    this.db.afterCommit(async () => {
      for (const { url } of removed) {
        await Promise.all([this.store.remove(storageKey(url)), this.store.remove(storageKey(url, true))]);
      }
    });
  }

  /** Read from the foreign keys, so that a new use of files is safe without being listed here. */
  private async unusedConditions(): Promise<SQL[]> {
    const uses = await this.db.rows<{ table: string; column: string }>(sql`
      select relname as table, attname as column from pg_constraint
      join pg_class on pg_class.oid = conrelid
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where contype = 'f' and confrelid = 'files'::regclass`);
    return uses.map(
      ({ table, column }) =>
        sql`not exists (select from ${sql.identifier(table)} used where used.${sql.identifier(column)} = ${files.url})`,
    );
  }
}
