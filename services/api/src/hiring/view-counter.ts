import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { lt, sql } from 'drizzle-orm';
import { organizationAdmins } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { members } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';
import { vacancyViewers, vacancyViews } from './hiring.tables';

function today(): string {
  return now().toISOString().slice(0, 10);
}

/** Counts views of vacancies. They gather in memory and are written together, so Job Detail waits for no write. */
@Injectable()
export class ViewCounter implements BeforeApplicationShutdown {
  private readonly unwritten = new Map<string, { vacancy_id: string; user_id: string }>();

  constructor(
    private readonly db: Database,
    scheduler: Scheduler,
  ) {
    scheduler.every(10, 'Counting views', () => this.write());
    scheduler.every(3600, 'Forgetting viewers', async () => {
      await db.orm.delete(vacancyViewers).where(lt(vacancyViewers.day, today()));
    });
  }

  count(userId: string, vacancyId: string): void {
    this.unwritten.set(userId + vacancyId, { vacancy_id: vacancyId, user_id: userId });
  }

  async write(): Promise<void> {
    if (this.unwritten.size === 0) return;
    const views = JSON.stringify([...this.unwritten.values()]);
    this.unwritten.clear();
    await this.db.rows(sql`
      with counted as (
        insert into ${vacancyViewers} (day, vacancy_id, user_id)
        select ${today()}::date, seen.vacancy_id, seen.user_id
        from jsonb_to_recordset(${views}::jsonb) as seen(vacancy_id uuid, user_id uuid)
          join ${members} m on m.id = seen.user_id
          join ${vacancies} v on v.id = seen.vacancy_id
        where not exists (select from ${organizationAdmins} a where a.org_id = v.org_id and a.user_id = m.id)
        order by 2, 3
        on conflict do nothing
        returning vacancy_id)
      insert into ${vacancyViews} (vacancy_id, views)
      select vacancy_id, count(*) from counted group by 1 order by 1
      on conflict (vacancy_id) do update set views = ${vacancyViews.views} + excluded.views`);
  }

  beforeApplicationShutdown(): Promise<void> {
    return this.write();
  }
}
