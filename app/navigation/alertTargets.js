import { Refusal } from '@flagfall/rules/refusals.js';

const HOME_ROUTE = ['Main', { screen: 'Tabs', params: { screen: 'Home' } }, { pop: true }];

function findTripRoute({ store }, tripId) {
  return tripId && tripId !== store.getState().trip?.id ? ['TripDetail', { tripId }] : HOME_ROUTE;
}

async function findOfferRoute({ api, store, showNotice }, offerId) {
  if (store.getState().offer?.id === offerId) return HOME_ROUTE;
  const { offer, error } = await api.get(`/offers/${offerId}`).catch((error) => ({ error }));
  if (offer?.response === 'pending') return HOME_ROUTE;
  if (offer?.response === 'accepted') return findTripRoute({ store }, offer.tripId);
  showNotice((error?.isTransient ? error : new Refusal('ride_unavailable')).message);
  return null;
}

// Each returns the arguments of `navigate`.
const ROUTE_FINDERS = {
  offer: findOfferRoute,
  message: (session, tripId) => ['Chat', { tripId }],
  trip_update: findTripRoute,
  document: (session, documentId) => (documentId ? ['Documents'] : HOME_ROUTE),
  payout: (session, payoutId) => [payoutId ? 'Payouts' : 'Balance'],
};

/** Opens what an alert refers to. A mode that lacks that screen, such as a trip, opens its first one. */
export async function openAlertTarget(navigationRef, session, { kind, refId }) {
  const route = await ROUTE_FINDERS[kind](session, refId);
  if (!route) return;
  const { routeNames } = navigationRef.getRootState();
  if (routeNames.includes(route[0])) navigationRef.navigate(...route);
  else navigationRef.navigate(routeNames[0], undefined, { pop: true });
}
