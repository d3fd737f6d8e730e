import { Refusal } from '@flagfall/rules/refusals.js';

const HOME_ROUTE = ['Main', { screen: 'Tabs', params: { screen: 'Home' } }, { pop: true }];

async function findOfferRoute({ api, store, showNotice }, offerId) {
  if (store.getState().offer?.id === offerId) return HOME_ROUTE;
  const { offer, error } = await api.get(`/offers/${offerId}`).catch((error) => ({ error }));
  if (offer?.response === 'pending') return HOME_ROUTE;
  if (offer?.response === 'accepted') return ['TripDetail', { tripId: offer.tripId }];
  showNotice((error?.isTransient ? error : new Refusal('ride_unavailable')).message);
  return null;
}

// Each returns the arguments of `navigate`.
const ROUTE_FINDERS = {
  offer: findOfferRoute,
  message: (session, tripId) => ['Chat', { tripId }],
  trip_update: (session, tripId) => (tripId ? ['TripDetail', { tripId }] : HOME_ROUTE),
  document: () => ['Documents'],
  payout: (session, payoutId) => [payoutId ? 'Payouts' : 'Balance'],
};

/** Opens what an alert refers to, unless the current mode, such as a trip, lacks that screen. */
export async function openAlertTarget(navigationRef, session, { kind, refId }) {
  const route = await ROUTE_FINDERS[kind](session, refId);
  if (route && navigationRef.getRootState().routeNames.includes(route[0])) {
    navigationRef.navigate(...route);
  }
}
