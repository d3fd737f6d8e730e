import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Makes rows JSON-ready: numbers as numbers, dates and times as ISO 8601 strings. */
export const rowTypes = new pg.TypeOverrides();
rowTypes.setTypeParser(builtins.INT8, Number);
rowTypes.setTypeParser(builtins.NUMERIC, Number);
rowTypes.setTypeParser(builtins.DATE, String);
rowTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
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
