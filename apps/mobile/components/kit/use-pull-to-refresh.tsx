import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '@/lib/api';
import { usePalette } from '@/lib/theme';

export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { accent } = usePalette();
  const online = useOnline();
  if (!refresh) return undefined;
  const onRefresh = (): void => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  // Offline, a read waits for the network, and the spinner must not wait with it.
  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={onRefresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
}
