import { useEffect, useSyncExternalStore } from 'react';
import { Keyboard, TextInput, type HostInstance, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Room for a field's label above it, and for its error below. */
const FIELD_MARGIN = 32;

type Scroller = HostInstance & Pick<ScrollView, 'scrollTo'>;

function watchKeyboard(listener: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

/** Never true in a browser, which makes room for a keyboard by itself. */
export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}

/** The room for the home bar, which an open keyboard covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}

function scrollerAround({ parentElement }: Pick<HostInstance, 'parentElement'>): Scroller | undefined {
  if (!parentElement) return undefined;
  return 'scrollTo' in parentElement ? (parentElement as Scroller) : scrollerAround(parentElement);
}

function revealFocusedField(): void {
  const field = TextInput.State.currentlyFocusedInput() as HostInstance | null;
  const scroller = field && scrollerAround(field);
  if (!scroller) return;
  const [inner, outer] = [field.getBoundingClientRect(), scroller.getBoundingClientRect()];
  // A field that is taller than the room keeps its first line in view.
  const shift = Math.min(inner.bottom + FIELD_MARGIN - outer.bottom, inner.top - FIELD_MARGIN - outer.top);
  if (shift > 0) scroller.scrollTo({ y: scroller.scrollTop + shift });
}

/** The app shrinks to stay above the keyboard, and iOS then leaves the field being typed in out of sight. */
export function useFocusedFieldInView(): void {
  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => watch.remove();
  }, []);
}
