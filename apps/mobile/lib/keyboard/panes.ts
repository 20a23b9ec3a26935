const LIST = '[role=region][aria-label=List]';
const DETAILS = '[role=region][aria-label=Details]';
/** A card is pressed through an empty button that lies over it. */
const CARD = `${LIST} button:empty`;

let opened: WeakRef<HTMLElement> | undefined;

/** A list may never end, so opening one of its cards takes the focus to the detail beside it. Escape brings it back. */
export function crossPanes({ key, target }: KeyboardEvent): void {
  if (!(target instanceof HTMLElement)) return;
  if (key === 'Escape' && target.closest(DETAILS)) opened?.deref()?.focus();
  if ((key !== 'Enter' && key !== ' ') || !target.matches(CARD)) return;
  const details = target.closest(LIST)?.nextElementSibling;
  if (!(details instanceof HTMLElement)) return;
  opened = new WeakRef(target);
  // Space presses a button only after this event.
  requestAnimationFrame(() => details.focus({ preventScroll: true }));
}
