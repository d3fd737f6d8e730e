import { addMs, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { expect, test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';

/** Returns the labels of the buttons whose lower edge lies under another view. */
function listCoveredButtons(page) {
  return page.getByRole('button', { disabled: false }).evaluateAll((buttons) =>
    buttons
      .filter((button) => {
        const { left, width, bottom } = button.getBoundingClientRect();
        return !button.contains(
          button.ownerDocument.elementFromPoint(left + width / 2, bottom - 2),
        );
      })
      .map((button) => button.ariaLabel),
  );
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} points`, () => {
    test.use({ viewport });

    test('a ride that leaves its plan gets help at each stage', async ({ app, page, stack }) => {
      const auditScreen = createScreenAuditor(page);
      const pickup = offsetPosition(ORIGIN, { northM: 270 });
      await page.clock.install();
      await app.signIn();
      await app.goOnline();
      const trip = await app.receiveOffer({
        pickupLat: pickup.lat,
        pickupAt: addMs(stack.clock.now(), 10 * MINUTE_MS),
        passengerCount: 3,
        note: 'Side door, two suitcases',
      });
      await expect(app.getText(/^Pickup at \d/)).toBeVisible();
      await auditScreen('offer-advance');
      await app.getButton('Accept').click();
      await expect(app.getText('Side door, two suitcases')).toBeVisible();

      await expect(async () => {
        await app.advanceTime(15 * SECOND_MS);
        await expect(app.getButton('Martín is with me')).toBeVisible({ timeout: 200 });
      }).toPass({ intervals: [0] });
      await auditScreen('trip-start-here-suggestion');
      await expect.poll(() => listCoveredButtons(page)).toEqual([]);

      stack.car.setPosition(pickup);
      await app.getButton('Arrived').click();
      await auditScreen('trip-pin-with-note');
      await expect(app.getText(/^Waiting \d/)).toBeInViewport({ ratio: 1 });
      await app.getButton('Passenger has no PIN?').click();
      await auditScreen('trip-missing-pin');
      await app.getButton('Message dispatch').click();
      await expect(app.getText(/^Reported\./)).toBeInViewport({ ratio: 1 });
      await app.submitPin(trip.pin);
      await expect(app.getButton('Complete')).toBeVisible();

      await app.getButton('More').click();
      await app.getButton(/Change the destination/).click();
      await app.getField('New address or place').fill('Tres Cruces');
      await auditScreen('trip-change-destination');
      await app.getButton('Save destination').click();
      await auditScreen('trip-typed-destination');
      await app.getButton('Complete').click();
      await expect(app.getText(/\d · Tres Cruces/)).toBeVisible();
      await app.getButton('Receipt').click();
      await expect(app.getText('Total (UYU)')).toBeInViewport({ ratio: 1 });
    });
  });
}
