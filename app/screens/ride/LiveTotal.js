import { sumBill } from '@flagfall/rules/bill.js';
import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { listRunningCharges } from '../../format/fees.js';
import { formatMinutes } from '../../format/units.js';
import { useLiveFare } from './useLiveFare.js';

function getTotalLabel({ fixedFare }, { isEstimated, hasCharges }) {
  if (!hasCharges) return t('ride.meter.fixedFare');
  return isEstimated && !fixedFare ? t('ride.meter.estimatedTotal') : t('ride.meter.totalSoFar');
}

/** Replaces LiveMeter on a trip with a fixed fare, paid waiting or extras. */
export function LiveTotal({ trip }) {
  const city = useCity();
  const { fare, distanceKm, durationMin, isEstimated } = useLiveFare(trip);
  const charges = listRunningCharges(trip, city);
  const hasCharges = charges.length > 0;
  return (
    <Column accessible>
      <Row isSpread gap={4} style={styles.heading}>
        <Text variant="overline" color="muted">
          {getTotalLabel(trip, { isEstimated, hasCharges })}
        </Text>
        <Text variant="subheading" style={styles.figures}>
          {`${formatDecimal(distanceKm, 1)} km · ${formatMinutes(durationMin)}`}
        </Text>
      </Row>
      <Text variant="money" color="amber">
        {formatMoney(sumBill({ ...trip, finalFare: fare }), city)}
      </Text>
      {hasCharges && (
        <Text variant="caption" color="muted">
          {t('ride.meter.withCharges', { charges: charges.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap' },
  figures: { fontVariant: ['tabular-nums'] },
});
