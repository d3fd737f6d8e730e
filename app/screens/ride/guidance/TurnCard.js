import { t } from '@flagfall/rules/i18n/translate.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { colors, radii } from '../../../constants/theme.js';
import { useCity, useIsDisconnected } from '../../../context/SessionContext.js';
import { formatClockTime } from '../../../format/dates.js';
import { describeTurn, roundTurnDistanceM } from '../../../format/turns.js';
import { formatDistance, formatMinutes } from '../../../format/units.js';
import { useIsShort } from '../../../hooks/useIsShort.js';
import { useServerTimeValue } from '../../../hooks/useServerTime.js';
import { TurnArrow } from './TurnArrow.js';

const MAX_SHORT_NAME_LENGTH = 30;

function describeDistance({ maneuver }, distanceM) {
  if (distanceM > 0) return formatDistance(distanceM / 1000);
  return maneuver === 'arrive' ? t('guidance.distance.here') : t('guidance.distance.now');
}

function describeStreet(turn, distanceM) {
  if (turn.maneuver !== 'arrive') return turn.name || describeTurn(turn);
  return distanceM > 0 ? t('guidance.stop.ahead') : t('guidance.stop.reached');
}

function NextTurn({ turn, isCompact }) {
  const distanceM = roundTurnDistanceM(turn.distanceM);
  const street = describeStreet(turn, distanceM);
  const isSmall = isCompact || street.length > MAX_SHORT_NAME_LENGTH;
  return (
    <>
      <TurnArrow turn={turn} label={describeTurn(turn)} />
      <Column isFlexible>
        <Text variant={isCompact ? 'title' : 'hero'} style={styles.figures}>
          {describeDistance(turn, distanceM)}
        </Text>
        <Text role="heading" variant={isSmall ? 'strong' : 'heading'} numberOfLines={2}>
          {street}
        </Text>
      </Column>
    </>
  );
}

function OffRouteNotice() {
  const isDisconnected = useIsDisconnected();
  return (
    <>
      <Icon name="warning" size={36} />
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {t('guidance.offRoute.title')}
        </Text>
        <Text variant="caption" color="muted">
          {isDisconnected ? t('guidance.offRoute.disconnected') : t('guidance.offRoute.rerouting')}
        </Text>
      </Column>
    </>
  );
}

function Arrival({ isPickup, route: { distanceKm, durationMin } }) {
  const city = useCity();
  const currentMinute = useServerTimeValue((nowMs) => Math.floor(nowMs / MINUTE_MS));
  const time = formatClockTime((currentMinute + durationMin) * MINUTE_MS, city);
  return (
    <Text variant="label" color="amber" style={styles.arrival}>
      {`${time} · ${isPickup ? formatMinutes(durationMin) : formatDistance(distanceKm)}`}
    </Text>
  );
}

/** Takes the result of `useNextStop`, which has a `turn` unless the car is off the route. */
export function TurnCard({ nextStop, accessory }) {
  const { isPickup, address, route, turn } = nextStop;
  const isCompact = useIsShort();
  return (
    <Column style={styles.card}>
      <Row style={[styles.turn, isCompact && styles.compactTurn]}>
        {turn ? <NextTurn turn={turn} isCompact={isCompact} /> : <OffRouteNotice />}
        {accessory}
      </Row>
      <Row isSpread style={styles.stop}>
        <Text variant={isCompact ? 'caption' : 'label'} numberOfLines={3}>
          {isPickup
            ? t('guidance.stop.pickupAddress', { address })
            : t('guidance.stop.dropOffAddress', { address })}
        </Text>
        {turn && route.distanceKm > 0 && <Arrival isPickup={isPickup} route={route} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.navy,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  turn: { paddingHorizontal: 14, paddingVertical: 12 },
  compactTurn: { paddingHorizontal: 10, paddingVertical: 6 },
  stop: { paddingHorizontal: 14, paddingVertical: 7, backgroundColor: colors.shade },
  figures: { fontVariant: ['tabular-nums'] },
  arrival: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
