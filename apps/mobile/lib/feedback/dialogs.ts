import type Ionicons from '@expo/vector-icons/Ionicons';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon?: keyof typeof Ionicons.glyphMap;
  destructive?: boolean;
  onPress: () => unknown;
}

interface Dialogs {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  menu: { title: string; actions: MenuAction[] } | null;
}

export const useDialogs = create<Dialogs>(() => ({ question: null, menu: null }));

/** Asks a yes-or-no question. Dismissing it is a no. */
export function askToConfirm(question: Question): Promise<boolean> {
  useDialogs.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useDialogs.setState({ question: null });
      resolve(confirmed);
    };
    useDialogs.setState({ question: { ...question, answer } });
  });
}

/** Offers a few actions. `false` entries are left out, so each can have its own condition. */
export function showActions(title: string, actions: (MenuAction | false)[]): void {
  useDialogs.setState({ menu: { title, actions: actions.filter((action) => action !== false) } });
}

export function closeActions(): void {
  useDialogs.setState({ menu: null });
}
