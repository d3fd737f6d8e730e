import { getFirstName } from '@flagfall/rules/names.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { sizes } from '../../constants/theme.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useIsShort } from '../../hooks/useIsShort.js';

function getLatestUnreadMessage({ messages, unreadMessageCount, trip }) {
  if (unreadMessageCount === 0) return null;
  const message = messages.findLast(({ sender }) => sender === 'passenger');
  // What was written before the pickup no longer matters once the passenger is aboard.
  return trip?.startedAt && message.sentAt < trip.startedAt ? null : message;
}

/** Lets the driver read the passenger's newest message without leaving the map. */
export function MessagePreview({ trip }) {
  const navigation = useNavigation();
  const message = useSessionState(getLatestUnreadMessage);
  const isShort = useIsShort();
  if (!message) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Chat', { tripId: trip.id })}>
      <Card border="divider" isCompact style={isShort && styles.shortCard}>
        <Row gap={10}>
          <Icon name="chatbubble-ellipses" size={20} />
          <Text numberOfLines={2}>{`${getFirstName(trip.passengerName)}: ${message.body}`}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortCard: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 4 },
});
