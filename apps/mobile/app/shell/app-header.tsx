import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, IconButton, Text, type IconName } from '@/components/kit';
import { Wordmark } from '@/components/kit/wordmark';
import { goBack, goToDestination } from '@/lib/navigation';
import { useMember } from '@/lib/session';
import { useWide } from '@/lib/theme';
import { AccountMenu } from './account-menu';
import { screenNamed, type NamedScreen } from './declared-screens';

const HEADER_SCREENS: Record<string, IconName> = {
  Search: 'search-outline',
  Notifications: 'notifications-outline',
};

const HeaderButton = memo(function HeaderButton({
  screen,
  icon,
}: {
  screen: NamedScreen;
  icon: IconName;
}): ReactElement {
  const { name, title, useBadge = () => 0 } = screen;
  return (
    <IconButton label={title} icon={icon} badge={useBadge()} onPress={() => goToDestination({ name })} />
  );
});

export function AppHeader({
  current,
  showBack,
}: {
  current: string | undefined;
  showBack: boolean;
}): ReactElement {
  const member = useMember();
  const wide = useWide();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View role="banner" className="min-h-14 flex-row items-center gap-0.5 border-b border-line bg-card px-2">
      {showBack && <IconButton label="Back" icon="arrow-back" onPress={goBack} />}
      <View className="flex-1 px-2">
        {showBack || wide ? (
          <Text variant="strong" weight="bold" numberOfLines={1}>
            {screenNamed(current)?.title}
          </Text>
        ) : (
          <Wordmark />
        )}
      </View>
      {Object.entries(HEADER_SCREENS).map(([name, icon]) => {
        const screen = screenNamed(name);
        return screen && <HeaderButton key={name} screen={screen} icon={icon} />;
      })}
      <Pressable
        role="button"
        aria-label="Menu"
        onPress={() => setMenuOpen(true)}
        className="h-11 w-11 items-center justify-center rounded-full active:opacity-70"
      >
        <Avatar name={member.displayName} url={member.photoUrl} size={32} />
      </Pressable>
      {menuOpen && <AccountMenu onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
