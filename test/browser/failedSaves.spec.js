import { LOGINS, TEST_PASSWORD } from '@flagfall/dev/seed/network.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import {
  expect,
  FAILURE,
  FAILURE_MESSAGE,
  STALL,
  tapControls,
  test,
} from './support/fakeFixtures.js';
import { fillFields } from './support/registration.js';

const TO_PROFILE = ['Menu', 'Profile and settings'];

const FORMS = {
  'Sign in': {
    isSignedOut: true,
    call: 'POST /sessions',
    controlNames: ['Sign in'],
    valuesByLabel: { 'Phone or email': LOGINS.newcomer.email, Password: TEST_PASSWORD },
    submitTitle: 'Sign in',
    confirmation: 'You’re offline',
  },
  'Daily goal': {
    call: 'PATCH /me',
    controlNames: [/^Daily goal/],
    valuesByLabel: { 'Amount in UYU': '2500' },
    submitTitle: 'Save goal',
    confirmation: 'of $2,500',
  },
  'Personal details': {
    call: 'PUT /me/details',
    controlNames: [...TO_PROFILE, 'Personal details'],
    valuesByLabel: { 'Full name': 'Lucía Ferreira Sosa', Password: TEST_PASSWORD },
    submitTitle: 'Submit for review',
    confirmation: 'Your new name is in review.',
  },
  Password: {
    call: 'PUT /me/password',
    controlNames: [...TO_PROFILE, 'Password'],
    valuesByLabel: { 'Current password': TEST_PASSWORD, 'New password': 'correct horse' },
    submitTitle: 'Change password',
    confirmation: 'Your password is changed.',
  },
  'Payout method': {
    call: 'PUT /payout-method',
    controlNames: [...TO_PROFILE, 'Payout method'],
    valuesByLabel: { 'Account number or IBAN': '009876543210', Password: TEST_PASSWORD },
    submitTitle: 'Save',
    confirmation: 'Payout method saved.',
  },
  Vehicle: {
    call: 'PUT /me/vehicle',
    controlNames: [...TO_PROFILE, 'Vehicle'],
    valuesByLabel: { Colour: 'Green' },
    file: {
      name: 'registration.jpg',
      mimeType: 'image/jpeg',
      buffer: SAMPLE_DOCUMENTS.registration,
    },
    submitTitle: 'Submit for review',
    confirmation: 'Your vehicle is in review.',
  },
};

async function fillForm(app, { isSignedOut, controlNames, valuesByLabel, file }) {
  await (isSignedOut ? app.open() : app.signIn(LOGINS.experienced));
  await tapControls(app, controlNames);
  await fillFields(app, valuesByLabel);
  if (!file) return;
  app.page.once('filechooser', (fileChooser) => fileChooser.setFiles(file));
  await app.getButton('Choose file').click();
  await expect(app.getText(file.name)).toBeVisible();
}

for (const [name, form] of Object.entries(FORMS)) {
  test(`${name} shows a failed save, keeps what was typed, and saves on the next try`, async ({
    app,
    stack,
  }) => {
    const submitButton = app.getButton(form.submitTitle);
    await fillForm(app, form);
    stack.faults.setFault(form.call, STALL);
    await submitButton.click();
    await expect(submitButton).toHaveAttribute('aria-busy', 'true');

    stack.faults.setFault(form.call, FAILURE);
    await expect(app.getText(FAILURE_MESSAGE)).toBeInViewport();
    for (const [label, value] of Object.entries(form.valuesByLabel)) {
      await expect(app.getField(label)).toHaveValue(value);
    }

    stack.faults.clearFaults();
    await submitButton.click();
    await expect(app.getText(form.confirmation)).toBeVisible();
  });
}

test('a failure to go online is shown, and Retry goes online', async ({ app, stack }) => {
  stack.faults.setFault('POST /shifts', FAILURE);
  await app.signIn();

  await app.onlineSwitch.click();
  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
  await expect(app.onlineSwitch).not.toBeChecked();

  stack.faults.clearFaults();
  await app.getButton('Retry').click();
  await expect(app.onlineSwitch).toBeChecked();
});

test('a failed accept is shown, and the offer can be accepted again', async ({ app, stack }) => {
  stack.faults.setFault('offer.accept', FAILURE);
  await app.signIn();
  await app.goOnline();
  await app.receiveOffer();

  await app.getButton('Accept').click();
  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();

  stack.faults.clearFaults();
  await app.getButton('Accept').click();
  await expect(app.getButton('Arrived')).toBeVisible();
});

test('a message that is never acknowledged shows Retry', async ({ app, stack }) => {
  stack.faults.setFault('message.send', STALL);
  await app.signIn();
  await app.goOnline();
  await app.acceptRide();

  await tapControls(app, ['Chat', 'On my way']);

  await expect(app.getButton('Not sent · Retry')).toBeVisible();
});
