import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { absoluteUrl } from '@/lib/api';

/** Plays only when asked. The default export lets it load with the first video that a member meets. */
export default function PostVideo({ url }: { url: string }): ReactElement {
  const player = useVideoPlayer(absoluteUrl(url));
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
