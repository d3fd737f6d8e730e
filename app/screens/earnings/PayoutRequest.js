import { formatMoney } from '@flagfall/rules/money.js';
import { getPayoutRefusal } from '@flagfall/rules/payouts.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { MutationButton } from '../../components/forms/MutationButton.js';
import { Text } from '../../components/Text.js';
import { useCity } from '../../context/SessionContext.js';
import { formatAccount } from '../../format/payouts.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { usePayoutRequest } from '../../services/payouts.service.js';

// Unmounted once the payout is pending, so a lost response leaves no open dialog.
function AllowedPayoutRequest({ summary: { balance, payoutMethod } }) {
  const city = useCity();
  const request = usePayoutRequest();
  const dialog = useDisclosure();
  return (
    <>
      <Button title="Request payout" onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={`Pay out ${formatMoney(balance, city)}?`}
        message={`Your whole balance goes to ${payoutMethod.holderName}, ${formatAccount(payoutMethod)}.`}
        actions={
          <MutationButton
            mutation={request}
            title="Confirm payout"
            isTapGuarded
            onPress={() => request.mutate(balance, { onSuccess: dialog.close })}
          />
        }
      />
    </>
  );
}

export function PayoutRequest({ summary }) {
  const refusal = getPayoutRefusal(summary, useCity());
  if (!refusal) return <AllowedPayoutRequest summary={summary} />;
  return (
    <>
      <Button title="Request payout" isDisabled />
      <Text variant="caption" color="muted" align="center">
        {refusal.message}
      </Text>
    </>
  );
}
