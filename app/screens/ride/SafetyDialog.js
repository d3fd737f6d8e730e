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
  return (
    `I’m driving my ${vehicle.colour} ${vehicle.make} ${vehicle.model}, plate ${vehicle.plate}. ` +
    `At ${formatClockTime(position.timeMs, city)} I was at ${lat}, ${lng}: ` +
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}`
  );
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
      title="Safety"
      closeTitle="Close"
    >
      <AlarmStatus />
      <RowGroup>
        <GroupRow
          icon="warning"
          color="bad"
          title={`Call emergency, ${emergencyPhone}`}
          onPress={() => links.callNumber(emergencyPhone)}
        />
        <GroupRow
          icon="radio"
          title="Send silent alarm"
          subtitle="Tells dispatch that you need help"
          hasChevron={false}
          onPress={() => alarm.raiseAlarm(tracking.getGoodPosition())}
        />
        {city.supportPhone && (
          <GroupRow
            icon="headset"
            title="Call dispatch"
            onPress={() => links.callNumber(city.supportPhone)}
          />
        )}
        {hasPosition && (
          <GroupRow
            icon="share-social"
            title="Share my position"
            subtitle="With your car and plate"
            onPress={modal.dismiss}
          />
        )}
      </RowGroup>
    </Dialog>
  );
}
