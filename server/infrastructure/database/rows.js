import pg from 'pg';
import sql, { join, raw } from 'sql-template-tag';

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);

/** Makes rows JSON-ready: numbers as numbers, dates and times as ISO 8601 strings. */
export const rowTypes = new pg.TypeOverrides();
rowTypes.setTypeParser(builtins.INT8, Number);
rowTypes.setTypeParser(builtins.NUMERIC, Number);
rowTypes.setTypeParser(builtins.DATE, String);
rowTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const shapesByColumnList = new Map();

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

function getRowShape(fields) {
  const columnList = fields.map((field) => field.name).join();
  if (!shapesByColumnList.has(columnList)) {
    const keys = fields.map((field) => toCamelCase(field.name));
    const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
    shapesByColumnList.set(columnList, { keys, emptyRow });
  }
  return shapesByColumnList.get(columnList);
}

/** Converts a pg result in array row mode to objects with camelCase keys. */
export function toRowObjects({ fields, rows }) {
  const { keys, emptyRow } = getRowShape(fields);
  return rows.map((values) => {
    // V8 turns an object that gains many keys one by one into a hash table, which is slow to copy.
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

function toColumnIdentifier(key) {
  return raw(pg.escapeIdentifier(key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)));
}

/** Converts camelCase keys to the column list of a SELECT or RETURNING. */
export function toColumnList(keys) {
  return join(keys.map(toColumnIdentifier), ', ');
}

/** Converts an object with camelCase keys to the `column = value` list of an UPDATE. */
export function toAssignments(values) {
  const assignments = Object.entries(values).map(([key, value]) => {
    // pg would send an array as an SQL array, but every structured column is jsonb.
    const parameter = Array.isArray(value) ? JSON.stringify(value) : value;
    return sql`${toColumnIdentifier(key)} = ${parameter}`;
  });
  return join(assignments, ', ');
}
