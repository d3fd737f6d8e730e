import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet } from 'react-native';
import { useDriver, useSessionState } from '../context/SessionContext.js';
import { describeDriverStatus } from '../format/drivers.js';
import { DriverAvatar } from './Avatar.js';
import { Badge } from './Badge.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

export function DriverIdentity({ avatarSize }) {
  const { fullName, status, rating } = useDriver();
  const { make, model, plate } = useSessionState((state) => state.vehicle);
  return (
    <Row gap={14}>
      <DriverAvatar size={avatarSize} />
      <Column isFlexible gap={2}>
        <Text variant="heading" numberOfLines={3}>
          {fullName}
        </Text>
        <Text variant="caption" color="muted">{`${make} ${model} · ${plate}`}</Text>
        <Row gap={8} style={styles.badges}>
          <Badge {...describeDriverStatus(status)} />
          {rating !== null && (
            <Row
              accessible
              role="img"
              aria-label={t('components.rating.driver', { rating })}
              gap={4}
            >
              <Icon name="star" size={16} />
              <Text variant="label">{formatDecimal(rating, 1)}</Text>
            </Row>
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', marginTop: 3 },
});
