import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Makes rows JSON-ready: numbers as numbers, dates and times as ISO 8601 strings. */
export const rowTypes = new pg.TypeOverrides();
rowTypes.setTypeParser(builtins.INT8, Number);
rowTypes.setTypeParser(builtins.NUMERIC, Number);
rowTypes.setTypeParser(builtins.DATE, String);
rowTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const keysByColumnName = new Map();

function toCamelCase(columnName) {
  if (!keysByColumnName.has(columnName)) {
    const key = columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
    keysByColumnName.set(columnName, key);
  }
  return keysByColumnName.get(columnName);
}

/** Converts a pg result in array row mode to objects with camelCase keys. */
export function toRowObjects({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
