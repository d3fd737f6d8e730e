import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatMinutes } from '../../format/units.js';
import { useLiveFare } from './useLiveFare.js';

function Reading({ value, caption }) {
  return (
    <Column accessible style={styles.reading}>
      <Text variant="subheading" style={styles.figures}>
        {value}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </Text>
    </Column>
  );
}

export function LiveMeter({ trip }) {
  const city = useCity();
  const { fare, distanceKm, durationMin, isEstimated } = useLiveFare(trip);
  const meteredLabel =
    fare === trip.rates.minimum ? t('ride.meter.minimumFare') : t('ride.meter.fareSoFar');
  return (
    <Row isSpread gap={4} style={styles.meter}>
      <Column accessible>
        <Text variant="overline" color="muted">
          {isEstimated ? t('ride.meter.estimatedFare') : meteredLabel}
        </Text>
        <Text variant="money" color="amber">
          {formatMoney(fare, city)}
        </Text>
      </Column>
      <Row gap={18}>
        <Reading value={`${formatDecimal(distanceKm, 1)} km`} caption={t('ride.meter.driven')} />
        <Reading
          value={formatMinutes(durationMin)}
          caption={t('ride.meter.withPassenger', { name: getFirstName(trip.passengerName) })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { flexWrap: 'wrap' },
  reading: { maxWidth: 100 },
  figures: { fontVariant: ['tabular-nums'] },
});
