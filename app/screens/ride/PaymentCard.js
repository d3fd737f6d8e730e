import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { describePayment } from '../../format/trips.js';

function describeCollection(trip) {
  const name = getFirstName(trip.passengerName);
  if (trip.paymentMethod === 'online') return t('ride.collection.paysOnline', { name });
  if (trip.paymentState === 'paid') return t('ride.collection.paidDispatch', { name });
  if (trip.paymentState === 'cash_collected') return t('ride.collection.paidInCash', { name });
  return trip.amountDue > 0
    ? t('ride.collection.cashDue', { name })
    : t('ride.collection.nothingDue');
}

export function PaymentCard({ trip }) {
  const city = useCity();
  const hasUnsentTrip = useSessionState((state) => state.hasUnsentTrip);
  const isBalancePending = hasUnsentTrip && trip.paymentMethod === 'online';
  const badge = isBalancePending
    ? { label: t('ride.paymentStates.balancePending'), tone: 'good' }
    : describePayment(trip);
  return (
    <Card background="navy" border="amberMuted" gap={2} isCentered style={styles.card}>
      <Text variant="overline" color="muted" align="center">
        {describeCollection(trip)}
      </Text>
      <Text
        variant="money"
        color="amber"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {formatMoney(trip.paymentState === 'cash_collected' ? trip.cashKept : trip.amountDue, city)}
      </Text>
      <Badge {...badge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 18 },
  amount: { fontSize: 56 },
});
