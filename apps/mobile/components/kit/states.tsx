import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { failureMessage, isFinal, Refusal, Unreachable, type Read } from '@/lib/api';
import { Button } from './button';
import { Card } from './card';
import { IconTile, type IconName } from './icon';
import { Text } from './text';
import type { Tone } from './tones';

export interface EmptyCardProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => unknown };
  tone?: Tone;
}

export function EmptyCard({ icon, title, message, action, tone }: EmptyCardProps): ReactElement {
  return (
    <Card>
      <View className="items-center gap-2 px-2 py-6">
        <IconTile name={icon} tone={tone} size={56} />
        <Text variant="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-sm text-center">
          {message}
        </Text>
        {action && <Button {...action} className="mt-3" />}
      </View>
    </Card>
  );
}

export function ErrorCard({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const retry = { label: 'Retry', onPress: onRetry };
  if (error instanceof Unreachable)
    return (
      <EmptyCard
        icon="cloud-offline-outline"
        tone="danger"
        title="Can't connect"
        message="Check your connection and try again."
        action={retry}
      />
    );
  const gone = error instanceof Refusal && error.status === 404;
  const title = isFinal(error) ? 'Not available' : 'This did not load';
  return (
    <EmptyCard
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={failureMessage(error)}
      action={gone ? undefined : retry}
    />
  );
}

export function OfflineCard({ title = 'Connect to see this' }: { title?: string }): ReactElement {
  return (
    <EmptyCard
      icon="cloud-offline-outline"
      tone="muted"
      title={title}
      message="It will load by itself as soon as you are back online."
    />
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <View className="flex-row gap-3">
            <View className="h-11 w-11 rounded-md bg-line/60" />
            <View className="flex-1 gap-2 pt-1">
              <View className="h-3.5 w-2/3 rounded-full bg-line/60" />
              <View className="h-3 w-2/5 rounded-full bg-line/40" />
              <View className="mt-2 h-3 w-5/6 rounded-full bg-line/40" />
            </View>
          </View>
        </Card>
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
  skeletonRows?: number;
}

/** Shows its children once there is data, and until then a skeleton, the offline card or an error with Retry. */
export function Loaded<Data>({ read, children, skeletonRows = 2 }: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined && !isFinal(read.error)) return children(read.data);
  if (read.isPaused) return <OfflineCard />;
  if (read.error) return <ErrorCard error={read.error} onRetry={read.refetch} />;
  return <Skeleton rows={skeletonRows} />;
}
