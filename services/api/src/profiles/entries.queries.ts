import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { entries, type EntryRow } from './profiles.tables';
import { placeAmong } from './reordering';

@Injectable()
export class EntryQueries {
  private readonly byField;

  constructor(private readonly db: Database) {
    this.byField = db.orm
      .select()
      .from(entries)
      .where(eq(entries.fieldId, sql.placeholder('fieldId')))
      .orderBy(entries.order)
      .prepare('entries_of_field');
  }

  ofMember(userId: string): Promise<EntryRow[]> {
    return this.db.orm.select().from(entries).where(eq(entries.userId, userId)).orderBy(entries.order);
  }

  ofField(fieldId: string): Promise<EntryRow[]> {
    return this.byField.execute({ fieldId });
  }

  async showsFile(url: string): Promise<boolean> {
    return (await this.db.orm.$count(entries, eq(entries.fileUrl, url))) > 0;
  }

  insert(rows: (typeof entries.$inferInsert)[]): Promise<EntryRow[]> {
    return this.db.orm.insert(entries).values(rows).returning();
  }

  async update(userId: string, id: string, changes: Partial<EntryRow>): Promise<EntryRow | undefined> {
    const [entry] = await this.db.orm
      .update(entries)
      .set(changes)
      .where(and(eq(entries.id, id), eq(entries.userId, userId)))
      .returning();
    return entry;
  }

  async reorder(fieldId: string, ids: string[]): Promise<void> {
    await this.db.orm
      .update(entries)
      .set({ order: placeAmong(ids, entries) })
      .where(eq(entries.fieldId, fieldId));
  }

  async remove(userId: string, id: string): Promise<EntryRow | undefined> {
    const [entry] = await this.db.orm
      .delete(entries)
      .where(and(eq(entries.id, id), eq(entries.userId, userId)))
      .returning();
    return entry;
  }
}
