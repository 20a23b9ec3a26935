import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Wordmark } from '@/components/kit/wordmark';
import { MenuSections } from './account-menu';
import { useTabScreens } from './menu-entries';
import { ScreenLink } from './screen-link';

function TabList({
  current,
  shape,
  className,
}: {
  current?: string;
  shape: 'tab' | 'row';
  className: string;
}): ReactElement {
  return (
    <View role="tablist" className={className}>
      {useTabScreens().map((screen) => (
        <ScreenLink
          key={screen.name}
          screen={screen}
          shape={shape}
          role="tab"
          selected={screen.name === current}
        />
      ))}
    </View>
  );
}

export function TabBar({ current }: { current?: string }): ReactElement {
  return (
    <View role="navigation" aria-label="Main" className="border-t border-line bg-card">
      <TabList current={current} shape="tab" className="flex-row" />
    </View>
  );
}

export function SideRail({ current }: { current?: string }): ReactElement {
  return (
    <View role="navigation" aria-label="Main" className="w-56 border-r border-line bg-card">
      <View className="h-14 justify-center px-5">
        <Wordmark />
      </View>
      <ScrollView contentContainerClassName="gap-4 p-2 pb-4">
        <TabList current={current} shape="row" className="gap-0.5" />
        <MenuSections current={current} />
      </ScrollView>
    </View>
  );
}
