import { formatMoney } from '@flagfall/rules/money.js';
import { getNoShowTime, NO_SHOW_REASON } from '@flagfall/rules/stages.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { RadioRow, RowGroup } from '../../components/RowGroup.js';
import { Text } from '../../components/Text.js';
import { useCity, useSession } from '../../context/SessionContext.js';
import { DRIVER_CANCEL_REASONS } from '../../format/trips.js';
import { formatTimer } from '../../format/units.js';
import { useSecondsUntil } from '../../hooks/useServerTime.js';
import { usePickupRefusalCode } from './usePickupRefusalCode.js';

const SUBTITLES_BY_REFUSAL_CODE = {
  no_gps: 'Needs a GPS signal at the pickup',
  too_far_from_pickup: 'Only available at the pickup',
};

function describeNoShow({ fees }, city) {
  return fees.cancellation > 0
    ? `Pays you ${formatMoney(fees.cancellation, city)}, and doesn’t count against you`
    : 'Doesn’t count against you';
}

function NoShowRow({ trip, ...props }) {
  const city = useCity();
  const secondsLeft = useSecondsUntil(getNoShowTime(trip));
  const refusalCode = usePickupRefusalCode(trip);
  const disabledReason =
    secondsLeft > 0
      ? `Available in ${formatTimer(secondsLeft)}`
      : SUBTITLES_BY_REFUSAL_CODE[refusalCode];
  return (
    <RadioRow
      subtitle={disabledReason ?? describeNoShow(trip, city)}
      accessory={
        disabledReason &&
        trip.fees.cancellation > 0 && (
          <Text
            variant="label"
            color="muted"
          >{`Pays ${formatMoney(trip.fees.cancellation, city)}`}</Text>
        )
      }
      isDisabled={Boolean(disabledReason)}
      {...props}
    />
  );
}

export function CancelDialog({ trip, onClose }) {
  const { tripActions } = useSession();
  const [selectedReason, setSelectedReason] = useState(null);
  const getRowProps = (reason) => ({
    title: DRIVER_CANCEL_REASONS[reason],
    isSelected: reason === selectedReason,
    onPress: () => setSelectedReason(reason),
  });
  const ownReasons = Object.keys(DRIVER_CANCEL_REASONS).filter(
    (reason) => reason !== NO_SHOW_REASON,
  );

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Why are you cancelling?"
      message={
        trip.status === 'arrived'
          ? 'Any reason but a no-show counts towards your cancellation rate.'
          : 'Choose a reason. It counts towards your cancellation rate.'
      }
      actions={
        <Button
          variant="danger"
          title="Cancel trip"
          isDisabled={!selectedReason}
          onPress={() => tripActions.cancelTrip(selectedReason)}
        />
      }
      closeTitle="Keep trip"
    >
      <RowGroup role="radiogroup" aria-label="Reason">
        {trip.status === 'arrived' && <NoShowRow trip={trip} {...getRowProps(NO_SHOW_REASON)} />}
        {ownReasons.map((reason) => (
          <RadioRow key={reason} {...getRowProps(reason)} />
        ))}
      </RowGroup>
    </Dialog>
  );
}
