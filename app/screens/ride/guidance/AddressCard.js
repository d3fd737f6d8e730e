import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useCity } from '../../../context/SessionContext.js';
import { describeWait } from '../../../format/fees.js';
import { formatRoute } from '../../../format/units.js';
import { useIsShort } from '../../../hooks/useIsShort.js';
import { useServerTimeValue } from '../../../hooks/useServerTime.js';

const MAX_SHORT_ADDRESS_LENGTH = 44;
const STAGE_LABELS = {
  assigned: () => t('guidance.stop.pickup'),
  arrived: () => t('guidance.stop.atPickup'),
  in_progress: () => t('guidance.stop.dropOff'),
};

function WaitingTime({ trip }) {
  const city = useCity();
  return useServerTimeValue((nowMs) => describeWait(trip, nowMs, city));
}

function describeRoute({ stop, route }) {
  if (!stop) return t('guidance.stop.withoutPosition');
  return route ? formatRoute(route) : t('guidance.stop.locating');
}

/** The next stop without a turn: at the pickup, without GPS, or on a route that has no steps. */
export function AddressCard({ trip, nextStop, accessory }) {
  const { address } = nextStop;
  const isCompact = useIsShort();
  // A long address gets smaller type, because cutting it would hide the house number.
  const addressVariant =
    isCompact || address.length > MAX_SHORT_ADDRESS_LENGTH ? 'label' : 'subheading';
  return (
    <Card background="navy" style={isCompact ? styles.compactCard : styles.card}>
      <Row>
        <Column isFlexible>
          <Text variant="overline" color="muted">
            {STAGE_LABELS[trip.status]()}
          </Text>
          <Text role="heading" variant={addressVariant} numberOfLines={4}>
            {address}
          </Text>
          <Text variant="label" color="amber" style={styles.progress}>
            {trip.status === 'arrived' ? <WaitingTime trip={trip} /> : describeRoute(nextStop)}
          </Text>
        </Column>
        {accessory}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13 },
  compactCard: { paddingVertical: 7 },
  progress: { fontVariant: ['tabular-nums'] },
});
