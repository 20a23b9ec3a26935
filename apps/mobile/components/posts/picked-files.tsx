import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { PickedFile } from '@/lib/files';
import { formatBytes } from '@/lib/words';
import { Icon, IconTile, Photo } from '../kit';
import { FileRow } from '../kit/fields';

interface PickedFilesProps {
  files: PickedFile[];
  onRemove?: (file: PickedFile) => void;
}

/** The photos or the video of a post that has not been sent. */
export function PickedFiles({ files, onRemove }: PickedFilesProps): ReactElement | null {
  const [first] = files;
  if (!first) return null;
  if (first.type === 'video') {
    return (
      <FileRow
        name={first.name}
        detail={formatBytes(first.bytes)}
        leading={<IconTile name="videocam-outline" />}
        onRemove={onRemove && (() => onRemove(first))}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {files.map((file, index) => (
        <View key={file.pickedId}>
          <Photo source={file} label={`Photo ${index + 1}`} className="h-24 w-24 rounded-md" />
          {onRemove && (
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(file)}
              className="absolute right-0 top-0 h-11 w-11 items-end rounded-md p-1 active:opacity-70"
            >
              <View className="rounded-full bg-scrim/70 p-1">
                <Icon name="close" size={16} tone="white" />
              </View>
            </Pressable>
          )}
        </View>
      ))}
    </View>
  );
}
