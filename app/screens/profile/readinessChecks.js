import { isAccurateFix, MAX_FIX_AGE_MS } from '@flagfall/rules/pings.js';
import { Platform } from 'react-native';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { LocationDisclosure } from '../../components/LocationDisclosure.js';
import { GroupRow } from '../../components/RowGroup.js';
import { useDriver, useSession, useSessionState } from '../../context/SessionContext.js';
import { formatDuration } from '../../format/units.js';
import { useLocationAccess } from '../../hooks/useLocationAccess.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';

export function CheckRow({ isPassed, fixTitle, onFix, ...row }) {
  const accessory = isPassed ? (
    <Icon name="checkmark-circle" size={26} color="good" />
  ) : (
    onFix && (
      <Button
        variant="link"
        title={fixTitle}
        aria-label={`${fixTitle}: ${row.title}`}
        onPress={onFix}
      />
    )
  );
  return <GroupRow {...row} color={isPassed ? undefined : 'bad'} accessory={accessory} />;
}

export function AccountCheck({ blockers: { account, documents }, onOpenDocuments }) {
  if (account) return <CheckRow icon="person-outline" title="Account" subtitle={account} />;
  return (
    <CheckRow
      icon="document-text-outline"
      title="Documents"
      subtitle={documents ?? 'Approved and valid'}
      isPassed={!documents}
      fixTitle="Open"
      onFix={onOpenDocuments}
    />
  );
}

export function LocationCheck({ blocker }) {
  const { upgrade, disclosureProps } = useLocationAccess();
  const runsWhileClosed = !upgrade && Platform.OS !== 'ios';
  const detail = runsWhileClosed ? 'Allowed all the time' : 'Offers stop when the app is closed';
  return (
    <>
      <CheckRow
        icon="location-outline"
        title="Location"
        subtitle={blocker ?? detail}
        isPassed={!upgrade}
        fixTitle={upgrade?.title}
        onFix={upgrade?.start}
      />
      <LocationDisclosure {...disclosureProps} />
    </>
  );
}

export function AlertCheck({ onOpenSettings }) {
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

export function GpsCheck({ blocker }) {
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
      subtitle={isInaccurate ? 'Your position is too rough for offers' : (blocker ?? subtitle)}
      isPassed={isFresh && !isInaccurate && !blocker}
      fixTitle="Locate me"
      onFix={tracking.locateOnce}
    />
  );
}

export function ConnectionCheck({ blocker }) {
  const { socket } = useSession();
  return (
    <CheckRow
      icon="cellular-outline"
      title="Connection"
      subtitle={blocker ?? 'Connected to dispatch'}
      isPassed={!blocker}
      fixTitle="Reconnect"
      onFix={socket.reconnect}
    />
  );
}
