import { Injectable } from '@nestjs/common';
import { type Milestone, RECENT_DAYS, type Today } from '@rung/shared/today';
import { addDays, subDays } from 'date-fns';
import { type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { notBlocked } from '../blocks/blocks.tables';
import { follows } from '../follows/follows.tables';
import { invitations } from '../invitations/invitations.tables';
import { opportunities } from '../opportunities/opportunities.tables';
import { administeredBy, organizationAdmins } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { comments, posts } from '../posts/posts.tables';
import { entries } from '../profiles/profiles.tables';
import { recommendationRequests } from '../recommendations/recommendations.tables';
import { vacancies } from '../vacancies/vacancies.tables';

/** After this long, a comment no longer waits for an answer. */
const COMMENT_DAYS = 14;

function milestonesReached(userId: string): SQL {
  const evidence: Record<Milestone, SQL> = {
    hasEntry: sql`${entries} where user_id = ${userId}`,
    tracksJob: sql`${opportunities} where user_id = ${userId}`,
    applied: sql`${opportunities} where user_id = ${userId} and applied_at is not null`,
    follows: sql`${follows} where follower_id = ${userId}`,
    posted: sql`${posts} where user_id = ${userId}`,
    askedForRecommendation: sql`${recommendationRequests} where from_user_id = ${userId}`,
    hasOrganization: sql`${organizationAdmins} where user_id = ${userId}`,
    published: sql`${vacancies} where ${administeredBy(userId, vacancies.orgId)} and published_at is not null`,
    invited: sql`${invitations} where ${administeredBy(userId, invitations.orgId)}`,
  };
  const reached = Object.entries(evidence).map(
    ([name, rows]) => sql`select ${name}::text where exists (select from ${rows})`,
  );
  return sql`array(${sql.join(reached, sql` union all `)})`;
}

@Injectable()
export class TodayQueries {
  constructor(private readonly db: Database) {}

  async summary(userId: string): Promise<Today> {
    const rows = await this.db.rows<Today>(sql`
      with unanswered as (
        select theirs.id, theirs.post_id from ${posts} post join ${comments} theirs on theirs.post_id = post.id
        where post.user_id = ${userId} and not post.removed and theirs.author_id <> ${userId}
          and theirs.created_at > ${subDays(now(), COMMENT_DAYS)} and ${notBlocked(userId, sql`theirs.author_id`)}
          and not exists (select from ${comments} own where own.author_id = ${userId}
            and own.parent_id = coalesce(theirs.parent_id, theirs.id) and own.id > theirs.id))
      select
        ${milestonesReached(userId)} as reached,
        (select count(*)::int from ${applications} where user_id = ${userId} and status in ('submitted', 'viewed')
          and replied_at is null and reply_due_at < ${addDays(now(), RECENT_DAYS)}) as "repliesDue",
        (select count(*)::int from ${invitations} invitation join ${vacancies} vacancy on vacancy.id = vacancy_id
          where user_id = ${userId} and invitation.status = 'pending' and vacancy.status = 'open') as invitations,
        (select count(*)::int from ${follows}
          where target_id = ${userId} and created_at > ${subDays(now(), RECENT_DAYS)}) as "newFollowers",
        (select count(*)::int from unanswered) as "commentsToAnswer",
        (select post_id from unanswered order by id desc limit 1) as "postToAnswerId",
        (select count(*)::int from ${recommendationRequests} where to_user_id = ${userId} and status = 'pending'
          and ${notBlocked(userId, sql`from_user_id`)}) as "recommendationRequests"`);
    return onlyRow(rows);
  }
}
