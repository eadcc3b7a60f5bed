const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Converts full-width and Arabic-Indic digits and separators, which some keypads produce, to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[。٫]/g, '.')
    .replace(/、/g, ',')
    .trim();
}

/** Parses an unsigned number in which a point or a comma is always the decimal separator: "4,250" is 4.25. */
export function parseDecimal(text: string): number | null {
  const digits = normalizeDigits(text);
  const value = Number(digits.replace(',', '.'));
  return DECIMAL_PATTERN.test(digits) && Number.isFinite(value) ? value : null;
}

/** Parses an unsigned number in which a separator before exactly three digits groups thousands: "1,580" is 1580. */
export function parseGroupedDecimal(text: string): number | null {
  const [, integerPart, , fractionPart = ''] = GROUPED_PATTERN.exec(normalizeDigits(text)) ?? [];
  return parseDecimal(integerPart === undefined ? text : `${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

export function parseInteger(text: string): number | null {
  const value = parseGroupedDecimal(text);
  return Number.isSafeInteger(value) ? value : null;
}

/** Rounds half up. `toPrecision` removes binary noise first, so 1.005 rounds to 1.01. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(12))) / factor;
}
