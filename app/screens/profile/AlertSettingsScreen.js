import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { Banner } from '../../components/Banner.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { useRuntime } from '../../context/RuntimeContext.js';
import { useDriver } from '../../context/SessionContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { usePermission } from '../../hooks/usePermission.js';
import { usePreferencesUpdate } from '../../services/profile.service.js';

const ALERT_ROWS = {
  offer: { icon: 'car-outline', title: 'Ride offers', subtitle: 'Ring and vibrate' },
  message: {
    icon: 'chatbubble-ellipses-outline',
    title: 'Messages',
    subtitle: 'From your passenger',
  },
  trip_update: {
    icon: 'navigate-outline',
    title: 'Trip updates',
    subtitle: 'Cancellations and ratings',
  },
  document: { icon: 'document-text-outline', title: 'Documents', subtitle: 'Reviews and expiry' },
  payout: { icon: 'wallet-outline', title: 'Money', subtitle: 'Payouts and balance changes' },
};

const PERMISSION_WARNINGS = {
  undetermined: 'Allow notifications to hear offers while Flagfall is in the background.',
  denied:
    'Your phone blocks Flagfall’s alerts, so offers show only while the app is open. Turn on Notifications for Flagfall in Settings.',
};

function AlertToggleRow({ kind }) {
  const { showNotice } = useRuntime();
  const isOn = useDriver().alertSettings[kind];
  const update = usePreferencesUpdate();
  const row = ALERT_ROWS[kind];

  function toggleAlert() {
    update.mutate(
      { alertSettings: { [kind]: !isOn } },
      { onError: (error) => showNotice(getErrorMessage(error)) },
    );
  }

  return (
    <GroupRow
      {...row}
      accessory={
        <Toggle label={row.title} isOn={isOn} isLoading={update.isPending} onPress={toggleAlert} />
      }
    />
  );
}

export function AlertSettingsScreen() {
  const { permission, upgrade } = usePermission('alerts');
  const warning = PERMISSION_WARNINGS[permission];
  return (
    <Screen header={<ScreenHeader title="Alert settings" />}>
      {warning && (
        <Banner
          icon="notifications-off"
          message={warning}
          actionTitle={upgrade.title}
          onAction={upgrade.start}
        />
      )}
      <RowGroup>
        {ALERT_KINDS.map((kind) => (
          <AlertToggleRow key={kind} kind={kind} />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted">
        Whatever you turn off still shows in the app, silently. You’re always alerted when dispatch
        answers you or changes a trip, and when you’re taken offline, suspended or approved.
      </Text>
    </Screen>
  );
}
