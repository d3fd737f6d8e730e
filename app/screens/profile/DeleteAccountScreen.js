import { isDriverRestricted } from '@flagfall/rules/drivers.js';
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
      {balance !== 0 && <Text color="muted">The network has 30 days to settle this with you.</Text>}
      {pendingPayout && (
        <Text color="muted">{`Your payout of ${formatMoney(pendingPayout.amount, city)} will still be sent.`}</Text>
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
      <Text variant="strong">Take your money first</Text>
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
      header={<ScreenHeader title="Delete account" />}
      footer={<Button variant="danger" title="Delete my account" onPress={dialog.open} />}
    >
      {isDriverRestricted(driver) ? (
        <RemainingBalance balance={driver.balance} />
      ) : (
        <BalanceWithPayout />
      )}
      <RowGroup>
        <GroupRow
          icon="log-out-outline"
          title="You’re signed out at once"
          subtitle="Location sharing stops, and this phone is cleared."
        />
        <GroupRow
          icon="trash-outline"
          title="Your details are erased"
          subtitle="Contacts, documents, routes and chats go once your money is settled."
        />
        <GroupRow
          icon="receipt-outline"
          title="Amounts stay"
          subtitle="The network keeps them for its books, without your name."
        />
      </RowGroup>
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Delete your account?"
        message="This can’t be undone."
        actions={<MutationButton mutation={deletion} variant="danger" title="Delete for good" />}
        closeTitle="Keep my account"
      />
    </Screen>
  );
}
