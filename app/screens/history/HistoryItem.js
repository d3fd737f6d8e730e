import { formatMoney } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Divider, Row } from '../../components/Layout.js';
import { Stars } from '../../components/Stars.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { TripStops } from '../../components/TripStops.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import {
  describeCancellation,
  describeOutcome,
  getTripEndTime,
  describePaymentMethod,
} from '../../format/trips.js';
import { formatDistance, NO_DATA } from '../../format/units.js';

export function HistoryItem({ trip, onPress }) {
  const city = useCity();
  const isCompleted = trip.status === 'completed';
  const outcome = isCompleted
    ? `${formatDistance(trip.distanceKm)} · ${describePaymentMethod(trip.paymentMethod)}`
    : describeCancellation(trip);
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Card border="amberMuted" gap={10}>
        <Row isSpread>
          <Badge {...describeOutcome(trip)} />
          <Text variant="subheading">
            {isCompleted || trip.amountDue > 0 ? formatMoney(trip.amountDue, city) : NO_DATA}
          </Text>
        </Row>
        <TripStops trip={trip} />
        <Divider />
        <Row isSpread>
          <Text
            variant="caption"
            color="muted"
          >{`${formatClockTime(getTripEndTime(trip), city)} · ${outcome}`}</Text>
          {trip.ratingByPassenger && <Stars rating={trip.ratingByPassenger} />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: 12 },
});
