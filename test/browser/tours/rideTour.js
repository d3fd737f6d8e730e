import { CITY, CITY_ID, CITY_OPTIONS, LOGINS } from '@flagfall/dev/seed/network.js';
import { createBooking } from '@flagfall/dev/simulation/bookings.js';
import { getPickup } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { expect } from '@playwright/test';
import seedrandom from 'seedrandom';

/** Resolves to the accepted trip. */
async function tourApproach(app, auditScreen) {
  const { car, dispatchApi } = app.stack;
  const booking = createBooking(car.getFix(), { paymentMethod: 'cash', random: seedrandom(1) });
  const { trip } = await dispatchApi.post('/dispatch/trips', booking);
  await expect(app.getButton(app.t('offer.accept'))).toBeEnabled();
  await auditScreen('offer');
  await app.tap('offer.accept');
  await expect(app.getButton(app.t('ride.approach.arrive'))).toBeVisible();
  await auditScreen('trip-approach');
  await app.tap('ride.more.title');
  await auditScreen('trip-more');
  await app.tap('common.close');
  await app.tap('chat.title');
  await app.tap('chat.quickReplies.onMyWay');
  await dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, {
    body: 'Great. I’m by the main steps, in a blue jacket.',
  });
  await auditScreen('chat');
  await app.tap('common.back');
  return trip;
}

async function tourPickup(app, auditScreen, trip) {
  app.stack.car.setPosition(getPickup(trip));
  await app.tap('ride.approach.arrive');
  await app.getField(app.t('ride.pin.label')).fill(trip.pin.slice(0, 3));
  await auditScreen('trip-pin');
  await app.tap('common.cancel');
  await auditScreen('trip-cancel');
  await app.tap('ride.cancel.keepTrip');
  await app.submitPin(trip.pin);
}

async function tourMeter(app, auditScreen) {
  await expect(app.getButton(app.t('ride.complete.submit'))).toBeVisible();
  await auditScreen('trip-meter');
  await app.tap('ride.shortcuts.safety');
  await auditScreen('trip-safety');
  await app.tap('common.close');
  await app.tap('ride.more.title');
  await app.tapRow('ride.extras.title');
  await app.getField(app.t('ride.extras.amount', { currency: CITY.currency })).fill('42');
  await auditScreen('trip-toll');
  await app.tap('ride.extras.addToll');
  await auditScreen('trip-meter-with-toll');
}

async function tourDropOff(app, auditScreen, trip) {
  // The position stays at the pickup, like a frozen one.
  await app.advanceTime(trip.route.durationMin * MINUTE_MS);
  await app.tap('ride.complete.submit');
  await auditScreen('trip-drop-off-question');
  await app.tap('ride.dropOffQuestion.confirm');
  await auditScreen('trip-summary');
  await app.getText(app.t('bill.earnings')).scrollIntoViewIfNeeded();
  await auditScreen('trip-bill');
  await app.tap('receipt.title');
  await auditScreen('trip-receipt');
}

export async function tourRide(app, auditScreen) {
  const city = { ...CITY, fees: CITY_OPTIONS.fees };
  await app.stack.dispatchApi.put(`/dispatch/cities/${CITY_ID}`, city);
  await app.page.clock.install();
  await app.signIn(LOGINS.experienced);
  await app.goOnline();
  await auditScreen('home');
  const trip = await tourApproach(app, auditScreen);
  await tourPickup(app, auditScreen, trip);
  await tourMeter(app, auditScreen);
  await tourDropOff(app, auditScreen, trip);
}
