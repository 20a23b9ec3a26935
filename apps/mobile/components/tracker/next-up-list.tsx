import type { Side } from '@rung/shared/applications';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { InvitationAnswers } from '@/components/invitations/invitation-notice';
import { Button, Card, IconRow, SectionHeading } from '@/components/kit';
import { openPath } from '@/lib/navigation';
import { describeStep, useNextUp } from '@/lib/tracker';
import { lookOf } from './step-looks';

interface NextUpListProps {
  side: Side;
  /** How many show before "Show all". */
  shown?: number;
  twoColumns?: boolean;
  /** Shown when nothing is ahead. Left out, the list takes no room. */
  empty?: ReactNode;
}

/** What is about to happen or waits for the reader, the most pressing first. */
export function NextUpList({
  side,
  shown = 3,
  twoColumns = false,
  empty = null,
}: NextUpListProps): ReactNode {
  const { items, firstPage, hasMore, loadMore } = useNextUp(side);
  const [all, setAll] = useState(false);
  if (items.length === 0) return firstPage && empty;

  const toggle = (
    <Button
      label={all ? 'Show fewer' : `Show all ${items.length}${hasMore ? '+' : ''}`}
      variant="ghost"
      size="small"
      className="-my-2.5 -mr-3"
      onPress={() => setAll(!all)}
    />
  );
  return (
    <View className="gap-2">
      <SectionHeading title="Next up" action={items.length > shown && toggle} />
      <Card flush>
        <View className="flex-row flex-wrap py-1">
          {(all ? items : items.slice(0, shown)).map((item) => (
            <View key={`${item.kind} ${item.id}`} className={twoColumns ? 'w-1/2' : 'w-full'}>
              <IconRow
                {...lookOf(item)}
                label={describeStep(item)}
                detail={`${item.party} · ${item.title}`}
                detailLines={2}
                onPress={() => openPath(item.targetPath)}
              />
              {item.kind === 'invitation' && item.vacancyId ? (
                <InvitationAnswers vacancyId={item.vacancyId} className="pb-2 pl-16 pr-4" />
              ) : null}
            </View>
          ))}
        </View>
        {all && hasMore && <Button label="Show more" variant="ghost" size="small" onPress={loadMore} />}
      </Card>
    </View>
  );
}
