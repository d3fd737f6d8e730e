import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { useLinks } from '../../hooks/useLinks.js';

// Dispatch reads this, so it stays in English.
const REPORT_NOTE = 'The passenger is at the car and has no PIN.';

export function MissingPinDialog({ trip, onClose }) {
  const { tripActions, showNotice } = useSession();
  const { supportPhone } = useCity();
  const links = useLinks();

  function callDispatch() {
    links.callNumber(supportPhone);
    onClose();
  }

  async function messageDispatch() {
    await tripActions.reportProblem(trip.id, REPORT_NOTE);
    onClose();
    showNotice('Reported. Dispatch will answer in your inbox.', 'good');
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="The passenger has no PIN"
      message="The PIN came with the booking, so whoever booked the ride has it. Dispatch can check who the passenger is and give it again."
      actions={
        <>
          {supportPhone && <Button icon="headset" title="Call dispatch" onPress={callDispatch} />}
          <Button variant="outline" title="Message dispatch" onPress={messageDispatch} />
        </>
      }
      closeTitle="Close"
    />
  );
}
