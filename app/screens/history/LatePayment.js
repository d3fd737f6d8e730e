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
      <Button variant="outline" icon="cash" title="Record a late payment" onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Did the passenger pay you?"
        message="Record it only if you received the whole amount yourself. Dispatch records what is paid to them."
        actions={<Button isTapGuarded title={`I collected ${amount}`} onPress={confirmPayment} />}
      />
    </>
  );
}
