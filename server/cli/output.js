import { findCurrencyDecimals } from '../features/cities/currencies.js';

const COLUMN_GAP = '  ';

/** Drivers and passengers type much of this text, so it must not carry terminal control codes. */
function formatCell(value) {
  return String(value ?? '-').replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ');
}

function alignColumns(rows) {
  const cellRows = rows.map((row) => row.map(formatCell));
  const widths = cellRows[0].map((_, index) =>
    cellRows.reduce((width, cells) => Math.max(width, cells[index].length), 0),
  );
  const padCells = (cells) => cells.map((cell, index) => cell.padEnd(widths[index]));
  return cellRows.map((cells) => padCells(cells).join(COLUMN_GAP).trimEnd()).join('\n');
}

/** Formats objects that have the same keys as a table, with the keys as its headings. */
export function formatTable(rows, emptyMessage) {
  if (rows.length === 0) return emptyMessage;
  return alignColumns([Object.keys(rows[0]), ...rows.map(Object.values)]);
}

/** Formats one key and its value a line, and omits the keys that have no value. */
export function formatRecord(record) {
  return alignColumns(Object.entries(record).filter(([, value]) => (value ?? '') !== ''));
}

export function formatDecimalAmount(amount, currency) {
  const digits = findCurrencyDecimals(currency);
  return (amount / 10 ** digits).toFixed(digits);
}

/** Formats minor units as "1284.50 UYU", with a number that the commands also accept. */
export function formatAmount(amount, currency) {
  return amount === null ? null : `${formatDecimalAmount(amount, currency)} ${currency}`;
}

/**
 * Creates a commander action. `request` takes the command's arguments and options, and resolves to
 * the API's answer. `format` converts that answer to text, unless `--json` is given.
 */
export function createAction(request, format) {
  return async (...parameters) => {
    const command = parameters.at(-1);
    const answer = await request(...parameters);
    console.log(
      command.optsWithGlobals().json ? JSON.stringify(answer, null, 2) : await format(answer),
    );
    if (answer.nextCursor) console.error('There are older rows. Raise --limit to list them.');
  };
}
