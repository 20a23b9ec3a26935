import { topicOf, type Notice, type NotificationTopic } from '@rung/shared/notifications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAgo } from '@/lib/time';
import { Card, IconTile, Text, type IconName } from '../kit';

const ICONS: Partial<Record<NotificationTopic, IconName>> = {
  application: 'document-text-outline',
  applicant: 'person-add-outline',
  interview: 'calendar-outline',
  offer: 'ribbon-outline',
  reminder: 'alarm-outline',
  alert: 'search-outline',
  invitation: 'mail-open-outline',
  organization: 'business-outline',
  message: 'chatbubble-outline',
  follow: 'people-outline',
  like: 'heart-outline',
  comment: 'chatbubbles-outline',
  recommendation: 'star-outline',
  moderation: 'shield-checkmark-outline',
};

export function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactElement {
  const { text, type, read, createdAt } = notice;
  return (
    <Card label={read ? text : `Unread: ${text}`} onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile name={ICONS[topicOf(type)] ?? 'notifications-outline'} tone={read ? 'muted' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <Text variant={read ? 'body' : 'strong'}>{text}</Text>
          <Text variant="small">{formatAgo(createdAt)}</Text>
        </View>
        {!read && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
      </View>
    </Card>
  );
}
