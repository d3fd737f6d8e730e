import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { formatBalanceChange, summarizeTransaction } from '../../format/transactions.js';

export function TransactionRow({ transaction, onPress }) {
  const city = useCity();
  const { amount, createdAt } = transaction;
  const { icon, title, detail } = summarizeTransaction(transaction);
  return (
    <ListRow
      icon={icon}
      title={title}
      titleLineCount={1}
      subtitle={[formatClockTime(createdAt, city), detail].filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <Text variant="strong" color={amount > 0 ? 'good' : 'text'} style={styles.amount}>
        {formatBalanceChange(amount, city)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
});
