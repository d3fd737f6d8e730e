import { t } from '@flagfall/rules/i18n/translate.js';
import { Dialog } from '../../components/Dialog.js';
import { GroupRow, RowGroup } from '../../components/RowGroup.js';
import { useCity, useSession, useSessionState } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useLocateOffShift } from '../../hooks/useLocateOffShift.js';
import { useModalDismissal } from '../../hooks/useModalDismissal.js';
import { AlarmStatus } from './AlarmStatus.js';

// Mobile networks route 112 to the local emergency service.
const DEFAULT_EMERGENCY_PHONE = '112';

function formatPositionMessage({ position, vehicle, city }) {
  const [lat, lng] = [position.lat.toFixed(5), position.lng.toFixed(5)];
  const { colour, make, model, plate } = vehicle;
  const time = formatClockTime(position.timeMs, city);
  const url = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`;
  return t('safety.position.message', { colour, make, model, plate, time, lat, lng, url });
}

export function SafetyDialog({ onClose }) {
  const { alarm, store, tracking } = useSession();
  const links = useLinks();
  const city = useCity();
  const hasPosition = useSessionState((state) => Boolean(state.position));
  const emergencyPhone = city.emergencyPhone ?? DEFAULT_EMERGENCY_PHONE;
  useLocateOffShift();

  function sharePosition() {
    onClose();
    links.shareText(formatPositionMessage(store.getState()));
  }

  const modal = useModalDismissal(sharePosition);
  return (
    <Dialog
      isOpen={modal.isVisible}
      onDismiss={modal.onDismiss}
      onClose={onClose}
      title={t('safety.title')}
      closeTitle={t('common.close')}
    >
      <AlarmStatus />
      <RowGroup>
        <GroupRow
          icon="warning"
          color="bad"
          title={t('safety.callEmergency', { phone: emergencyPhone })}
          onPress={() => links.callNumber(emergencyPhone)}
        />
        <GroupRow
          icon="radio"
          title={t('safety.alarm.send')}
          subtitle={t('safety.alarm.sendHint')}
          hasChevron={false}
          onPress={() => alarm.raiseAlarm(tracking.getGoodPosition())}
        />
        {city.supportPhone && (
          <GroupRow
            icon="headset"
            title={t('ride.callDispatch')}
            onPress={() => links.callNumber(city.supportPhone)}
          />
        )}
        {hasPosition && (
          <GroupRow
            icon="share-social"
            title={t('safety.position.share')}
            subtitle={t('safety.position.shareHint')}
            onPress={modal.dismiss}
          />
        )}
      </RowGroup>
    </Dialog>
  );
}
