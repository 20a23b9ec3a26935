import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONE_TINTS, type Tone } from './tones';

interface BannerProps {
  title?: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => void;
}

/** A nudge towards a next step, or a notice that belongs in the page. */
export function Banner({
  title,
  message,
  icon = 'information-circle',
  tone = 'accent',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-md px-3.5 py-3 ${TONE_TINTS[tone]}`}
    >
      <View className="grow basis-44 flex-row items-center gap-3">
        <Icon name={icon} size={22} tone={tone} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? (
            <Text variant="caption" tone="body">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button {...action} size="small" variant="secondary" />}
      {onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} className="-m-2" />}
    </View>
  );
}
