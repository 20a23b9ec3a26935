import { Injectable } from '@nestjs/common';
import type { FollowTarget } from '@rung/shared/follows';
import { and, eq, type SQL } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { follows } from './follows.tables';

function between(followerId: string, targetId: string): SQL | undefined {
  return and(eq(follows.followerId, followerId), eq(follows.targetId, targetId));
}

@Injectable()
export class FollowQueries {
  constructor(private readonly db: Database) {}

  /** Whether the follow is new. */
  async insert(followerId: string, target: FollowTarget): Promise<boolean> {
    const { rowCount } = await this.db.orm
      .insert(follows)
      .values({ followerId, ...target })
      .onConflictDoNothing();
    return rowCount === 1;
  }

  async remove(followerId: string, targetId: string): Promise<void> {
    await this.db.orm.delete(follows).where(between(followerId, targetId));
  }

  async removeFollowersOf(targetId: string): Promise<void> {
    await this.db.orm.delete(follows).where(eq(follows.targetId, targetId));
  }

  async exists(followerId: string, targetId: string): Promise<boolean> {
    return (await this.db.orm.$count(follows, between(followerId, targetId))) > 0;
  }

  followerCount(targetId: string): Promise<number> {
    return this.db.orm.$count(follows, eq(follows.targetId, targetId));
  }
}
