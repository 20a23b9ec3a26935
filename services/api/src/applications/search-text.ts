import type { ProfileSnapshot } from '@rung/shared/applications';
import { words } from '../text';

/** The folded words that an admin's search looks through, each with a space on both sides. */
export function searchTextOf(name: string, snapshot: ProfileSnapshot, coverNote: string | null): string {
  const { headline, fieldName, location, entries } = snapshot;
  const entryNames = entries.flatMap(({ title, organization }) => [title, organization]);
  const text = [name, headline, fieldName, location, ...entryNames, coverNote].join('\n');
  return ` ${[...new Set(words(text))].join(' ')} `;
}
