import type Ionicons from '@expo/vector-icons/Ionicons';
import { lazy, memo, type ComponentType } from 'react';

type Glyph = keyof typeof Ionicons.glyphMap;
/** An icon that has both a filled and an outline form. */
export type ScreenIcon = { [Name in Glyph]: `${Name}-outline` extends Glyph ? Name : never }[Glyph];

export const MENU_SECTIONS = ['Find work', 'Network', 'Hire', 'Account'] as const;

export interface ScreenDetails {
  /** Its link, such as `/jobs/:vacancyId`. Other props travel in the query string, so all are strings. */
  path: string;
  /** For the browser's title, and for the tab or menu entry. */
  title: string;
  /** Lists it in the menu, and gives its tab an icon. Every tab needs one. */
  menu?: { section: (typeof MENU_SECTIONS)[number]; icon: ScreenIcon; useVisible?: () => boolean };
  /** The count on its tab, menu entry or header button. */
  useBadge?: () => number | undefined;
  /** Who can open it; an onboarded member unless given. Only members' screens get the header and tabs. */
  access?: 'guest' | 'newcomer' | 'anyone';
}

export interface ScreenDeclaration<Props> extends ScreenDetails {
  Component: ComponentType<Props>;
}

/** Declares a screen. Its component loads on first use and gets the link's parameters as props. */
export function screen<Props extends object = object>({
  load,
  ...details
}: ScreenDetails & { load: () => Promise<{ default: ComponentType<Props> }> }): ScreenDeclaration<Props> {
  // Every move between screens draws their hosts again, and need not draw the screens.
  const Component = lazy(async () => ({ default: memo((await load()).default) as ComponentType<Props> }));
  return { ...details, Component };
}
