import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyActions } from './use-keys';

/** Single-key shortcuts for the screen that is showing. They rest while someone types or a dialog is open. */
export function useKeys(actions: KeyActions): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    const typing = event.target instanceof Element && event.target.matches('input, textarea, select');
    const combined = event.ctrlKey || event.metaKey || event.altKey;
    if (event.defaultPrevented || event.repeat) return;
    if (!action || typing || combined || document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (!focused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [focused]);
}
