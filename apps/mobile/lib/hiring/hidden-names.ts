import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ProfileSnapshot } from '@rung/shared/applications';
import { maskName, withoutName } from '@rung/shared/hiring';
import type { MemberSummary } from '@rung/shared/profiles';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { askToConfirm } from '../feedback';

const useChoice = create<{ hidden: boolean }>()(
  persist((): { hidden: boolean } => ({ hidden: false }), {
    name: 'rung.hidden-names',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useNamesHidden(): boolean {
  return useChoice((choice) => choice.hidden);
}

export function hideNames(hidden: boolean): void {
  useChoice.setState({ hidden });
}

/** While names are hidden, blanks a person's name and contact details out of a text, such as a cover note. */
export function useNameMask({ displayName }: MemberSummary): (text: string) => string {
  const hidden = useNamesHidden();
  return (text) => (hidden ? maskName(text, displayName) : text);
}

/** A person as an employer has chosen to see them. */
export function useShownPerson(person: MemberSummary): MemberSummary {
  const headline = useNameMask(person)(person.headline);
  return useNamesHidden() ? { ...withoutName(person), headline } : person;
}

/** A person's profile as an employer has chosen to see it. A certificate's file would name them. */
export function useShownProfile(person: MemberSummary, profile: ProfileSnapshot): ProfileSnapshot {
  const mask = useNameMask(person);
  if (!useNamesHidden()) return profile;
  const { headline, summary, entries } = profile;
  return {
    ...profile,
    headline: mask(headline),
    summary: summary && mask(summary),
    entries: entries.map((entry) => ({
      ...entry,
      organization: entry.organization && mask(entry.organization),
      description: entry.description && mask(entry.description),
      fileUrl: null,
    })),
    links: [],
    phone: null,
    contactEmail: null,
  };
}

/** Opens something that cannot hide a name. While names are hidden, it asks first. */
export async function openDespiteName(
  thing: 'CV' | 'conversation',
  open: () => Promise<void>,
): Promise<void> {
  const question = {
    title: `Open the ${thing} and see their name?`,
    message: `Names cannot be hidden in a ${thing}.`,
    confirmLabel: 'Open',
  };
  if (!useChoice.getState().hidden || (await askToConfirm(question))) await open();
}
