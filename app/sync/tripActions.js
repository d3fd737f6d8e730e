import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { getCashDue, NO_SHOW_REASON } from '@flagfall/rules/stages.js';
import {
  applyTripAction,
  describeAction,
  findRefusalCode,
  isActionAllowed,
} from '@flagfall/rules/tripActions.js';
import { createExtraActions } from './extraActions.js';
import { showReportNotice } from './notices.js';
import { createPinActions } from './pinActions.js';

function describeRecordedNoShow({ trip, city }) {
  return trip.fees.cancellation > 0
    ? t('alerts.trip.noShowWithFee', { amount: formatMoney(trip.fees.cancellation, city) })
    : t('alerts.trip.noShow');
}

export function createTripActions(
  environment,
  { outbox, driverState, refreshState, actionQueue, tracking },
) {
  const { store, clock, showNotice } = environment;
  let isQueueing = false;

  /** Returns what the passenger would owe after a `complete` with these `fields`. */
  function getAmountDue(fields) {
    const { trip } = store.getState();
    return applyTripAction(trip, { ...fields, type: 'complete' }, outbox.getTrack(trip.id))
      .amountDue;
  }

  /** Queues an action on the current trip. A repeated tap is ignored, and returns false. */
  async function queueTripAction(type, fields, pinState) {
    const { trip } = store.getState();
    if (isQueueing || !trip || !isActionAllowed(trip, type)) return false;
    const action = actionQueue.createTripAction(type, trip.id, fields);
    // Without signal, an action that the server refuses later would take every later stage with it.
    const refusalCode = findRefusalCode(trip, { ...action.body, type });
    if (refusalCode) {
      showNotice(new Refusal(refusalCode).message);
      return false;
    }
    isQueueing = true;
    const { startsMeter, stopsMeter } = describeAction(action);
    const isMeterAction = startsMeter || stopsMeter;
    const isBackdated = Boolean(fields?.at);
    // The ping and the action are appended in one tick, so that no later ping comes between them.
    const pingWrite = isMeterAction && !isBackdated && tracking.recordStagePing(action.body.at);
    if (stopsMeter) action.body.shownAmount = getAmountDue(action.body);
    if (isMeterAction && clock.isUncertain()) action.body.isTimeUncertain = true;
    await Promise.all([pingWrite, actionQueue.queueAction(action, pinState)]);
    isQueueing = false;
    return true;
  }

  async function dismissTrip() {
    const { trip } = store.getState();
    if (!trip) return;
    await driverState.updateSnapshot({ dismissedTripId: trip.id });
    // An earlier trip may still await its cash confirmation.
    refreshState();
  }

  return {
    ...createPinActions(environment, { outbox, actionQueue, tracking, queueTripAction }),
    ...createExtraActions(environment, { queueTripAction }),
    dismissTrip,
    getAmountDue,

    arriveAtPickup: () => queueTripAction('arrive', tracking.getGoodPosition()),

    changeDestination: (address) => queueTripAction('change-destination', { address }),

    /** `fields` may hold `isAtDropOff`, or an earlier `at`. */
    completeTrip: (fields) => queueTripAction('complete', fields),

    async cancelTrip(reason) {
      const state = store.getState();
      const isNoShow = reason === NO_SHOW_REASON;
      const position = isNoShow ? tracking.getGoodPosition() : null;
      if (!(await queueTripAction('cancel', { reason, ...position }))) return;
      showNotice(isNoShow ? describeRecordedNoShow(state) : t('alerts.trip.cancelled'), 'neutral');
      await dismissTrip();
    },

    async confirmCash() {
      const { trip } = store.getState();
      if (trip) await queueTripAction('collect-cash', { shownAmount: getCashDue(trip) });
    },

    confirmLatePayment(tripId, shownAmount) {
      return actionQueue.queueAction(
        actionQueue.createTripAction('collect-cash', tripId, { shownAmount }),
      );
    },

    async reportUnpaid() {
      if (!(await queueTripAction('report-unpaid'))) return;
      showReportNotice(environment, t('alerts.trip.reportedUnpaid'));
      await dismissTrip();
    },

    async reportProblem(tripId, note) {
      await actionQueue.queueAction(
        actionQueue.createTripAction('report-problem', tripId, { note }),
      );
      showReportNotice(environment, t('alerts.trip.problemReported'));
    },
  };
}
