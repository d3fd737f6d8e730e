import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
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
      title={t('ride.start.hereTitle')}
      message={t('ride.start.hereMessage', { name: getFirstName(trip.passengerName) })}
      actions={<StageButton title={t('ride.start.submit')} {...buttonProps} />}
      closeTitle={t('common.close')}
    >
      <PinField {...fieldProps} />
    </Dialog>
  );
}
