import { getDispatchView } from '../support/trips.js';
import { expect, test } from './support/fixtures.js';
import { chooseSampleDocuments, openDocumentsStep } from './support/registration.js';

const DOUBLE_TAP = { delay: 60 };

test.use({ reducedMotion: 'reduce' });

async function openCashSummary(app) {
  await app.signIn();
  await app.goOnline();
  const trip = await app.startRide();
  await app.completeEarly();
  return trip;
}

/** Taps where `button` was, in the first frame after it has left the page. */
async function tapAfterRemoval(button, removeButton) {
  await button.click({ trial: true });
  const tap = await button.evaluateHandle((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    async function tapOnceRemoved() {
      while (element.isConnected) await new Promise(requestAnimationFrame);
      document.elementFromPoint(x + width / 2, y + height - 5).click();
    }
    return { result: tapOnceRemoved() };
  });
  await removeButton();
  await tap.evaluate(({ result }) => result);
}

/** The report follows any stray confirmation through the outbox, and is possible only without one. */
async function expectCashUnconfirmed(app, trip) {
  await app.getButton('Passenger didn’t pay').click();
  await app.getButton('Report as unpaid').click();
  await expect
    .poll(async () => (await getDispatchView(app.stack, trip)).trip)
    .toMatchObject({ paymentState: 'pending', isReportedUnpaid: true });
}

test('a tap meant for an offer that has just closed does not confirm the cash', async ({
  app,
  stack,
}) => {
  const trip = await openCashSummary(app);
  const nextTrip = await app.receiveOffer();

  await tapAfterRemoval(app.getButton('Accept'), () =>
    stack.dispatchApi.post(`/dispatch/trips/${nextTrip.id}/cancel`),
  );

  await expectCashUnconfirmed(app, trip);
});

test('a double tap on Send report does not confirm the cash', async ({ app }) => {
  const trip = await openCashSummary(app);
  await app.getButton('Report a problem').click();
  await app.getField('What happened?').fill('The seat was stained');

  await app.getButton('Send report').dblclick(DOUBLE_TAP);

  await expectCashUnconfirmed(app, trip);
});

test('a double tap on a quick reply sends it once', async ({ app, stack }) => {
  await app.signIn();
  await app.goOnline();
  const trip = await app.acceptRide();
  await app.getButton('Chat').click();

  await app.getButton('On my way').dblclick();
  await app.getButton('In traffic').click();

  await expect
    .poll(async () => (await stack.dispatchApi.get(`/dispatch/trips/${trip.id}/messages`)).messages)
    .toMatchObject([{ body: 'On my way' }, { body: 'In traffic' }]);
});

test('a double tap on Submit for review registers once', async ({ app, page }) => {
  const registrations = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/drivers') && registrations.push(request),
  );
  await openDocumentsStep(app);
  await chooseSampleDocuments(app);
  const button = app.getButton('Submit for review');
  await button.click({ trial: true });

  // Both taps arrive before the next render, as they do on a busy phone.
  await button.evaluate((element) => [element.click(), element.click()]);

  await expect(app.getText('In review')).toBeVisible();
  expect(registrations).toHaveLength(1);
});
