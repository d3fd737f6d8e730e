import { describeDropOff } from '@flagfall/rules/destinations.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme.js';
import { IconCircle } from './IconCircle.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

function Stop({ icon, label, detail, address, hasConnector, isExpanded }) {
  return (
    <Row style={styles.stop}>
      <Column isCentered gap={2}>
        <IconCircle icon={icon} size={32} color="text" background="raised" />
        {hasConnector && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={hasConnector && styles.spaced}>
        <Text variant="overline" color="muted">
          {detail ? `${label} · ${detail}` : label}
        </Text>
        <Text variant="strong" numberOfLines={isExpanded ? undefined : 2}>
          {address}
        </Text>
      </Column>
    </Row>
  );
}

export function TripStops({ trip, pickupDetail, dropDetail, isExpanded }) {
  return (
    <View>
      <Stop
        icon="navigate"
        label={t('guidance.stop.pickup')}
        detail={pickupDetail}
        address={trip.pickupAddress}
        isExpanded={isExpanded}
        hasConnector
      />
      <Stop
        icon="location"
        label={t('guidance.stop.dropOff')}
        detail={dropDetail}
        address={describeDropOff(trip)}
        isExpanded={isExpanded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { alignItems: 'stretch' },
  spaced: { paddingBottom: 10 },
  connector: { flex: 1, width: 2, marginBottom: 2, backgroundColor: colors.amber },
});
