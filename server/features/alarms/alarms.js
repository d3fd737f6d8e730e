import { requireFound } from '@flagfall/rules/refusals.js';
import { min } from 'date-fns/min';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { findDriverPosition } from '../pings/queries.js';
import { findCurrentTrip } from '../trips/queries.js';
import { findAlarm, findAlarmByAction, insertAlarm, markAlarmAcknowledged } from './queries.js';
import { dispatchAlarmSchema } from './schemas.js';

/** Locks neither the driver nor the trip. A repeated `actionId` returns the alarm as it now stands. */
export function raiseAlarm(context, driverId, { actionId, at, lat, lng }) {
  return context.runTransaction(async (tx) => {
    const raisedAt = min([tx.now, at]);
    const trip = await findCurrentTrip(tx.db, driverId);
    const position =
      lat === undefined
        ? await findDriverPosition(tx.db, driverId)
        : { lat, lng, recordedAt: raisedAt };
    const isNew = await insertAlarm(tx.db, {
      driverId,
      actionId,
      tripId: trip?.id,
      position,
      raisedAt,
      receivedAt: tx.now,
    });
    const alarm = await findAlarmByAction(tx.db, driverId, actionId);
    if (isNew) {
      const options = { personalDataOwnerId: driverId, isUrgent: true };
      await queueWebhook(tx, 'driver.sos', dispatchAlarmSchema.parse(alarm), options);
    }
    return alarm;
  });
}

/** Creates no notification, because one would sound on the phone. */
export function acknowledgeAlarm(context, alarmId) {
  return context.runTransaction(async (tx) => {
    await markAlarmAcknowledged(tx.db, alarmId, tx.now);
    const alarm = requireFound(await findAlarm(tx.db, alarmId));
    publishEvent(tx, alarm.driverId, 'state.changed');
    return alarm;
  });
}
