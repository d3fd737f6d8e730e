import { getFirstName } from '@flagfall/rules/contacts.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { useRef } from 'react';
import { Dialog } from '../../components/Dialog.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity } from '../../context/SessionContext.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useModalDismissal } from '../../hooks/useModalDismissal.js';
import { useLastRide } from './useLastRide.js';

/** The rare actions of the trip's stage. `onOpenDialog` takes a key of DIALOGS in TripShortcuts.js. */
export function MoreDialog({ trip, onOpenDialog, onClose }) {
  const links = useLinks();
  const { supportPhone } = useCity();
  const { isLastRide, toggleLastRide } = useLastRide();
  const nextDialogName = useRef(null);
  const modal = useModalDismissal(() => onOpenDialog(nextDialogName.current));

  function openDialog(name) {
    nextDialogName.current = name;
    modal.dismiss();
  }

  function handleLastRide() {
    toggleLastRide();
    onClose();
  }

  return (
    <Dialog
      isOpen={modal.isVisible}
      onDismiss={modal.onDismiss}
      onClose={onClose}
      title="More"
      message={isBeforeStart(trip) ? null : trip.note}
      closeTitle="Close"
    >
      <RowGroup>
        {trip.status === 'assigned' && (
          <GroupRow
            icon="person"
            title={`${getFirstName(trip.passengerName)} is with me`}
            subtitle="Wrong place or no GPS? Use the PIN"
            onPress={() => openDialog('startHere')}
          />
        )}
        {trip.fees.maxExtras > 0 && (
          <GroupRow
            icon="cash"
            title="Tolls and parking"
            subtitle="Add what you paid to the bill"
            onPress={() => openDialog('extras')}
          />
        )}
        {trip.status === 'in_progress' && (
          <GroupRow
            icon="location"
            title="Change the destination"
            onPress={() => openDialog('destination')}
          />
        )}
        {supportPhone && (
          <GroupRow
            icon="headset"
            title="Call dispatch"
            subtitle={isBeforeStart(trip) ? 'For the PIN, or to move the pickup' : null}
            onPress={() => links.callNumber(supportPhone)}
          />
        )}
        {isBeforeStart(trip) && (
          <GroupRow
            icon="moon"
            title={isLastRide ? 'Stay online after this ride' : 'Make this my last ride'}
            onPress={handleLastRide}
          />
        )}
        <GroupRow icon="flag" title="Report a problem" onPress={() => openDialog('problem')} />
      </RowGroup>
    </Dialog>
  );
}
