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

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'completed', label: 'Completed' },
  { value: 'cancelled', label: 'Cancelled' },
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
      <ScreenHeader isRoot title="History">
        <DateFilter value={dateRange} onChange={setChosenRange} />
      </ScreenHeader>
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const emptyState =
    status || dateRange.from ? (
      <EmptyState
        icon="search-outline"
        title="No matching trips"
        message="Try other dates, or another status."
        actionTitle="Show all trips"
        onAction={clearFilters}
      />
    ) : (
      <EmptyState
        icon="car-outline"
        title="No trips yet"
        message="Go online and your finished trips will be listed here."
        actionTitle="Go to Home"
        onAction={() => navigation.navigate('Home')}
      />
    );
  return (
    <Screen isInTabs isScrollable={false} header={header}>
      <PagedList
        key={`${status}${dateRange.label}`}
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
