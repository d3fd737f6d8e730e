import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { PassengerRow } from './PassengerRow.js';
import { PinField } from './PinField.js';
import { TripShortcuts } from './TripShortcuts.js';
import { usePinEntry } from './usePinEntry.js';

export function PinPanel({ trip, onLayout }) {
  const { fieldProps, buttonProps } = usePinEntry(useSession().tripActions.startTrip);
  return (
    <Panel onLayout={onLayout} footer={<StageButton title="Start trip" {...buttonProps} />}>
      <PassengerRow trip={trip} caption="Ask for the 4-digit PIN" />
      <PinField {...fieldProps} />
      <TripShortcuts trip={trip} />
    </Panel>
  );
}
