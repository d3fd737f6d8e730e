import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Column, Divider, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TripStops } from '../../components/TripStops.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime, formatDayHeading, toLocalDate } from '../../format/dates.js';
import { describeOutcome, getTripEndTime } from '../../format/trips.js';
import { useToday } from '../../hooks/useToday.js';

export function TripTimeline({ trip }) {
  const city = useCity();
  const today = useToday();
  const badge = describeOutcome(trip);
  const stages = [
    { label: t('history.stages.accepted'), time: trip.acceptedAt },
    { label: t('history.stages.arrived'), time: trip.arrivedAt },
    { label: t('history.stages.started'), time: trip.startedAt },
    { label: t('history.stages.ended'), time: getTripEndTime(trip) },
  ].filter(({ time }) => time);

  return (
    <Card>
      <Row isSpread>
        <Text variant="subheading">
          {formatDayHeading(toLocalDate(stages.at(-1).time, city), today)}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      <TripStops trip={trip} isExpanded />
      <Divider />
      <Row isSpread gap={8} style={styles.stages}>
        {stages.map(({ label, time }) => (
          <Column key={label} accessible>
            <Text variant="strong">{formatClockTime(time, city)}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexWrap: 'wrap' },
});
