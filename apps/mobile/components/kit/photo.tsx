import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { PickedFile } from '@/lib/files/picked-file';
import { useFileUri } from '@/lib/files/remote-files';

interface PhotoProps {
  source: string | PickedFile;
  label: string;
  /** For an upload that not everyone may read, such as a chat image. */
  isPrivate?: boolean;
  thumbnail?: boolean;
  fit?: 'cover' | 'contain';
  /** It has no size of its own, so give it one. */
  className?: string;
  style?: ViewStyle;
}

export function Photo({
  source,
  label,
  fit = 'cover',
  className = '',
  style,
  ...options
}: PhotoProps): ReactElement {
  const uri = useFileUri(source, options);
  return (
    <View className={`overflow-hidden bg-field ${className}`} style={style}>
      {uri ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessible
          accessibilityLabel={label}
          contentFit={fit}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
