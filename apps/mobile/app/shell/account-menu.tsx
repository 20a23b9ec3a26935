import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AudienceSwitch } from '@/components/account/audience-switch';
import { Avatar, Button, Sheet, Text } from '@/components/kit';
import { signOut, useMember } from '@/lib/session';
import { useMenuSections } from './menu-entries';
import { ScreenLink } from './screen-link';

export function MenuSections({ current, onOpen }: { current?: string; onOpen?: () => void }): ReactElement[] {
  return useMenuSections().map(({ title, screens }) => (
    <View key={title}>
      <Text variant="eyebrow" tone="muted" className="px-3 pb-1">
        {title}
      </Text>
      {screens.map((screen) => (
        <ScreenLink
          key={screen.name}
          screen={screen}
          shape="row"
          role="button"
          selected={screen.name === current}
          onOpen={onOpen}
        />
      ))}
    </View>
  ));
}

export function AccountMenu({ onClose }: { onClose: () => void }): ReactElement {
  const member = useMember();
  return (
    <Sheet title="Menu" onClose={onClose}>
      <View className="flex-row items-center gap-3">
        <Avatar name={member.displayName} url={member.photoUrl} size={48} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {member.email}
          </Text>
        </View>
      </View>
      <AudienceSwitch />
      <View className="-mx-3 gap-3">
        <MenuSections onOpen={onClose} />
      </View>
      <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={signOut} />
    </Sheet>
  );
}
