import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { PRESENCE_PERIODS, type SightKind } from '@rung/shared/presence';
import { lt, sql } from 'drizzle-orm';
import { CandidateService } from '../candidates/candidates.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { PostService } from '../posts/posts.service';
import { members } from '../profiles/profiles.tables';
import { presenceSights } from './presence.tables';

const DAY_MS = 24 * 3600 * 1000;
/** The longest period, and the one before it that it is compared with. */
const DAYS_KEPT = 2 * Math.max(...PRESENCE_PERIODS);

export function utcDay(daysBack = 0): string {
  return new Date(now().getTime() - daysBack * DAY_MS).toISOString().slice(0, 10);
}

/** Notes who was seen. Sights wait in memory for a few seconds, so that reading the Feed costs no write. */
@Injectable()
export class SightRecorder implements BeforeApplicationShutdown {
  private readonly waiting = new Set<string>();

  constructor(
    private readonly db: Database,
    candidates: CandidateService,
    posts: PostService,
    scheduler: Scheduler,
  ) {
    candidates.shown.listen(({ viewerId, userIds }) => {
      for (const userId of userIds) this.note('searchAppearances', viewerId, userId);
    });
    posts.shown.listen(({ viewerId, posts: shown }) => {
      for (const { id, userId } of shown) if (userId) this.note('postViews', viewerId, userId, id);
    });
    scheduler.every(5, 'Recording sights', () => this.flush());
    scheduler.every(24 * 3600, 'Forgetting sights', async () => {
      await db.orm.delete(presenceSights).where(lt(presenceSights.day, utcDay(DAYS_KEPT)));
    });
  }

  note(kind: SightKind, viewerId: string, userId: string, subjectId = userId): void {
    if (viewerId !== userId) this.waiting.add([userId, utcDay(), kind, subjectId, viewerId].join(' '));
  }

  async flush(): Promise<void> {
    const sights = [...this.waiting].sort();
    this.waiting.clear();
    if (sights.length === 0) return;
    // Either member may have deleted their account in the meantime.
    await this.db.rows(sql`
      insert into ${presenceSights} (user_id, day, kind, subject_id, viewer_id)
      select seen.id, part[2]::date, part[3], part[4]::uuid, viewer.id
      from unnest(${sql.param(sights)}::text[]) sight, string_to_array(sight, ' ') part, ${members} seen, ${members} viewer
      where seen.id = part[1]::uuid and viewer.id = part[5]::uuid
      on conflict do nothing`);
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.flush();
  }
}
