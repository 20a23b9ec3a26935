import { MAIL_KINDS } from '@rung/shared/mail';
import { mailChoices } from '../mail/mail.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import type { Planter } from './sample-world';

/** Invented members can publish like confirmed ones, and are never written to. */
export const plantMailChoices: Planter = async ({ services, seeker, professional, employer, members }) => {
  const choices = { confirmedAt: now(), muted: [...MAIL_KINDS] };
  await services
    .get(Database)
    .orm.insert(mailChoices)
    .values([seeker, professional, employer, ...members].map(({ id }) => ({ userId: id, ...choices })));
};
