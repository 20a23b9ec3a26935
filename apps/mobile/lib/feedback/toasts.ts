import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'neutral' | 'danger';
  action?: { label: string; onPress: () => void };
  milliseconds?: number;
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
}

const MOST_SHOWN = 2;
const UNDO = 'Undo';
let lastId = 0;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function dismissToast(id: number): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));
}

/** Shows a short message over the screen, and returns its id for `dismissToast`. */
export function toast(message: string, options: ToastOptions = {}): number {
  const id = ++lastId;
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.message !== message), { id, message, ...options }].slice(
      -MOST_SHOWN,
    ),
  }));
  return id;
}

export function toastWithUndo(message: string, undo: () => void, milliseconds?: number): number {
  return toast(message, { action: { label: UNDO, onPress: undo }, milliseconds });
}

export function takeAction({ id, action }: Pick<Toast, 'id' | 'action'>): void {
  dismissToast(id);
  action?.onPress();
}

/** Presses the newest Undo that is showing, and tells whether there was one. */
export function takeLatestUndo(): boolean {
  const latest = useToasts.getState().toasts.findLast(({ action }) => action?.label === UNDO);
  if (latest) takeAction(latest);
  return latest !== undefined;
}
