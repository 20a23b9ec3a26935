import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, asc, desc, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { notBlocked } from '../blocks/blocks.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { cutPage, readCursor, TimeOrder } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { type MessageRow, messages, threads, threadSides } from './chat.tables';

export interface ThreadView {
  id: string;
  member: MemberSummary;
  unreadCount: number;
  lastMessage: MessageRow | null;
  updatedAt: Date;
  reachable: boolean;
}

export type MessagesQuery = PageQuery & { after?: number };

/** Presence is announced to this many of a member's latest conversations. */
const RECENT_PARTNERS = 200;

const latestFirst = new TimeOrder(threadSides.updatedAt, threadSides.threadId);

function sideOf(userId: string, threadId: string): SQL | undefined {
  return and(eq(threadSides.threadId, threadId), eq(threadSides.userId, userId));
}

@Injectable()
export class ChatQueries {
  constructor(private readonly db: Database) {}

  /** The id of the two members' thread, which from now on is in the starter's list. */
  async open(starterId: string, otherId: string): Promise<string> {
    const [firstId, secondId] = starterId < otherId ? [starterId, otherId] : [otherId, starterId];
    const { id: threadId } = onlyRow(
      await this.db.orm
        .insert(threads)
        .values({ firstId, secondId })
        .onConflictDoUpdate({ target: [threads.firstId, threads.secondId], set: { firstId } })
        .returning(),
    );
    await this.db.orm
      .insert(threadSides)
      .values([
        { threadId, userId: starterId, otherId, listed: true },
        { threadId, userId: otherId, otherId: starterId, listed: false },
      ])
      .onConflictDoUpdate({
        target: [threadSides.threadId, threadSides.userId],
        set: { listed: sql`${threadSides.listed} or excluded.listed` },
      });
    return threadId;
  }

  async view(userId: string, threadId: string): Promise<ThreadView | undefined> {
    const [thread] = await this.views(userId, eq(threadSides.threadId, threadId), 1);
    return thread;
  }

  async listOf(userId: string, query: PageQuery): Promise<Page<ThreadView>> {
    const rows = await this.views(
      userId,
      and(eq(threadSides.listed, true), latestFirst.after(query)),
      query.limit + 1,
    );
    return cutPage(rows, query, ({ updatedAt, id }) => [updatedAt, id]);
  }

  async unreadCount(userId: string): Promise<number> {
    const rows = await this.db.orm
      .select({ count: sql<number>`coalesce(sum(${threadSides.unreadCount}), 0)::int` })
      .from(threadSides)
      .where(eq(threadSides.userId, userId));
    return onlyRow(rows).count;
  }

  /** Those who have an exchange of messages with the member, and so may know whether they are online. */
  async recentPartners(userId: string): Promise<string[]> {
    const rows = await this.db.orm
      .select({ otherId: threadSides.otherId })
      .from(threadSides)
      .where(
        and(
          eq(threadSides.userId, userId),
          eq(threadSides.listed, true),
          notBlocked(userId, threadSides.otherId),
        ),
      )
      .orderBy(...latestFirst.columns)
      .limit(RECENT_PARTNERS);
    return rows.map(({ otherId }) => otherId);
  }

  /** Makes a thread's writes take turns, so that its messages commit in the order of their `seq`. */
  async lock(threadId: string): Promise<void> {
    await this.db.orm
      .select({ id: threads.id })
      .from(threads)
      .where(eq(threads.id, threadId))
      .for('no key update');
  }

  async sentEarlier(threadId: string, senderId: string, clientId: string): Promise<MessageRow | undefined> {
    const [message] = await this.db.orm
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.threadId, threadId),
          eq(messages.senderId, senderId),
          eq(messages.clientId, clientId),
        ),
      );
    return message;
  }

  async append(content: Omit<typeof messages.$inferInsert, 'seq'>): Promise<MessageRow> {
    const { lastSeq: seq } = onlyRow(
      await this.db.orm
        .update(threads)
        .set({ lastSeq: sql`${threads.lastSeq} + 1` })
        .where(eq(threads.id, content.threadId))
        .returning(),
    );
    const message = onlyRow(
      await this.db.orm
        .insert(messages)
        .values({ ...content, seq })
        .returning(),
    );
    await this.db.orm
      .update(threadSides)
      .set({
        listed: true,
        updatedAt: message.createdAt,
        unreadCount: sql`${threadSides.unreadCount} + (${threadSides.userId} <> ${content.senderId})::int`,
      })
      .where(eq(threadSides.threadId, content.threadId));
    return message;
  }

  /** Leaves unread only what the other member sent after `seq`. */
  async markRead(userId: string, threadId: string, seq: number | undefined): Promise<void> {
    const later = sql`(select count(*) from ${messages} later
      where later.thread_id = ${threadId} and later.seq > ${seq} and later.sender_id <> ${userId})`;
    await this.db.orm
      .update(threadSides)
      .set({ unreadCount: seq === undefined ? 0 : sql`least(${threadSides.unreadCount}, ${later})` })
      .where(sideOf(userId, threadId));
  }

  async messagesOf(threadId: string, query: MessagesQuery): Promise<Page<MessageRow>> {
    const forwards = query.after !== undefined;
    const from = query.cursor ? readCursor(query.cursor, z.int32()) : query.after;
    const beyond = forwards ? gt : lt;
    const rows = await this.db.orm
      .select()
      .from(messages)
      .where(
        and(eq(messages.threadId, threadId), from === undefined ? undefined : beyond(messages.seq, from)),
      )
      .orderBy(forwards ? asc(messages.seq) : desc(messages.seq))
      .limit(query.limit + 1);
    return cutPage(rows, query, ({ seq }) => seq);
  }

  /** The first message that meets the condition in any of the member's threads. */
  async readableBy(userId: string, condition: SQL): Promise<MessageRow | undefined> {
    const [row] = await this.db.orm
      .select({ message: messages })
      .from(messages)
      .innerJoin(
        threadSides,
        and(eq(threadSides.threadId, messages.threadId), eq(threadSides.userId, userId)),
      )
      .where(condition)
      .limit(1);
    return row?.message;
  }

  async erase(id: string, text: string): Promise<void> {
    await this.db.orm.update(messages).set({ text, imageUrl: null }).where(eq(messages.id, id));
  }

  private views(userId: string, condition: SQL | undefined, limit: number): Promise<ThreadView[]> {
    return this.db.orm
      .select({
        id: threadSides.threadId,
        member: memberSummaryColumns,
        unreadCount: threadSides.unreadCount,
        lastMessage: messages,
        updatedAt: threadSides.updatedAt,
        reachable: notBlocked(userId, threadSides.otherId),
      })
      .from(threadSides)
      .innerJoin(threads, eq(threads.id, threadSides.threadId))
      .innerJoin(members, eq(members.id, threadSides.otherId))
      .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq)))
      .where(and(eq(threadSides.userId, userId), condition))
      .orderBy(...latestFirst.columns)
      .limit(limit);
  }
}
