import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { MapButton } from '../../components/map/MapControls.js';
import { RideMap } from '../../components/map/RideMap.js';
import { useIsOnline, useSessionState } from '../../context/SessionContext.js';
import { useLocateOffShift } from '../../hooks/useLocateOffShift.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import { useOfferPickupRoute } from '../../hooks/useOfferPickupRoute.js';
import { SafetyButton } from '../ride/SafetyButton.js';

export function HomeMap(insets) {
  const position = useSessionState((state) => state.position);
  const offer = useSessionState((state) => state.offer);
  const isOnline = useIsOnline();
  const areOffersBlocked = Object.values(useOfferBlockers()).some(Boolean);
  const approachRoute = useOfferPickupRoute(offer);
  useLocateOffShift();

  return (
    <RideMap
      {...insets}
      position={position}
      isSearching={isOnline && !offer && !areOffersBlocked}
      pickup={offer && getPickup(offer)}
      dropOff={offer && getDropOff(offer)}
      route={offer?.route}
      approachRoute={approachRoute}
      controls={!offer && <SafetyButton ButtonComponent={MapButton} />}
    />
  );
}
