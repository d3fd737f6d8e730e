import { subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = {
  // From `GET /me`. `driver` is null until the first snapshot has arrived.
  driver: null,
  vehicle: null,
  documents: [],
  city: null,
  isSmsEnabled: false,
  unreadNotificationCount: 0,
  refreshError: null,

  // The server's trip and shift, with the queued actions applied.
  trip: null,
  shift: null,
  queuedActions: [],
  queuedActionCount: 0,
  hasUnsentTrip: false,
  // outboxEntries.js lists the values.
  pinState: null,
  // The active trip's pings.
  track: [],
  // When the car reached the drop-off, while Complete is overdue.
  overdueDropOffAt: null,

  // alarm.js describes it.
  alarm: null,

  offer: null,
  isAcceptingOffer: false,

  // 'connecting' lasts only until the first attempt has succeeded or failed.
  connection: 'connecting',
  position: null,
  isGpsStale: false,

  // The modules of guidance/ describe these. `mapTheme` is 'auto', 'day' or 'night'.
  routes: {},
  guidance: null,
  navigationSettings: { isVoiceOn: true, mapTheme: 'auto', mapsApp: null },
  isNavigatingElsewhere: false,
  isDaylight: false,

  messages: [],
  messageDraft: '',
  unreadMessageCount: 0,
};

/** Creates the store that screens read. Only the modules of sync/ write to it. */
export function createSessionStore() {
  return createStore(subscribeWithSelector(() => INITIAL_STATE));
}
