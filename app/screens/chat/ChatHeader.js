import { t } from '@flagfall/rules/i18n/translate.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { IconButton } from '../../components/IconButton.js';
import { Divider, Row } from '../../components/Layout.js';
import { BackButton, ScreenHeader } from '../../components/ScreenHeader.js';
import { formatMinutes } from '../../format/units.js';
import { useLinks } from '../../hooks/useLinks.js';
import { PassengerIdentity } from '../ride/PassengerRow.js';
import { useNextStop } from '../ride/useNextStop.js';

function TripProgress({ trip }) {
  const { isPickup, route } = useNextStop(trip);
  if (trip.status === 'arrived') return t('chat.progress.atPickup');
  if (!route) return t('chat.progress.onTheWay');
  const duration = formatMinutes(route.durationMin);
  return isPickup
    ? t('chat.progress.toPickup', { duration })
    : t('chat.progress.toDropOff', { duration });
}

export function ChatHeader({ trip }) {
  const links = useLinks();
  if (!trip) return <ScreenHeader title={t('chat.title')} />;
  return (
    <>
      <Row>
        <BackButton />
        <PassengerIdentity
          trip={trip}
          caption={isTripActive(trip) ? <TripProgress trip={trip} /> : t('chat.progress.ended')}
        />
        {trip.passengerPhone && (
          <IconButton
            icon="call"
            label={t('chat.callPassenger')}
            color="amber"
            onPress={() => links.callNumber(trip.passengerPhone)}
          />
        )}
      </Row>
      <Divider />
    </>
  );
}
