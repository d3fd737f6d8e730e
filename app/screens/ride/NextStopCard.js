import { toEpochMs } from '@flagfall/rules/time.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { formatRoute, formatTimer } from '../../format/units.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';
import { useNextStop } from './useNextStop.js';

const MAX_SHORT_ADDRESS_LENGTH = 44;
const STAGE_LABELS = { assigned: 'Pickup', arrived: 'At pickup', in_progress: 'Drop-off' };

function WaitingTime({ arrivedAt }) {
  return useServerTimeValue(
    (nowMs) => `Waiting ${formatTimer((nowMs - toEpochMs(arrivedAt)) / 1000)}`,
  );
}

export function NextStopCard({ trip }) {
  const links = useLinks();
  const { isPickup, stop, route } = useNextStop(trip);
  const address = isPickup ? trip.pickupAddress : trip.dropAddress;
  // A long address gets smaller type, because cutting it would hide the house number.
  const addressVariant = address.length > MAX_SHORT_ADDRESS_LENGTH ? 'label' : 'subheading';
  const routeSummary = route ? formatRoute(route) : 'Finding your position…';
  return (
    <Card background="navy" style={styles.card}>
      <Row>
        <Column isFlexible>
          <Text variant="overline" color="muted">
            {STAGE_LABELS[trip.status]}
          </Text>
          <Text role="heading" variant={addressVariant} numberOfLines={4}>
            {address}
          </Text>
          <Text variant="label" color="amber" style={styles.progress}>
            {trip.status === 'arrived' ? <WaitingTime arrivedAt={trip.arrivedAt} /> : routeSummary}
          </Text>
        </Column>
        <IconButton
          icon="navigate"
          label="Open in external navigation"
          size={52}
          color="onAmber"
          background="amber"
          onPress={() => links.openNavigation(stop)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13 },
  progress: { fontVariant: ['tabular-nums'] },
});
