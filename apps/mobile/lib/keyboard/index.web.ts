import './focus-ring.css';
import { navigationRef } from '../navigation';
import { answerKey } from './control-keys';
import { crossPanes } from './panes';
import { catchDroppedFocus, followScreen, noteFocus } from './screen-focus';
import { answerUndoKey } from './undo-key';

export function enableKeyboard(): void {
  // React Native's own handlers stop some keys from bubbling.
  document.addEventListener('keydown', answerKey, true);
  document.addEventListener('keydown', answerUndoKey, true);
  document.addEventListener('keyup', crossPanes, true);
  document.addEventListener('focusin', noteFocus);
  navigationRef.addListener('state', followScreen);
  // Sheets come and go as children of the body.
  new MutationObserver(catchDroppedFocus).observe(document.body, { childList: true });
}
