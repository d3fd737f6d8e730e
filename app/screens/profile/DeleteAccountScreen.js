import { isDriverRestricted } from '@flagfall/rules/drivers.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getPayoutRefusal } from '@flagfall/rules/payouts.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailLine } from '../../components/DetailLine.js';
import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { useCity, useDriver } from '../../context/SessionContext.js';
import { describeBalance } from '../../format/payouts.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useAccountDeletion } from '../../services/auth.service.js';
import { useEarnings } from '../../services/earnings.service.js';
import { PayoutBalance } from '../earnings/PayoutBalance.js';

function RemainingBalance({ balance, pendingPayout }) {
  const city = useCity();
  const { label, amount } = describeBalance(balance, city);
  return (
    <Card gap={4}>
      <DetailLine isTotal label={label} value={amount} />
      {balance !== 0 && <Text color="muted">{t('profile.deletion.settlement')}</Text>}
      {pendingPayout && (
        <Text color="muted">
          {t('profile.deletion.pendingPayout', { amount: formatMoney(pendingPayout.amount, city) })}
        </Text>
      )}
    </Card>
  );
}

function BalanceWithPayout() {
  const city = useCity();
  const driver = useDriver();
  const query = useEarnings('day');
  const summary = query.data;
  const refusal = summary && getPayoutRefusal(summary, city);
  if (!summary || (refusal && refusal.code !== 'payout_method_missing')) {
    return (
      <RemainingBalance
        balance={(summary ?? driver).balance}
        pendingPayout={summary?.pendingPayout}
      />
    );
  }
  return (
    <>
      <Text variant="strong">{t('profile.deletion.takeMoney')}</Text>
      <PayoutBalance query={query} />
    </>
  );
}

export function DeleteAccountScreen() {
  const driver = useDriver();
  const deletion = useAccountDeletion();
  const dialog = useDisclosure();
  return (
    <Screen
      header={<ScreenHeader title={t('profile.deletion.title')} />}
      footer={<Button variant="danger" title={t('profile.deletion.start')} onPress={dialog.open} />}
    >
      {isDriverRestricted(driver) ? (
        <RemainingBalance balance={driver.balance} />
      ) : (
        <BalanceWithPayout />
      )}
      <RowGroup>
        <GroupRow
          icon="log-out-outline"
          title={t('profile.deletion.signedOut.title')}
          subtitle={t('profile.deletion.signedOut.subtitle')}
        />
        <GroupRow
          icon="trash-outline"
          title={t('profile.deletion.erased.title')}
          subtitle={t('profile.deletion.erased.subtitle')}
        />
        <GroupRow
          icon="receipt-outline"
          title={t('profile.deletion.kept.title')}
          subtitle={t('profile.deletion.kept.subtitle')}
        />
      </RowGroup>
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('profile.deletion.question')}
        message={t('profile.deletion.warning')}
        actions={
          <MutationButton
            mutation={deletion}
            variant="danger"
            title={t('profile.deletion.confirm')}
          />
        }
        closeTitle={t('profile.deletion.cancel')}
      />
    </Screen>
  );
}
