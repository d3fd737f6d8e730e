import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { useContactStatus } from '../hooks/useContactStatus.js';
import { Banner } from './Banner.js';
import { GroupRow, RowGroup } from './RowGroup.js';

const CHANNELS = {
  email: {
    icon: 'mail-outline',
    getTitle: () => t('components.contacts.confirmEmail'),
    getWarning: () => t('components.contacts.emailWarning'),
  },
  phone: {
    icon: 'call-outline',
    getTitle: () => t('components.contacts.confirmPhone'),
    getWarning: () => t('components.contacts.phoneWarning'),
  },
};

/** Rows that lead to confirming the email and the phone, where that is still to do. */
export function UnconfirmedContacts() {
  const navigation = useNavigation();
  const { unconfirmedChannels, canResetPassword } = useContactStatus();
  if (unconfirmedChannels.length === 0) return null;
  return (
    <RowGroup>
      {!canResetPassword && (
        <GroupRow
          color="amber"
          title={t('components.contacts.lockoutTitle')}
          subtitle={t('components.contacts.lockoutMessage')}
        />
      )}
      {unconfirmedChannels.map((channel) => (
        <GroupRow
          key={channel}
          icon={CHANNELS[channel].icon}
          title={CHANNELS[channel].getTitle()}
          onPress={() => navigation.navigate('ConfirmContact', { channel })}
        />
      ))}
    </RowGroup>
  );
}

/** Warns a driver who has no confirmed contact at all. */
export function UnconfirmedContactBanner() {
  const navigation = useNavigation();
  const { unconfirmedChannels, canResetPassword } = useContactStatus();
  const [channel] = unconfirmedChannels;
  if (canResetPassword || !channel) return null;
  return (
    <Banner
      icon="key"
      message={CHANNELS[channel].getWarning()}
      actionTitle={t('common.confirm')}
      onAction={() => navigation.navigate('ConfirmContact', { channel })}
    />
  );
}
