import { t } from '@flagfall/rules/i18n/translate.js';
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
      <Button title={t('payouts.request.start')} onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('payouts.request.question', { amount: formatMoney(balance, city) })}
        message={t('payouts.request.message', {
          holderName: payoutMethod.holderName,
          account: formatAccount(payoutMethod),
        })}
        actions={
          <MutationButton
            mutation={request}
            title={t('payouts.request.confirm')}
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
      <Button title={t('payouts.request.start')} isDisabled />
      <Text variant="caption" color="muted" align="center">
        {refusal.message}
      </Text>
    </>
  );
}
