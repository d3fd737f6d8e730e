import { usePlatform } from '../context/RuntimeContext.js';
import { useApiMutation, usePagedApiQuery, useServerDataRefetch } from './queryHooks.js';

export function usePayouts() {
  return usePagedApiQuery('/payouts');
}

export function usePayoutMethodUpdate() {
  return useApiMutation((api, method) => api.put('/payout-method', method));
}

/**
 * Takes the balance that the driver has confirmed. Each confirmation is a new request: after a lost
 * response the server refuses it as pending, unless the first payout has failed in the meantime.
 */
export function usePayoutRequest() {
  const { createId } = usePlatform();
  const refetchServerData = useServerDataRefetch();
  return useApiMutation(async (api, amount) => {
    try {
      await api.post('/payouts', { actionId: createId(), amount });
    } catch (error) {
      // A lost response and a refusal both mean that the balance on screen may be outdated.
      refetchServerData();
      throw error;
    }
  });
}
