import { LOGINS } from '@flagfall/dev/seed/network.js';
import { expect } from '@playwright/test';
import {
  capturePhoto,
  completeStep,
  fillFields,
  getCaptureButton,
  getPersonalFields,
  getVehicleFields,
  openCamera,
  openRegistration,
  takePhoto,
} from '../support/registration.js';

export async function tourSignIn(app, auditScreen) {
  const { t } = app;
  await app.open();
  await expect(app.getButton(t('auth.signIn'))).toBeVisible();
  await auditScreen('welcome');
  await app.tap('auth.signIn');
  await fillFields(app, {
    [t('auth.password.identifier')]: '+598 94 231 234',
    [t('common.password')]: 'not the password',
  });
  await app.tap('auth.signIn');
  await expect(app.getText(t('refusals.wrongPhoneCredentials'))).toBeVisible();
  await auditScreen('sign-in');
  await app.tap('auth.password.forgot');
  await expect(app.getText(t('auth.code.resetTitle'))).toBeVisible();
  await auditScreen('password-reset');

  await app.signIn(LOGINS.rejected);
  await auditScreen('status-rejected');
  await app.tapRow('common.language');
  await auditScreen('status-language');
  await app.tap('common.close');
  await app.tap('profile.signOut.title');
  await auditScreen('sign-out');
}

export async function tourRegistration(app, auditScreen) {
  const { t } = app;
  await openRegistration(app);
  await fillFields(app, getPersonalFields(t));
  await auditScreen('register-personal');
  await app.tap('onboarding.steps.next');
  await fillFields(app, { ...getVehicleFields(t), [t('forms.year')]: '1985' });
  await auditScreen('register-vehicle');
  await completeStep(app, getVehicleFields(t));
  await openCamera(app, 'licence');
  await expect(getCaptureButton(app)).toBeEnabled();
  await auditScreen('camera');
  await capturePhoto(app);
  await takePhoto(app, 'registration');
  await auditScreen('register-documents');
  await takePhoto(app, 'photo');
  await app.tap('profile.submitForReview');
  const progressText = t('onboarding.status.progress', { approvedCount: 0, totalCount: 3 });
  await expect(app.getText(progressText)).toBeVisible();
  await auditScreen('status-in-review');
  await app.tap('components.contacts.confirmEmail');
  await auditScreen('confirm-contact');
  await app.tap('common.back');
  await app.tap('onboarding.status.lookAround');
  await auditScreen('home-in-review');
  for (const tab of ['earnings', 'history', 'performance']) {
    await app.openTab(t(`menu.tabs.${tab}`));
    await auditScreen(`${tab}-empty`);
  }
}
