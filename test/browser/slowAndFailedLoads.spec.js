import { REQUEST_TIMEOUT_MS } from '@flagfall/app/services/apiClient.js';
import { LOGINS } from '@flagfall/dev/seed/network.js';
import { DriverApp } from './support/DriverApp.js';
import {
  expect,
  FAILURE,
  FAILURE_MESSAGE,
  STALL,
  tapControls,
  test,
} from './support/fakeFixtures.js';

// The screens that load data when they open. The others draw the phone's copy of `GET /me`.
const SCREENS = {
  Earnings: { call: 'GET /earnings', controlNames: ['Earnings'], content: 'Payout balance' },
  Balance: {
    call: 'GET /earnings/transactions',
    controlNames: ['Earnings', /^Payout balance/],
    content: 'Weekly streak',
  },
  Payouts: { call: 'GET /payouts', controlNames: ['Menu', 'Payouts'], content: '•••• 4821' },
  History: { call: 'GET /trips', controlNames: ['History'], content: /^\d trips?$/ },
  Trip: { call: 'GET /trips/:id', controlNames: ['History', /^Completed/], content: 'Chat with' },
  Chat: {
    call: 'GET /trips/:id/messages',
    controlNames: ['History', /^Completed/, /^Chat with/],
    content: 'blue jacket',
  },
  Performance: {
    call: 'GET /performance',
    controlNames: ['Performance'],
    content: 'Acceptance rate',
  },
  Inbox: { call: 'GET /notifications', controlNames: [/^Notifications/], content: 'Weekly streak' },
};

function getSpinner({ page }) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

async function expectRecovery(app, { call, controlNames, content }) {
  const { faults } = app.stack;
  await tapControls(app, controlNames);
  await expect(getSpinner(app)).toBeVisible();

  faults.setFault(call, FAILURE);
  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();

  faults.clearFaults();
  await app.getButton('Retry').click();
  await expect(app.getText(content)).toBeVisible();
}

for (const [name, screen] of Object.entries(SCREENS)) {
  test(`${name} shows a spinner, then the error, and recovers on Retry`, async ({ app, stack }) => {
    stack.faults.setFault(screen.call, STALL);
    await app.signIn(LOGINS.experienced);

    await expectRecovery(app, screen);
  });
}

test('Create account shows a spinner, then the error, and recovers on Retry', async ({
  app,
  stack,
}) => {
  const call = 'GET /cities';
  stack.faults.setFault(call, STALL);
  await app.open();

  await expectRecovery(app, { call, controlNames: ['Create account'], content: 'Full name' });
});

test('a failed refresh keeps the old figures under a warning', async ({ app, stack }) => {
  await app.signIn(LOGINS.experienced);
  await app.openTab('Performance');
  await expect(app.getText('Acceptance rate')).toBeVisible();
  stack.faults.setFault('GET /performance', FAILURE);

  await tapControls(app, ['Home', 'Performance']);

  await expect(app.getText('This may be out of date.')).toBeVisible();
  await expect(app.getText('Acceptance rate')).toBeVisible();

  stack.faults.clearFaults();
  await app.getButton('Retry').click();
  await expect(app.getText('This may be out of date.')).toBeHidden();
});

// XMLHttpRequest's timeout ignores Playwright's clock, so the screens share one real wait, each in
// its own context. They open in reverse, because the way to a later one needs an earlier one's call.
test('every screen replaces its spinner with Retry when its call times out', async ({
  app,
  browser,
  context,
  stack,
}) => {
  // Keeps Home's earnings out of the cache that the contexts copy.
  stack.faults.setFault(SCREENS.Earnings.call, FAILURE);
  await app.signIn(LOGINS.experienced);
  const storageState = await context.storageState();
  stack.faults.clearFaults();

  const appsByScreen = new Map();
  for (const [name, { call, controlNames }] of Object.entries(SCREENS).reverse()) {
    const screenApp = new DriverApp(await browser.newPage({ storageState }), stack);
    appsByScreen.set(name, screenApp);
    stack.faults.setFault(call, STALL);
    await screenApp.open();
    // Without a GPU, eight animated spinners would starve the other tests of CPU time.
    await screenApp.page.addStyleTag({
      content: '[role=progressbar] * { animation: none !important }',
    });
    await tapControls(screenApp, controlNames);
    await expect(getSpinner(screenApp), name).toBeVisible();
  }

  for (const [name, screenApp] of appsByScreen) {
    await expect(screenApp.getButton('Retry'), name).toBeVisible({
      timeout: 2 * REQUEST_TIMEOUT_MS,
    });
    await expect(getSpinner(screenApp), name).toBeHidden();
    await screenApp.page.close();
  }
});
