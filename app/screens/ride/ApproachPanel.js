import { t } from '@flagfall/rules/i18n/translate.js';
import { ARRIVAL_RADIUS_M } from '@flagfall/rules/stages.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { BookingDetails } from './BookingDetails.js';
import { PassengerRow } from './PassengerRow.js';
import { StartHereSuggestion } from './StartHereSuggestion.js';
import { TripShortcuts } from './TripShortcuts.js';
import { usePickupRefusalCode } from './usePickupRefusalCode.js';

function describeArrival(refusalCode) {
  if (!refusalCode) return t('ride.approach.inRange');
  return refusalCode === 'no_gps'
    ? t('ride.approach.noGps')
    : t('ride.approach.outOfRange', { radiusM: ARRIVAL_RADIUS_M });
}

export function ApproachPanel({ trip, onLayout }) {
  const { tripActions } = useSession();
  const refusalCode = usePickupRefusalCode(trip);
  return (
    <Panel
      onLayout={onLayout}
      footer={
        <>
          <StartHereSuggestion trip={trip} refusalCode={refusalCode} />
          <StageButton
            title={t('ride.approach.arrive')}
            isDisabled={Boolean(refusalCode)}
            onPress={tripActions.arriveAtPickup}
          />
        </>
      }
    >
      <PassengerRow trip={trip} caption={describeArrival(refusalCode)} />
      <BookingDetails ride={trip} />
      <TripShortcuts trip={trip} />
    </Panel>
  );
}
