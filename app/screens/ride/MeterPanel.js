import { isAtDropOff } from '@flagfall/rules/meter.js';
import { Dialog } from '../../components/Dialog.js';
import { Panel } from '../../components/Panel.js';
import { StageButton } from '../../components/StageButton.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useIsGpsLost } from '../../hooks/useIsGpsLost.js';
import { LiveMeter } from './LiveMeter.js';
import { TripShortcuts } from './TripShortcuts.js';

export function MeterPanel({ trip, onLayout }) {
  const { completeTrip } = useSession().tripActions;
  const hasReachedDropOff = useSessionState(
    ({ position }) => Boolean(position) && isAtDropOff(trip, position),
  );
  const confirmationMessage = useIsGpsLost()
    ? 'We can’t see where you are. After a minute without GPS, the fare includes an estimate of the missing distance.'
    : `You haven’t reached ${trip.dropAddress}. The fare covers what you’ve driven so far.`;
  const confirmation = useDisclosure();
  return (
    <Panel
      onLayout={onLayout}
      footer={
        <StageButton
          title="Complete"
          onPress={hasReachedDropOff ? completeTrip : confirmation.open}
        />
      }
    >
      <LiveMeter trip={trip} />
      <TripShortcuts trip={trip} />
      <Dialog
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title="End the trip here?"
        message={confirmationMessage}
        actions={<StageButton title="End trip here" onPress={completeTrip} />}
        closeTitle="Keep driving"
      />
    </Panel>
  );
}
