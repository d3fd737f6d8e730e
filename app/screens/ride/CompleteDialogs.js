import { t } from '@flagfall/rules/i18n/translate.js';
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
      title={t('ride.earlyEnd.title')}
      message={
        trip.fixedFare
          ? t('ride.earlyEnd.fixedFareMessage', { address: trip.dropAddress })
          : t('ride.earlyEnd.meteredMessage', { address: trip.dropAddress })
      }
      actions={<StageButton title={t('ride.earlyEnd.submit')} onPress={() => completeTrip()} />}
      closeTitle={t('ride.complete.keepDriving')}
    />
  );
}

export function DropOffQuestionDialog({ trip, onClose }) {
  const { completeTrip } = useSession().tripActions;
  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('ride.dropOffQuestion.title')}
      message={
        trip.fixedFare
          ? t('ride.dropOffQuestion.fixedFareMessage', { address: trip.dropAddress })
          : t('ride.dropOffQuestion.meteredMessage', { address: trip.dropAddress })
      }
      actions={
        <>
          <StageButton
            title={t('ride.dropOffQuestion.confirm')}
            onPress={() => completeTrip({ isAtDropOff: true })}
          />
          <Button
            isTapGuarded
            variant="outline"
            title={t('ride.dropOffQuestion.deny')}
            onPress={() => completeTrip({ isAtDropOff: false })}
          />
        </>
      }
      closeTitle={t('ride.complete.keepDriving')}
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
      title={t('ride.endTime.title')}
      message={t('ride.endTime.message', { time, amount: formatMoney(amountDue, city) })}
      actions={
        <>
          <StageButton
            title={t('ride.endTime.earlier', { time })}
            onPress={() => completeTrip({ at })}
          />
          <Button
            isTapGuarded
            variant="outline"
            title={t('ride.endTime.now')}
            onPress={() => completeTrip()}
          />
        </>
      }
      closeTitle={t('ride.complete.keepDriving')}
    />
  );
}
