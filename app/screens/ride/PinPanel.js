import { Button } from '../../components/Button.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { BookingDetails } from './BookingDetails.js';
import { MissingPinDialog } from './MissingPinDialog.js';
import { PassengerRow } from './PassengerRow.js';
import { PinField } from './PinField.js';
import { TripShortcuts } from './TripShortcuts.js';
import { usePinEntry } from './usePinEntry.js';

export function PinPanel({ trip, onLayout }) {
  const { fieldProps, buttonProps } = usePinEntry(useSession().tripActions.startTrip);
  const pinHelp = useDisclosure();
  return (
    <Panel onLayout={onLayout} footer={<StageButton title="Start trip" {...buttonProps} />}>
      <PassengerRow trip={trip} caption="Ask for the 4-digit PIN" />
      <PinField {...fieldProps} />
      <Button variant="link" title="Passenger has no PIN?" onPress={pinHelp.open} />
      <BookingDetails ride={trip} />
      <TripShortcuts trip={trip} />
      {pinHelp.isOpen && <MissingPinDialog trip={trip} onClose={pinHelp.close} />}
    </Panel>
  );
}
