import { t } from '@flagfall/rules/i18n/translate.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeUnread } from '../../components/IconButton.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useLinks } from '../../hooks/useLinks.js';
import { CancelDialog } from './CancelDialog.js';
import { DestinationDialog } from './DestinationDialog.js';
import { ExtrasDialog } from './ExtrasDialog.js';
import { MoreDialog } from './MoreDialog.js';
import { ProblemDialog } from './ProblemReport.js';
import { SafetyDialog } from './SafetyDialog.js';
import { StartHereDialog } from './StartHereDialog.js';
import { useLastRide } from './useLastRide.js';

const DIALOGS = {
  safety: SafetyDialog,
  cancel: CancelDialog,
  more: MoreDialog,
  startHere: StartHereDialog,
  extras: ExtrasDialog,
  destination: DestinationDialog,
  problem: ProblemDialog,
};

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
  const { isLastRide, toggleLastRide } = useLastRide();
  return (
    <Shortcut
      role="switch"
      icon="moon"
      title={t('ride.shortcuts.lastRide')}
      isOn={isLastRide}
      onPress={toggleLastRide}
    />
  );
}

export function TripShortcuts({ trip }) {
  const navigation = useNavigation();
  const links = useLinks();
  const unreadCount = useSessionState((state) => state.unreadMessageCount);
  const [dialogName, setDialogName] = useState(null);
  const OpenDialog = DIALOGS[dialogName];
  return (
    <Row gap={0}>
      <Shortcut
        icon="chatbubble-ellipses"
        title={t('chat.title')}
        count={unreadCount}
        onPress={() => navigation.navigate('Chat', { tripId: trip.id })}
      />
      {trip.passengerPhone && (
        <Shortcut
          icon="call"
          title={t('ride.shortcuts.call')}
          onPress={() => links.callNumber(trip.passengerPhone)}
        />
      )}
      <Shortcut
        icon="shield-checkmark"
        title={t('ride.shortcuts.safety')}
        onPress={() => setDialogName('safety')}
      />
      {isBeforeStart(trip) ? (
        <Shortcut icon="close" title={t('common.cancel')} onPress={() => setDialogName('cancel')} />
      ) : (
        <LastRideShortcut />
      )}
      <Shortcut
        icon="ellipsis-horizontal"
        title={t('ride.more.title')}
        onPress={() => setDialogName('more')}
      />
      {OpenDialog && (
        <OpenDialog trip={trip} onOpenDialog={setDialogName} onClose={() => setDialogName(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', alignSelf: 'flex-start', gap: 4 },
});
