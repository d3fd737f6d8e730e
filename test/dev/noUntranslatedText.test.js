import { describe, it } from 'node:test';
import { noUntranslatedText } from '@flagfall/dev/lint/noUntranslatedText.js';
import { RuleTester } from 'eslint';

Object.assign(RuleTester, { describe, it });
const ruleTester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

ruleTester.run('no-untranslated-text', noUntranslatedText, {
  valid: [
    '<Button variant="link" icon="arrow-back" title={t("common.back")} />',
    'navigation.navigate("Profile")',
    'throw new Error("Location services are disabled.")',
    'const distance = `${distanceKm} km`',
  ],
  invalid: [
    '<Text>or</Text>',
    '<Reading caption="driven" />',
    'const LABELS = { cash: "Cash" }',
    'function showDialog(closeTitle = "Cancel") {}',
    'showNotice(`${distance} away`)',
  ].map((code) => ({ code, errors: 1 })),
});
