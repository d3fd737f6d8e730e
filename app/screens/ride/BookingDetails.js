import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { colors, radii } from '../../constants/theme.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { useIsShort } from '../../hooks/useIsShort.js';

// A longer note would push the shortcuts out of the panel. More shows all of it.
const MAX_LINE_COUNT = 3;

function listDetails({ pickupAt, passengerCount, note }, city) {
  return [
    {
      icon: 'time-outline',
      text: pickupAt && t('ride.booking.pickupTime', { time: formatClockTime(pickupAt, city) }),
    },
    {
      icon: 'people-outline',
      text: passengerCount && t('ride.booking.passengerCount', { count: passengerCount }),
    },
    { icon: 'document-text-outline', text: note },
  ].filter(({ text }) => text);
}

/** The optional parts of a booking. `ride` is a trip, or an offer, which has no note. */
export function BookingDetails({ ride }) {
  const details = listDetails(ride, useCity());
  const isCompact = useIsShort();
  if (details.length === 0) return null;

  if (isCompact) {
    return (
      <Row style={[styles.details, styles.compactDetails]}>
        <Text variant="caption" numberOfLines={MAX_LINE_COUNT}>
          {details.map(({ text }) => text).join(' · ')}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={10} style={styles.details}>
      {details.map(({ icon, text }) => (
        <Row key={icon} gap={6} style={styles.shrinking}>
          <Icon name={icon} size={18} />
          <Text variant="label" numberOfLines={MAX_LINE_COUNT} style={styles.shrinking}>
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: {
    flexWrap: 'wrap',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.navy,
  },
  compactDetails: { paddingVertical: 6 },
  shrinking: { flexShrink: 1 },
});
