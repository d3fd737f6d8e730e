import { toMinorUnits } from '@flagfall/rules/money.js';
import { stringify } from 'csv-stringify/sync';

// Excel needs it to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

function toAmountCell(amount, currencyDecimals) {
  return (amount / toMinorUnits(1, { currencyDecimals })).toFixed(currencyDecimals);
}

/** Where the comma is the decimal mark, a spreadsheet starts a new cell at each semicolon. */
function toTextCell(text) {
  return text
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .replace(/;(?=[\s"]*[=+@＝＋－＠-])/g, ";'");
}

function toCsvLines({ rows, currencyDecimals }, columns) {
  return stringify(rows, {
    columns,
    record_delimiter: 'windows',
    // This leaves the minus sign of a number alone, so amounts stay numbers until `cast`.
    escape_formulas: true,
    cast: { number: (amount) => toAmountCell(amount, currencyDecimals), string: toTextCell },
  });
}

/**
 * Returns a download. `headings` maps the rows' keys to their headings. Each of `sections` is
 * {rows, currencyDecimals}, and every number in its rows is an amount in minor units.
 */
export function createCsvFile(fileName, headings, sections) {
  const columns = Object.keys(headings);
  const parts = [{ rows: [headings] }, ...sections].map((section) => toCsvLines(section, columns));
  return { fileName, contentType: 'text/csv', content: BYTE_ORDER_MARK + parts.join('') };
}
