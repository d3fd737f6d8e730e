import { ARRIVAL_RADIUS_M, isAtPickup } from '@flagfall/rules/stages.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { PassengerRow } from './PassengerRow.js';
import { TripShortcuts } from './TripShortcuts.js';

export function ApproachPanel({ trip, onLayout }) {
  const { tripActions } = useSession();
  const canArrive = useSessionState(
    ({ position }) => Boolean(position) && isAtPickup(trip, position),
  );
  const caption = canArrive
    ? 'You’re at the pickup'
    : `Arrived unlocks within ${ARRIVAL_RADIUS_M} m`;
  return (
    <Panel
      onLayout={onLayout}
      footer={
        <StageButton title="Arrived" isDisabled={!canArrive} onPress={tripActions.arriveAtPickup} />
      }
    >
      <PassengerRow trip={trip} caption={caption} />
      <TripShortcuts trip={trip} />
    </Panel>
  );
}
