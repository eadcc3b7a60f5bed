// Whitespace, the hyphen and dash variants, and the long vowel mark that Japanese keyboards type for a hyphen.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc]/g;
const BARCODE_PATTERN = /^\d{8,14}$/;
const UPC_E_PATTERN = /^\d{8}$/;
const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

/**
 * Returns the canonical form of a barcode, or null unless `text` holds 8 to 14 digits.
 * The UPC-A, EAN-13 and GTIN-14 forms of one product differ only in leading zeros and give the same result.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = removeFormatting(text);
  if (!BARCODE_PATTERN.test(digits)) {
    return null;
  }
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= EAN_8_LENGTH ? EAN_8_LENGTH : EAN_13_LENGTH, '0');
}

/** Expands the 8 digits of a UPC-E symbol to the 12 digits of its UPC-A. */
export function expandUpcE(digits: string): string {
  if (!UPC_E_PATTERN.test(digits)) {
    throw new RangeError(`digits must be exactly 8 digits, received "${digits}"`);
  }
  const numberSystem = digits.slice(0, 1);
  const checkDigit = digits.slice(7);
  return numberSystem + restoreSuppressedZeros(digits.slice(1, 6), digits.slice(6, 7)) + checkDigit;
}

/**
 * Normalizes a barcode that the user typed. Typed text has no symbol type, so 8 digits are read as UPC-E
 * only if they start with 0 and pass the UPC-E check digit.
 */
export function parseTypedBarcode(text: string): string | null {
  const digits = removeFormatting(text);
  const isUpcE = UPC_E_PATTERN.test(digits) && digits.startsWith('0') && hasValidCheckDigit(expandUpcE(digits));
  return normalizeBarcode(isUpcE ? expandUpcE(digits) : digits);
}

/** Normalizes a camera read. `symbolType` is expo-camera's barcode type, which distinguishes UPC-E from EAN-8. */
export function parseScannedBarcode(symbolType: string, data: string): string | null {
  const isUpcE = symbolType === 'upc_e' && UPC_E_PATTERN.test(data);
  return normalizeBarcode(isUpcE ? expandUpcE(data) : data);
}

function removeFormatting(text: string): string {
  // NFKC converts full-width digits to ASCII.
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** `modeDigit`, the sixth data digit of a UPC-E symbol, encodes where zeros were removed from the other five. */
function restoreSuppressedZeros(dataDigits: string, modeDigit: string): string {
  switch (modeDigit) {
    case '0':
    case '1':
    case '2':
      return `${dataDigits.slice(0, 2)}${modeDigit}0000${dataDigits.slice(2)}`;
    case '3':
      return `${dataDigits.slice(0, 3)}00000${dataDigits.slice(3)}`;
    case '4':
      return `${dataDigits.slice(0, 4)}00000${dataDigits.slice(4)}`;
    default:
      return `${dataDigits}0000${modeDigit}`;
  }
}

function hasValidCheckDigit(upcA: string): boolean {
  const weightedSum = [...upcA].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}
