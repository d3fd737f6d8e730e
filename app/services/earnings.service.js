import { getStatementFileName } from '@flagfall/rules/entries.js';
import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { usePlatform } from '../context/RuntimeContext.js';
import { useSession } from '../context/SessionContext.js';
import { useToday } from '../hooks/useToday.js';
import { useApiQuery, usePagedApiQuery } from './queryHooks.js';

/** `period` is 'day', 'week' or 'month', and `offset` counts periods back from the current one. */
export function useEarnings(period, offset = 0, options) {
  const params = { period, offset };
  // An offset names another period after midnight, so the date is part of the key.
  return useApiQuery('/earnings', params, {
    queryKey: ['/earnings', params, useToday()],
    ...options,
  });
}

/** Keeps the previous period as placeholder data while another one loads. */
export function useBrowsedEarnings(period, offset) {
  return useEarnings(period, offset, { placeholderData: keepPreviousData });
}

export function useTransactions() {
  return usePagedApiQuery('/earnings/transactions');
}

export function useDebt() {
  return useApiQuery('/earnings/debt');
}

export function useStatementSharing() {
  const { api } = useSession();
  const { sharing } = usePlatform();
  return useMutation({
    async mutationFn({ unit, offset, startsOn, endsOn }) {
      const request = { params: { period: unit, offset }, responseType: 'arraybuffer' };
      const content = new Uint8Array(await api.get('/earnings/statement', request));
      await sharing.shareCsvFile(getStatementFileName({ startsOn, endsOn }), content);
    },
  });
}
