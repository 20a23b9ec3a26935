import type { EntryKind } from '@rung/shared/profiles';
import type { EntryRow, MemberRow } from '../profiles/profiles.tables';

/** The JSON Resume that our PDF carries, from which it imports back exactly. */
export const EMBEDDED_RESUME = 'rung-resume.json';

export interface CvContent {
  member: MemberRow;
  fieldName: string;
  entries: EntryRow[];
}

/** The schema's names for each kind's list, title, organization and first date. It allows the others as extras. */
const NAMES: Record<EntryKind, [list: string, title: string, organization: string, start: string]> = {
  experience: ['work', 'position', 'name', 'startDate'],
  skill: ['skills', 'name', 'organization', 'startDate'],
  achievement: ['awards', 'title', 'awarder', 'date'],
  qualification: ['education', 'studyType', 'institution', 'startDate'],
  certificate: ['certificates', 'name', 'issuer', 'date'],
};

export function writeJsonResume({ member, entries }: CvContent): string {
  const lists = Object.entries(NAMES).map(
    ([kind, [list, title, organization, start]]): [string, object[]] => [
      list,
      entries
        .filter((entry) => entry.kind === kind)
        .map((entry) => ({
          [title]: entry.title,
          [organization]: entry.organization,
          [start]: entry.startDate,
          endDate: entry.endDate,
          summary: entry.description,
        })),
    ],
  );
  const basics = {
    name: member.displayName,
    label: member.headline,
    email: member.contactEmail,
    phone: member.phone,
    summary: member.summary,
    location: member.location && { city: member.location },
    profiles: member.links.map((url) => ({ url })),
  };
  // The schema has no null.
  return JSON.stringify(
    { basics, ...Object.fromEntries(lists) },
    (_, value: unknown) => value ?? undefined,
    2,
  );
}
