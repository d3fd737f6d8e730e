import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { hasReceipt } from '../format/receipts.js';
import { IconButton } from './IconButton.js';

export function ReceiptButton({ trip }) {
  const navigation = useNavigation();
  if (!hasReceipt(trip)) return null;
  return (
    <IconButton
      icon="receipt-outline"
      label={t('receipt.title')}
      onPress={() => navigation.navigate('Receipt', { tripId: trip.id })}
    />
  );
}
