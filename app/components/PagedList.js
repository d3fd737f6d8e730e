import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme.js';
import { useCity } from '../context/SessionContext.js';
import { formatDayHeading, toLocalDate } from '../format/dates.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { useToday } from '../hooks/useToday.js';
import { Banner } from './Banner.js';
import { Row } from './Layout.js';
import { QueryPlaceholder, RefreshFailureBanner, Spinner } from './QueryState.js';
import { Text } from './Text.js';

function groupByDay(items, getTime, city) {
  const rows = [];
  let currentDate;
  for (const item of items) {
    const date = toLocalDate(getTime(item), city);
    if (date !== currentDate) rows.push({ key: date, date });
    rows.push({ key: item.id, item });
    currentDate = date;
  }
  return rows;
}

function DayHeading({ date, summary }) {
  return (
    <Row isSpread style={styles.dayHeading}>
      <Text role="heading" variant="strong">
        {formatDayHeading(date, useToday())}
      </Text>
      <Text variant="caption" color="muted">
        {summary}
      </Text>
    </Row>
  );
}

function NextPageState({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner message="We couldn’t load more." actionTitle="Retry" onAction={query.fetchNextPage} />
  );
}

/** Lists the `listName` items of a paged `query` under day headings. `getTime` must be stable. */
export function PagedList({ query, listName, getTime, renderItem, getDaySummary, emptyState }) {
  const city = useCity();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.data?.pages;
  const rows = useMemo(
    () =>
      pages &&
      groupByDay(
        pages.flatMap((page) => page[listName]),
        getTime,
        city,
      ),
    [pages, listName, getTime, city],
  );

  if (!rows) return <QueryPlaceholder query={query} />;
  if (rows.length === 0) return emptyState;
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.item ? 'item' : 'heading')}
      renderItem={({ item: { item, date } }) =>
        item ? renderItem(item) : <DayHeading date={date} summary={getDaySummary?.(date)} />
      }
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      // New items arrive at the top, and must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<RefreshFailureBanner query={query} />}
      ListFooterComponent={<NextPageState query={query} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pagePadding, paddingBottom: 20 },
  dayHeading: { paddingVertical: 10 },
});
