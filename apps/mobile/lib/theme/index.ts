import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import palettes from './palettes.json';

export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;
export type Scheme = 'light' | 'dark';
export type SchemeChoice = Scheme | 'system';

const WIDE_FROM = 900;
export const CARD_SHADOW = { boxShadow: '0 2px 10px rgba(26, 39, 68, 0.06)' };
export const FLOATING_SHADOW = { boxShadow: '0 12px 40px rgba(8, 13, 24, 0.24)' };

const useAppearance = create<{ choice: SchemeChoice }>()(
  persist((): { choice: SchemeChoice } => ({ choice: 'system' }), {
    name: 'rung.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useSchemeChoice(): SchemeChoice {
  return useAppearance((state) => state.choice);
}

export function chooseScheme(choice: SchemeChoice): void {
  useAppearance.setState({ choice });
}

export function useScheme(): Scheme {
  const choice = useSchemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

/** The tokens as colour values, for what cannot take a class name: icons, charts and other libraries. */
export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Whether there is room for the side rail, and for a list beside its detail. */
export function useWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** How much the phone enlarges text. Multiply by it any size that has to hold words. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Whether text is so large that what usually shares a row should wrap. */
export function useLargeText(): boolean {
  return useTextScale() > 1.2;
}
