import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTab } from '@/lib/navigation';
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

export function GuestFrame({ children }: FrameProps): ReactElement {
  return (
    <View role="main" className="flex-1" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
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
  const insets = useSafeAreaInsets();
  const onTab = current === undefined || isTab(current);
  return (
    <View
      className="flex-1 flex-row bg-card"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* They may open a screen, so they wait for the navigator. */}
      {current && <MemberServices />}
      {wide && <SideRail current={current} />}
      <View className="flex-1">
        <AppHeader current={current} showBack={!onTab} />
        <ConnectionBanner />
        <View role="main" className="flex-1">
          {children}
        </View>
        {!wide && onTab && <TabBar current={current} />}
      </View>
    </View>
  );
}
