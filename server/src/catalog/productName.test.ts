import { expect, test } from 'vitest';

import { buildProductName } from './productName';

test.each([
  ['prefers product_name', { lang: 'fr', product_name: 'Tuna', product_name_fr: 'Thon' }, 'Tuna'],
  ["falls back to the product's language", { lang: 'fr', product_name_en: 'Tuna', product_name_fr: 'Thon' }, 'Thon'],
  ['falls back to English', { lang: 'fr', product_name_de: 'Thunfisch', product_name_en: 'Tuna' }, 'Tuna'],
  ['falls back to any language', { product_name: ' ', product_name_de: '', product_name_it: 'Tonno' }, 'Tonno'],
  ['ignores values that are not text', { product_name: null, product_name_it: 'Tonno', brands: null }, 'Tonno'],
  ['prepends the first brand', { product_name: 'Tuna', brands: 'Purrfect, Acme' }, 'Purrfect Tuna'],
  ['does not repeat the brand', { product_name: 'Tuna by PURRFECT', brands: 'Purrfect' }, 'Tuna by PURRFECT'],
  ['matches a brand with another apostrophe', { product_name: "Momo's Tuna", brands: 'Momo’s' }, "Momo's Tuna"],
  ['matches a brand with diacritics', { product_name: 'Felin Tuna', brands: 'Félin' }, 'Felin Tuna'],
  ['does not match a brand inside a word', { product_name: 'Tuna', brands: 'U' }, 'U Tuna'],
  ['decodes HTML entities', { product_name: 'Junior &lt;1 Fish &amp; Rice' }, 'Junior <1 Fish & Rice'],
  ['keeps a literal ampersand', { product_name: 'Light&regular' }, 'Light&regular'],
  ['collapses whitespace and control characters', { product_name: ' Tuna\r\n\0 Flakes ' }, 'Tuna Flakes'],
  ['truncates to 80 characters', { product_name: 'a'.repeat(109), brands: 'Acme' }, `Acme ${'a'.repeat(75)}`],
  ['returns null for a brand without a name', { product_name: '', brands: 'Purrfect' }, null],
])('buildProductName %s', (_description, fields, expected) => {
  expect(buildProductName(fields)).toBe(expected);
});
