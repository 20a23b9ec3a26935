import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge, Icon, Text } from '@/components/kit';
import { goToDestination } from '@/lib/navigation';
import type { MenuScreen } from './menu-entries';

interface ScreenLinkProps {
  screen: MenuScreen;
  /** A tab stands in the bottom bar, and a row in the rail or the menu. */
  shape: 'tab' | 'row';
  role: 'tab' | 'button';
  selected?: boolean;
  onOpen?: () => void;
}

export const ScreenLink = memo(function ScreenLink({
  screen,
  shape,
  role,
  selected = false,
  onOpen,
}: ScreenLinkProps): ReactElement | null {
  const { name, title, menu, useBadge = () => 0 } = screen;
  const { icon, useVisible = () => true } = menu;
  const badge = useBadge();
  if (!useVisible()) return null;
  const glyph = (
    <Icon name={selected ? icon : `${icon}-outline`} size={21} tone={selected ? 'accent' : 'muted'} />
  );
  const control = {
    role,
    'aria-selected': role === 'tab' ? selected : undefined,
    onPress: () => {
      onOpen?.();
      goToDestination({ name });
    },
  };
  if (shape === 'row')
    return (
      <Pressable
        {...control}
        className={`min-h-11 flex-row items-center gap-3 rounded-md px-3 active:opacity-70 ${selected ? 'bg-accent/10' : 'hover:bg-field'}`}
      >
        {glyph}
        <Text variant="strong" tone={selected ? 'accent' : 'body'} className="flex-1">
          {title}
        </Text>
        <CountBadge count={badge} />
      </Pressable>
    );
  return (
    <Pressable
      {...control}
      className="min-h-14 flex-auto items-center justify-center gap-0.5 px-0.5 py-1.5 active:opacity-70"
    >
      <View className={`h-7 w-12 items-center justify-center rounded-full ${selected ? 'bg-accent/10' : ''}`}>
        {glyph}
      </View>
      <Text
        variant="small"
        weight={selected ? 'bold' : 'medium'}
        tone={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="tracking-[-0.3px]"
      >
        {title}
      </Text>
      <CountBadge count={badge} className="absolute left-1/2 top-0.5 ml-1" />
    </Pressable>
  );
});
