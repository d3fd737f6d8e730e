import { useApiQuery } from './queryHooks.js';

export function usePerformance(days) {
  return useApiQuery('/performance', { days });
}
