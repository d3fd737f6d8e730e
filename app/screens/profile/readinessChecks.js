import { t } from '@flagfall/rules/i18n/translate.js';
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
  if (account) {
    return <CheckRow icon="person-outline" title={t('readiness.account')} subtitle={account} />;
  }
  return (
    <CheckRow
      icon="document-text-outline"
      title={t('readiness.documents.title')}
      subtitle={documents ?? t('readiness.documents.valid')}
      isPassed={!documents}
      fixTitle={t('readiness.documents.open')}
      onFix={onOpenDocuments}
    />
  );
}

export function LocationCheck({ blocker }) {
  const { upgrade, disclosureProps } = useLocationAccess();
  const runsWhileClosed = !upgrade && Platform.OS !== 'ios';
  const detail = runsWhileClosed
    ? t('readiness.location.always')
    : t('readiness.location.whileOpen');
  return (
    <>
      <CheckRow
        icon="location-outline"
        title={t('readiness.location.title')}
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
  const row = { icon: 'notifications-outline', title: t('readiness.alerts.title') };
  if (permission !== 'granted') {
    return (
      <CheckRow
        {...row}
        subtitle={t('readiness.alerts.notAllowed')}
        fixTitle={upgrade.title}
        onFix={upgrade.start}
      />
    );
  }
  return (
    <CheckRow
      {...row}
      subtitle={isEnabled ? t('readiness.alerts.on') : t('readiness.alerts.off')}
      isPassed={isEnabled}
      fixTitle={t('readiness.alerts.turnOn')}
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
      ? t('readiness.gps.noPosition')
      : t('readiness.gps.lastPosition', {
          age: isFresh ? `${ageS} s` : formatDuration(ageS * 1000),
        });
  return (
    <CheckRow
      icon="locate-outline"
      title="GPS"
      subtitle={isInaccurate ? t('readiness.gps.inaccurate') : (blocker ?? subtitle)}
      isPassed={isFresh && !isInaccurate && !blocker}
      fixTitle={t('readiness.gps.locate')}
      onFix={tracking.locateOnce}
    />
  );
}

export function ConnectionCheck({ blocker }) {
  const { socket } = useSession();
  return (
    <CheckRow
      icon="cellular-outline"
      title={t('readiness.connection.title')}
      subtitle={blocker ?? t('readiness.connection.connected')}
      isPassed={!blocker}
      fixTitle={t('readiness.connection.reconnect')}
      onFix={socket.reconnect}
    />
  );
}
