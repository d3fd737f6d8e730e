import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import { createQueryCache } from '../services/queryCache.js';
import { createSessionStore } from '../sync/sessionStore.js';
import { useRuntime } from './RuntimeContext.js';

const SessionContext = createContext(null);
const signedOutStore = createSessionStore();

/** Provides `session`, which is null while signed out. Key it by driver, so that no cache is shared. */
export function SessionProvider({ session, children }) {
  const { reportError } = useRuntime();
  const [{ client, persistOptions }] = useState(() => createQueryCache(session, reportError));
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

export function useSession() {
  return use(SessionContext);
}

/** Re-renders only when the selected value changes. */
export function useSessionState(selector) {
  return useStore(useSession()?.store ?? signedOutStore, selector);
}

export function useDriver() {
  return useSessionState((state) => state.driver);
}

export function useCity() {
  return useSessionState((state) => state.city);
}

export function useIsOnline() {
  return useSessionState((state) => Boolean(state.shift));
}

export function useHasOffer() {
  return useSessionState((state) => Boolean(state.offer));
}

export function useIsDisconnected() {
  return useSessionState((state) => state.connection === 'disconnected');
}

/** True from the refusal of a queued PIN until the server has accepted a retyped one. */
export function useIsPinRefused() {
  return useSessionState(({ pinState }) => pinState === 'refused' || pinState === 'rechecking');
}
