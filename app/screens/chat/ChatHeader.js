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
  if (trip.status === 'arrived') return 'You’re at the pickup';
  if (!route) return 'On your way';
  return `${isPickup ? 'Pickup' : 'Drop-off'} in ${formatMinutes(route.durationMin)}`;
}

export function ChatHeader({ trip }) {
  const links = useLinks();
  if (!trip) return <ScreenHeader title="Chat" />;
  return (
    <>
      <Row>
        <BackButton />
        <PassengerIdentity
          trip={trip}
          caption={isTripActive(trip) ? <TripProgress trip={trip} /> : 'Trip ended'}
        />
        {trip.passengerPhone && (
          <IconButton
            icon="call"
            label="Call the passenger"
            color="amber"
            onPress={() => links.callNumber(trip.passengerPhone)}
          />
        )}
      </Row>
      <Divider />
    </>
  );
}
