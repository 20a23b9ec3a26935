import { Injectable } from '@nestjs/common';
import { eq, sum } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { files, type StoredFile } from './media.tables';

@Injectable()
export class MediaQueries {
  constructor(private readonly db: Database) {}

  async insert(file: typeof files.$inferInsert): Promise<StoredFile> {
    return onlyRow(await this.db.orm.insert(files).values(file).returning());
  }

  async byUrl(url: string): Promise<StoredFile | undefined> {
    const [file] = await this.db.orm.select().from(files).where(eq(files.url, url));
    return file;
  }

  async bytesOf(ownerId: string): Promise<number> {
    const rows = await this.db.orm
      .select({ bytes: sum(files.bytes) })
      .from(files)
      .where(eq(files.ownerId, ownerId));
    return Number(onlyRow(rows).bytes);
  }

  async setPublic(url: string, isPublic: boolean): Promise<void> {
    await this.db.orm.update(files).set({ isPublic }).where(eq(files.url, url));
  }
}
