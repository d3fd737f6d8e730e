import { isVersionBelow } from '@flagfall/rules/versions.js';
import { APP_VERSION } from '../constants/version.js';
import { useDriver, useIsDisconnected, useSessionState } from '../context/SessionContext.js';
import { describeOfferBlockers } from '../format/offerBlockers.js';
import { useIsGpsLost } from './useIsGpsLost.js';
import { usePermission } from './usePermission.js';

/** An old app gets offers until its shift ends. A snapshot that 1.0.0 stored has no minimum. */
function isUpdateRequired({ shift, minAppVersion = APP_VERSION }) {
  return !shift && isVersionBelow(APP_VERSION, minAppVersion);
}

/** Returns `describeOfferBlockers` for the current state of the driver and the phone. */
export function useOfferBlockers() {
  const { permission } = usePermission('location');
  return describeOfferBlockers({
    driver: useDriver(),
    documents: useSessionState((state) => state.documents),
    isUpdateRequired: useSessionState(isUpdateRequired),
    locationPermission: permission,
    isGpsLost: useIsGpsLost(),
    isDisconnected: useIsDisconnected(),
  });
}
