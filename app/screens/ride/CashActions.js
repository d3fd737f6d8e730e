import { getFirstName } from '@flagfall/rules/contacts.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getCashDue, needsCashConfirmation } from '@flagfall/rules/stages.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { StageButton } from '../../components/StageButton.js';
import { useCity, useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';

export function CashConfirmationButton({ trip }) {
  const { confirmCash } = useSession().tripActions;
  return (
    <StageButton
      title={`I collected ${formatMoney(getCashDue(trip), useCity())}`}
      onPress={confirmCash}
    />
  );
}

/** Repeats the cash that is due, for a sheet that covers the trip's summary. */
export function CashReminder() {
  const { confirmCash } = useSession().tripActions;
  const city = useCity();
  const trip = useSessionState((state) => state.trip);
  if (!trip || !needsCashConfirmation(trip)) return null;
  return (
    <Banner
      icon="cash"
      message={`First collect ${formatMoney(getCashDue(trip), city)} from ${getFirstName(trip.passengerName)}`}
      actionTitle="Collected"
      onAction={confirmCash}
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
