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
