import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '@/lib/navigation';
import { useBottomInset, useKeyboardOpen } from '@/lib/on-screen-keyboard';
import { useWide } from '@/lib/theme';
import { useMemberServices } from '../member-services';
import { AppHeader } from './app-header';
import { ConnectionBanner } from './connection-banner';
import { SideRail, TabBar } from './tab-bars';

interface FrameProps {
  /** The name of the screen that is showing. */
  current: string | undefined;
  children: ReactNode;
}

function useSideAndBottomPadding(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right, paddingBottom: useBottomInset() };
}

/** Its screens draw under the status bar, and keep their own text clear of it. */
export function GuestFrame({ children }: FrameProps): ReactElement {
  return (
    <View role="main" className="flex-1" style={useSideAndBottomPadding()}>
      {children}
    </View>
  );
}

function MemberServices(): null {
  useMemberServices();
  return null;
}

/** The header, tabs and side rail lie outside the navigators, so they stay put while screens come and go. */
export function MemberFrame({ current, children }: FrameProps): ReactElement {
  const wide = useWide();
  const padding = { ...useSideAndBottomPadding(), paddingTop: useSafeAreaInsets().top };
  const typing = useKeyboardOpen();
  const onTab = current === undefined || isTab(current);
  return (
    <View className="flex-1 flex-row bg-card" style={padding}>
      {/* They may open a screen, so they wait for the navigator. */}
      {current && <MemberServices />}
      {wide && <SideRail current={current} />}
      <View className="flex-1">
        <AppHeader current={current} showBack={!onTab} />
        <ConnectionBanner />
        <View role="main" className="flex-1">
          {children}
        </View>
        {!wide && onTab && !typing && <TabBar current={current} />}
      </View>
    </View>
  );
}
