import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '../services/apiClient.js';
import { createDeviceTokens } from './deviceTokens.js';
import { createErrorReporter } from './errorReporter.js';
import { createJsonStorage } from './jsonStorage.js';
import { createLanguageSetting } from './languageSetting.js';
import { loadServerClock } from './serverClock.js';
import { startSession } from './session.js';

// The keychain outlives a reinstall, so this key, not the token, says who is signed in.
const DRIVER_ID_KEY = 'driverId';
export const REGISTRATION_DRAFT_KEY = 'registrationDraft';

/** The server names a reason for every `signed_out` refusal but a sign-in on another phone. */
function getSignOutReason({ code, details }) {
  return details.reason ?? (code === 'signed_out' ? 'another_phone' : code);
}

/**
 * Creates the app's root object, which owns sign-in and sign-out. It uses no React, so the
 * background location task can run it with no views mounted. device/platform.js lists `platform`.
 */
export function createRuntime(platform) {
  const { tokenStore, location, files } = platform;
  const publicApi = createApiClient({ apiUrl: platform.apiUrl });
  const storage = createJsonStorage(platform.storage, 'v1/', (...args) => reportError(...args));
  const { reportError, flushErrorReports } = createErrorReporter({ storage, publicApi, platform });
  const { saveDeviceToken } = createDeviceTokens({ storage, publicApi });
  const store = createStore(() => ({
    isReady: false,
    hasStartupFailed: false,
    session: null,
    signOutReason: null,
    notice: null,
    language: null,
  }));
  const languageSetting = createLanguageSetting({ platform, storage, store });
  let clock;
  let cleanup = Promise.resolve();

  /** A notice with `isPersistent` has no timeout, and ends with the trip's current stage. */
  function showNotice(message, tone = 'warning', { isPersistent = false } = {}) {
    store.setState({ notice: { message, tone, isPersistent } });
  }

  function dismissNotice() {
    store.setState({ notice: null });
  }

  function dismissPersistentNotice() {
    if (store.getState().notice?.isPersistent) dismissNotice();
  }

  /** `keepsOutbox` preserves unsent work for this driver's next sign-in. */
  function endSession(session, { signOutReason = null, keepsOutbox = false }) {
    if (!session.signal.aborted) {
      session.stop();
      cleanup = Promise.allSettled([
        storage.removeValue(DRIVER_ID_KEY),
        tokenStore.deleteToken(),
        files.deleteKeptFiles(),
      ]);
    }
    store.setState({ session: null, signOutReason, notice: null });
    cleanup = Promise.allSettled([
      cleanup,
      session.storage.removeValues(keepsOutbox ? 'cache/' : ''),
    ]);
    return cleanup;
  }

  async function openSession(driverId, knownToken) {
    let token = knownToken;
    const session = await startSession({
      driverId,
      platform,
      clock,
      showNotice,
      dismissNotice,
      reportError,
      saveDeviceToken,
      // Reading fails while an iPhone is locked; the request then fails as retryable.
      getToken: async () => (token ??= await tokenStore.readToken()),
      onUnauthorized(refusal) {
        if (session.signal.aborted) return;
        const signOutReason = getSignOutReason(refusal);
        endSession(session, { signOutReason, keepsOutbox: signOutReason !== 'deletion' });
      },
    });
    session.store.subscribe((state) => state.trip?.status, dismissPersistentNotice);
    session.events.on('connected', flushErrorReports);
    session.events.on('refreshed', () => languageSetting.reconcileLanguage(session));
    return session;
  }

  /** A cache that stops the session from opening is dropped, since the server can refill it. */
  function reopenSession(driverId) {
    return openSession(driverId).catch(async (error) => {
      reportError(error, 'startup');
      await storage.removeValues(`drivers/${driverId}/cache/`);
      return openSession(driverId);
    });
  }

  async function restoreSession() {
    try {
      await languageSetting.restoreLanguage();
      clock = await loadServerClock(storage, platform.deviceClock);
      const driverId = await storage.readValue(DRIVER_ID_KEY);
      const session = driverId ? await reopenSession(driverId) : null;
      store.setState({ isReady: true, hasStartupFailed: false, session });
    } catch (error) {
      reportError(error, 'startup');
      store.setState({ isReady: true, hasStartupFailed: true });
    }
  }

  /** Sends the request that ends the session on the server, then clears the phone. */
  async function leaveAccount(path, signOutReason) {
    const { session } = store.getState();
    if (isTripActive(session.store.getState().trip)) throw new Refusal('trip_active');
    await session.alarm.syncAlarm();
    if (session.store.getState().alarm?.receivedAt === null) {
      const message = t('alerts.signOut.unsentAlarm');
      throw new Refusal('no_connection', { message });
    }
    await session.actionQueue.flushOutbox();
    if (session.store.getState().queuedActionCount > 0) {
      const message = t('alerts.signOut.unsentTrip');
      throw new Refusal('no_connection', { message });
    }
    await session.api.delete(path);
    await endSession(session, { signOutReason });
  }

  const ready = restoreSession();
  flushErrorReports();

  return {
    platform,
    store,
    storage,
    ready,
    showNotice,
    dismissNotice,
    publicApi,
    reportError,
    restoreSession,
    chooseLanguage: languageSetting.chooseLanguage,

    /** Takes the {token, driver} that a sign-in or a registration returns. */
    async signIn({ token, driver }) {
      await cleanup;
      await tokenStore.writeToken(token);
      await storage.writeValue(DRIVER_ID_KEY, driver.id);
      const session = await openSession(driver.id, token);
      await session.refreshState();
      if (!session.signal.aborted) store.setState({ session, signOutReason: null });
      await Promise.allSettled([
        storage.removeValue(REGISTRATION_DRAFT_KEY),
        files.deleteKeptFiles(),
      ]);
    },

    signOut: () => leaveAccount('/sessions/current'),
    deleteAccount: () => leaveAccount('/me', 'own_deletion'),

    async receiveFixes(fixes) {
      await ready;
      const { session } = store.getState();
      if (session) await session.tracking.receiveFixes(fixes);
      else if (!(await storage.readValue(DRIVER_ID_KEY))) await location.stopUpdates();
    },
  };
}
