import { readDevice, updateDevice } from './simulatedDevice.js';
import { showSystemDialog } from './systemDialog.js';

const FIX_INTERVAL_MS = 1000;
const PERMISSION_ANSWERS = {
  always: 'Always allow',
  whileInUse: 'Allow while using the app',
  denied: 'Don’t allow',
};

let handleFixes;
let fixTimer;

async function getCurrentFix() {
  const { fix, hasGps, locationPermission } = await readDevice();
  const isAllowed = locationPermission === 'always' || locationPermission === 'whileInUse';
  return hasGps && isAllowed ? { ...fix, timestamp: Date.now() } : null;
}

async function deliverFix() {
  const fix = await getCurrentFix();
  if (fix) await handleFixes([fix]);
}

export const location = {
  getCurrentFix,
  getPermission: async () => (await readDevice()).locationPermission,
  setFixHandler: (handler) => (handleFixes = handler),
  stopUpdates: async () => clearInterval(fixTimer),

  async startUpdates() {
    clearInterval(fixTimer);
    fixTimer = setInterval(deliverFix, FIX_INTERVAL_MS);
    await deliverFix();
  },

  async requestPermission() {
    const locationPermission = await showSystemDialog(
      'Allow “Flagfall” to use your location?',
      PERMISSION_ANSWERS,
    );
    await updateDevice({ locationPermission });
    return locationPermission;
  },
};
