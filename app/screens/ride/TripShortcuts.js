import { isBeforeStart } from '@flagfall/rules/stages.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { describeUnread } from '../../components/IconButton.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLinks } from '../../hooks/useLinks.js';
import { CancelDialog } from './CancelDialog.js';
import { SafetyDialog } from './SafetyDialog.js';

function Shortcut({ icon, title, count, isOn, ...props }) {
  return (
    <Touchable
      aria-label={describeUnread(title, count)}
      aria-checked={isOn}
      style={styles.shortcut}
      {...props}
    >
      <IconCircle
        icon={icon}
        size={48}
        count={count}
        color={isOn ? 'onAmber' : 'amber'}
        background={isOn ? 'amber' : 'raised'}
      />
      <Text variant="caption" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

function LastRideShortcut() {
  const { shiftActions, showNotice } = useSession();
  const isLastRide = useSessionState((state) => Boolean(state.shift?.isLastRide));

  function toggleLastRide() {
    shiftActions.setLastRide(!isLastRide);
    showNotice(`You’ll ${isLastRide ? 'stay online' : 'go offline'} after this trip.`, 'good');
  }

  return (
    <Shortcut
      role="switch"
      icon="moon"
      title="Last ride"
      isOn={isLastRide}
      onPress={toggleLastRide}
    />
  );
}

export function TripShortcuts({ trip }) {
  const navigation = useNavigation();
  const links = useLinks();
  const unreadCount = useSessionState((state) => state.unreadMessageCount);
  const safety = useDisclosure();
  const cancellation = useDisclosure();
  return (
    <Row gap={0}>
      <Shortcut
        icon="chatbubble-ellipses"
        title="Chat"
        count={unreadCount}
        onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
      />
      {trip.passengerPhone && (
        <Shortcut icon="call" title="Call" onPress={() => links.callNumber(trip.passengerPhone)} />
      )}
      <Shortcut icon="shield-checkmark" title="Safety" onPress={safety.open} />
      {isBeforeStart(trip) ? (
        <Shortcut icon="close" title="Cancel" onPress={cancellation.open} />
      ) : (
        <LastRideShortcut />
      )}
      {safety.isOpen && <SafetyDialog onClose={safety.close} />}
      {cancellation.isOpen && <CancelDialog trip={trip} onClose={cancellation.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', alignSelf: 'flex-start', gap: 4 },
});
