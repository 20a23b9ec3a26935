import { applicationRoutes } from '@rung/shared/applications';
import { saveRoutes } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { Card, QueuedNote, Text } from '@/components/kit';
import { useQueued, type OutboxItem } from '@/lib/outbox';

/** Applications, or saves, that are still in the outbox. */
export function useWaiting(tab: 'applied' | 'saved' | 'archived'): OutboxItem<unknown>[] {
  return { applied: useQueued(applicationRoutes.submit), saved: useQueued(saveRoutes.save), archived: [] }[
    tab
  ];
}

/** Drawn apart from every status, because the server does not have them yet. */
export function WaitingCards({ items }: { items: OutboxItem<unknown>[] }): ReactElement {
  return (
    <>
      {items.map((item) => (
        <Card key={item.id} stripe="muted" footer={<QueuedNote item={item} />}>
          <Text variant="heading">{item.label}</Text>
        </Card>
      ))}
    </>
  );
}
