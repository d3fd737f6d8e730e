import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { expect } from '@playwright/test';

// `app` is a DriverApp.

export const APPLICANT = { fullName: 'Ana Torres', email: 'ana@example.com' };
export const PERSONAL_FIELDS = getPersonalFields(t);
export const VEHICLE_FIELDS = getVehicleFields(t);

export function getPersonalFields(translate) {
  return {
    [translate('forms.fullName')]: APPLICANT.fullName,
    [translate('forms.phone')]: '091 234 567',
    [translate('forms.optionalEmail')]: APPLICANT.email,
    [translate('common.password')]: 'correct horse',
  };
}

export function getVehicleFields(translate) {
  return {
    [translate('forms.make')]: 'Kia',
    [translate('forms.model')]: 'Rio',
    [translate('forms.year')]: '2020',
    [translate('forms.seats')]: '4',
    [translate('forms.colour')]: 'Blue',
    [translate('forms.plate')]: 'sba 1234',
  };
}

export async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await app.getField(label).fill(value);
}

export async function completeStep(app, valuesByLabel) {
  await fillFields(app, valuesByLabel);
  await app.tap('onboarding.steps.next');
}

export async function openRegistration(app) {
  await app.open();
  await app.tap('auth.createAccount');
}

export async function openDocumentsStep(app, personalOverrides) {
  await openRegistration(app);
  await completeStep(app, { ...PERSONAL_FIELDS, ...personalOverrides });
  await completeStep(app, VEHICLE_FIELDS);
}

export function getDocumentCard(app, type) {
  return app.page.getByRole('group', { name: app.t(`documents.${type}.name`) });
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
  await getDocumentCard(app, type)
    .getByRole('button', { name: app.t('documents.takePhoto') })
    .click();
}

export function getCaptureButton(app) {
  return app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('documents.camera.capture') });
}

/** Starts from the open camera. */
export async function capturePhoto(app) {
  await getCaptureButton(app).click();
  await app.tap('documents.camera.usePhoto');
  await expect(app.getButton(app.t('documents.camera.usePhoto'))).toBeHidden();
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
