import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getCashDue } from '@flagfall/rules/stages.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function LatePayment({ trip }) {
  const { confirmLatePayment } = useSession().tripActions;
  const amount = formatMoney(getCashDue(trip), useCity());
  const dialog = useDisclosure();

  function confirmPayment() {
    dialog.close();
    confirmLatePayment(trip.id, getCashDue(trip));
  }

  return (
    <>
      <Button
        variant="outline"
        icon="cash"
        title={t('history.latePayment.record')}
        onPress={dialog.open}
      />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('history.latePayment.question')}
        message={t('history.latePayment.message')}
        actions={
          <Button
            isTapGuarded
            title={t('history.latePayment.confirm', { amount })}
            onPress={confirmPayment}
          />
        }
      />
    </>
  );
}
