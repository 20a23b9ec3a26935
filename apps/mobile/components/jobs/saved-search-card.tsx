import { describeCriteria, type SavedSearch } from '@rung/shared/jobs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, IconTile, Text } from '@/components/kit';
import { SwitchRow } from '@/components/kit/fields';
import { askToConfirm } from '@/lib/feedback';
import { useDeleteSavedSearch, useSetSearchAlerts } from '@/lib/jobs';
import { go } from '@/lib/navigation';
import { formatDay } from '@/lib/time';

export function AlertsSwitch({ search }: { search: SavedSearch }): ReactElement {
  const change = useSetSearchAlerts();
  return (
    <SwitchRow
      label="Tell me of new matches"
      value={search.alerts}
      disabled={change.isPending}
      onChange={(alerts) => change.send({ params: { id: search.id }, body: { alerts } })}
    />
  );
}

export function SavedSearchCard({ search }: { search: SavedSearch }): ReactElement {
  const remove = useDeleteSavedSearch();
  const name = describeCriteria(search.criteria);

  async function confirmDeleting(): Promise<void> {
    const question = {
      title: 'Delete this search?',
      message: name,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await askToConfirm(question)) remove.send({ params: { id: search.id } });
  }

  return (
    <Card
      label={name}
      onPress={() => go('SavedSearch', { searchId: search.id })}
      corner={
        <IconButton label={`Delete ${name}`} icon="trash-outline" tone="muted" onPress={confirmDeleting} />
      }
      footer={
        <View className="flex-1">
          <AlertsSwitch search={search} />
        </View>
      }
    >
      <View className="flex-row items-center gap-3 pr-8">
        <IconTile name="search" />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="caption">Saved {formatDay(search.createdAt)}</Text>
        </View>
      </View>
    </Card>
  );
}
