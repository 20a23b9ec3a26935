import { Zoomable, type ZoomableRef } from '@likashefqet/react-native-image-zoom';
import { mediaUrl } from '@rung/shared/media';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton, Photo, Screen, Text } from '@/components/kit';
import { setScreenParams } from '@/lib/navigation';
import { useKeys } from '@/lib/use-keys';

const ZOOMED = 2.5;

interface PhotosProps {
  /** Separated by commas. */
  urls: string;
  index?: string;
  /** Set for private photos, which open through a signed link. */
  signed?: string;
}

export default function PhotosScreen({ urls = '', index, signed }: PhotosProps): ReactElement {
  // The link may come from anyone, so only our own uploads are loaded.
  const photos = urls.split(',').filter((url) => mediaUrl.safeParse(url).success);
  const place = Number(index) || 0;
  const url = photos[place];
  const zoomable = useRef<ZoomableRef>(null);
  const [centre, setCentre] = useState({ x: 0, y: 0 });
  function show(step: number): void {
    if (photos[place + step]) setScreenParams({ index: String(place + step) });
  }
  useKeys({ ArrowLeft: () => show(-1), ArrowRight: () => show(1) });

  return (
    <Screen
      scroll={false}
      footer={
        <View className="flex-1 flex-row items-center justify-between">
          <IconButton
            label="Previous photo"
            icon="chevron-back"
            disabled={place <= 0}
            onPress={() => show(-1)}
          />
          <IconButton
            label="Zoom out"
            icon="remove-circle-outline"
            onPress={() => zoomable.current?.reset()}
          />
          <Text variant="label">{url ? `${place + 1} of ${photos.length}` : 'No such photo'}</Text>
          <IconButton
            label="Zoom in"
            icon="add-circle-outline"
            onPress={() => zoomable.current?.zoom({ ...centre, scale: ZOOMED })}
          />
          <IconButton
            label="Next photo"
            icon="chevron-forward"
            disabled={place >= photos.length - 1}
            onPress={() => show(1)}
          />
        </View>
      }
    >
      <GestureHandlerRootView
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent: { layout } }) => setCentre({ x: layout.width / 2, y: layout.height / 2 })}
      >
        {url ? (
          <Zoomable key={url} ref={zoomable} isDoubleTapEnabled doubleTapScale={ZOOMED} style={{ flex: 1 }}>
            <Photo
              source={url}
              isPrivate={!!signed}
              fit="contain"
              label={`Photo ${place + 1}`}
              className="flex-1"
            />
          </Zoomable>
        ) : null}
      </GestureHandlerRootView>
    </Screen>
  );
}
