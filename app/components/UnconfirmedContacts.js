import { useNavigation } from '@react-navigation/native';
import { useDriver, useSessionState } from '../context/SessionContext.js';
import { GroupRow, RowGroup } from './RowGroup.js';

/** Rows that lead to confirming the email and the phone, where that is still to do. */
export function UnconfirmedContacts() {
  const navigation = useNavigation();
  const { email, isEmailConfirmed, isPhoneConfirmed } = useDriver();
  const canConfirmPhone = useSessionState((state) => state.isSmsEnabled) && !isPhoneConfirmed;
  const canConfirmEmail = Boolean(email) && !isEmailConfirmed;
  if (!canConfirmEmail && !canConfirmPhone) return null;

  const openConfirmation = (channel) => navigation.navigate('ConfirmContact', { channel });
  return (
    <RowGroup>
      {canConfirmEmail && (
        <GroupRow
          icon="mail-outline"
          title="Confirm your email"
          onPress={() => openConfirmation('email')}
        />
      )}
      {canConfirmPhone && (
        <GroupRow
          icon="call-outline"
          title="Confirm your phone"
          onPress={() => openConfirmation('phone')}
        />
      )}
    </RowGroup>
  );
}
