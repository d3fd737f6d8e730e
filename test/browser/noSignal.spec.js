import { getPickup } from '@flagfall/rules/geo.js';
import { SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { getDispatchView, getWrongPin } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';

function setSignal(stack, signal) {
  stack.gateway.updateDevice({ signal });
}

function pollServerTrip(stack, trip) {
  return expect.poll(async () => (await getDispatchView(stack, trip)).trip);
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
});

test('acceptance 10: Complete without a network shows "Syncing", then reaches the server', async ({
  app,
  context,
  stack,
}) => {
  const trip = await app.startRide();
  await context.setOffline(true);

  await app.completeEarly();

  await expect(app.getText('Syncing')).toBeVisible();
  await expect(app.getText('Your trip is saved')).toBeVisible();
  await pollServerTrip(stack, trip).toMatchObject({ status: 'in_progress' });
  await context.setOffline(false);
  await pollServerTrip(stack, trip).toMatchObject({ status: 'completed' });
  await expect(app.getText('Syncing')).toBeHidden();
});

test('a restart without signal reopens the trip at every stage, and all of it syncs', async ({
  app,
  page,
  stack,
}) => {
  const trip = await app.acceptRide();
  setSignal(stack, 'off');
  stack.car.setPosition(getPickup(trip));

  await page.reload();
  await app.getButton('Arrived').click();
  await expect(app.getButton('Start trip')).toBeVisible();
  await page.reload();
  await app.submitPin(trip.pin);
  await expect(app.getText('No connection. The meter keeps running.')).toBeVisible();
  await page.reload();
  await app.completeEarly();
  await page.reload();
  await app.getButton('I collected $60').click();
  setSignal(stack, 'on');

  await pollServerTrip(stack, trip).toMatchObject({
    finalFare: 6000,
    paymentState: 'cash_collected',
  });
});

test('the PIN lock survives a restart without signal', async ({ app, page, stack }) => {
  const trip = await app.arriveAtPickup();
  for (const expectedMessage of ['2 tries left', '1 try left', 'Start is locked']) {
    await app.submitPin(getWrongPin(trip));
    await expect(app.getText(expectedMessage)).toBeVisible();
  }
  // `trip.updated` can show the lock before the refusal, which clears the field, has arrived.
  await expect(app.getField(app.t('ride.pin.label'))).toHaveValue('');
  setSignal(stack, 'off');

  await page.reload();

  await expect(app.getText('Start is locked')).toBeVisible();
});

test.describe('after a trip was driven without signal on a wrong PIN', () => {
  async function driveOnWrongPin(app) {
    const trip = await app.arriveAtPickup();
    setSignal(app.stack, 'off');
    await app.submitPin(getWrongPin(trip));
    await app.completeEarly();
    setSignal(app.stack, 'on');
    await expect(app.getText('That PIN was wrong')).toBeVisible();
    return trip;
  }

  test('the right PIN completes it', async ({ app, stack }) => {
    const trip = await driveOnWrongPin(app);

    await app.getField('Passenger PIN').fill(trip.pin);
    await app.getButton('Check PIN').click();

    await pollServerTrip(stack, trip).toMatchObject({ status: 'completed' });
  });

  test('"I can’t get the PIN" sends it to dispatch with its metered fare', async ({
    app,
    stack,
  }) => {
    const trip = await driveOnWrongPin(app);

    await app.getButton('I can’t get the PIN').click();
    await app.getButton('Send for review').click();

    await expect(app.getText('The meter read $60')).toBeVisible();
    expect((await getDispatchView(stack, trip)).flags).toMatchObject([
      { reason: 'pin_unavailable' },
    ]);
  });
});

test('stalled traffic raises the banner and disables Accept', async ({ app, stack }) => {
  await app.receiveOffer();
  setSignal(stack, 'stalled');

  await app.advanceTime(8 * SECOND_MS);

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getButton('Accept')).toBeDisabled();
});

test('a stalled socket is replaced, and the offer arrives with its true time left', async ({
  app,
  page,
  stack,
}) => {
  await expect.poll(stack.gateway.getSocketCount).toBe(1);
  // The open socket stays stalled after the signal returns.
  setSignal(stack, 'stalled');
  setSignal(stack, 'on');

  const trip = await app.receiveOffer();

  const { offers } = await getDispatchView(stack, trip);
  const remainingS = (toEpochMs(offers[0].expiresAt) - stack.clock.now()) / SECOND_MS;
  const shownS = Number(await page.getByRole('timer').textContent());
  expect(Math.abs(shownS - remainingS)).toBeLessThan(3);
});

test('a message that fails to send shows Retry, and goes once when signal returns', async ({
  app,
  stack,
}) => {
  const trip = await app.acceptRide();
  await app.getButton('Chat').click();
  setSignal(stack, 'off');
  await expect(app.getText('No connection')).toBeVisible();
  await app.getButton('On my way').click();
  await app.getButton('Not sent · Retry').click();
  await app.getButton('Back').click();
  await expect(app.getText('Your message isn’t sent yet')).toBeVisible();

  setSignal(stack, 'on');

  await expect(app.getText('Your message isn’t sent yet')).toBeHidden();
  await app.getButton('Chat').click();
  await expect(app.getText(/· Sent$/)).toBeVisible();
  const { messages } = await stack.dispatchApi.get(`/dispatch/trips/${trip.id}/messages`);
  expect(messages).toMatchObject([{ body: 'On my way' }]);
});
