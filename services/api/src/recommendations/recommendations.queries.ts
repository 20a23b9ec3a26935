import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { type RecommendationRow, recommendations } from './recommendations.tables';

export type RecommendationView = RecommendationRow & { author: MemberSummary; fieldName: string };

const SHOWN_ON_PROFILE = 200;
const newestFirst = new TimeOrder(recommendations.createdAt, recommendations.id);

@Injectable()
export class RecommendationQueries {
  constructor(private readonly db: Database) {}

  async insert(recommendation: typeof recommendations.$inferInsert): Promise<RecommendationRow> {
    return onlyRow(await this.db.orm.insert(recommendations).values(recommendation).returning());
  }

  async exists(authorId: string, fieldId: string): Promise<boolean> {
    const same = and(eq(recommendations.authorId, authorId), eq(recommendations.fieldId, fieldId));
    return (await this.db.orm.$count(recommendations, same)) > 0;
  }

  async about(subjectId: string, id: string): Promise<RecommendationView | undefined> {
    const [recommendation] = await this.views(subjectId, eq(recommendations.id, id), 1);
    return recommendation;
  }

  async received(subjectId: string, query: PageQuery): Promise<Page<RecommendationView>> {
    return cutPage(await this.views(subjectId, newestFirst.after(query), query.limit + 1), query, creationOf);
  }

  shown(subjectId: string): Promise<RecommendationView[]> {
    return this.views(subjectId, eq(recommendations.visible, true), SHOWN_ON_PROFILE);
  }

  async setVisible(id: string, visible: boolean): Promise<void> {
    await this.db.orm.update(recommendations).set({ visible }).where(eq(recommendations.id, id));
  }

  async moveField(fieldId: string, heirId: string): Promise<void> {
    await this.db.orm
      .update(recommendations)
      .set({ fieldId: heirId })
      .where(eq(recommendations.fieldId, fieldId));
  }

  private views(subjectId: string, condition: SQL | undefined, limit: number): Promise<RecommendationView[]> {
    return this.db.orm
      .select({ ...getTableColumns(recommendations), author: memberSummaryColumns, fieldName: fields.name })
      .from(recommendations)
      .innerJoin(members, eq(members.id, recommendations.authorId))
      .innerJoin(fields, eq(fields.id, recommendations.fieldId))
      .where(and(eq(recommendations.subjectId, subjectId), condition))
      .orderBy(...newestFirst.columns)
      .limit(limit);
  }
}
