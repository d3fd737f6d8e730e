import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Dialog } from '../../components/Dialog.js';
import { Divider } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime, formatDayHeading, toLocalDate } from '../../format/dates.js';
import { formatTransferReference } from '../../format/payouts.js';
import {
  describeTransactionLine,
  formatBalanceChange,
  summarizeTransaction,
} from '../../format/transactions.js';
import { useToday } from '../../hooks/useToday.js';

export function TransactionDialog({ transaction, onClose }) {
  const { createdAt, amount, lines, trip, payout } = transaction;
  const navigation = useNavigation();
  const city = useCity();
  const day = formatDayHeading(toLocalDate(createdAt, city), useToday());
  const { title, detail } = summarizeTransaction(transaction);

  function openTrip() {
    onClose();
    navigation.navigate('TripDetail', { tripId: trip.id });
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={title}
      message={[day, formatClockTime(createdAt, city), detail].filter(Boolean).join(' · ')}
      closeTitle={t('common.close')}
      actions={
        trip && (
          <Button variant="outline" title={t('earnings.transaction.openTrip')} onPress={openTrip} />
        )
      }
    >
      <Card gap={8}>
        {lines.map((line, index) => (
          <DetailLine
            key={index}
            label={describeTransactionLine(transaction, line)}
            value={formatBalanceChange(line.amount, city)}
          />
        ))}
        <Divider />
        <DetailLine
          isTotal
          label={t('earnings.transaction.balanceChange')}
          value={formatBalanceChange(amount, city)}
          valueColor={amount > 0 ? 'good' : 'text'}
        />
      </Card>
      {payout?.providerRef && <Text selectable>{formatTransferReference(payout)}</Text>}
    </Dialog>
  );
}
