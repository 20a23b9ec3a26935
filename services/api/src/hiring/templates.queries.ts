import { Injectable } from '@nestjs/common';
import type { TeamTemplateInput } from '@rung/shared/hiring';
import { desc, eq } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { type MessageTemplateRow, messageTemplates as templates } from './hiring.tables';

@Injectable()
export class TemplateQueries {
  constructor(private readonly db: Database) {}

  all(orgId: string): Promise<MessageTemplateRow[]> {
    return this.db.orm
      .select()
      .from(templates)
      .where(eq(templates.orgId, orgId))
      .orderBy(desc(templates.savedAt), desc(templates.id));
  }

  async byId(id: string): Promise<MessageTemplateRow | undefined> {
    const [row] = await this.db.orm.select().from(templates).where(eq(templates.id, id));
    return row;
  }

  async save(orgId: string, template: TeamTemplateInput): Promise<MessageTemplateRow> {
    return onlyRow(
      await this.db.orm
        .insert(templates)
        .values({ ...template, orgId })
        .onConflictDoUpdate({
          target: [templates.orgId, templates.decision, templates.label],
          set: { text: template.text, savedAt: now() },
        })
        .returning(),
    );
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(templates).where(eq(templates.id, id));
  }
}
