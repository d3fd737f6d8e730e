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
