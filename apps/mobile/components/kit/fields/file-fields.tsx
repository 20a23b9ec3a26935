import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { failureMessage } from '@/lib/api';
import { pickDocument, pickPhotos, saveFile, uploadFile, type PickedFile } from '@/lib/files';
import { Button, IconButton } from '../button';
import { IconRow } from '../icon-row';
import { Photo } from '../photo';
import { ProgressBar } from '../progress-bar';
import { FieldFrame, useBoundField, type FieldProps } from './field-frame';

interface FileRowProps {
  name: string;
  detail?: string;
  leading?: ReactNode;
  onOpen?: () => unknown;
  onRemove?: () => void;
}

/** An attached file, in a form or on a page. */
export function FileRow({ name, detail, leading, onOpen, onRemove }: FileRowProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-md border border-line bg-card">
      <IconRow
        label={name}
        detail={detail}
        icon="document-text-outline"
        leading={leading}
        onPress={onOpen}
        trailing={
          onRemove && (
            <IconButton label={`Remove ${name}`} icon="trash-outline" tone="muted" onPress={onRemove} />
          )
        }
      />
    </View>
  );
}

/** A photo, or a document of these MIME types (see `FILE_KINDS`). */
type Accepted = { accept: 'photo' | string[] };

/** Uploads as soon as a file is picked, and holds its address. For a write that may be queued, keep the `PickedFile`. */
export function UploadField<Values extends FieldValues, Output>({
  control,
  name,
  accept,
  ...frame
}: FieldProps<Values, Output> & Accepted): ReactElement {
  const { value, onChange, error } = useBoundField<string, Values, Output>({ control, name });
  const [attempt, setAttempt] = useState<{
    file: PickedFile;
    progress?: number;
    failure?: string;
    url?: string;
  }>();
  const noun = accept === 'photo' ? 'photo' : 'file';
  const uploaded = attempt?.url === value ? attempt?.file : undefined;

  async function send(file: PickedFile | undefined): Promise<void> {
    if (!file) return;
    setAttempt({ file, progress: 0 });
    try {
      const { url } = await uploadFile(file, { onProgress: (progress) => setAttempt({ file, progress }) });
      setAttempt({ file, url });
      onChange(url);
    } catch (failure) {
      setAttempt({ file, failure: failureMessage(failure) });
    }
  }

  const pick = async (): Promise<void> =>
    send(accept === 'photo' ? (await pickPhotos())[0] : await pickDocument(accept));
  return (
    <FieldFrame {...frame} error={attempt?.failure ?? error}>
      {value ? (
        <FileRow
          name={uploaded?.name ?? `Current ${noun}`}
          leading={
            accept === 'photo' ? (
              <Photo
                source={uploaded ?? value}
                isPrivate
                thumbnail
                label={frame.label}
                className="h-14 w-14 rounded-md"
              />
            ) : undefined
          }
          onOpen={accept === 'photo' ? undefined : () => saveFile(value)}
          onRemove={() => onChange(null)}
        />
      ) : null}
      {attempt?.progress !== undefined && (
        <ProgressBar label={`Uploading ${attempt.file.name}`} fraction={attempt.progress} />
      )}
      <View className="flex-row gap-2">
        <Button
          label={`${value ? 'Change' : 'Choose'} ${noun}`}
          icon={accept === 'photo' ? 'image-outline' : 'attach'}
          variant="secondary"
          size="small"
          loading={attempt?.progress !== undefined}
          onPress={pick}
        />
        {attempt?.failure ? (
          <Button label="Retry" variant="tinted" size="small" onPress={() => send(attempt.file)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
