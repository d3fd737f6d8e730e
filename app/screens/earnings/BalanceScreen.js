import { describeEntry } from '@flagfall/rules/entries.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PagedList } from '../../components/PagedList.js';
import { DataAge } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { describeBalance } from '../../format/payouts.js';
import { useEarnings, useLedgerEntries } from '../../services/earnings.service.js';

const ENTRY_ICONS = {
  fare: 'car',
  waiting_fee: 'time',
  extras: 'receipt',
  cancellation_fee: 'close-circle',
  tip: 'heart',
  commission: 'pie-chart',
  cash_kept: 'cash',
  bonus: 'gift',
  adjustment: 'swap-vertical',
  payout: 'card',
};
const getEntryTime = (entry) => entry.createdAt;

function EntryRow({ entry }) {
  const navigation = useNavigation();
  const city = useCity();
  const isCredit = entry.amount > 0;
  return (
    <ListRow
      icon={ENTRY_ICONS[entry.type]}
      iconColor={isCredit ? 'amber' : 'muted'}
      title={describeEntry(entry)}
      titleAccessory={
        <Text variant="strong" color={isCredit ? 'good' : 'text'}>
          {`${isCredit ? '+' : ''}${formatMoney(entry.amount, city, { fixedDecimals: true })}`}
        </Text>
      }
      subtitle={[formatClockTime(entry.createdAt, city), entry.note ?? entry.dropAddress]
        .filter(Boolean)
        .join(' · ')}
      onPress={entry.tripId && (() => navigation.navigate('TripDetail', { tripId: entry.tripId }))}
    />
  );
}

function BalanceSummary({ query }) {
  const { balance } = query.data;
  const { label, amount } = describeBalance(balance, useCity());
  return (
    <Card accessible background="navy" gap={2}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title">{amount}</Text>
      <DataAge query={query} />
      <Text variant="caption" color="muted">
        {balance < 0
          ? 'Commission on cash trips comes off your balance. Online fares pay it back.'
          : 'You already hold your cash fares, so only their commission counts here.'}
      </Text>
    </Card>
  );
}

export function BalanceScreen() {
  const balanceQuery = useEarnings('day');
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Balance" />}>
      <PagedList
        query={useLedgerEntries()}
        listName="entries"
        header={balanceQuery.data && <BalanceSummary query={balanceQuery} />}
        getTime={getEntryTime}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="Nothing here yet"
            message="Every fare, commission and payout will be listed here."
          />
        }
      />
    </Screen>
  );
}
