import { formatMoney } from '@flagfall/rules/money.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { StageButton } from '../../components/StageButton.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { formatClockTime } from '../../format/dates.js';

export function EarlyEndDialog({ trip, onClose }) {
  const { completeTrip } = useSession().tripActions;
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="End the trip here?"
      message={
        trip.fixedFare
          ? `You haven’t reached ${trip.dropAddress}. The fixed fare stays, and dispatch will review it.`
          : `You haven’t reached ${trip.dropAddress}. The fare covers what you’ve driven so far.`
      }
      actions={<StageButton title="End trip here" onPress={() => completeTrip()} />}
      closeTitle="Keep driving"
    />
  );
}

export function DropOffQuestionDialog({ trip, onClose }) {
  const { completeTrip } = useSession().tripActions;
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Are you at the drop-off?"
      message={
        trip.fixedFare
          ? `GPS can’t confirm that you’re at ${trip.dropAddress}. The fixed fare stays the same.`
          : `GPS can’t confirm where you are. If you’re at ${trip.dropAddress}, the fare includes an estimate of the way there.`
      }
      actions={
        <>
          <StageButton
            title="I’m at the drop-off"
            onPress={() => completeTrip({ isAtDropOff: true })}
          />
          <Button
            isTapGuarded
            variant="outline"
            title="No, end trip here"
            onPress={() => completeTrip({ isAtDropOff: false })}
          />
        </>
      }
      closeTitle="Keep driving"
    />
  );
}

export function EndTimeDialog({ onClose }) {
  const { store, tripActions } = useSession();
  const { completeTrip, getAmountDue } = tripActions;
  const city = useCity();
  // Read once, so that the offered time does not change under the driver's finger.
  const [at] = useState(store.getState().overdueDropOffAt);
  const [amountDue] = useState(() => getAmountDue({ at }));
  const time = formatClockTime(at, city);
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="When did the trip end?"
      message={`You reached the drop-off at ${time}, with ${formatMoney(amountDue, city)} on the meter. It has kept running since.`}
      actions={
        <>
          <StageButton title={`It ended at ${time}`} onPress={() => completeTrip({ at })} />
          <Button
            isTapGuarded
            variant="outline"
            title="It ends now"
            onPress={() => completeTrip()}
          />
        </>
      }
      closeTitle="Keep driving"
    />
  );
}
