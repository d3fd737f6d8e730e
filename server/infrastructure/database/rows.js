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

// JSON has no type for times, so their columns are known by name.
const TIMESTAMP_KEY_PATTERN = /(At|Until)$/;

const shapesByColumnList = new Map();

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

function createRowShape(columnNames) {
  const keys = columnNames.map(toCamelCase);
  return {
    keys,
    timestampKeys: keys.filter((key) => TIMESTAMP_KEY_PATTERN.test(key)),
    emptyRow: Object.fromEntries(keys.map((key) => [key, null])),
  };
}

function getRowShape(columnNames) {
  const columnList = columnNames.join();
  let shape = shapesByColumnList.get(columnList);
  if (!shape) {
    shape = createRowShape(columnNames);
    shapesByColumnList.set(columnList, shape);
  }
  return shape;
}

function createRow({ keys, emptyRow }, values) {
  // V8 turns an object that gains many keys one by one into a hash table, which is slow to copy.
  const row = { ...emptyRow };
  keys.forEach((key, index) => (row[key] = values[index]));
  return row;
}

/** Converts a pg result in array row mode to objects with camelCase keys. */
export function toRowObjects({ fields, rows }) {
  if (rows.length === 0) return [];
  const shape = getRowShape(fields.map((field) => field.name));
  return rows.map((values) => createRow(shape, values));
}

/** `Date` is twice as fast as pg's parser, but rejects offsets with seconds and years BC or past 9999. */
function parseJsonTimestamp(text) {
  return new Date(text).toJSON() ?? parseTimestamp(text.replace('T', ' ')).toISOString();
}

/** Converts a value of `to_json(table)` to the object that `toRowObjects` makes of that row. */
export function parseJsonRow(jsonRow) {
  const shape = getRowShape(Object.keys(jsonRow));
  const row = createRow(shape, Object.values(jsonRow));
  for (const key of shape.timestampKeys) row[key] &&= parseJsonTimestamp(row[key]);
  return row;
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
