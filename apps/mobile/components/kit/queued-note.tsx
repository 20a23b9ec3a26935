import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cancelQueued, retryQueued, useOutboxItems, type OutboxItem } from '@/lib/outbox';
import { Button } from './button';
import { StatusPill } from './chip';
import { ProgressBar } from './progress-bar';

/** Marks something as not sent yet, with Cancel, or with Retry and Discard once it is parked. */
export function QueuedNote({ item }: { item: Pick<OutboxItem, 'id' | 'label' | 'parked'> }): ReactElement {
  const { id, label, parked } = item;
  const progress = useOutboxItems((outbox) => outbox.progress[id]);
  const drop = parked ? 'Discard' : 'Cancel';
  return (
    <View className="grow gap-1">
      <View className="flex-row flex-wrap items-center gap-1">
        <View className="grow">
          {parked ? (
            <StatusPill label="Could not be sent" tone="danger" icon="alert-circle" />
          ) : (
            <StatusPill label="Waiting to send" tone="muted" icon="time-outline" />
          )}
        </View>
        {parked && (
          <Button
            label="Retry"
            spokenLabel={`Retry ${label}`}
            size="small"
            variant="tinted"
            onPress={() => retryQueued(id)}
          />
        )}
        <Button
          label={drop}
          spokenLabel={`${drop} ${label}`}
          size="small"
          variant="ghost"
          onPress={() => cancelQueued(id)}
        />
      </View>
      {progress !== undefined && !parked && <ProgressBar label={`Uploading ${label}`} fraction={progress} />}
    </View>
  );
}
