import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * The detail beside a list. It takes the keyboard's focus each time that the list opens someone, because Tab
 * would never get past the end of the list.
 */
export function OpenedPane({ opening, children }: { opening: unknown; children: ReactNode }): ReactElement {
  const pane = useRef<View>(null);
  useEffect(() => pane.current?.focus(), [opening]);
  return (
    <View ref={pane} tabIndex={-1} className="flex-1 outline-none">
      {children}
    </View>
  );
}
