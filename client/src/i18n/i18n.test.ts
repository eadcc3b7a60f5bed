import fc from 'fast-check';

import { parseGroupedDecimal } from '../domain/numbers';
import { de } from './de';
import { en } from './en';
import { createI18n, resolveLanguage } from './i18n';
import { ja } from './ja';
import { createLocalizer } from './localizer';

function getLocalizer(language) {
  return createLocalizer(createI18n(language).t, language, 'kg');
}

/** Replaces each message with its sorted placeholders. Japanese has no singular, so those keys are left out. */
function listPlaceholders(messages) {
  if (typeof messages === 'string') return (messages.match(/{{.+?}}/g) ?? []).sort();
  const entries = Object.entries(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, value]) => [key, listPlaceholders(value)]));
}

test.each([
  ['de', de],
  ['ja', ja],
])('the %s catalog has the keys and placeholders of the English one', (_language, catalog) => {
  expect(listPlaceholders(catalog)).toEqual(listPlaceholders(en));
});

test.each([
  [['fr', 'de', 'en'], 'de'],
  [['fr', null], 'en'],
])('the preferred languages %j resolve to %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});

test.each([
  ['en', 'January 9, 2027'],
  ['de', '9. Januar 2027'],
  ['ja', '2027年1月9日'],
])('a date in %s is %s', (language, expected) => {
  expect(getLocalizer(language).formatDate('2027-01-09', 'long')).toBe(expected);
});

test.each([
  ['en', '4.20'],
  ['de', '4,20'],
])('a weight in %s is %s', (language, expected) => {
  expect(getLocalizer(language).formatWeightValue(4.2)).toBe(expected);
});

test.each([
  ['en', 1, '1 food'],
  ['en', 2, '2 foods'],
  ['de', 1, '1 Sorte'],
  ['ja', 1, 'フード1件'],
])('in %s a count of %d reads %s', (language, count, expected) => {
  expect(createI18n(language).t('settings.foodCount', { count })).toBe(expected);
});

test.each(['<b>Mo&mo</b>', '{{name}}', '$t(common.ok)', '$&'])('the name %s stays text in a message', (name) => {
  expect(createI18n('en').t('catEditor.deleteTitle', { name })).toBe(`Delete ${name}?`);
});

test.each(['en', 'de', 'ja'])('in %s, the text of a number field parses back to its value', (language) => {
  const { formatFieldNumber } = getLocalizer(language);
  const property = fc.property(fc.nat(2_000_000), (thousandths) => {
    expect(parseGroupedDecimal(formatFieldNumber(thousandths / 1000))).toBe(thousandths / 1000);
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
