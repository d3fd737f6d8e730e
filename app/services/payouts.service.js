import { useRef } from 'react';
import { usePlatform } from '../context/RuntimeContext.js';
import { useApiMutation, usePagedApiQuery } from './queryHooks.js';

export function usePayouts() {
  return usePagedApiQuery('/payouts');
}

export function usePayoutMethodUpdate() {
  return useApiMutation((api, method) => api.put('/payout-method', method));
}

/** A retry after a lost response reuses the action id, so it returns the same payout. */
export function usePayoutRequest() {
  const { createId } = usePlatform();
  const actionIdRef = useRef(null);
  return useApiMutation(async (api) => {
    actionIdRef.current ??= createId();
    await api.post('/payouts', { actionId: actionIdRef.current });
    actionIdRef.current = null;
  });
}
