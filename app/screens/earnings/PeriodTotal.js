import { formatMoney, roundToMajorUnit } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatDate, formatDateRange, formatDayHeading } from '../../format/dates.js';
import { formatShortDuration, NO_DATA } from '../../format/units.js';
import { useToday } from '../../hooks/useToday.js';

function formatPeriod({ unit, startsOn, endsOn }, today) {
  if (unit === 'day') return formatDayHeading(startsOn, today);
  return unit === 'week' ? formatDateRange(startsOn, endsOn) : formatDate(startsOn, 'MMMM yyyy');
}

export function PeriodTotal({ summary: { period, totals }, onOffsetChange }) {
  const city = useCity();
  const today = useToday();
  const bonusNote =
    totals.bonuses > 0 ? `, with ${formatMoney(totals.bonuses, city)} in bonuses` : '';
  return (
    <Row gap={0} style={styles.total}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${period.unit}`}
        background="transparent"
        isDisabled={!period.hasEarlier}
        onPress={() => onOffsetChange(period.offset + 1)}
      />
      <Column accessible isFlexible isCentered>
        <Text variant="caption" color="muted">
          {formatPeriod(period, today)}
        </Text>
        <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totals.earnings, city)}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {`after ${formatMoney(totals.commission, city)} commission${bonusNote}`}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${period.unit}`}
        background="transparent"
        isDisabled={period.offset === 0}
        onPress={() => onOffsetChange(period.offset - 1)}
      />
    </Row>
  );
}

function Figure({ value, label }) {
  return (
    <Card accessible background="navy" gap={0} isFlexible isCentered style={styles.figure}>
      <Text variant="subheading" align="center">
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

export function PeriodFigures({ totals: { tripCount, onlineMs, earningsPerHour } }) {
  const city = useCity();
  return (
    <Row gap={8} style={styles.figures}>
      <Figure value={tripCount} label="Trips" />
      <Figure value={formatShortDuration(onlineMs)} label="Online" />
      <Figure
        value={
          earningsPerHour === null
            ? NO_DATA
            : formatMoney(roundToMajorUnit(earningsPerHour, city), city)
        }
        label="Per hour"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { marginHorizontal: -12 },
  figures: { alignItems: 'stretch' },
  figure: { justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 10 },
});
