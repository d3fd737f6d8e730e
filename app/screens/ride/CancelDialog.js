import { t } from '@flagfall/rules/i18n/translate.js';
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
  no_gps: () => t('ride.noShow.noGps'),
  too_far_from_pickup: () => t('ride.noShow.outOfRange'),
};

function describeNoShow({ fees }, city) {
  return fees.cancellation > 0
    ? t('ride.noShow.withFee', { amount: formatMoney(fees.cancellation, city) })
    : t('ride.noShow.withoutFee');
}

function NoShowRow({ trip, ...props }) {
  const city = useCity();
  const secondsLeft = useSecondsUntil(getNoShowTime(trip));
  const refusalCode = usePickupRefusalCode(trip);
  const disabledReason =
    secondsLeft > 0
      ? t('ride.noShow.availableIn', { timer: formatTimer(secondsLeft) })
      : SUBTITLES_BY_REFUSAL_CODE[refusalCode]?.();
  return (
    <RadioRow
      subtitle={disabledReason ?? describeNoShow(trip, city)}
      accessory={
        disabledReason &&
        trip.fees.cancellation > 0 && (
          <Text variant="label" color="muted">
            {t('ride.noShow.fee', { amount: formatMoney(trip.fees.cancellation, city) })}
          </Text>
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
    title: DRIVER_CANCEL_REASONS[reason](),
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
      title={t('ride.cancel.title')}
      message={
        trip.status === 'arrived' ? t('ride.cancel.messageAtPickup') : t('ride.cancel.message')
      }
      actions={
        <Button
          variant="danger"
          title={t('ride.cancel.submit')}
          isDisabled={!selectedReason}
          onPress={() => tripActions.cancelTrip(selectedReason)}
        />
      }
      closeTitle={t('ride.cancel.keepTrip')}
    >
      <RowGroup role="radiogroup" aria-label={t('ride.cancel.reason')}>
        {trip.status === 'arrived' && <NoShowRow trip={trip} {...getRowProps(NO_SHOW_REASON)} />}
        {ownReasons.map((reason) => (
          <RadioRow key={reason} {...getRowProps(reason)} />
        ))}
      </RowGroup>
    </Dialog>
  );
}
