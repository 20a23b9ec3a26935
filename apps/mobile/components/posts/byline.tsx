import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openPath } from '@/lib/navigation';
import { Avatar, Text } from '../kit';

interface BylineProps {
  name: string;
  imageUrl: string | null;
  detail: string;
  /** The app path of their page. */
  path: string;
  organization?: boolean;
  className?: string;
}

/** Who wrote something, leading to their page. */
export function Byline({
  name,
  imageUrl,
  detail,
  path,
  organization,
  className = '',
}: BylineProps): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => openPath(path)}
      className={`min-h-11 flex-row items-center gap-3 rounded-sm active:opacity-70 ${className}`}
    >
      <Avatar name={name} url={imageUrl} size={40} shape={organization ? 'square' : 'circle'} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}
