import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { hasStoodNearPickup } from '@flagfall/rules/pickups.js';
import { Button } from '../../components/Button.js';
import { useSessionState } from '../../context/SessionContext.js';
import { useDelayedFlag } from '../../hooks/useDelayedFlag.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { StartHereDialog } from './StartHereDialog.js';

// The first fix after the app opens takes a few seconds.
const NO_GPS_DELAY_MS = 5000;

/** Offers the start with the PIN alone when `refusalCode` seems to keep Arrived out of reach. */
export function StartHereSuggestion({ trip, refusalCode }) {
  const dialog = useDisclosure();
  const isGpsMissing = useDelayedFlag(refusalCode === 'no_gps', NO_GPS_DELAY_MS);
  const hasStoodNearby = useSessionState((state) => hasStoodNearPickup(trip, state.track));
  const isSuggested = isGpsMissing || (refusalCode === 'too_far_from_pickup' && hasStoodNearby);
  return (
    <>
      {isSuggested && (
        <Button
          variant="outline"
          icon="person"
          title={t('ride.start.withPassenger', { name: getFirstName(trip.passengerName) })}
          onPress={dialog.open}
        />
      )}
      {dialog.isOpen && <StartHereDialog trip={trip} onClose={dialog.close} />}
    </>
  );
}
