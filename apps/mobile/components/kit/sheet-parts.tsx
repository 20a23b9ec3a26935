import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';

export interface SheetProps {
  title: string;
  /** Its children are only mounted while it is open. Leave this out if you mount the sheet itself conditionally. */
  open?: boolean;
  onClose: () => void;
  children?: ReactNode;
  /** Pinned under the content, as a row: give the main button `flex-1`. */
  footer?: ReactNode;
  /** No padding or gaps, for rows that run from edge to edge. */
  flush?: boolean;
}

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactElement {
  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
      <Text variant="heading" level={2} className="flex-1">
        {title}
      </Text>
      <IconButton label="Close" icon="close" onPress={onClose} />
    </View>
  );
}

export function SheetBody({ flush, children }: Pick<SheetProps, 'flush' | 'children'>): ReactElement {
  return <View className={flush ? 'pb-3' : 'gap-4 px-4 pb-4 pt-1'}>{children}</View>;
}

export function SheetFooter({ footer }: Pick<SheetProps, 'footer'>): ReactElement | null {
  return footer ? (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-line px-4 py-3">{footer}</View>
  ) : null;
}
