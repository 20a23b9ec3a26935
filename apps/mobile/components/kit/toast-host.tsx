import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { dismissToast, takeAction, useToasts, type Toast } from '@/lib/feedback';
import { FLOATING_SHADOW } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

const TAB_BAR_CLEARANCE = 72;

/** A sheet covers the app's host, so it brings its own, and only the newest host draws. */
const useHosts = create<{ ids: string[]; footerHeight: number }>(() => ({ ids: [], footerHeight: 0 }));

/** Keeps toasts above a screen's pinned footer, whose buttons must stay in reach. */
export function useFooterClearance(footerHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      if (footerHeight === 0) return;
      useHosts.setState({ footerHeight });
      return () => useHosts.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
}

function ToastCard({ id, message, tone, action, milliseconds }: Toast): ReactElement {
  const shownFor = milliseconds ?? (action || tone === 'danger' ? 7000 : 3500);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), shownFor);
    return () => clearTimeout(timer);
  }, [id, message, shownFor]);
  return (
    <View
      style={[FLOATING_SHADOW, { pointerEvents: 'box-none' }]}
      className={`rise min-h-12 max-w-full flex-row items-center gap-2 rounded-md pl-4 pr-2 ${tone === 'danger' ? 'bg-danger' : 'bg-heading'}`}
    >
      {tone === 'danger' && <Icon name="alert-circle" tone="page" />}
      <Text
        variant="label"
        tone="page"
        className="max-w-md shrink py-3 pr-2"
        style={{ pointerEvents: 'none' }}
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => takeAction({ id, action })}
          className="min-h-11 justify-center rounded-sm px-3 active:opacity-70"
        >
          <Text variant="label" weight="extrabold" tone="page" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const id = useId();
  const toasts = useToasts((state) => state.toasts);
  const { ids, footerHeight } = useHosts();
  const bottom = useSafeAreaInsets().bottom + Math.max(TAB_BAR_CLEARANCE, footerHeight) + 8;
  useEffect(() => {
    useHosts.setState((hosts) => ({ ids: [...hosts.ids, id] }));
    return () => useHosts.setState((hosts) => ({ ids: hosts.ids.filter((other) => other !== id) }));
  }, [id]);
  if (ids.at(-1) !== id) return null;
  return (
    <View
      role="status"
      className="absolute left-4 right-4 items-center gap-2"
      style={{ bottom, pointerEvents: 'box-none' }}
    >
      {toasts.map((shown) => (
        <ToastCard key={shown.id} {...shown} />
      ))}
    </View>
  );
}
