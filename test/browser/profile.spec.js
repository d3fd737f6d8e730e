import { LOGINS, TEST_PASSWORD } from '@flagfall/dev/seed/network.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { expect, test } from './support/fixtures.js';
import { findSeededDriver, openProfileRow, signOut } from './support/profileActions.js';
import { capturePhoto } from './support/registration.js';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test('acceptance 12: deletion signs out, is recorded and stops the pings', async ({
  app,
  page,
  stack,
}) => {
  await page.clock.install();
  const pingFrames = [];
  page.on('websocket', (socket) =>
    socket.on(
      'framesent',
      ({ payload }) => payload.includes('pings.send') && pingFrames.push(payload),
    ),
  );
  await app.signIn(LOGINS.experienced);
  await app.goOnline();
  await expect.poll(() => pingFrames).not.toEqual([]);
  await openProfileRow(app, 'Delete account');
  await expect(app.getText('Take your money first')).toBeVisible();

  await app.getButton('Delete my account').click();
  await app.getButton('Delete for good').click();

  await expect(app.getButton('Create account')).toBeVisible();
  expect(await findSeededDriver(stack, LOGINS.experienced)).toMatchObject({
    status: 'deletion_requested',
    onlineState: 'offline',
  });
  pingFrames.length = 0;
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.runFor(MINUTE_MS);
  await page.reload();
  await expect(app.getButton('Create account')).toBeVisible();
  expect(pingFrames).toEqual([]);
  // The simulated GPS reads each fix from /dev/device.
  expect(requestUrls.filter((url) => /\/(pings|dev\/device)$/.test(url))).toEqual([]);
});

test('the next driver on the phone sees nothing of the last', async ({ app, page, stack }) => {
  const { id, phone, email } = await findSeededDriver(stack, LOGINS.experienced);
  const traces = [id, phone, email, 'Lucía', '•••• 4821', LOGINS.experienced.vehicle.plate];
  await app.signIn(LOGINS.experienced);
  for (const tabName of ['Earnings', 'History', 'Performance', 'Home']) await app.openTab(tabName);
  await expect.poll(() => readStorage(page)).toContain('pickupAddress');
  await app.getButton('Profile').click();
  await signOut(app);

  // Without a reload and with these requests failing, only a leftover cache could fill the screens.
  await page.route(/api\/(earnings|payouts|trips|performance)/, (route) => route.abort());
  await app.getButton('Sign in').click();
  await app.getField('Phone or email').fill(LOGINS.newcomer.email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.getField('Password').press('Enter');

  for (const tabName of ['Earnings', 'History', 'Performance']) {
    await app.openTab(tabName);
    await expect(page.getByRole('heading')).toHaveText([tabName, 'We couldn’t load this']);
  }
  const storage = await readStorage(page);
  expect([...traces, 'pickupAddress'].filter((trace) => storage.includes(trace))).toEqual([]);
});

test('a new name and email are saved with the password', async ({ app, stack }) => {
  await app.signIn();
  await openProfileRow(app, 'Personal details');
  await app.getField('Full name').fill('Mateo  Silva Ruiz ');
  await app.getField('Email (optional)').fill(' Mateo.Ruiz@Example.com');
  await app.getField('Password').fill(TEST_PASSWORD);

  await app.getButton('Submit for review').click();

  await expect(app.getText('Mateo Silva Ruiz')).toBeVisible();
  expect((await findSeededDriver(stack)).email).toBe('mateo.ruiz@example.com');
});

test('a new vehicle needs its registration, and goes back to review', async ({ app, stack }) => {
  await app.signIn();
  await openProfileRow(app, 'Vehicle');
  await app.getField('Plate').fill('sbc-9090');
  await app.getButton('Submit for review').click();
  await expect(app.getText('Add this vehicle’s registration.')).toBeVisible();

  await app.getButton('Take photo').click();
  await capturePhoto(app);
  await app.getButton('Submit for review').click();

  await expect(app.getText('2 of 3 approved')).toBeVisible();
  const { id } = await findSeededDriver(stack);
  expect(await stack.dispatchApi.get(`/dispatch/drivers/${id}`)).toMatchObject({
    driver: { status: 'pending_review' },
    vehicle: { plate: 'SBC9090' },
  });
});

test('a changed password signs the driver in', async ({ app }) => {
  await app.signIn();
  await openProfileRow(app, 'Password');
  await app.getField('Current password').fill(TEST_PASSWORD);
  await app.getField('New password').fill('another password');
  await app.getButton('Change password').click();
  await signOut(app);

  await app.signInOnScreen({ ...LOGINS.newcomer, password: 'another password' });

  await expect(app.getText('Hello, Mateo')).toBeVisible();
});

test('with offer alerts off, an offer shows without ringing', async ({ app, page }) => {
  const offerSwitch = page.getByRole('switch', { name: 'Ride offers' });
  await app.signIn();
  await openProfileRow(app, 'Alert settings');
  await offerSwitch.click();
  await expect(offerSwitch).not.toBeChecked();
  await app.open();
  await app.goOnline();

  await app.receiveOffer();

  await expect(page.locator('html')).not.toHaveAttribute('data-ringing');
});

test('settings explain how to enable alerts that the phone blocks', async ({ app, stack }) => {
  stack.gateway.updateDevice({ alertPermission: 'denied' });
  await app.signIn();

  await openProfileRow(app, 'Alert settings');

  await expect(app.getText('Turn on Notifications for Flagfall in Settings.')).toBeVisible();
});

test('the privacy policy opens in the phone’s browser', async ({ app }) => {
  await app.signIn();

  await openProfileRow(app, 'Privacy policy');

  await expect(app.getText('would open https://example.com/privacy')).toBeVisible();
});
