import { ARRIVAL_RADIUS_M } from '@flagfall/rules/stages.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { BookingDetails } from './BookingDetails.js';
import { PassengerRow } from './PassengerRow.js';
import { StartHereSuggestion } from './StartHereSuggestion.js';
import { TripShortcuts } from './TripShortcuts.js';
import { usePickupRefusalCode } from './usePickupRefusalCode.js';

const CAPTIONS_BY_REFUSAL_CODE = {
  no_gps: 'Arrived needs a GPS signal',
  too_far_from_pickup: `Arrived unlocks within ${ARRIVAL_RADIUS_M} m`,
};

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
            title="Arrived"
            isDisabled={Boolean(refusalCode)}
            onPress={tripActions.arriveAtPickup}
          />
        </>
      }
    >
      <PassengerRow
        trip={trip}
        caption={CAPTIONS_BY_REFUSAL_CODE[refusalCode] ?? 'You’re at the pickup'}
      />
      <BookingDetails ride={trip} />
      <TripShortcuts trip={trip} />
    </Panel>
  );
}
