import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Zip, ZipPassThrough } from 'fflate';
import { storageKey } from '../media/media.service';
import { fileIdOf, files } from '../media/media.tables';
import { Database } from '../platform/database/database';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { FileStore } from '../platform/storage/file-store';
import { ownRecords } from './own-records';

const DOWNLOADS: RateLimit = { name: 'data-archives', times: 10, perSeconds: 3600 };
const UNSAFE_IN_A_PATH = /[\\/:*?"<>|]/g;

type Pieces = Iterable<Buffer> | AsyncIterable<Buffer>;

@Injectable()
export class DataArchive {
  constructor(
    private readonly db: Database,
    private readonly store: FileStore,
    private readonly limits: RateLimits,
  ) {}

  /** Writes a zip with a JSON file for each kind of record and the member's uploads, one piece at a time. */
  async write(userId: string, output: Writable): Promise<void> {
    await this.limits.spend(DOWNLOADS, userId);
    const zip = new Zip((error, chunk) => (error ? output.destroy(error) : output.write(chunk)));
    const readerLeft = once(output, 'close');
    for await (const [name, content] of this.contents(userId)) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      for await (const piece of content) {
        if (output.destroyed) return;
        entry.push(piece);
        if (output.writableNeedDrain) await Promise.race([once(output, 'drain'), readerLeft]);
      }
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    output.end();
  }

  private async *contents(userId: string): AsyncGenerator<[name: string, content: Pieces]> {
    for (const [name, records] of Object.entries(ownRecords(userId))) {
      const rows = await this.db.rows<{ record: object }>(
        sql`select to_json(own) as record from (${records}) own`,
      );
      const json = JSON.stringify(
        rows.map(({ record }) => record),
        null,
        2,
      );
      yield [`${name}.json`, [Buffer.from(json)]];
    }
    for (const { url, name } of await this.db.orm.select().from(files).where(eq(files.ownerId, userId))) {
      yield [
        `files/${fileIdOf(url)}/${name.replace(UNSAFE_IN_A_PATH, '_')}`,
        await this.store.read(storageKey(url)),
      ];
    }
  }
}
