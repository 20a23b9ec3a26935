import type { EntryInput } from '@rung/shared/profiles';
import { fold } from '../text';

/** `+` and `#` stay, to tell C, C++ and C# apart. */
function plain(text: string | null | undefined): string {
  return fold(text ?? '').replace(/[\s.,;:'"()\-–—]/g, '');
}

function month(date: string | null | undefined): string | undefined {
  return date?.slice(0, 7);
}

/** Equal for two entries that say the same thing, whatever their case, accents and punctuation. */
export function identityOf({ kind, title, organization, startDate, endDate }: EntryInput): string {
  const context = kind === 'skill' ? [] : [plain(organization), month(startDate ?? endDate)];
  return JSON.stringify([kind, plain(title), ...context]);
}

/** Also true of an entry whose title, organization or dates the member has since corrected. */
export function resembles(one: EntryInput, other: EntryInput): boolean {
  if (one.kind !== other.kind) return false;
  const sameTitle = plain(one.title) === plain(other.title);
  if (one.kind === 'skill') return sameTitle;
  const [when, otherWhen] = [one, other].map(({ startDate, endDate }) => month(startDate ?? endDate));
  const sameOrganization = plain(one.organization) === plain(other.organization);
  if (sameTitle && sameOrganization)
    return when?.slice(0, 4) === otherWhen?.slice(0, 4) || !when || !otherWhen;
  if (!when || when !== otherWhen) return false;
  return sameTitle || (sameOrganization && Boolean(one.organization));
}
