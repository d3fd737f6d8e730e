import { CITY, LOGINS } from '@flagfall/dev/seed/network.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { DOCUMENT_TYPES, MAX_DOCUMENT_BYTES } from '@flagfall/rules/documents.js';
import {
  createImage,
  createJpegWithClaimedSize,
  createPdf,
  truncateFile,
} from '../support/documentFiles.js';
import { expect, test } from './support/fixtures.js';
import {
  addFile,
  chooseFile,
  chooseSampleDocuments,
  completeStep,
  fillFields,
  getDispatchProfile,
  getDocumentCard,
  openCamera,
  openDocumentsStep,
  openRegistration,
  PERSONAL_FIELDS,
  takePhoto,
  VEHICLE_FIELDS,
} from './support/registration.js';

async function expectFieldValues(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(app.getField(label)).toHaveValue(value);
  }
}

test('acceptance 1: a new driver is in review with three submitted documents', async ({
  app,
  stack,
}) => {
  await openDocumentsStep(app);
  await chooseSampleDocuments(app);

  await app.getButton('Submit for review').click();

  await expect(app.getText('In review')).toBeVisible();
  for (const type of DOCUMENT_TYPES) {
    await expect(getDocumentCard(app, type)).toContainText('Submitted');
  }
  const { driver, documents } = await getDispatchProfile(stack);
  expect(driver.status).toBe('pending_review');
  expect(documents.map(({ state }) => state)).toEqual(['submitted', 'submitted', 'submitted']);
});

test('acceptance 2: the year 1985 shows an inline error and disables Next', async ({
  app,
  page,
}) => {
  await openRegistration(app);
  await completeStep(app, PERSONAL_FIELDS);
  await fillFields(app, VEHICLE_FIELDS);
  await expect(app.getButton('Next')).toBeEnabled();

  await app.getField('Year').fill('1985');

  await expect(page.getByRole('alert')).toContainText('Enter a year from 1990');
  await expect(app.getButton('Next')).toBeDisabled();
});

test('a phone number typed before the city is read again in its country', async ({
  app,
  page,
  stack,
}) => {
  await stack.dispatchApi.put('/dispatch/cities/pune', { ...CITY, name: 'Pune', country: 'IN' });
  await openRegistration(app);
  await fillFields(app, { ...PERSONAL_FIELDS, Phone: '098765 43210' });
  await expect(page.getByRole('alert')).toContainText('phone number');

  await app.getButton('City: not chosen').click();
  await page.getByRole('radio', { name: 'Pune' }).click();

  await expect(app.getButton('Next')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('the draft survives Back, and a restart without the password', async ({ app, page }) => {
  await openDocumentsStep(app);
  await chooseSampleDocuments(app);

  await app.getButton('Back').click();
  await expectFieldValues(app, VEHICLE_FIELDS);
  await app.getButton('Back').click();
  await expectFieldValues(app, PERSONAL_FIELDS);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(PERSONAL_FIELDS.Password);

  await openRegistration(app);
  await expectFieldValues(app, { ...PERSONAL_FIELDS, Password: '' });
  await completeStep(app, { Password: PERSONAL_FIELDS.Password });
  await expectFieldValues(app, VEHICLE_FIELDS);
  await app.getButton('Next').click();
  await app.getButton('Submit for review').click();
  await expect(app.getText('0 of 3 approved')).toBeVisible();
});

test('a refusal returns to its field, and stays until the value changes', async ({ app, page }) => {
  await openDocumentsStep(app, { Phone: LOGINS.pending.phone });
  await chooseSampleDocuments(app);

  await app.getButton('Submit for review').click();

  await expect(app.getField('Phone')).toBeFocused();
  await expect(page.getByRole('alert')).toContainText('This phone number already has an account');
  await expect(app.getButton('Next')).toBeDisabled();
  await app.getField('Phone').fill(PERSONAL_FIELDS.Phone);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.getButton('Next').click();
  await expectFieldValues(app, VEHICLE_FIELDS);
});

test('a failed upload is retried with nothing typed again', async ({ app, page, stack }) => {
  await openDocumentsStep(app);
  await chooseSampleDocuments(app);
  stack.gateway.updateDevice({ signal: 'off' });
  await app.getButton('Submit for review').click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  stack.gateway.updateDevice({ signal: 'on' });
  await app.getButton('Retry').click();

  await expect(app.getText('0 of 3 approved')).toBeVisible();
  expect((await getDispatchProfile(stack)).vehicle.plate).toBe('SBA1234');
});

test('an unusable file is refused on its row, with the cause', async ({ app }) => {
  const alert = getDocumentCard(app, 'licence').getByRole('alert');
  const unusableFiles = [
    [Buffer.alloc(0), 'image/jpeg', 'is empty'],
    [Buffer.from('plain text'), 'image/jpeg', 'JPEG, PNG or PDF'],
    [truncateFile(SAMPLE_DOCUMENTS.licence), 'image/jpeg', 'cut off'],
    [await createJpegWithClaimedSize(60_000), 'image/jpeg', 'too many pixels'],
    [createPdf(MAX_DOCUMENT_BYTES + 1), 'application/pdf', 'over 10 MB'],
  ];
  await openDocumentsStep(app);

  for (const [content, mimeType, expectedText] of unusableFiles) {
    await chooseFile(app, 'licence', content, mimeType);
    await expect(alert).toContainText(expectedText);
  }

  // Only the server can tell that a PDF is truncated.
  await addFile(app, 'licence', truncateFile(createPdf()), 'application/pdf');
  await addFile(app, 'registration', SAMPLE_DOCUMENTS.registration);
  await addFile(app, 'photo', SAMPLE_DOCUMENTS.photo);
  await app.getButton('Submit for review').click();
  await expect(alert).toContainText('cut off');
});

test('the camera closes only once the photo is on its row', async ({ app, page }) => {
  // The browser's stand-in keeps a file with FileReader. The delay imitates a slow phone.
  await page.addInitScript(() => {
    const { readAsDataURL } = FileReader.prototype;
    FileReader.prototype.readAsDataURL = function readLater(blob) {
      setTimeout(() => readAsDataURL.call(this, blob), 1000);
    };
  });
  await openDocumentsStep(app);

  await takePhoto(app, 'licence');

  expect(await getDocumentCard(app, 'licence').textContent()).toContain('licence.jpg');
});

test.describe('with the camera permission refused', () => {
  test.use({ permissions: [] });

  test('a WebP file is chosen instead, and converted', async ({ app, page }) => {
    const buffer = await createImage().webp().toBuffer();
    await openDocumentsStep(app);
    await openCamera(app, 'licence');
    await expect(app.getText('The camera is off')).toBeVisible();

    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.getButton('Choose a file instead').click(),
    ]);
    await fileChooser.setFiles({ name: 'scan.webp', mimeType: 'image/webp', buffer });

    await expect(getDocumentCard(app, 'licence')).toContainText('licence.jpg');
  });
});
