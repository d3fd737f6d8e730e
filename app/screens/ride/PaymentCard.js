import { getFirstName } from '@flagfall/rules/contacts.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Text } from '../../components/Text.js';
import { useCity, useSessionState } from '../../context/SessionContext.js';
import { describePayment } from '../../format/trips.js';

const PENDING_BALANCE_BADGE = { label: 'Goes to your balance', tone: 'good' };

function describeCollection(trip) {
  const firstName = getFirstName(trip.passengerName);
  if (trip.paymentMethod === 'online') return `${firstName} pays online. Collect nothing`;
  if (trip.paymentState === 'paid') return `${firstName} paid dispatch. Collect nothing`;
  if (trip.paymentState === 'cash_collected') return `${firstName} paid in cash`;
  return trip.amountDue > 0 ? `Collect in cash from ${firstName}` : 'Nothing to collect';
}

export function PaymentCard({ trip }) {
  const city = useCity();
  const hasUnsentTrip = useSessionState((state) => state.hasUnsentTrip);
  const isBalancePending = hasUnsentTrip && trip.paymentMethod === 'online';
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
      <Badge {...(isBalancePending ? PENDING_BALANCE_BADGE : describePayment(trip))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 18 },
  amount: { fontSize: 56 },
});
