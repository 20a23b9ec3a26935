import { navigationRef } from '../navigation';

const MAIN = '[role=main]';

/** Where the focus last was on each screen, by the screen's key. */
const lastFocused = new Map<string | undefined, WeakRef<HTMLElement>>();
let showing: string | undefined;

export function noteFocus({ target }: FocusEvent): void {
  // Focusing a text box again would raise a phone's keyboard.
  if (target instanceof HTMLElement && target.matches(`${MAIN} :not(input, textarea)`))
    lastFocused.set(showing, new WeakRef(target));
}

function moveFocus(): void {
  const main = document.querySelector<HTMLElement>(MAIN);
  if (!main || document.querySelector('[aria-modal]')) return;
  main.tabIndex = -1;
  main.ariaLabel = document.title;
  const focused = document.activeElement;
  // The screen has put it in one of its own boxes.
  if (main.contains(focused) && focused?.matches('input, textarea') && !focused.closest('[aria-hidden=true]'))
    return;
  main.focus({ preventScroll: true });
  lastFocused.get(showing)?.deref()?.focus({ preventScroll: true });
}

/** Takes the focus to the top of a screen that opens, and back to where it was on one that is returned to. */
export function followScreen(): void {
  const key = navigationRef.getCurrentRoute()?.key;
  if (key === showing) return;
  showing = key;
  requestAnimationFrame(moveFocus);
}

/** A sheet gives the focus back by itself, unless one of its boxes took it first or its opener is gone. */
export function catchDroppedFocus(): void {
  requestAnimationFrame(() => document.activeElement === document.body && moveFocus());
}
