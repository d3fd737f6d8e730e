import { formatDecimal, preventLineBreaks } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { formatPercent, formatShortDuration, NO_DATA } from '../../format/units.js';
import { usePerformance } from '../../services/performance.service.js';
import { useServerDataRefetch } from '../../services/queryHooks.js';
import { BestHours } from './BestHours.js';
import { MetricTile, RateCard, RatingCard } from './metricCards.js';

const listPeriodOptions = () =>
  [7, 30].map((days) => ({ value: days, label: t('performance.lastDays', { days }) }));

function describeOffers({ acceptedCount, declinedCount, expiredCount }) {
  const offerCount = acceptedCount + declinedCount + expiredCount;
  if (offerCount === 0) return t('performance.acceptance.none');
  return [
    t('performance.acceptance.accepted', { acceptedCount, count: offerCount }),
    t('performance.acceptance.notAccepted', { declinedCount, expiredCount }),
  ].join('\n');
}

function describeCancellations({ acceptedCount, cancelledCount }) {
  if (acceptedCount === 0) return t('performance.cancellation.none');
  return t('performance.cancellation.cancelled', { cancelledCount, acceptedCount });
}

/** Returns null if the period before has no value for the metric. */
function describePrevious({ days, previous }, metricName, formatValue) {
  if (previous.onlineMs === 0 || previous[metricName] === null) return null;
  const value = preventLineBreaks(formatValue(previous[metricName]));
  return t('performance.previousDays', { days, value });
}

export function PerformanceScreen() {
  const [days, setDays] = useState(7);
  const query = usePerformance(days);
  const refetchServerData = useServerDataRefetch();
  const header = (
    <>
      <ScreenHeader isRoot title={t('menu.tabs.performance')} />
      <SegmentedControl
        label={t('performance.period')}
        options={listPeriodOptions()}
        value={days}
        onChange={setDays}
      />
    </>
  );
  return (
    <Screen isInTabs header={header} onRefresh={refetchServerData}>
      <QueryState query={query}>
        {(metrics) => (
          <>
            <RatingCard
              metrics={metrics}
              comparison={describePrevious(metrics, 'averageRating', (rating) =>
                formatDecimal(rating, 1),
              )}
            />
            <RateCard
              title={t('performance.acceptance.title')}
              rate={metrics.acceptanceRate}
              color="good"
              detail={describeOffers(metrics)}
              comparison={describePrevious(metrics, 'acceptanceRate', formatPercent)}
            />
            <RateCard
              title={t('performance.cancellation.title')}
              rate={metrics.cancellationRate}
              detail={describeCancellations(metrics)}
              comparison={describePrevious(metrics, 'cancellationRate', formatPercent)}
            />
            <Row style={styles.tiles}>
              <MetricTile
                icon="car"
                label={t('performance.completedTrips')}
                value={metrics.completedTripCount || NO_DATA}
                comparison={describePrevious(metrics, 'completedTripCount', String)}
              />
              <MetricTile
                icon="time"
                label={t('performance.onlineHours')}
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
