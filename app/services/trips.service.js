import { useQuery } from '@tanstack/react-query';
import { useSession, useSessionState } from '../context/SessionContext.js';
import { useApiQuery, usePagedApiQuery } from './queryHooks.js';

export function useTripHistory(filters) {
  return usePagedApiQuery('/trips', filters);
}

export function useTripDetail(tripId) {
  return useApiQuery(`/trips/${tripId}`);
}

export function useTripMessages(tripId) {
  return useApiQuery(`/trips/${tripId}/messages`);
}

/** Fetches the route from the current position to `stop`, 'pickup' or 'drop'. */
export function useRouteToStop(tripId, stop, initialRoute) {
  const { api, store } = useSession();
  const canFetch = useSessionState(
    (state) => Boolean(state.position) && state.connection === 'connected',
  );
  return useQuery({
    queryKey: ['route', tripId, stop],
    async queryFn() {
      const { lat, lng } = store.getState().position;
      return (await api.post(`/trips/${tripId}/route`, { lat, lng, stop })).route;
    },
    enabled: Boolean(tripId) && canFetch,
    initialData: initialRoute,
    staleTime: Infinity,
    meta: { isStatic: true },
  });
}

/** Returns the offer's straight-line estimate until the road route has arrived. */
export function useOfferPickupRoute(offer) {
  return useRouteToStop(offer?.tripId, 'pickup').data ?? offer?.pickupRoute;
}
