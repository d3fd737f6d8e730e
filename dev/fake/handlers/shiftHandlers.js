import { randomUUID } from 'node:crypto';
import { parsePing } from '@flagfall/rules/pings.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { toIsoString } from '@flagfall/rules/time.js';
import { endShift } from '../trips.js';

export const SHIFT_HANDLERS = {
  'POST /shifts'(context, { driver, now }) {
    if (driver.status !== 'approved') throw new Refusal('not_approved');
    driver.shift ??= {
      id: randomUUID(),
      driverId: driver.id,
      startedAt: now,
      endedAt: null,
      isLastRide: false,
    };
    return { shift: driver.shift };
  },

  'POST /shifts/end'(context, { driver }) {
    endShift(context, driver);
    return { shift: null };
  },

  'POST /shifts/last-ride'(context, { driver: { shift }, body: { isLastRide } }) {
    return { shift: shift && Object.assign(shift, { isLastRide }) };
  },

  'POST /pings'(context, { driver, body }) {
    const pings = body.pings.map(parsePing).filter(Boolean);
    driver.pings.push(...pings.map((ping) => ({ ...ping, recordedAt: toIsoString(ping.timeMs) })));
    return { acceptedCount: pings.length, onlineState: driver.onlineState };
  },
};
