import { isAccurateFix, MAX_FIX_AGE_MS } from '@flagfall/rules/pings.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import {
  useDriver,
  useIsDisconnected,
  useSession,
  useSessionState,
} from '../../context/SessionContext.js';
import { formatDuration } from '../../format/units.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';

const TEST_RING_DURATION_MS = 3000;
const LOCATION_DETAILS = {
  always: 'Allowed all the time',
  whileInUse: 'Offers stop when the app is closed',
};

function CheckRow({ isPassed, fixTitle, onFix, ...row }) {
  const accessory = isPassed ? (
    <Icon name="checkmark-circle" size={26} color="good" />
  ) : (
    <Button
      variant="link"
      title={fixTitle}
      aria-label={`${fixTitle}: ${row.title}`}
      onPress={onFix}
    />
  );
  return <GroupRow {...row} color={isPassed ? undefined : 'bad'} accessory={accessory} />;
}

function LocationCheck() {
  const { permission, upgrade } = usePermission('location');
  const subtitle = LOCATION_DETAILS[permission] ?? 'Not allowed';
  return (
    <CheckRow
      icon="location-outline"
      title="Location"
      subtitle={subtitle}
      isPassed={permission === 'always'}
      fixTitle={upgrade.title}
      onFix={upgrade.start}
    />
  );
}

function AlertCheck({ onOpenSettings }) {
  const { permission, upgrade } = usePermission('alerts');
  const isEnabled = useDriver().alertSettings.offer;
  const row = { icon: 'notifications-outline', title: 'Offer alerts' };
  if (permission !== 'granted') {
    return (
      <CheckRow {...row} subtitle="Not allowed" fixTitle={upgrade.title} onFix={upgrade.start} />
    );
  }
  return (
    <CheckRow
      {...row}
      subtitle={isEnabled ? 'On' : 'Turned off'}
      isPassed={isEnabled}
      fixTitle="Turn on"
      onFix={onOpenSettings}
    />
  );
}

function GpsCheck() {
  const { tracking } = useSession();
  const fixTimeMs = useSessionState((state) => state.position?.timeMs ?? -Infinity);
  const isInaccurate = useSessionState(
    ({ position }) => Boolean(position) && !isAccurateFix(position),
  );
  const ageS = useServerTimeValue((nowMs) => Math.max(0, Math.floor((nowMs - fixTimeMs) / 1000)));
  const isFresh = ageS * 1000 < MAX_FIX_AGE_MS;
  const subtitle =
    ageS === Infinity
      ? 'No position yet'
      : `Last position ${isFresh ? `${ageS} s` : formatDuration(ageS * 1000)} ago`;
  return (
    <CheckRow
      icon="locate-outline"
      title="GPS"
      subtitle={isInaccurate ? 'Your position is too rough for offers' : subtitle}
      isPassed={isFresh && !isInaccurate}
      fixTitle="Locate me"
      onFix={tracking.locateOnce}
    />
  );
}

function ConnectionCheck() {
  const { socket } = useSession();
  const isConnected = !useIsDisconnected();
  const subtitle = isConnected ? 'Connected to dispatch' : 'Check your mobile data';
  return (
    <CheckRow
      icon="cellular-outline"
      title="Connection"
      subtitle={subtitle}
      isPassed={isConnected}
      fixTitle="Reconnect"
      onFix={socket.reconnect}
    />
  );
}

export function ReadinessScreen({ navigation }) {
  const { alerts } = usePlatform();
  const isApproved = useDriver().status === 'approved';

  function playTestAlert() {
    alerts.startRinging();
    alerts.showNotification({
      id: 'test',
      kind: 'trip_update',
      title: 'Test alert',
      body: 'Flagfall can reach you.',
    });
    setTimeout(alerts.stopRinging, TEST_RING_DURATION_MS);
  }

  return (
    <Screen header={<ScreenHeader title="Ready to drive?" />}>
      <Text color="muted">
        {isApproved
          ? 'Offers reach you when all four of these work.'
          : 'Offers start once your account is approved. They need all four of these.'}
      </Text>
      <RowGroup>
        <LocationCheck />
        <AlertCheck onOpenSettings={() => navigation.navigate('AlertSettings')} />
        <GpsCheck />
        <ConnectionCheck />
      </RowGroup>
      <Button
        variant="outline"
        icon="volume-high-outline"
        title="Play a test alert"
        onPress={playTestAlert}
      />
    </Screen>
  );
}
