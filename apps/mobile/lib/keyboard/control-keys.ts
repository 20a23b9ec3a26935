const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** A tab that swaps its list is drawn anew with it, so the focus passes to its successor. */
function followTab(tab: HTMLElement): void {
  const label = tab.closest('[role=tablist]')?.ariaLabel ?? '';
  const successors = `[role=tablist][aria-label="${CSS.escape(label)}"] [aria-selected=true]`;
  const refocus = (): void => {
    if (document.activeElement !== document.body) return;
    for (const successor of document.querySelectorAll<HTMLElement>(successors)) successor.focus();
  };
  document.addEventListener('keyup', () => requestAnimationFrame(refocus), { once: true });
}

/** Arrows only move. Choosing may save, or close a sheet, so it waits for Space or Enter. */
function neighbourFor(key: string, control: HTMLElement): HTMLElement | undefined {
  const group =
    control.matches('[role=radio], [role=tab]') && control.closest('[role=radiogroup], [role=tablist]');
  if (!group) return undefined;
  const all = [...group.querySelectorAll<HTMLElement>(CHOICES)];
  if (key === 'Home' || key === 'End') return all.at(key === 'Home' ? 0 : -1);
  const step = STEPS[key];
  return step ? all.at((all.indexOf(control) + step) % all.length) : undefined;
}

/** A list recycles its rows and places them by position, but Tab goes by their order in the page. */
function putRowsInOrder(): void {
  const rows = [...document.querySelectorAll('[data-row]')].flatMap((row) => row.parentElement ?? []);
  for (const list of new Set(rows.map((row) => row.parentElement))) {
    const ordered = rows
      .filter((row) => row.parentElement === list)
      .sort((a, b) => a.offsetTop - b.offsetTop);
    // Moving the row that has the focus would drop it, so the others gather around that one.
    const held = Math.max(
      0,
      ordered.findIndex((row) => row.contains(document.activeElement)),
    );
    ordered[held]?.before(...ordered.slice(0, held));
    ordered[held]?.after(...ordered.slice(held + 1));
  }
}

/** What react-native-web leaves out: Enter on a link, Space on a choice, and arrows among tabs and radios. */
export function answerKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key === 'Tab') return putRowsInOrder();
  if (!(target instanceof HTMLElement) || event.ctrlKey || event.metaKey || event.altKey) return;
  if ((key === ' ' || key === 'Enter') && target.role === 'tab') followTab(target);
  if (key === ' ' ? target.matches(CHOICES) : key === 'Enter' && target.role === 'link') {
    event.preventDefault();
    if (!event.repeat) target.click();
    return;
  }
  const neighbour = neighbourFor(key, target);
  if (!neighbour) return;
  event.preventDefault();
  neighbour.focus();
}
