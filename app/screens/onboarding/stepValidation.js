import { t } from '@flagfall/rules/i18n/translate.js';
import * as z from 'zod';
import { FIELD_PROMPTS } from './fieldPrompts.js';

/** Lists {name, value, message} for each submitted field that `refusal` concerns. */
export function listRefusedFields(refusal, submission) {
  if (!refusal?.details?.fields) return [];
  const { profile, documents } = submission;
  const submittedValues = { ...profile, ...profile.vehicle, ...documents };
  return Object.entries(refusal.details.fields)
    .map(([path, message]) => {
      const name = path.replace('vehicle.', '');
      return { name, value: submittedValues[name], message };
    })
    .filter(({ value }) => value !== undefined);
}

/** Extends `schema` so that a field keeps the server's error until its value changes. */
export function excludeRefusedValues(schema, refusedFields) {
  const fields = refusedFields
    .filter(({ name }) => name in schema.shape)
    .map(({ name, value, message }) => [
      name,
      z.custom((input) => input !== value, message).pipe(schema.shape[name]),
    ]);
  return schema.extend(Object.fromEntries(fields));
}

function describeRequirement(invalidNames, values) {
  const filledName = invalidNames.find((name) => values[name]);
  if (filledName) return FIELD_PROMPTS[filledName].invalid();
  if (invalidNames.length > 1) return t('onboarding.steps.incomplete');
  return FIELD_PROMPTS[invalidNames[0]].missing();
}

/** Returns the share of valid fields, and the `requirement` that blocks the step, if any. */
export function checkStep({ shape }, values) {
  const names = Object.keys(shape);
  const invalidNames = names.filter((name) => !shape[name].safeParse(values[name]).success);
  return {
    validRatio: 1 - invalidNames.length / names.length,
    requirement: invalidNames.length > 0 ? describeRequirement(invalidNames, values) : null,
  };
}
