import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { useEffect } from 'react';
import { RideMap } from '../../components/map/RideMap.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useOfferBlockers } from '../../hooks/useOfferBlockers.js';
import { isLocationGranted, usePermission } from '../../hooks/usePermission.js';
import { useOfferPickupRoute } from '../../services/trips.service.js';

export function HomeMap(insets) {
  const { tracking } = useSession();
  const position = useSessionState((state) => state.position);
  const offer = useSessionState((state) => state.offer);
  const isOnline = useSessionState((state) => Boolean(state.shift));
  const areOffersBlocked = Object.values(useOfferBlockers()).some(Boolean);
  const approachRoute = useOfferPickupRoute(offer);
  const canLocate = isLocationGranted(usePermission('location').permission);

  useEffect(() => {
    if (canLocate && !isOnline) tracking.locateOnce();
  }, [canLocate, isOnline, tracking]);

  return (
    <RideMap
      {...insets}
      position={position}
      isSearching={isOnline && !offer && !areOffersBlocked}
      pickup={offer && getPickup(offer)}
      dropOff={offer && getDropOff(offer)}
      route={offer?.route}
      approachRoute={approachRoute}
    />
  );
}
