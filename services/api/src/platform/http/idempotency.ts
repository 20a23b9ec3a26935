import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { and, eq, lt, or, sql } from 'drizzle-orm';
import { now } from '../clock';
import { Database } from '../database/database';
import { Inserter } from '../database/inserter';
import { Scheduler } from '../scheduler';
import type { EndpointRequest } from './endpoint';
import { idempotencyKeys } from './idempotency.tables';
import { invalid } from './refusals';

const KEPT_DAYS = 30;
const MAX_KEY_LENGTH = 200;
const MAX_TARGET_LENGTH = 500;

interface WriteKey {
  userId: string;
  key: string;
  target: string;
}

type Work = () => Promise<unknown>;

@Injectable()
export class Idempotency {
  private readonly inserter;
  private readonly byKey;

  constructor(
    private readonly db: Database,
    scheduler: Scheduler,
  ) {
    const { userId, key, target, answer } = idempotencyKeys;
    this.inserter = new Inserter(db, idempotencyKeys);
    this.byKey = db.orm
      .select({ answer })
      .from(idempotencyKeys)
      .where(
        and(
          eq(userId, sql.placeholder('userId')),
          eq(key, sql.placeholder('key')),
          eq(target, sql.placeholder('target')),
        ),
      )
      .prepare('idempotency_key');
    scheduler.every(3600, 'Clearing old idempotency keys', async () => {
      await db.orm.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, subDays(now(), KEPT_DAYS)));
    });
  }

  keyOf(request: EndpointRequest): WriteKey | undefined {
    const key = request.header('Idempotency-Key');
    if (!key || !request.user || request.method !== 'POST') return undefined;
    if (key.length > MAX_KEY_LENGTH)
      throw invalid('Idempotency-Key', `Use at most ${MAX_KEY_LENGTH} characters.`);
    return { userId: request.user.userId, key, target: request.originalUrl.slice(0, MAX_TARGET_LENGTH) };
  }

  /** Gives a repeated write its first answer. The key is stored by `write`, in the write's own transaction. */
  async once(key: WriteKey, answer: Work, write: (work: Work) => Promise<unknown>): Promise<unknown> {
    const earlier = await this.stored(key);
    if (earlier) return earlier.answer ?? undefined;
    try {
      return await write(async () => {
        const first = await answer();
        await this.inserter.add([{ ...key, answer: first }]);
        return first;
      });
    } catch (error) {
      // Of two twins that arrive together, the slower fails on a rule or on the key, and is rolled back.
      const twin = await this.stored(key);
      if (twin) return twin.answer ?? undefined;
      throw error;
    }
  }

  /** Drops a former member's keys, and the answers that others were given about them. */
  async forget(userId: string): Promise<void> {
    const mentions = sql`strpos(${idempotencyKeys.target} || coalesce(${idempotencyKeys.answer}::text, ''), ${userId}) > 0`;
    await this.db.orm.delete(idempotencyKeys).where(or(eq(idempotencyKeys.userId, userId), mentions));
  }

  private async stored(key: WriteKey): Promise<{ answer: unknown } | undefined> {
    const [row] = await this.byKey.execute({ ...key });
    return row;
  }
}
