import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLargeText, usePalette } from '@/lib/theme';
import { useFooterClearance } from './toast-host';
import { Text } from './text';
import { usePullToRefresh } from './use-pull-to-refresh';

export const CONTENT_WIDTHS = { narrow: 560, regular: 760, wide: 1200, full: undefined };
export type ContentWidth = keyof typeof CONTENT_WIDTHS;

interface ScreenHeadingProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Beside the title, such as a small button. */
  action?: ReactNode;
}

export function ScreenHeading({ title, eyebrow, subtitle, action }: ScreenHeadingProps): ReactElement {
  const large = useLargeText();
  return (
    <View className="gap-1">
      <View className={`flex-row items-center justify-between gap-x-3 gap-y-2 ${large ? 'flex-wrap' : ''}`}>
        <View className={`gap-1 ${large ? 'max-w-full grow' : 'flex-1'}`}>
          {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
          <Text variant="title" level={1}>
            {title}
          </Text>
        </View>
        {action}
      </View>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}

export function Glow(): ReactElement {
  const { accent } = usePalette();
  return (
    <LinearGradient
      colors={[`${accent}1a`, `${accent}00`]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: 260, pointerEvents: 'none' }}
    />
  );
}

interface ScreenProps extends Partial<ScreenHeadingProps> {
  children: ReactNode;
  /** Pinned to the bottom and above the keyboard, as a row: give the main button `flex-1`. */
  footer?: ReactNode;
  /** Turn it off around a `PagedList` or `ListDetail`, which scroll themselves, and put a `ScreenHeading` in the list's header. */
  scroll?: boolean;
  width?: ContentWidth;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen. Its children are stacked 16 px apart. */
export function Screen({
  children,
  footer,
  scroll = true,
  width = 'regular',
  onRefresh,
  title,
  ...heading
}: ScreenProps): ReactElement {
  const maxWidth = CONTENT_WIDTHS[width];
  const refreshControl = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  useFooterClearance(footer ? footerHeight : 0);
  const top = title ? <ScreenHeading title={title} {...heading} /> : null;
  return (
    <View className="flex-1">
      {scroll ? (
        // A browser can only scroll from the keyboard what can take focus.
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
          <View className="w-full gap-4 self-center p-4 pb-8" style={{ maxWidth }}>
            {top}
            {children}
          </View>
        </ScrollView>
      ) : (
        <>
          {top && (
            <View className="w-full self-center px-4 pt-4" style={{ maxWidth }}>
              {top}
            </View>
          )}
          {children}
        </>
      )}
      {footer ? (
        <View
          className="border-t border-line bg-card"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <View
            className="w-full flex-row flex-wrap items-center gap-2 self-center px-4 py-3"
            style={{ maxWidth }}
          >
            {footer}
          </View>
        </View>
      ) : null}
    </View>
  );
}
