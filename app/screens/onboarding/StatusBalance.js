import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { IconButton } from '../../components/IconButton.js';
import { Divider, Row } from '../../components/Layout.js';
import { LoadFailureBanner } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { useCity, useDriver } from '../../context/SessionContext.js';
import { formatPeriod } from '../../format/dates.js';
import { describeBalance } from '../../format/payouts.js';
import { NO_DATA } from '../../format/units.js';
import { useToday } from '../../hooks/useToday.js';
import { useBrowsedEarnings, useStatementSharing } from '../../services/earnings.service.js';

/** The money of a driver who has only the status screen: the balance, and any month's statement. */
export function StatusBalance() {
  const city = useCity();
  const today = useToday();
  const { balance } = useDriver();
  const { label, amount } = describeBalance(balance, city);
  const [offset, setOffset] = useState(0);
  const query = useBrowsedEarnings('month', offset);
  const sharing = useStatementSharing();
  const { period, pendingPayout } = query.data ?? {};
  return (
    <Card gap={8}>
      {/* This driver cannot request a payout. */}
      <DetailLine
        isTotal
        label={balance < 0 ? label : t('earnings.balance.title')}
        value={amount}
      />
      {pendingPayout && (
        <DetailLine label={t('payouts.pending')} value={formatMoney(pendingPayout.amount, city)} />
      )}
      <Divider />
      <Row isSpread>
        <IconButton
          icon="chevron-back"
          label={t('earnings.period.month.previous')}
          background="transparent"
          isDisabled={!period?.hasEarlier}
          onPress={() => setOffset(offset + 1)}
        />
        <Text>{period ? formatPeriod(period, today) : NO_DATA}</Text>
        <IconButton
          icon="chevron-forward"
          label={t('earnings.period.month.next')}
          background="transparent"
          isDisabled={offset === 0}
          onPress={() => setOffset(offset - 1)}
        />
      </Row>
      <LoadFailureBanner query={query} message={t('earnings.period.month.loadFailed')} />
      <MutationButton
        mutation={sharing}
        variant="outline"
        icon="download-outline"
        title={t('earnings.statement.share')}
        isDisabled={!period}
        onPress={() => sharing.mutate(period)}
      />
    </Card>
  );
}
