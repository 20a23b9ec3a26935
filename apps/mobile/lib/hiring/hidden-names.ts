import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MemberSummary } from '@rung/shared/profiles';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Person = Pick<MemberSummary, 'id' | 'displayName' | 'photoUrl'>;

const WORD = /[\p{L}\p{M}]{2,}/gu;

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

/** The same person keeps the same number on every screen. */
export function withoutName<Shown extends Person>(person: Shown): Shown {
  const number = 1000 + (parseInt(person.id.slice(-6), 16) % 9000);
  return { ...person, displayName: `Candidate ${number}`, photoUrl: null };
}

/** A person as an employer has chosen to see them. */
export function useShownPerson<Shown extends Person>(person: Shown): Shown {
  return useNamesHidden() ? withoutName(person) : person;
}

/** While names are hidden, blanks a person's name out of what they wrote, such as the end of a cover note. */
export function useNameMask({ displayName }: Person): (text: string) => string {
  const parts: string[] = (useNamesHidden() && displayName.match(WORD)) || [];
  return (text) => text.replace(WORD, (word) => (parts.includes(word) ? '•••' : word));
}
