import { PSEUDO_LANGUAGE } from '@flagfall/dev/pseudoLanguage.js';
import { test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';
import { createTranslationAuditor } from './support/translationAudit.js';
import { tourProfile, tourTabs } from './tours/offShiftTours.js';
import { tourRegistration, tourSignIn } from './tours/onboardingTours.js';
import { tourRide } from './tours/rideTour.js';

// By the characters in its catalogue: see docs/testing.md.
const LONGEST_LANGUAGE = 'pt';
const PHONES = [
  { language: 'en', width: 390, height: 844 },
  { language: process.env.AUDIT_LANGUAGE ?? LONGEST_LANGUAGE, width: 320, height: 568 },
];
const TOURS = Object.entries({
  'sign-in': tourSignIn,
  registration: tourRegistration,
  ride: tourRide,
  tab: tourTabs,
  profile: tourProfile,
});

for (const { language, width, height } of PHONES) {
  test.describe(`in ${language} at ${width}×${height}`, () => {
    test.use({ locale: language, viewport: { width, height }, hasStreetMap: true });

    for (const [name, tourScreens] of TOURS) {
      test(`the ${name} screens are clean and accessible`, async ({ app, page }) => {
        await tourScreens(app, createScreenAuditor(page, language));
      });
    }
  });
}

test.describe('in the pseudo-language', () => {
  test.use({ locale: PSEUDO_LANGUAGE });

  for (const [name, tourScreens] of TOURS) {
    test(`the ${name} screens have no untranslated text`, async ({ app }) => {
      await tourScreens(app, createTranslationAuditor(app));
    });
  }
});
