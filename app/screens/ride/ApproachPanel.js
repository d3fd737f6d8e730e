import { ARRIVAL_RADIUS_M, isAtPickup } from '@flagfall/rules/stages.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useIsGpsLost } from '../../hooks/useIsGpsLost.js';
import { PassengerRow } from './PassengerRow.js';
import { TripShortcuts } from './TripShortcuts.js';

function describeApproach({ canArrive, hasGps }) {
  if (canArrive) return 'You’re at the pickup';
  return hasGps ? `Arrived unlocks within ${ARRIVAL_RADIUS_M} m` : 'Arrived needs a GPS signal';
}

export function ApproachPanel({ trip, onLayout }) {
  const { tripActions } = useSession();
  const canArrive = useSessionState(
    ({ position }) => Boolean(position) && isAtPickup(trip, position),
  );
  const hasPosition = useSessionState((state) => Boolean(state.position));
  const isGpsLost = useIsGpsLost();
  const caption = describeApproach({ canArrive, hasGps: hasPosition && !isGpsLost });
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
