import type { OpportunityFilter, OpportunityStatus } from '@rung/shared/opportunities';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ErrorCard, OfflineCard, SectionHeading, Skeleton, Text } from '@/components/kit';
import { useGroup } from '@/lib/tracker';
import { OpportunityCard } from './opportunity-card';

interface OpportunityGroupProps {
  title: string;
  /** Left out, it holds every status. */
  group?: OpportunityStatus;
  size: number;
  filter: OpportunityFilter;
  /** A column of the board, one stack of full cards, or those two abreast. */
  layout: 'column' | 'stack' | 'grid';
}

function Cards({ title, group, size, filter, layout }: OpportunityGroupProps): ReactElement {
  const { items, firstPage, error, isPaused, isPrevious, isFetching, hasMore, loadMore, refetch } = useGroup(
    group,
    filter,
  );
  if (isPaused && (!firstPage || isPrevious)) return <OfflineCard />;
  if (!firstPage) return error ? <ErrorCard error={error} onRetry={refetch} /> : <Skeleton rows={1} />;
  const more = `Show more (${Math.max(size - items.length, 1)} left)`;
  return (
    <>
      <View className="-m-1.5 flex-row flex-wrap">
        {items.map((job) => (
          <View key={job.id} className={`p-1.5 ${layout === 'grid' ? 'w-1/2' : 'w-full'}`}>
            <OpportunityCard job={job} narrow={layout === 'column'} />
          </View>
        ))}
      </View>
      {hasMore && (
        <Button
          label={more}
          spokenLabel={`${more} in ${title}`}
          variant="tinted"
          size="small"
          loading={isFetching}
          onPress={loadMore}
        />
      )}
    </>
  );
}

/** One group of the list under its name and count, a page at a time. */
export function OpportunityGroup(props: OpportunityGroupProps): ReactElement {
  const { title, size } = props;
  return (
    <View className="gap-2">
      <SectionHeading title={`${title} · ${size.toLocaleString('en-US')}`} />
      {size > 0 ? (
        <Cards {...props} />
      ) : (
        <View className="items-center rounded-lg border border-dashed border-line p-6">
          <Text variant="caption">Nothing here</Text>
        </View>
      )}
    </View>
  );
}
