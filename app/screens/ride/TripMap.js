import { useEffect } from 'react';
import { RideMap } from '../../components/map/RideMap.js';
import { useIsDisconnected } from '../../context/SessionContext.js';
import { useNextStop } from './useNextStop.js';

const MAX_ROUTE_DEVIATION_M = 75;
const REROUTE_INTERVAL_MS = 15_000;

export function TripMap({ trip, ...insets }) {
  const { position, isPickup, stop, route, fetchRoute } = useNextStop(trip);
  const isDriving = trip.status !== 'arrived';
  const isConnected = !useIsDisconnected();
  const shouldReroute = isDriving && isConnected && route?.deviationM > MAX_ROUTE_DEVIATION_M;

  useEffect(() => {
    if (!shouldReroute) return undefined;
    fetchRoute();
    const timer = setInterval(fetchRoute, REROUTE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldReroute, fetchRoute]);

  return (
    <RideMap
      {...insets}
      position={position}
      pickup={isPickup ? stop : null}
      dropOff={isPickup ? null : stop}
      route={isDriving ? route : null}
    />
  );
}
