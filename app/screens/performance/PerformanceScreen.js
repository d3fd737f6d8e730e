import { NO_BREAK_SPACE } from '@flagfall/rules/money.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { formatCount, formatPercent, formatShortDuration, NO_DATA } from '../../format/units.js';
import { usePerformance } from '../../services/performance.service.js';
import { useServerDataRefetch } from '../../services/queryHooks.js';
import { BestHours } from './BestHours.js';
import { MetricTile, RateCard, RatingCard } from './metricCards.js';

const PERIOD_OPTIONS = [7, 30].map((days) => ({ value: days, label: `Last ${days} days` }));

function describeOffers({ acceptedCount, declinedCount, expiredCount }) {
  const offerCount = acceptedCount + declinedCount + expiredCount;
  if (offerCount === 0) return 'No offers in this period';
  return `Accepted ${acceptedCount} of ${formatCount(offerCount, 'offer')}\n${declinedCount} declined, ${expiredCount} missed`;
}

function describeCancellations({ acceptedCount, cancelledCount }) {
  if (acceptedCount === 0) return 'No accepted rides in this period';
  return `You cancelled ${cancelledCount} of ${acceptedCount} accepted`;
}

/** Returns null if the period before has no value for the metric. */
function describePrevious({ days, previous }, metricName, formatValue) {
  if (previous.onlineMs === 0 || previous[metricName] === null) return null;
  const value = formatValue(previous[metricName]).replaceAll(' ', NO_BREAK_SPACE);
  return `Previous ${days} days: ${value}`;
}

export function PerformanceScreen() {
  const [days, setDays] = useState(7);
  const query = usePerformance(days);
  const refetchServerData = useServerDataRefetch();
  const header = (
    <>
      <ScreenHeader isRoot title="Performance" />
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
    </>
  );
  return (
    <Screen isInTabs header={header} onRefresh={refetchServerData}>
      <QueryState query={query}>
        {(metrics) => (
          <>
            <RatingCard
              metrics={metrics}
              comparison={describePrevious(metrics, 'averageRating', (rating) => rating.toFixed(1))}
            />
            <RateCard
              title="Acceptance rate"
              rate={metrics.acceptanceRate}
              color="good"
              detail={describeOffers(metrics)}
              comparison={describePrevious(metrics, 'acceptanceRate', formatPercent)}
            />
            <RateCard
              title="Cancellation rate"
              rate={metrics.cancellationRate}
              detail={describeCancellations(metrics)}
              comparison={describePrevious(metrics, 'cancellationRate', formatPercent)}
            />
            <Row style={styles.tiles}>
              <MetricTile
                icon="car"
                label="Completed trips"
                value={metrics.completedTripCount || NO_DATA}
                comparison={describePrevious(metrics, 'completedTripCount', String)}
              />
              <MetricTile
                icon="time"
                label="Online hours"
                value={metrics.onlineMs ? formatShortDuration(metrics.onlineMs) : NO_DATA}
                comparison={describePrevious(metrics, 'onlineMs', formatShortDuration)}
              />
            </Row>
            <BestHours />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
