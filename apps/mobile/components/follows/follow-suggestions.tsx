import type { FollowTarget } from '@rung/shared/follows';
import { appLinks } from '@rung/shared/links';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/lib/api';
import { useSuggestedOrganizations, useSuggestedPeople } from '@/lib/follows';
import { openPath } from '@/lib/navigation';
import { Avatar, Button, Card, ErrorCard, IconRow, OfflineCard, SectionHeading, Skeleton } from '../kit';
import { FollowButton } from './follow-button';

interface Suggestion {
  id: string;
  name: string;
  pictureUrl: string | null;
  detail: string;
}

interface SuggestionListProps {
  title: string;
  targetType: FollowTarget['targetType'];
  list: PagedRead<Suggestion, unknown>;
}

function SuggestionList({ title, targetType, list }: SuggestionListProps): ReactElement | null {
  if (!list.firstPage) {
    if (list.isPaused) return <OfflineCard />;
    return list.error ? <ErrorCard error={list.error} onRetry={list.refetch} /> : <Skeleton rows={1} />;
  }
  if (list.items.length === 0) return null;
  const person = targetType === 'user';
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <Card
        flush
        footer={
          list.hasMore && (
            <Button
              label="Show more"
              spokenLabel={`Show more ${title.toLowerCase()}`}
              variant="ghost"
              size="small"
              className="flex-1"
              loading={list.isFetching}
              onPress={list.loadMore}
            />
          )
        }
      >
        {list.items.map(({ id, name, pictureUrl, detail }) => (
          <IconRow
            key={id}
            label={name}
            detail={detail}
            leading={<Avatar name={name} url={pictureUrl} shape={person ? 'circle' : 'square'} />}
            onPress={() => openPath((person ? appLinks.member : appLinks.organization)(id))}
            trailing={<FollowButton targetType={targetType} targetId={id} name={name} />}
          />
        ))}
      </Card>
    </View>
  );
}

export function PeopleToFollow({ limit }: { limit?: number }): ReactElement {
  const list = useSuggestedPeople(limit);
  const items = list.items.map(({ id, displayName, photoUrl, headline, reason }) => ({
    id,
    name: displayName,
    pictureUrl: photoUrl,
    detail: [headline, reason].filter(Boolean).join('\n'),
  }));
  return <SuggestionList title="People to follow" targetType="user" list={{ ...list, items }} />;
}

export function OrganizationsToFollow({ limit }: { limit?: number }): ReactElement {
  const list = useSuggestedOrganizations(limit);
  const items = list.items.map(({ id, name, logoUrl, reason }) => ({
    id,
    name,
    pictureUrl: logoUrl,
    detail: reason,
  }));
  return <SuggestionList title="Organizations to follow" targetType="org" list={{ ...list, items }} />;
}
