import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Column } from '../../components/Layout.js';
import { PagedList } from '../../components/PagedList.js';
import { DataAge } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { describeBalance } from '../../format/payouts.js';
import { useEarnings, useTransactions } from '../../services/earnings.service.js';
import { DebtDetails } from './DebtDetails.js';
import { TransactionDialog } from './TransactionDialog.js';
import { TransactionRow } from './TransactionRow.js';

const getTransactionTime = (transaction) => transaction.createdAt;

function BalanceSummary({ query }) {
  const { balance } = query.data;
  const { label, amount } = describeBalance(balance, useCity());
  return (
    <Card background="navy" gap={2}>
      <Column accessible gap={2}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="title">{amount}</Text>
        <DataAge query={query} />
      </Column>
      {balance < 0 ? (
        <DebtDetails />
      ) : (
        <Text variant="caption" color="muted">
          You already hold your cash fares, so only their commission counts here.
        </Text>
      )}
    </Card>
  );
}

export function BalanceScreen() {
  const [openTransaction, setOpenTransaction] = useState(null);
  const balanceQuery = useEarnings('day');
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Balance" />}>
      <PagedList
        query={useTransactions()}
        listName="transactions"
        header={balanceQuery.data && <BalanceSummary query={balanceQuery} />}
        getTime={getTransactionTime}
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            onPress={() => setOpenTransaction(transaction)}
          />
        )}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title="Nothing here yet"
            message="Every trip, bonus and payout will be listed here."
          />
        }
      />
      {openTransaction && (
        <TransactionDialog transaction={openTransaction} onClose={() => setOpenTransaction(null)} />
      )}
    </Screen>
  );
}
