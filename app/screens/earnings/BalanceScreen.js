import { t } from '@flagfall/rules/i18n/translate.js';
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
          {t('earnings.balance.cashHint')}
        </Text>
      )}
    </Card>
  );
}

export function BalanceScreen() {
  const [openTransaction, setOpenTransaction] = useState(null);
  const balanceQuery = useEarnings('day');
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('earnings.balance.title')} />}>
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
            title={t('earnings.balance.empty.title')}
            message={t('earnings.balance.empty.message')}
          />
        }
      />
      {openTransaction && (
        <TransactionDialog transaction={openTransaction} onClose={() => setOpenTransaction(null)} />
      )}
    </Screen>
  );
}
