import { type SQL, sql } from 'drizzle-orm';

/**
 * What goes into a member's archive, by file name. It is a list and not a walk of the schema, because some rows
 * about a member are not theirs to read: an employer's notes on them, who blocked them, who looked.
 */
export function ownRecords(userId: string): Record<string, SQL> {
  const by = (table: string, column = 'user_id'): SQL =>
    sql`select * from ${sql.identifier(table)} where ${sql.identifier(column)} = ${userId}`;
  const ofOpportunities = (table: string): SQL => sql`
    select * from ${sql.identifier(table)}
    where opportunity_id in (select id from opportunities where user_id = ${userId})`;

  return {
    profile: by('members', 'id'),
    fields: by('fields'),
    entries: by('entries'),
    cvs: by('cvs'),
    featured: by('featured_picks'),
    'public-page': by('public_profiles'),
    preferences: by('preferences'),
    invitations: sql`select vacancy_id, message, status, created_at, answered_at from invitations where user_id = ${userId}`,
    'candidate-searches': by('candidate_searches', 'admin_id'),
    applications: sql`
      select a.id, a.vacancy_id, a.cover_note, a.cv_id, a.answers, a.status, a.created_at, s.snapshot, s.ad,
        array(select json_build_object('status', status, 'at', created_at) from application_moves
          where application_id = a.id order by created_at, id) as history
      from applications a join application_snapshots s on s.application_id = a.id where a.user_id = ${userId}`,
    opportunities: by('opportunities'),
    'opportunity-moves': ofOpportunities('opportunity_moves'),
    interviews: ofOpportunities('interviews'),
    offers: ofOpportunities('offers'),
    tasks: ofOpportunities('opportunity_tasks'),
    contacts: ofOpportunities('opportunity_contacts'),
    'saved-searches': by('saved_searches'),
    'dismissed-jobs': by('dismissed_jobs'),
    posts: by('posts'),
    comments: by('comments', 'author_id'),
    likes: by('likes'),
    follows: by('follows', 'follower_id'),
    groups: sql`select name, role, joined_at from group_members join groups on id = group_id where user_id = ${userId}`,
    'recommendations-written': sql`select subject_id, text, created_at from recommendations where author_id = ${userId}`,
    'recommendations-received': by('recommendations', 'subject_id'),
    'recommendation-requests': by('recommendation_requests', 'from_user_id'),
    messages: sql`
      select m.* from messages m join thread_sides side on side.thread_id = m.thread_id
      where side.user_id = ${userId} order by m.thread_id, m.seq`,
    notifications: sql`select type, text, read, created_at from notifications where user_id = ${userId}`,
    blocks: by('blocks', 'blocker_id'),
    'mail-choices': by('mail_choices'),
  };
}
