import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  isValidElement,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { isFinal, type PagedRead } from '@/lib/api';
import { ListRow } from './list-row';
import { CONTENT_WIDTHS, type ContentWidth } from './screen';
import { EmptyCard, ErrorCard, OfflineCard, Skeleton, type EmptyCardProps } from './states';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PagedListProps<Row> {
  /** To mix in headings or other rows, pass `{ ...list, items: rows }` and give `kindOf`. */
  list: PagedRead<Row, unknown>;
  /** Rows are recycled, so keep no state in one that belongs to its item. */
  renderItem: (row: Row, index: number) => ReactNode;
  keyOf: (row: Row) => string;
  kindOf?: (row: Row) => string;
  /** The row that is open beside the list. When it changes, the list follows it. */
  currentKey?: string;
  /** Scrolls with the list, and stays while it loads. Its children are stacked 12 px apart. */
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactNode;
  empty: EmptyCardProps | ReactElement;
  /** Such as "Connect to search". */
  offlineTitle?: string;
  width?: ContentWidth;
}

export function PagedList<Row>({
  list,
  renderItem,
  keyOf,
  kindOf,
  currentKey,
  header,
  footer,
  empty,
  offlineTitle,
  width = 'regular',
}: PagedListProps<Row>): ReactElement {
  const refreshControl = usePullToRefresh(list.refetch);
  const column = { className: 'w-full self-center px-4 pb-3', style: { maxWidth: CONTENT_WIDTHS[width] } };
  // The answer to an earlier query must not pass for the answer to one that cannot be asked.
  const rows = isFinal(list.error) || (list.isPrevious && list.isPaused) ? [] : list.items;
  const complete = list.firstPage !== undefined && !list.hasMore && !list.isPrevious && !isFinal(list.error);

  // A like or a save shows first, and the rows that it left alone are drawn again in the background.
  const round = useDeferredValue(renderItem);

  const scroller = useRef<FlashListRef<Row>>(null);
  const follow = useEffectEvent((key: string) => {
    const index = rows.findIndex((row) => keyOf(row) === key);
    const visible = index >= 0 ? scroller.current?.computeVisibleIndices() : undefined;
    if (visible && (index <= visible.startIndex || index >= visible.endIndex))
      void scroller.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => {
    if (currentKey) follow(currentKey);
  }, [currentKey]);

  function ending(): ReactNode {
    if (rows.length > 0 && complete) return footer;
    if (complete) return isValidElement(empty) ? empty : <EmptyCard {...empty} />;
    if (list.isPaused) return <OfflineCard title={rows.length > 0 ? 'Connect to see more' : offlineTitle} />;
    if (list.error && !list.isFetching)
      return <ErrorCard error={list.error} onRetry={rows.length > 0 ? list.loadMore : list.refetch} />;
    return <Skeleton rows={rows.length > 0 ? 1 : 3} />;
  }

  return (
    <FlashList
      ref={scroller}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) => (
        <ListRow
          item={item}
          index={index}
          round={round}
          frame={column}
          draw={() => renderItem(item, index)}
        />
      )}
      ListHeaderComponent={
        <View {...column} className={`${column.className} gap-3 ${header ? 'pt-4' : ''}`}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View {...column} className={`${column.className} mb-5`}>
          {ending()}
        </View>
      }
      onEndReached={() => !list.error && list.loadMore()}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}
