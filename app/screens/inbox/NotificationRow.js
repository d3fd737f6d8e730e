import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Column } from '../../components/Layout.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { colors, radii } from '../../constants/theme.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';

const KIND_ICONS = {
  offer: 'car',
  trip_update: 'navigate',
  document: 'document-text',
  payout: 'wallet',
};
const TOPIC_ICONS = { rating: 'star', cancellation: 'close-circle' };
const OFFER_BADGES = {
  accepted: { getLabel: () => t('inbox.offers.accepted'), tone: 'good' },
  declined: { getLabel: () => t('inbox.offers.declined'), tone: 'neutral' },
  expired: { getLabel: () => t('inbox.offers.expired'), tone: 'warning' },
  withdrawn: { getLabel: () => t('inbox.offers.withdrawn'), tone: 'neutral' },
};

export function NotificationRow({ notification, onPress }) {
  const { kind, topic, title, body, read, createdAt, offerResponse } = notification;
  const badge = OFFER_BADGES[offerResponse];
  const city = useCity();
  return (
    <ListRow
      icon={TOPIC_ICONS[topic] ?? KIND_ICONS[kind]}
      iconColor={read ? 'muted' : 'amber'}
      iconBackground={read ? 'card' : 'navy'}
      title={title}
      titleVariant={read ? 'body' : 'strong'}
      titleAccessory={badge && <Badge label={badge.getLabel()} tone={badge.tone} />}
      subtitle={body}
      onPress={onPress}
    >
      <Column gap={8} style={styles.status}>
        <Text variant="caption" color="muted">
          {formatClockTime(createdAt, city)}
        </Text>
        {!read && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', paddingTop: 2 },
  unreadDot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.amber },
});
