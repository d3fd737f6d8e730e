import { useNavigation } from '@react-navigation/native';
import { useContactStatus } from '../hooks/useContactStatus.js';
import { Banner } from './Banner.js';
import { GroupRow, RowGroup } from './RowGroup.js';

const CHANNELS = {
  email: {
    icon: 'mail-outline',
    title: 'Confirm your email',
    warning: 'Confirm your email, so you can reset a forgotten password.',
  },
  phone: {
    icon: 'call-outline',
    title: 'Confirm your phone',
    warning: 'Confirm your phone, so you can reset a forgotten password.',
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
          title="Don’t get locked out"
          subtitle="A forgotten password can only be reset through a contact you have confirmed."
        />
      )}
      {unconfirmedChannels.map((channel) => (
        <GroupRow
          key={channel}
          icon={CHANNELS[channel].icon}
          title={CHANNELS[channel].title}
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
      message={CHANNELS[channel].warning}
      actionTitle="Confirm"
      onAction={() => navigation.navigate('ConfirmContact', { channel })}
    />
  );
}
