import { ARRIVAL_RADIUS_M } from '@flagfall/rules/stages.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession } from '../../context/SessionContext.js';
import { PassengerRow } from './PassengerRow.js';
import { TripShortcuts } from './TripShortcuts.js';
import { usePickupRefusalCode } from './usePickupRefusalCode.js';

const CAPTIONS_BY_REFUSAL_CODE = {
  no_gps: 'Arrived needs a GPS signal. Tap More to start without it.',
  too_far_from_pickup: `Arrived unlocks within ${ARRIVAL_RADIUS_M} m`,
};

export function ApproachPanel({ trip, onLayout }) {
  const { tripActions } = useSession();
  const refusalCode = usePickupRefusalCode(trip);
  return (
    <Panel
      onLayout={onLayout}
      footer={
        <StageButton
          title="Arrived"
          isDisabled={Boolean(refusalCode)}
          onPress={tripActions.arriveAtPickup}
        />
      }
    >
      <PassengerRow
        trip={trip}
        caption={CAPTIONS_BY_REFUSAL_CODE[refusalCode] ?? 'You’re at the pickup'}
      />
      <TripShortcuts trip={trip} />
    </Panel>
  );
}
