import { getFirstName } from '@flagfall/rules/contacts.js';
import { priceTrip } from '@flagfall/rules/fare.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity, useSession, useSessionState } from '../../context/SessionContext.js';
import { formatMinutes } from '../../format/units.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';

const REFRESH_INTERVAL_MS = TRIP_PING_INTERVAL_MS + SECOND_MS;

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
  const { clock } = useSession();
  const track = useSessionState((state) => state.track);
  const city = useCity();
  // Measuring reads the whole track, so it runs once per ping, and on a timer only while none comes.
  const lastPingMs = toEpochMs(track.at(-1)?.recordedAt ?? trip.startedAt);
  useServerTimeValue((nowMs) => Math.floor((nowMs - lastPingMs) / REFRESH_INTERVAL_MS));
  const { fare, distanceKm, durationMin, isEstimated } = priceTrip(trip, track, clock.now());
  const meteredLabel = fare === trip.rates.minimum ? 'Minimum fare' : 'Fare so far';
  return (
    <Row isSpread gap={4} style={styles.meter}>
      <Column accessible>
        <Text variant="overline" color="muted">
          {isEstimated ? 'Estimated fare' : meteredLabel}
        </Text>
        <Text variant="money" color="amber">
          {formatMoney(fare, city)}
        </Text>
      </Column>
      <Row gap={18}>
        <Reading value={`${distanceKm.toFixed(1)} km`} caption="driven" />
        <Reading
          value={formatMinutes(durationMin)}
          caption={`with ${getFirstName(trip.passengerName)}`}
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
