import { Injectable } from '@nestjs/common';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { files } from '../media/media.tables';
import { Database } from '../platform/database/database';
import { cvs, defaultCvs } from './cvs.tables';

type CvRow = typeof cvs.$inferSelect;
export type CvRecord = CvRow & { fileName: string; bytes: number; defaultForFieldIds: string[] };

@Injectable()
export class CvQueries {
  constructor(private readonly db: Database) {}

  of(userId: string): Promise<CvRecord[]> {
    return this.db.orm
      .select({
        ...getTableColumns(cvs),
        fileName: files.name,
        bytes: files.bytes,
        defaultForFieldIds: sql<string[]>`
          array(select ${defaultCvs.fieldId}::text from ${defaultCvs} where ${defaultCvs.cvId} = ${cvs.id})`,
      })
      .from(cvs)
      .innerJoin(files, eq(files.url, cvs.url))
      .where(eq(cvs.userId, userId))
      .orderBy(sql`${cvs.lastUsedAt} desc nulls last`, desc(cvs.id));
  }

  async insert(cv: typeof cvs.$inferInsert): Promise<void> {
    await this.db.orm.insert(cvs).values(cv);
  }

  async update(id: string, changes: Partial<CvRow>): Promise<void> {
    await this.db.orm.update(cvs).set(changes).where(eq(cvs.id, id));
  }

  async setDefaults(cvId: string, fieldIds: string[]): Promise<void> {
    await this.db.orm.delete(defaultCvs).where(eq(defaultCvs.cvId, cvId));
    if (fieldIds.length === 0) return;
    await this.db.orm
      .insert(defaultCvs)
      .values(fieldIds.map((fieldId) => ({ fieldId, cvId })))
      .onConflictDoUpdate({ target: defaultCvs.fieldId, set: { cvId } });
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(cvs).where(eq(cvs.id, id));
  }
}
