import type { PostMedia } from '@rung/shared/posts';
import { lazy, Suspense, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { go } from '@/lib/navigation';
import { Photo, Text } from '../kit';

const PostVideo = lazy(() => import('./post-video'));

const TILES_SHOWN = 4;

/** Very tall and very wide pictures are cropped, so that no post takes over the Feed. */
const framing = ({ width, height }: PostMedia): number => Math.min(Math.max(width / height, 1), 2.2);

export function PostMediaGrid({ media }: { media: PostMedia[] }): ReactElement | null {
  const [first] = media;
  if (!first) return null;
  if (first.type === 'video') {
    return (
      <View className="w-full overflow-hidden rounded-md bg-scrim" style={{ aspectRatio: framing(first) }}>
        <Suspense>
          <PostVideo key={first.url} url={first.url} />
        </Suspense>
      </View>
    );
  }

  const urls = media.map(({ url }) => url).join(',');
  const hidden = media.length - TILES_SHOWN;
  const alone = media.length === 1;
  return (
    <View className="flex-row flex-wrap gap-1 overflow-hidden rounded-md">
      {media.slice(0, TILES_SHOWN).map(({ url }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={`View photo ${index + 1} of ${media.length}`}
          onPress={() => go('Photos', { urls, index: String(index) })}
          className={`grow active:opacity-80 ${media.length === 3 ? 'basis-1/4' : 'basis-2/5'}`}
          style={{ aspectRatio: alone ? framing(first) : 1.2 }}
        >
          <Photo source={url} thumbnail label={`Photo ${index + 1}`} className="h-full w-full" />
          {hidden > 0 && index === TILES_SHOWN - 1 && (
            <View className="absolute inset-0 items-center justify-center bg-scrim/60">
              <Text variant="title" tone="white">
                +{hidden}
              </Text>
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}
