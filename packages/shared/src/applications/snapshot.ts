import type { Entry, OwnMember } from '../profiles';
import type { ProfileSnapshot } from './applications';

type SentDetails = Pick<OwnMember, 'headline' | 'location' | 'summary' | 'links' | 'phone' | 'contactEmail'>;

/** Exactly what an employer gets of a profile. Apply previews it, and the server stores it. */
export function snapshotOf(member: SentDetails, fieldName: string, entries: Entry[]): ProfileSnapshot {
  const { headline, location, summary, links, phone, contactEmail } = member;
  return { fieldName, entries, headline, location, summary, links, phone, contactEmail };
}
