import { t } from '@flagfall/rules/i18n/translate.js';
import { ALERT_KINDS } from '@flagfall/rules/schemas/accounts.js';
import { Banner } from '../../components/Banner.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { Toggle } from '../../components/Toggle.js';
import { useDriver } from '../../context/SessionContext.js';
import { useErrorNotice } from '../../hooks/useErrorNotice.js';
import { usePermission } from '../../hooks/usePermission.js';
import { usePreferencesUpdate } from '../../services/profile.service.js';

const ALERT_ROWS = {
  offer: {
    icon: 'car-outline',
    getTitle: () => t('profile.alerts.offer.title'),
    getSubtitle: () => t('profile.alerts.offer.subtitle'),
  },
  message: {
    icon: 'chatbubble-ellipses-outline',
    getTitle: () => t('profile.alerts.message.title'),
    getSubtitle: () => t('profile.alerts.message.subtitle'),
  },
  trip_update: {
    icon: 'navigate-outline',
    getTitle: () => t('profile.alerts.tripUpdate.title'),
    getSubtitle: () => t('profile.alerts.tripUpdate.subtitle'),
  },
  document: {
    icon: 'document-text-outline',
    getTitle: () => t('profile.alerts.document.title'),
    getSubtitle: () => t('profile.alerts.document.subtitle'),
  },
  payout: {
    icon: 'wallet-outline',
    getTitle: () => t('profile.alerts.payout.title'),
    getSubtitle: () => t('profile.alerts.payout.subtitle'),
  },
};

const PERMISSION_WARNINGS = {
  undetermined: () => t('profile.alerts.permissionNeeded'),
  denied: () => t('profile.alerts.permissionDenied'),
};

function AlertToggleRow({ kind }) {
  const onError = useErrorNotice();
  const isOn = useDriver().alertSettings[kind];
  const update = usePreferencesUpdate();
  const { icon, getTitle, getSubtitle } = ALERT_ROWS[kind];

  function toggleAlert() {
    update.mutate({ alertSettings: { [kind]: !isOn } }, { onError });
  }

  return (
    <GroupRow
      icon={icon}
      title={getTitle()}
      subtitle={getSubtitle()}
      accessory={
        <Toggle label={getTitle()} isOn={isOn} isLoading={update.isPending} onPress={toggleAlert} />
      }
    />
  );
}

export function AlertSettingsScreen() {
  const { permission, upgrade } = usePermission('alerts');
  const warning = PERMISSION_WARNINGS[permission]?.();
  return (
    <Screen header={<ScreenHeader title={t('profile.alerts.title')} />}>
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
        {t('profile.alerts.explanation')}
      </Text>
    </Screen>
  );
}
