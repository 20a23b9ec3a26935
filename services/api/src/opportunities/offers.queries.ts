import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { OfferStatus } from '@rung/shared/opportunities';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { type OfferRow, offers, opportunities, type OpportunityRow } from './opportunities.tables';

type NewOffer = typeof offers.$inferInsert;
export type HeldOfferRow = OfferRow & Pick<OpportunityRow, 'title' | 'organization' | 'location'>;

const newestFirst = new TimeOrder(offers.createdAt, offers.id);
const standing = inArray(offers.status, ['open', 'accepted']);

@Injectable()
export class OfferQueries {
  constructor(private readonly db: Database) {}

  /** Gives nothing when the application already has an open or accepted offer. */
  async insert(offer: NewOffer): Promise<OfferRow | undefined> {
    const [row] = await this.db.orm.insert(offers).values(offer).onConflictDoNothing().returning();
    return row;
  }

  async byId(id: string): Promise<OfferRow | undefined> {
    const [row] = await this.db.orm.select().from(offers).where(eq(offers.id, id));
    return row;
  }

  ofApplication(applicationId: string): Promise<OfferRow[]> {
    return this.db.orm
      .select()
      .from(offers)
      .where(eq(offers.applicationId, applicationId))
      .orderBy(offers.id);
  }

  async heldBy(userId: string, query: PageQuery): Promise<Page<HeldOfferRow>> {
    const { title, organization, location } = opportunities;
    const rows = await this.db.orm
      .select({ ...getTableColumns(offers), title, organization, location })
      .from(offers)
      .innerJoin(opportunities, eq(opportunities.id, offers.opportunityId))
      .where(
        and(
          eq(opportunities.userId, userId),
          eq(opportunities.archived, false),
          standing,
          newestFirst.after(query),
        ),
      )
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async update(id: string, changes: Partial<NewOffer>): Promise<OfferRow> {
    return onlyRow(await this.db.orm.update(offers).set(changes).where(eq(offers.id, id)).returning());
  }

  /** Ends the application's open or accepted offer, if it has one that is not already so. */
  async settle(applicationId: string, status: Exclude<OfferStatus, 'open'>): Promise<void> {
    await this.db.orm
      .update(offers)
      .set({ status, closedAt: now() })
      .where(
        and(
          eq(offers.applicationId, applicationId),
          status === 'accepted' ? eq(offers.status, 'open') : standing,
        ),
      );
  }
}
