import { useSessionState } from '../context/SessionContext.js';
import { selectOfferPickupRoute } from '../sync/guidance/legs.js';

export function useOfferPickupRoute(offer) {
  return useSessionState((state) => selectOfferPickupRoute(state, offer));
}
