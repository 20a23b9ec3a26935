import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@rung/shared/core';
import { Button, Card, Icon, QueuedNote, Sheet, Text } from '@/components/kit';
import { queryClient, useOnline } from '@/lib/api';
import { useServerReached } from '@/lib/api/connection';
import { sendWaiting, useOutboxItems } from '@/lib/outbox';

function retry(): void {
  sendWaiting();
  void queryClient.refetchQueries({ type: 'active' });
}

/** Says when what is showing is a saved copy, and leads to whatever has not been sent. */
export function ConnectionBanner(): ReactElement | null {
  const online = useOnline();
  const reached = useServerReached();
  const items = useOutboxItems((outbox) => outbox.items);
  const [reviewing, setReviewing] = useState(false);
  const connected = online && reached;
  const parked = items.some((item) => item.parked);
  if (reviewing && items.length === 0) setReviewing(false);
  if (connected && !parked && !reviewing) return null;

  const headline = connected ? 'Not sent yet' : online ? "Can't connect" : 'Offline';
  return (
    <View
      role="status"
      className="min-h-9 flex-row flex-wrap items-center gap-x-2 border-b border-line bg-warning/10 pl-4 pr-1"
    >
      <Icon name={connected ? 'alert-circle-outline' : 'cloud-offline-outline'} size={16} tone="warning" />
      <Text variant="label" tone="warning">
        {headline}
      </Text>
      <Text variant="caption" tone="body" className="grow">
        {items.length > 0 ? `${counted(items.length, 'item')} waiting` : 'Showing saved data'}
      </Text>
      {items.length > 0 && (
        <Button
          label="Review"
          spokenLabel="Review unsent items"
          size="small"
          variant="ghost"
          onPress={() => setReviewing(true)}
        />
      )}
      {online && !reached && (
        <Button
          label="Retry"
          spokenLabel="Retry the connection"
          size="small"
          variant="ghost"
          onPress={retry}
        />
      )}
      <Sheet title="Unsent items" open={reviewing} onClose={() => setReviewing(false)}>
        <Text tone="muted">These are kept on this device and sent in order.</Text>
        {items.map((item) => (
          <Card key={item.id} footer={<QueuedNote item={item} />}>
            <Text variant="strong">{item.label}</Text>
          </Card>
        ))}
      </Sheet>
    </View>
  );
}
