import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Dialog } from '../../components/Dialog.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity } from '../../context/SessionContext.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useModalDismissal } from '../../hooks/useModalDismissal.js';
import { useLastRide } from './useLastRide.js';

/** The rare actions of the trip's stage. `onOpenDialog` takes a key of DIALOGS in TripShortcuts.js. */
export function MoreDialog({ trip, onOpenDialog, onClose }) {
  const navigation = useNavigation();
  const links = useLinks();
  const { supportPhone } = useCity();
  const { isLastRide, toggleLastRide } = useLastRide();
  const nextDialogName = useRef(null);
  const modal = useModalDismissal(() => onOpenDialog(nextDialogName.current));

  function openDialog(name) {
    nextDialogName.current = name;
    modal.dismiss();
  }

  function openInbox() {
    onClose();
    navigation.navigate('Inbox');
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
      title={t('ride.more.title')}
      message={trip.note ? t('ride.booking.note', { note: trip.note }) : null}
      closeTitle={t('common.close')}
    >
      <RowGroup>
        {trip.status === 'assigned' && (
          <GroupRow
            icon="person"
            title={t('ride.start.withPassenger', { name: getFirstName(trip.passengerName) })}
            subtitle={t('ride.start.withPassengerHint')}
            onPress={() => openDialog('startHere')}
          />
        )}
        {trip.fees.maxExtras > 0 && (
          <GroupRow
            icon="cash"
            title={t('ride.extras.title')}
            subtitle={t('ride.extras.hint')}
            onPress={() => openDialog('extras')}
          />
        )}
        {trip.status === 'in_progress' && (
          <GroupRow
            icon="location"
            title={t('ride.destination.title')}
            onPress={() => openDialog('destination')}
          />
        )}
        {supportPhone && (
          <GroupRow
            icon="headset"
            title={t('ride.callDispatch')}
            subtitle={isBeforeStart(trip) ? t('ride.more.callDispatchHint') : null}
            onPress={() => links.callNumber(supportPhone)}
          />
        )}
        {isBeforeStart(trip) && (
          <GroupRow
            icon="moon"
            title={isLastRide ? t('ride.more.disableLastRide') : t('ride.more.enableLastRide')}
            onPress={handleLastRide}
          />
        )}
        <GroupRow
          icon="flag"
          title={t('ride.problem.title')}
          onPress={() => openDialog('problem')}
        />
        <GroupRow icon="notifications" title={t('menu.notifications')} onPress={openInbox} />
      </RowGroup>
    </Dialog>
  );
}
