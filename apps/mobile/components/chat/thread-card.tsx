import type { Thread } from '@rung/shared/chat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAgo } from '@/lib/time';
import { Avatar, Card, CountBadge, Text } from '../kit';

function preview({ lastMessage, member }: Thread): string {
  if (!lastMessage) return 'No messages yet';
  return `${lastMessage.senderId === member.id ? '' : 'You: '}${lastMessage.text ?? 'Photo'}`;
}

interface ThreadCardProps {
  thread: Thread;
  selected: boolean;
  onPress: () => void;
}

export function ThreadCard({ thread, selected, onPress }: ThreadCardProps): ReactElement {
  const { member, online, unreadCount, updatedAt } = thread;
  const unread = unreadCount > 0;
  const label = [member.displayName, online && 'online', unread && `${unreadCount} unread`, preview(thread)];
  return (
    <Card label={label.filter(Boolean).join(', ')} selected={selected} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View>
          <Avatar name={member.displayName} url={member.photoUrl} />
          {online && (
            <View className="absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-card bg-success" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" numberOfLines={1} className="max-w-full grow">
              {member.displayName}
            </Text>
            <Text variant="small">{formatAgo(updatedAt)}</Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text variant={unread ? 'label' : 'caption'} numberOfLines={1} className="flex-1">
              {preview(thread)}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </View>
    </Card>
  );
}
