import { useApiQuery } from './queryHooks.js';

export function usePerformance(days) {
  return useApiQuery('/performance', { days });
}

export function useBestHours() {
  return useApiQuery('/performance/best-hours');
}
