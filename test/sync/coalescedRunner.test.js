import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createCoalescedRunner } from '@flagfall/app/sync/coalescedRunner.js';

test('calls during a run share one further run', async (t) => {
  const task = t.mock.fn(() => waitForNextTurn().then(waitForNextTurn));
  const requestRun = createCoalescedRunner(task);
  requestRun();
  await waitForNextTurn();

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  assert.equal(task.mock.callCount(), 2);
});

// On a stalled network, pings request runs faster than they time out, and sign-out awaits one.
test('a call resolves after its own run, although later calls keep requesting more', async () => {
  let endedRunCount = 0;
  const requestRun = createCoalescedRunner(async () => {
    await waitForNextTurn();
    endedRunCount += 1;
    if (endedRunCount < 5) requestRun();
  });

  await requestRun();

  assert.equal(endedRunCount, 1);
});
