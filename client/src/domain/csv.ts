import { BYTE_ORDER_MARK, unparse } from 'papaparse';

/** Null gives an empty cell. */
export type CsvRow = (string | number | null)[];

// Papa Parse's default pattern misses text with a line break, leading spaces or a full-width operator.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/**
 * Spreadsheets read a CSV file by the region's conventions: where the decimal separator is a comma, they expect
 * semicolons between cells. Excel reads the file as UTF-8 only if it starts with a byte order mark.
 */
export function serializeCsv(rows: CsvRow[], decimalSeparator: string | null): string {
  const hasDecimalComma = decimalSeparator === ',';
  const localizedRows = rows.map((row) =>
    row.map((cell) => (hasDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell)),
  );
  const delimiter = hasDecimalComma ? ';' : ',';
  return BYTE_ORDER_MARK + unparse(localizedRows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
