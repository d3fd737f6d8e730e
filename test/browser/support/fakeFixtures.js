import { serveBrowserBuild } from '@flagfall/dev/browserBuild.js';
import { startFakeStack } from '@flagfall/dev/fake/fakeStack.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { test as realServerTest } from './fixtures.js';

/** The call stays pending until its fault is replaced or cleared. */
export const STALL = { delayMs: HOUR_MS };
export const FAILURE = { errorCode: 'unavailable' };
export const FAILURE_MESSAGE = new Refusal(FAILURE.errorCode).message;

export { expect } from './fixtures.js';

export const test = realServerTest.extend({
  /** The in-memory API fake. The car and the dispatcher stand still. */
  async stack({}, use) {
    const stack = await startFakeStack({ appHandler: serveBrowserBuild });
    stack.gateway.updateDevice({ locationPermission: 'always' });
    stack.car.setPace('paused');
    await use(stack);
    await stack.stop();
  },
});

/** Taps the tabs and buttons in `controlNames`, in order. */
export async function tapControls({ page }, controlNames) {
  for (const name of controlNames) {
    const [tab, button] = ['tab', 'button'].map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    await tab.or(button).first().click();
  }
}
