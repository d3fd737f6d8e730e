import { Refusal } from '@flagfall/rules/refusals.js';
import {
  MAX_ERROR_REPORTS,
  MAX_FRAME_LENGTH,
  MAX_STACK_FRAMES,
} from '@flagfall/rules/schemas/errorReports.js';
import { toIsoString } from '@flagfall/rules/time.js';
import { APP_VERSION } from '../constants/version.js';
import { createCoalescedRunner } from './coalescedRunner.js';

const STORAGE_KEY = 'errorReports';

/** Leaves out the message, which can quote a name, an address or a stored value. */
function describeError(error) {
  if (!(error instanceof Error)) return { name: typeof error, frames: [] };
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*/gm) ?? [];
  return {
    name: error.name,
    frames: frames.slice(0, MAX_STACK_FRAMES).map((frame) => frame.trim().slice(-MAX_FRAME_LENGTH)),
  };
}

/** Stores reports of unexpected errors until the network's server has logged them. */
export function createErrorReporter({ storage, publicApi, platform }) {
  const reportedErrors = new Set();
  let reports = [];
  const restored = storage
    .readValue(STORAGE_KEY)
    .then((storedReports) => reports.push(...(storedReports ?? [])))
    // Reporting must not fail in turn.
    .catch(() => {});

  function saveReports(newReports) {
    reports = newReports.slice(-MAX_ERROR_REPORTS);
    return storage.cacheValue(STORAGE_KEY, reports);
  }

  const flushErrorReports = createCoalescedRunner(async () => {
    await restored;
    const sentReports = reports;
    if (sentReports.length === 0) return;
    try {
      await publicApi.post('/error-reports', { reports: sentReports });
    } catch (refusal) {
      if (refusal.isTransient) return;
    }
    await saveReports(reports.filter((report) => !sentReports.includes(report)));
  });

  /** Reports each distinct error once a launch, and resolves when the report is stored. */
  async function reportError(error, source) {
    if (error instanceof Refusal) return;
    const description = { source, ...describeError(error) };
    const fingerprint = JSON.stringify(description);
    if (reportedErrors.has(fingerprint)) return;
    reportedErrors.add(fingerprint);
    const occurredAt = toIsoString(platform.deviceClock.getWallMs());
    await restored;
    await saveReports([...reports, { ...description, appVersion: APP_VERSION, occurredAt }]);
    flushErrorReports();
  }

  return { reportError, flushErrorReports };
}
