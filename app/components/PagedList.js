import { t } from '@flagfall/rules/i18n/translate.js';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme.js';
import { useCity } from '../context/SessionContext.js';
import { formatDayHeading, toLocalDate } from '../format/dates.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { useToday } from '../hooks/useToday.js';
import { Banner } from './Banner.js';
import { Column, Divider, Row } from './Layout.js';
import { DataAge, QueryPlaceholder, RefreshFailureBanner, Spinner } from './QueryState.js';
import { Text } from './Text.js';

function groupByDay(items, getTime, city) {
  if (!getTime) return items.map((item) => ({ key: item.id, item }));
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

function ItemDivider({ leadingItem, trailingItem }) {
  return leadingItem.item && trailingItem.item ? <Divider /> : null;
}

async function loadNextPage(query, isRefetching) {
  if (!query.hasNextPage) return;
  // A query has one fetch at a time, so starting the next page now would abort the refresh.
  if (isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

function NextPageState({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      message={t('components.loading.nextPageFailed')}
      actionTitle={t('common.retry')}
      onAction={query.fetchNextPage}
    />
  );
}

/** Lists the `listName` items of a paged `query`. A stable `getTime` groups them by day. */
export function PagedList({
  query,
  listName,
  getTime,
  renderItem,
  getDaySummary,
  header,
  emptyState,
  hasDividers = true,
}) {
  const city = useCity();
  const refreshControl = useRefreshControl(query.refetch);
  const { data, isRefetching } = query;
  const pages = data?.pages;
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

  const listHeader = (
    <Column gap={10}>
      {header}
      <RefreshFailureBanner query={query} />
      <DataAge query={query} />
    </Column>
  );
  if (!rows?.length) {
    return (
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={styles.placeholder}
      >
        {listHeader}
        {rows ? emptyState : <QueryPlaceholder query={query} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.item ? 'item' : 'heading')}
      renderItem={({ item: { item, date } }) =>
        item ? renderItem(item) : <DayHeading date={date} summary={getDaySummary?.(date)} />
      }
      onEndReached={() => loadNextPage(query, isRefetching)}
      ItemSeparatorComponent={hasDividers ? ItemDivider : undefined}
      // New items arrive at the top, and must scroll into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={listHeader}
      ListFooterComponent={<NextPageState query={query} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pagePadding, paddingBottom: 20 },
  placeholder: { flexGrow: 1, paddingHorizontal: sizes.pagePadding },
  dayHeading: { paddingVertical: 10 },
});
