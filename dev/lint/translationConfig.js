import { noUntranslatedText } from './noUntranslatedText.js';

const T_CALL = 'CallExpression[callee.name="t"]';

/** Returns ESLint entries that check every call of `t`, and refuse plain text in `translatedFiles`. */
export function requireTranslations(translatedFiles) {
  return [
    {
      files: ['app/**', 'rules/**', 'server/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `${T_CALL}[arguments.0.type!="Literal"]`,
            message: 'The key must be a string literal, so that tools can find it.',
          },
          {
            selector: `${T_CALL}:not(:function *)`,
            message:
              'At module scope t() runs before the language is known. Call it in a function.',
          },
        ],
      },
    },
    {
      files: translatedFiles,
      // These hold native source code, build errors, font names and route names, which look like text.
      ignores: [
        'app/plugins/**',
        'app/app.config.js',
        'app/device/mapboxStyle.js',
        'app/navigation/alertTargets.js',
      ],
      plugins: { flagfall: { rules: { 'no-untranslated-text': noUntranslatedText } } },
      rules: { 'flagfall/no-untranslated-text': 'error' },
    },
  ];
}
