import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IDLE_PING_INTERVAL_MS, MAX_FIX_AGE_MS } from '@flagfall/rules/pings.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { createPingThrottle } from '@flagfall/server/features/pings/pingThrottle.js';

const OVERLOAD = { utilization: 1, requestsPerS: 1000, durationS: 10 };

/** Returns a function that plays a load through one throttle, and returns the last second's holds. */
function createLoadPlayer(context, { isBacklogged = false } = {}) {
  const usage = { elapsedMs: 0, utilization: 0 };
  context.mock.method(performance, 'eventLoopUtilization', (start) => {
    if (!start) return { ...usage };
    return { idle: 0, active: usage.elapsedMs - start.elapsedMs, utilization: usage.utilization };
  });
  const throttle = createPingThrottle({ isBacklogged: () => isBacklogged });

  return ({ utilization, requestsPerS, durationS }) => {
    usage.utilization = utilization;
    const holdsS = Array.from({ length: requestsPerS * durationS }, () => {
      usage.elapsedMs += SECOND_MS / requestsPerS;
      return throttle.assignHoldS() ?? 0;
    });
    return holdsS.slice(-requestsPerS);
  };
}

test('many pings are not held while the process keeps up', (context) => {
  const holdsS = createLoadPlayer(context)({ ...OVERLOAD, utilization: 0.4 });

  assert.equal(Math.max(...holdsS), 0);
});

test('few pings are not held when other work keeps the process busy', (context) => {
  const holdsS = createLoadPlayer(context)({ ...OVERLOAD, requestsPerS: 50 });

  assert.equal(Math.max(...holdsS), 0);
});

test('an overloaded process holds every phone’s pings, for varying times', (context) => {
  const holdsS = createLoadPlayer(context)(OVERLOAD);

  assert.ok(Math.min(...holdsS) >= 15);
  assert.ok(new Set(holdsS).size > 5);
});

test('the longest hold keeps an idle driver’s position fresh enough for offers', (context) => {
  const holdsS = createLoadPlayer(context)(OVERLOAD);

  assert.ok(Math.max(...holdsS) * SECOND_MS + IDLE_PING_INTERVAL_MS < MAX_FIX_AGE_MS);
});

test('pings are held while the database falls behind', (context) => {
  const playLoad = createLoadPlayer(context, { isBacklogged: true });

  assert.ok(Math.min(...playLoad({ ...OVERLOAD, utilization: 0.1, requestsPerS: 50 })) > 0);
});

test('the hold ends within three minutes of the overload', (context) => {
  const playLoad = createLoadPlayer(context);
  playLoad(OVERLOAD);

  const holdsS = playLoad({ utilization: 0.1, requestsPerS: 10, durationS: 180 });

  assert.equal(Math.max(...holdsS), 0);
});
