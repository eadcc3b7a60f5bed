import { truncateProductName } from '@mewtrition/contract';
import { decodeHTMLStrict } from 'entities';

const LOCALIZED_NAME_KEY_PATTERN = /^product_name_[a-z]{2}$/;

/** Builds "Brand Name" from the fields of a Product Opener product. Returns null if no language has a name. */
export function buildProductName(fields: Record<string, unknown>): string | null {
  const nameKeys = [
    'product_name',
    `product_name_${cleanText(fields.lang)}`,
    'product_name_en',
    // Sorted, because the key order differs between exports.
    ...Object.keys(fields)
      .filter((key) => LOCALIZED_NAME_KEY_PATTERN.test(key))
      .sort(),
  ];
  const name = nameKeys.map((key) => cleanText(fields[key])).find((text) => text !== '');
  if (name === undefined) {
    return null;
  }
  const brand = cleanText(fields.brands)
    .split(',')
    .map((text) => text.trim())
    .find((text) => text !== '');
  return truncateProductName(brand === undefined || containsWords(name, brand) ? name : `${brand} ${name}`);
}

/** Decodes HTML entities and collapses whitespace and control characters. PostgreSQL rejects NUL in text. */
function cleanText(value: unknown): string {
  if (typeof value !== 'string') {
    return '';
  }
  return decodeHTMLStrict(value)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Matches whole words, so the brand "U" is not found in "Tuna". */
function containsWords(text: string, words: string): boolean {
  return ` ${foldText(text)} `.includes(` ${foldText(words)} `);
}

/** Removes the differences in case, diacritics and punctuation between spellings such as "Hill’s" and "HILLS". */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’`´]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
