import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { stringify } from 'csv-stringify/sync';

// Excel needs it to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

// Where the comma is the decimal mark, a spreadsheet starts a new cell at each semicolon. A file may
// be opened under the other convention, so a formula must not follow the other delimiter either.
const DECIMAL_POINT_DIALECT = {
  decimalMark: '.',
  delimiter: ',',
  formulaPrefixPattern: /;(?=[\s"]*[=+@＝＋－＠-])/g,
};
const DECIMAL_COMMA_DIALECT = {
  decimalMark: ',',
  delimiter: ';',
  formulaPrefixPattern: /[,;](?=[\s"]*[=+@＝＋－＠-])/g,
};

function getDialect() {
  return formatDecimal(0, 1).includes(',') ? DECIMAL_COMMA_DIALECT : DECIMAL_POINT_DIALECT;
}

// `formatDecimal` gives the same text, but Intl is too slow for a month's thousands of cells.
function toAmountCell(amount, currencyDecimals, decimalMark) {
  const majorUnits = amount / toMinorUnits(1, { currencyDecimals });
  return majorUnits.toFixed(currencyDecimals).replace('.', decimalMark);
}

function toTextCell(text, formulaPrefixPattern) {
  return text
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .replace(formulaPrefixPattern, (delimiter) => `${delimiter}'`);
}

function toCsvLines({ rows, currencyDecimals }, columns) {
  const { decimalMark, delimiter, formulaPrefixPattern } = getDialect();
  // The `columns` option parses each key as a path again for every cell.
  const records = rows.map((row) => columns.map((key) => row[key]));
  return stringify(records, {
    delimiter,
    record_delimiter: 'windows',
    // This leaves the minus sign of a number alone, so amounts stay numbers until `cast`.
    escape_formulas: true,
    cast: {
      number: (amount) => toAmountCell(amount, currencyDecimals, decimalMark),
      string: (text) => toTextCell(text, formulaPrefixPattern),
    },
  });
}

/**
 * Returns a download for the current language's spreadsheets.
 * `headings` maps the rows' keys to their headings. Each of `sections` is
 * {rows, currencyDecimals}, and every number in its rows is an amount in minor units.
 */
export function createCsvFile(fileName, headings, sections) {
  const columns = Object.keys(headings);
  const parts = [{ rows: [headings] }, ...sections].map((section) => toCsvLines(section, columns));
  return { fileName, contentType: 'text/csv', content: BYTE_ORDER_MARK + parts.join('') };
}
