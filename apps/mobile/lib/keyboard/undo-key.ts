import { takeLatestUndo } from '../feedback';

/** A toast is gone before Tab can reach it, so Ctrl+Z or Cmd+Z presses its Undo. A text box keeps its own. */
export function answerUndoKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== 'z' || !(event.ctrlKey || event.metaKey) || event.shiftKey || event.altKey || event.repeat)
    return;
  if (target instanceof Element && target.matches('input, textarea')) return;
  if (takeLatestUndo()) event.preventDefault();
}
