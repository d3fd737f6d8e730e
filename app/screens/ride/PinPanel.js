import { t } from '@flagfall/rules/i18n/translate.js';
import { Button } from '../../components/Button.js';
import { Column } from '../../components/Layout.js';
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
    <Panel
      onLayout={onLayout}
      footer={<StageButton title={t('ride.start.submit')} {...buttonProps} />}
    >
      <PassengerRow trip={trip} caption={t('ride.pin.prompt')} />
      <Column>
        <PinField {...fieldProps} />
        <Button variant="link" title={t('ride.missingPin.open')} onPress={pinHelp.open} />
      </Column>
      <BookingDetails ride={trip} />
      <TripShortcuts trip={trip} />
      {pinHelp.isOpen && <MissingPinDialog trip={trip} onClose={pinHelp.close} />}
    </Panel>
  );
}
