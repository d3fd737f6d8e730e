import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Linter } from 'eslint';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const GENERATED_DIRECTORY_PATTERN = /^(node_modules|dist|android|ios|\..*)$/;

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return entry.name.endsWith('.js') ? entryPath : [];
    return GENERATED_DIRECTORY_PATTERN.test(entry.name) ? [] : listSourceFiles(entryPath);
  });
}

function parseCalls(source) {
  const calls = [];
  const visitor = {
    'CallExpression[callee.name="t"]'({ arguments: [key, values] }) {
      const valueNames = values?.properties?.map((property) => property.key?.name) ?? [];
      calls.push({ key: key.value, valueNames });
    },
  };
  new Linter().verify(source, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { calls: { rules: { collect: { create: () => visitor } } } },
    rules: { 'calls/collect': 'error' },
  });
  return calls;
}

/** Returns {key, valueNames} for each call of `t` in the top-level `directories`. */
export function listTranslationCalls(directories) {
  return directories
    .flatMap((name) => listSourceFiles(path.join(ROOT_DIRECTORY, name)))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .filter((source) => source.includes('/translate.js'))
    .flatMap(parseCalls);
}
