import { LOGINS } from '@flagfall/dev/seed/network.js';
import { getPickup } from '@flagfall/rules/geo.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { expect, test } from './support/fixtures.js';
import {
  capturePhoto,
  completeStep,
  fillFields,
  openCamera,
  openRegistration,
  PERSONAL_FIELDS,
  takePhoto,
  VEHICLE_FIELDS,
} from './support/registration.js';
import { createScreenAuditor } from './support/screenAudit.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

test.use({ hasStreetMap: true });

async function auditSignInScreens(app, auditScreen) {
  await app.open();
  await expect(app.getButton('Sign in')).toBeVisible();
  await auditScreen('welcome');
  await app.getButton('Sign in').click();
  await fillFields(app, { 'Phone or email': '+598 94 231 234', Password: 'not the password' });
  await app.getButton('Sign in').click();
  await expect(app.getText('don’t match')).toBeVisible();
  await auditScreen('sign-in');
  await app.getButton('Forgot password?').click();
  await expect(app.getText('Reset your password')).toBeVisible();
  await auditScreen('password-reset');

  await app.signIn(LOGINS.rejected);
  await auditScreen('status-rejected');
  await app.getButton('Sign out').click();
  await auditScreen('sign-out');
}

async function auditRegistrationScreens(app, auditScreen) {
  await openRegistration(app);
  await fillFields(app, PERSONAL_FIELDS);
  await auditScreen('register-personal');
  await app.getButton('Next').click();
  await fillFields(app, { ...VEHICLE_FIELDS, Year: '1985' });
  await auditScreen('register-vehicle');
  await completeStep(app, VEHICLE_FIELDS);
  await openCamera(app, 'licence');
  await expect(app.getButton('Capture')).toBeEnabled();
  await auditScreen('camera');
  await capturePhoto(app);
  await takePhoto(app, 'registration');
  await auditScreen('register-documents');
  await takePhoto(app, 'photo');
  await app.getButton('Submit for review').click();
  await expect(app.getText('0 of 3 approved')).toBeVisible();
  await auditScreen('status-in-review');
  await app.getButton('Confirm your email').click();
  await auditScreen('confirm-contact');
  await app.getButton('Back').click();
  await app.getButton('Look around the app').click();
  await auditScreen('home-in-review');
  for (const tabName of ['Earnings', 'History', 'Performance']) {
    await app.openTab(tabName);
    await auditScreen(`${tabName.toLowerCase()}-empty`);
  }
}

async function auditRideScreens(app, auditScreen) {
  const { car, dispatcher, dispatchApi } = app.stack;
  await app.page.clock.install();
  await app.signIn(LOGINS.experienced);
  await app.goOnline();
  await auditScreen('home');
  const { trip } = await dispatcher.bookRide('cash');
  await expect(app.getButton('Accept')).toBeEnabled();
  await auditScreen('offer');
  await app.getButton('Accept').click();
  await expect(app.getButton('Arrived')).toBeVisible();
  await auditScreen('trip-approach');
  await app.getButton('Chat').click();
  await app.getButton('On my way').click();
  await dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, {
    body: 'Great. I’m by the main steps, in a blue jacket.',
  });
  await auditScreen('chat');
  await app.getButton('Back').click();

  car.setPosition(getPickup(trip));
  await app.getButton('Arrived').click();
  await app.getField('Passenger PIN').fill(trip.pin.slice(0, 3));
  await auditScreen('trip-pin');
  await app.getButton('Cancel').click();
  await auditScreen('trip-cancel');
  await app.getButton('Keep trip').click();
  await app.submitPin(trip.pin);
  await expect(app.getButton('Complete')).toBeVisible();
  await auditScreen('trip-meter');
  await app.getButton('Safety').click();
  await auditScreen('trip-safety');
  await app.getButton('Close').click();

  // The position stays at the pickup, like a frozen one.
  await app.advanceTime(trip.route.durationMin * MINUTE_MS);
  await app.getButton('Complete').click();
  await auditScreen('trip-drop-off-question');
  await app.getButton('I’m at the drop-off').click();
  await auditScreen('trip-summary');
}

async function auditTabScreens(app, auditScreen) {
  await app.signIn(LOGINS.experienced);
  await app.getButton(/^Daily goal/).click();
  await auditScreen('daily-goal');
  await app.getButton('Cancel').click();
  await app.openTab('Earnings');
  await auditScreen('earnings');
  await auditLinkedScreens(app, auditScreen, { balance: /^Payout balance/, payouts: 'See all' });
  await app.openTab('Performance');
  await auditScreen('performance');
  await app.openTab('History');
  await auditScreen('history');
  await auditLinkedScreens(app, auditScreen, { 'trip-detail': /^Completed/ });
  await app.getButton('Dates: All dates').click();
  await app.getButton('Choose dates').click();
  await auditScreen('history-dates');
}

async function auditProfileScreens(app, auditScreen) {
  await app.signIn(LOGINS.experienced);
  await auditLinkedScreens(app, auditScreen, { inbox: /^Notifications/ });
  await app.getButton('Menu').click();
  await auditScreen('menu');
  await app.getButton('Profile and settings').click();
  await auditScreen('profile');
  await auditLinkedScreens(app, auditScreen, {
    'personal-details': 'Personal details',
    vehicle: 'Vehicle',
    documents: 'Documents',
    'payout-method': 'Payout method',
    'alert-settings': 'Alert settings',
    readiness: 'Ready to drive?',
    password: 'Password',
    'delete-account': 'Delete account',
  });
}

/** Opens each screen by its button, audits it and goes back. */
async function auditLinkedScreens(app, auditScreen, buttonsByScreenName) {
  for (const [screenName, buttonName] of Object.entries(buttonsByScreenName)) {
    await app.getButton(buttonName).first().click();
    await auditScreen(screenName);
    await app.getButton('Back').click();
  }
}

const SCREEN_AUDITS = {
  'sign-in': auditSignInScreens,
  registration: auditRegistrationScreens,
  ride: auditRideScreens,
  tab: auditTabScreens,
  profile: auditProfileScreens,
};

for (const viewport of VIEWPORTS) {
  for (const [name, auditScreens] of Object.entries(SCREEN_AUDITS)) {
    test(`the ${name} screens are clean and accessible at ${viewport.width}×${viewport.height}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await auditScreens(app, createScreenAuditor(page));
    });
  }
}
