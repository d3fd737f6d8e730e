import { t } from '@flagfall/rules/i18n/translate.js';

/** What a registration step says about the field that blocks it. */
export const FIELD_PROMPTS = {
  city: {
    missing: () => t('onboarding.fields.city.missing'),
    invalid: () => t('onboarding.fields.city.invalid'),
  },
  fullName: {
    missing: () => t('onboarding.fields.fullName.missing'),
    invalid: () => t('onboarding.fields.fullName.invalid'),
  },
  phone: {
    missing: () => t('onboarding.fields.phone.missing'),
    invalid: () => t('onboarding.fields.phone.invalid'),
  },
  email: {
    missing: () => t('onboarding.fields.email.missing'),
    invalid: () => t('onboarding.fields.email.invalid'),
  },
  password: {
    missing: () => t('onboarding.fields.password.missing'),
    invalid: () => t('onboarding.fields.password.invalid'),
  },
  make: {
    missing: () => t('onboarding.fields.make.missing'),
    invalid: () => t('onboarding.fields.make.invalid'),
  },
  model: {
    missing: () => t('onboarding.fields.model.missing'),
    invalid: () => t('onboarding.fields.model.invalid'),
  },
  year: {
    missing: () => t('onboarding.fields.year.missing'),
    invalid: () => t('onboarding.fields.year.invalid'),
  },
  colour: {
    missing: () => t('onboarding.fields.colour.missing'),
    invalid: () => t('onboarding.fields.colour.invalid'),
  },
  plate: {
    missing: () => t('onboarding.fields.plate.missing'),
    invalid: () => t('onboarding.fields.plate.invalid'),
  },
  seats: {
    missing: () => t('onboarding.fields.seats.missing'),
    invalid: () => t('onboarding.fields.seats.invalid'),
  },
  licence: {
    missing: () => t('onboarding.fields.licence.missing'),
    invalid: () => t('onboarding.fields.licence.invalid'),
  },
  registration: {
    missing: () => t('onboarding.fields.registration.missing'),
    invalid: () => t('onboarding.fields.registration.invalid'),
  },
  photo: {
    missing: () => t('onboarding.fields.photo.missing'),
    invalid: () => t('onboarding.fields.photo.invalid'),
  },
};
