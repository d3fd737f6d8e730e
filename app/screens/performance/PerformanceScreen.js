import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { formatCount, formatShortDuration, NO_DATA } from '../../format/units.js';
import { usePerformance } from '../../services/performance.service.js';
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

export function PerformanceScreen() {
  const [days, setDays] = useState(7);
  const query = usePerformance(days);
  const header = (
    <>
      <ScreenHeader isRoot title="Performance" />
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
    </>
  );
  return (
    <Screen isInTabs header={header} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(metrics) => (
          <>
            <RatingCard metrics={metrics} />
            <RateCard
              title="Acceptance rate"
              rate={metrics.acceptanceRate}
              color="good"
              detail={describeOffers(metrics)}
            />
            <RateCard
              title="Cancellation rate"
              rate={metrics.cancellationRate}
              detail={describeCancellations(metrics)}
            />
            <Row style={styles.tiles}>
              <MetricTile
                icon="car"
                label="Completed trips"
                value={metrics.completedTripCount || NO_DATA}
              />
              <MetricTile
                icon="time"
                label="Online hours"
                value={metrics.onlineMs ? formatShortDuration(metrics.onlineMs) : NO_DATA}
              />
            </Row>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
