import { DOCUMENT_TEXTS } from '@flagfall/app/format/documentTexts.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { expect } from '@playwright/test';

// `app` is a DriverApp.

export const APPLICANT = { fullName: 'Ana Torres', email: 'ana@example.com' };
export const PERSONAL_FIELDS = {
  'Full name': APPLICANT.fullName,
  Phone: '091 234 567',
  'Email (optional)': APPLICANT.email,
  Password: 'correct horse',
};
export const VEHICLE_FIELDS = {
  Make: 'Kia',
  Model: 'Rio',
  Year: '2020',
  'Passenger seats': '4',
  Colour: 'Blue',
  Plate: 'sba 1234',
};

export async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await app.getField(label).fill(value);
}

export async function completeStep(app, valuesByLabel) {
  await fillFields(app, valuesByLabel);
  await app.getButton('Next').click();
}

export async function openRegistration(app) {
  await app.open();
  await app.getButton('Create account').click();
}

export async function openDocumentsStep(app, personalOverrides) {
  await openRegistration(app);
  await completeStep(app, { ...PERSONAL_FIELDS, ...personalOverrides });
  await completeStep(app, VEHICLE_FIELDS);
}

export function getDocumentCard(app, type) {
  return app.page.getByRole('group', { name: DOCUMENT_TEXTS[type].getName() });
}

export async function chooseFile(app, type, buffer, mimeType = 'image/jpeg') {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    getDocumentCard(app, type).getByRole('button', { name: 'Choose file' }).click(),
  ]);
  await fileChooser.setFiles({ name: type, mimeType, buffer });
}

export async function addFile(app, type, buffer, mimeType) {
  await chooseFile(app, type, buffer, mimeType);
  // A card collapses once it has its file, which moves the controls below it.
  await expect(getDocumentCard(app, type)).not.toContainText('Choose file');
}

export async function openCamera(app, type) {
  await getDocumentCard(app, type).getByRole('button', { name: 'Take photo' }).click();
}

/** Starts from the open camera. */
export async function capturePhoto(app) {
  await app.getButton('Capture').click();
  await app.getButton('Use photo').click();
  await expect(app.getButton('Use photo')).toBeHidden();
}

export async function takePhoto(app, type) {
  await openCamera(app, type);
  await capturePhoto(app);
}

export async function chooseSampleDocuments(app) {
  for (const type of DOCUMENT_TYPES) await addFile(app, type, SAMPLE_DOCUMENTS[type]);
}

/** Resolves to dispatch's {driver, vehicle, documents} of the one account with `email`. */
export async function getDispatchProfile({ dispatchApi }, email = APPLICANT.email) {
  const { drivers } = await dispatchApi.get('/dispatch/drivers');
  const matches = drivers.filter((driver) => driver.email === email);
  expect(matches).toHaveLength(1);
  return dispatchApi.get(`/dispatch/drivers/${matches[0].id}`);
}
