import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { toastFailure } from '@/lib/api';
import { useCandidateLists, useListedCandidates, useListWrite } from '@/lib/candidates';
import { askToConfirm, showActions } from '@/lib/feedback';
import { IconButton, Text } from '../kit';
import { CandidateRows, type Desk } from './candidate-rows';
import { ListNameSheet } from './list-sheets';

export function ListPane({
  desk,
  listId,
  onLeave,
}: {
  desk: Desk;
  listId: string;
  onLeave: () => void;
}): ReactElement {
  const list = useCandidateLists(desk.orgId).data?.items.find(({ id }) => id === listId);
  const candidates = useListedCandidates(listId);
  const remove = useListWrite('remove', desk.orgId);
  const [renaming, setRenaming] = useState(false);
  const name = list?.name ?? 'List';

  async function confirmDeleting(): Promise<void> {
    const message = 'It goes for your whole team. Notes on its candidates stay.';
    if (await askToConfirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', destructive: true }))
      await remove.submit({ params: { id: listId } }).then(onLeave, toastFailure);
  }

  const offerActions = (): void =>
    showActions(name, [
      { label: 'Rename', icon: 'pencil-outline', onPress: () => setRenaming(true) },
      { label: 'Delete list', icon: 'trash-outline', destructive: true, onPress: confirmDeleting },
    ]);

  return (
    <>
      <View className="flex-row items-center gap-1 px-2 pt-1">
        <IconButton label="All lists" icon="chevron-back" onPress={onLeave} />
        <Text variant="heading" level={2} numberOfLines={1} className="flex-1">
          {name}
        </Text>
        {list && <IconButton label={`More for ${name}`} icon="ellipsis-horizontal" onPress={offerActions} />}
      </View>
      <CandidateRows
        desk={desk}
        list={candidates}
        empty={{
          icon: 'bookmark-outline',
          title: 'No candidates on this list yet',
          message: 'Open a candidate from Matches or Search, and choose Add to list.',
        }}
      />
      {renaming && <ListNameSheet orgId={desk.orgId} list={list} onClose={() => setRenaming(false)} />}
    </>
  );
}
