import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { type FieldRow, fields } from './profiles.tables';
import { placeAmong } from './reordering';

@Injectable()
export class FieldQueries {
  private readonly byMember;

  constructor(private readonly db: Database) {
    this.byMember = db.orm
      .select()
      .from(fields)
      .where(eq(fields.userId, sql.placeholder('userId')))
      .orderBy(fields.order)
      .prepare('fields_of_member');
  }

  of(userId: string): Promise<FieldRow[]> {
    return this.byMember.execute({ userId });
  }

  async insert(field: Omit<FieldRow, 'id'>): Promise<FieldRow> {
    return onlyRow(await this.db.orm.insert(fields).values(field).returning());
  }

  async rename(id: string, name: string): Promise<FieldRow> {
    return onlyRow(await this.db.orm.update(fields).set({ name }).where(eq(fields.id, id)).returning());
  }

  async reorder(userId: string, ids: string[]): Promise<void> {
    await this.db.orm
      .update(fields)
      .set({ order: placeAmong(ids, fields) })
      .where(eq(fields.userId, userId));
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(fields).where(eq(fields.id, id));
  }
}
