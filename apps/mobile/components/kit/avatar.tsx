import { thumbnailUrl } from '@rung/shared/media';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '@/lib/api';
import { usePalette } from '@/lib/theme';
import { Circle, Svg } from './svg';
import { Text } from './text';

// Each is dark enough for a white initial, in either theme.
const GRADIENTS = [
  ['#3b73c9', '#1a2744'],
  ['#0f7f8c', '#12394a'],
  ['#6a58c8', '#282259'],
  ['#b0521c', '#562410'],
  ['#20804f', '#123b2b'],
  ['#ad3f72', '#4a1b3a'],
] as const;
const RING_WIDTH = 3;
const RING_SPACE = 6;

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** A circle for a person; a rounded square for an organization or a group. */
  shape?: 'circle' | 'square';
  /** From 0 to 1, drawn as a ring around it. */
  completion?: number;
}

export function Avatar({ name, url, size = 44, shape = 'circle', completion }: AvatarProps): ReactElement {
  const letters = Array.from(name.trim());
  const seed = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const picture = (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * (shape === 'circle' ? 0.5 : 0.28) }}
    >
      <LinearGradient
        colors={GRADIENTS[seed % GRADIENTS.length] ?? GRADIENTS[0]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Text
        tone="white"
        weight="bold"
        allowFontScaling={false}
        selectable={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {letters[0]?.toUpperCase()}
      </Text>
      {url ? (
        <Image
          source={absoluteUrl(thumbnailUrl(url))}
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
  if (completion === undefined) return picture;
  return (
    <View
      role="img"
      aria-label={`Profile ${Math.round(completion * 100)}% complete`}
      style={{ padding: RING_SPACE }}
      className="self-start"
    >
      <Ring size={size + RING_SPACE * 2} fraction={completion} />
      {picture}
    </View>
  );
}

function Ring({ size, fraction }: { size: number; fraction: number }): ReactElement {
  const palette = usePalette();
  const radius = (size - RING_WIDTH) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: RING_WIDTH };
  return (
    <View className="absolute left-0 top-0 -rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={palette.line} />
        <Circle
          {...circle}
          stroke={fraction >= 1 ? palette.success : palette.accent}
          strokeDasharray={`${length * fraction} ${length}`}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
