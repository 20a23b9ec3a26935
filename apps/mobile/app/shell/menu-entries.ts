import { AUDIENCE_TABS, MENU_SECTIONS } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { DECLARED_SCREENS, screenNamed, type NamedScreen } from './declared-screens';

export type MenuScreen = NamedScreen & Required<Pick<NamedScreen, 'menu'>>;

const hasMenuEntry = (screen: NamedScreen | undefined): screen is MenuScreen => screen?.menu !== undefined;

export function useTabScreens(): MenuScreen[] {
  return AUDIENCE_TABS[useMember().audience].map(screenNamed).filter(hasMenuEntry);
}

/** Every screen with a menu entry that is not one of the member's tabs. An employer sees hiring first. */
export function useMenuSections(): { title: string; screens: MenuScreen[] }[] {
  const { audience } = useMember();
  const entries = DECLARED_SCREENS.filter(hasMenuEntry).filter(
    ({ name }) => !AUDIENCE_TABS[audience].includes(name),
  );
  const first = { seeker: 'Find work', professional: 'Network', employer: 'Hire' }[audience];
  return [...new Set([first, ...MENU_SECTIONS])]
    .map((title) => ({ title, screens: entries.filter(({ menu }) => menu.section === title) }))
    .filter(({ screens }) => screens.length > 0);
}
