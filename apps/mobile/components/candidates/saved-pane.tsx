import { type CandidateSearch, describeCandidateCriteria } from '@rung/shared/candidates';
import { counted } from '@rung/shared/core';
import { useState, type ReactElement } from 'react';
import { useCandidateLists, useCandidateSearches, useCandidateSearchWrite } from '@/lib/candidates';
import { askToConfirm, showActions } from '@/lib/feedback';
import { Button, Card, IconButton, IconRow, Loaded, Screen, SectionHeading, Text } from '../kit';
import { ListNameSheet } from './list-sheets';

function SearchRow({ search, onOpen }: { search: CandidateSearch; onOpen: () => void }): ReactElement {
  const { id, orgId, criteria, alerts } = search;
  const update = useCandidateSearchWrite('update', orgId);
  const remove = useCandidateSearchWrite('remove', orgId);
  const name = describeCandidateCriteria(criteria);
  async function confirmDeleting(): Promise<void> {
    const question = {
      title: 'Delete this search?',
      message: name,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await askToConfirm(question)) remove.send({ params: { id } });
  }
  const offerActions = (): void =>
    showActions(name, [
      {
        label: alerts ? 'Turn alerts off' : 'Turn alerts on',
        icon: alerts ? 'notifications-off-outline' : 'notifications-outline',
        onPress: () => update.send({ params: { id }, body: { alerts: !alerts } }),
      },
      {
        label: 'Delete search',
        icon: 'trash-outline',
        destructive: true,
        onPress: confirmDeleting,
      },
    ]);
  return (
    <IconRow
      icon={alerts ? 'notifications-outline' : 'notifications-off-outline'}
      label={name}
      detail={alerts ? 'You are told of new matches' : 'Alerts are off'}
      onPress={onOpen}
      trailing={<IconButton label={`More for ${name}`} icon="ellipsis-horizontal" onPress={offerActions} />}
    />
  );
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text tone="muted" className="p-4">
      {text}
    </Text>
  );
}

interface SavedPaneProps {
  orgId: string;
  onOpen: (link: { listId: string } | { searchId: string }) => void;
}

export function SavedPane({ orgId, onOpen }: SavedPaneProps): ReactElement {
  const lists = useCandidateLists(orgId);
  const searches = useCandidateSearches(orgId);
  const [naming, setNaming] = useState(false);
  return (
    <Screen>
      <SectionHeading
        title="Your team's lists"
        action={
          <Button
            label="New list"
            icon="add"
            variant="ghost"
            size="small"
            className="-my-3 -mr-3"
            onPress={() => setNaming(true)}
          />
        }
      />
      <Loaded read={lists} skeletonRows={1}>
        {({ items }) => (
          <Card flush>
            {items.map(({ id, name, size }) => (
              <IconRow
                key={id}
                icon="bookmark-outline"
                label={name}
                detail={counted(size, 'candidate')}
                onPress={() => onOpen({ listId: id })}
              />
            ))}
            {items.length === 0 && (
              <Hint text="Keep promising people in a list. Every admin of your organization shares it." />
            )}
          </Card>
        )}
      </Loaded>
      <SectionHeading title="Your saved searches" />
      <Loaded read={searches} skeletonRows={1}>
        {({ items }) => (
          <Card flush>
            {items.map((search) => (
              <SearchRow key={search.id} search={search} onOpen={() => onOpen({ searchId: search.id })} />
            ))}
            {items.length === 0 && (
              <Hint text="Save a search, and you are told when someone new matches it." />
            )}
          </Card>
        )}
      </Loaded>
      {naming && <ListNameSheet orgId={orgId} onClose={() => setNaming(false)} />}
    </Screen>
  );
}
