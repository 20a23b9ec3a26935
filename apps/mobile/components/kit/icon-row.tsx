import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge, Icon, IconTile, type IconName } from './icon';
import { Text } from './text';
import type { Tone } from './tones';

interface IconRowProps {
  label: string;
  detail?: string;
  /** Cuts a long detail short. */
  detailLines?: number;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  tone?: Tone;
  badge?: number;
  onPress?: () => unknown;
  /** In place of the chevron. It may be a button of its own. */
  trailing?: ReactNode;
}

/** One row of a `<Card flush>` or of a menu. */
export function IconRow({
  label,
  detail,
  detailLines,
  icon,
  leading,
  tone = 'accent',
  badge,
  onPress,
  trailing,
}: IconRowProps): ReactElement {
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={36} />)}
      <View className="flex-1">
        <Text variant="strong" tone={tone === 'danger' ? 'danger' : 'heading'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      <CountBadge count={badge} />
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={16} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => void onPress()}
          className={`${layout} hover:bg-accent/5 active:bg-accent/10`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-3">{trailing}</View> : null}
    </View>
  );
}
