import { getFirstName } from '@flagfall/rules/contacts.js';
import { Dialog } from '../../components/Dialog.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { PinField } from './PinField.js';
import { usePinEntry } from './usePinEntry.js';

export function StartHereDialog({ trip, onClose }) {
  const { fieldProps, buttonProps } = usePinEntry(useSession().tripActions.startTripHere);
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Start the trip here"
      message={`Ask ${getFirstName(trip.passengerName)} for the 4-digit PIN. The meter starts where you are.`}
      actions={<StageButton title="Start trip" {...buttonProps} />}
      closeTitle="Close"
    >
      <PinField {...fieldProps} />
    </Dialog>
  );
}
