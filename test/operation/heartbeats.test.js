import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { startHeartbeats } from '@flagfall/server/api/socket/keepAlive.js';

for (const [description, frame, expectedDelayMs] of [
  ['an ordinary frame', { type: 'trip.updated', data: {} }, 4000],
  ['an acknowledgement of pings', { type: 'pings.ack', data: {} }, 5500],
  ['an acknowledgement with a hold', { type: 'pings.ack', data: { holdS: 20 } }, 25_500],
]) {
  test(`a heartbeat follows ${description} after ${expectedDelayMs} ms`, (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const socket = Object.assign(new EventEmitter(), { readyState: 1, OPEN: 1 });
    const sendHeartbeat = context.mock.fn();
    startHeartbeats(socket, sendHeartbeat)(frame);

    const callCounts = [expectedDelayMs - 1, 1].map((durationMs) => {
      context.mock.timers.tick(durationMs);
      return sendHeartbeat.mock.callCount();
    });

    assert.deepEqual(callCounts, [0, 1]);
  });
}
