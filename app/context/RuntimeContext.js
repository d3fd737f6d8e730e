import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return use(RuntimeContext);
}

export function useRuntimeState(selector) {
  return useStore(useRuntime().store, selector);
}

export function usePlatform() {
  return useRuntime().platform;
}

/** Renders the caller again when the language changes. */
export function useLanguage() {
  return useRuntimeState((state) => state.language);
}
