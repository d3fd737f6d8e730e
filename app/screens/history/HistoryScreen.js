import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { ALL_DATES, listDatePresets } from '../../format/dates.js';
import { getTripEndTime } from '../../format/trips.js';
import { useToday } from '../../hooks/useToday.js';
import { useTripHistory } from '../../services/trips.service.js';
import { DateFilter } from './DateFilter.js';
import { HistoryItem } from './HistoryItem.js';

const listStatusOptions = () => [
  { value: undefined, label: t('history.status.all') },
  { value: 'completed', label: t('history.status.completed') },
  { value: 'cancelled', label: t('history.status.cancelled') },
];

export function HistoryScreen({ navigation }) {
  const [status, setStatus] = useState();
  const [chosenRange, setChosenRange] = useState(ALL_DATES);
  // A preset such as Today means other dates after midnight.
  const presets = listDatePresets(useToday());
  const dateRange = presets.find(({ id }) => id === chosenRange.id) ?? chosenRange;
  const query = useTripHistory({ status, from: dateRange.from, to: dateRange.to });

  function clearFilters() {
    setStatus(undefined);
    setChosenRange(ALL_DATES);
  }

  function getDaySummary(date) {
    const day = query.data.pages.flatMap((page) => page.days).find((other) => other.date === date);
    return day && t('common.tripCount', { count: day.tripCount });
  }

  const header = (
    <>
      <ScreenHeader isRoot title={t('menu.tabs.history')}>
        <DateFilter value={dateRange} onChange={setChosenRange} />
      </ScreenHeader>
      <SegmentedControl
        label={t('history.status.label')}
        options={listStatusOptions()}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const emptyState =
    status || dateRange.from ? (
      <EmptyState
        icon="search-outline"
        title={t('history.noMatches.title')}
        message={t('history.noMatches.message')}
        actionTitle={t('history.noMatches.action')}
        onAction={clearFilters}
      />
    ) : (
      <EmptyState
        icon="car-outline"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        actionTitle={t('history.empty.action')}
        onAction={() => navigation.navigate('Home')}
      />
    );
  return (
    <Screen isInTabs isScrollable={false} header={header}>
      <PagedList
        key={[status, dateRange.from, dateRange.to].join()}
        query={query}
        listName="trips"
        hasDividers={false}
        getTime={getTripEndTime}
        getDaySummary={getDaySummary}
        renderItem={(trip) => (
          <HistoryItem
            trip={trip}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}
