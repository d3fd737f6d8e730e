import { formatMoney } from '@flagfall/rules/money.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { StageButton } from '../../components/StageButton.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function CashConfirmationButton({ trip }) {
  const { confirmCash } = useSession().tripActions;
  return (
    <StageButton
      title={`I collected ${formatMoney(trip.finalFare, useCity())}`}
      onPress={confirmCash}
    />
  );
}

export function UnpaidReport() {
  const { reportUnpaid } = useSession().tripActions;
  const dialog = useDisclosure();
  return (
    <>
      <Button isTapGuarded variant="quiet" title="Passenger didn’t pay" onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title="Report this fare as unpaid?"
        message="Dispatch will follow it up, and answer in your inbox."
        actions={<Button variant="danger" title="Report as unpaid" onPress={reportUnpaid} />}
      />
    </>
  );
}
