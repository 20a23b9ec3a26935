import type { Audience } from '@rung/shared/profiles';

export const AUDIENCE_TABS: Record<Audience, readonly string[]> = {
  seeker: ['Feed', 'Jobs', 'Applications', 'Messages', 'Profile'],
  professional: ['Feed', 'Jobs', 'Presence', 'Messages', 'Profile'],
  employer: ['Feed', 'Vacancies', 'Candidates', 'Messages', 'Profile'],
};

/** The route that holds every audience's tabs. Those of other audiences are there too, with no button. */
export const TABS_ROUTE = 'Tabs';

export function isTab(name: string): boolean {
  return Object.values(AUDIENCE_TABS).some((tabs) => tabs.includes(name));
}
