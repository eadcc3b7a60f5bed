import { buildCat, buildDayRecord, buildEntry, buildFood, TODAY } from '@mewtrition/test/app/builders';

import { INITIAL_OWNER_DATA, SEEDED_CATEGORY_IDS } from '../../../domain/initialData';
import { getPresetRange } from '../../../domain/ranges';
import { createI18n } from '../../../i18n/i18n';
import { createLocalizer } from '../../../i18n/localizer';
import { createReport } from './createReport';

function createReportHtml({ cat, records = [], weightUnit = 'kg', ...overrides } = {}) {
  const { t } = createI18n('en');
  const data = {
    cat: buildCat(cat),
    today: TODAY,
    range: getPresetRange('month', TODAY),
    records: records.map(buildDayRecord),
    planEntries: [buildEntry()],
    foods: [buildFood()],
    tags: INITIAL_OWNER_DATA.tags,
    ...overrides,
  };
  return createReport(data, createLocalizer(t, 'en', weightUnit)).html;
}

function createReportText(options) {
  return createReportHtml(options).replace(/(<[^>]*>|\s)+/g, ' ');
}

const RAPID_LOSS = [
  { date: '2026-12-26', weightKg: 5.15 },
  { date: '2027-01-02', weightKg: 5 },
  { date: '2027-01-09', weightKg: 4.85 },
];

test('a cat named <b>Mo&mo</b> stays text', () => {
  const html = createReportHtml({ cat: { name: '<b>Mo&mo</b>' } });

  expect(html).toContain('<h1>&lt;b&gt;Mo&amp;mo&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>Mo');
});

test('markup in a memo, a food name and a tag name stays text', () => {
  const html = createReportHtml({
    records: [{ memo: '<img>' }],
    foods: [buildFood({ name: '<img>' })],
    tags: [{ ...INITIAL_OWNER_DATA.tags[0], name: '<img>', translationKey: null }],
  });

  expect(html.match(/&lt;img&gt;/g)).toHaveLength(3);
  expect(html).not.toContain('<img>');
});

test('memos are dated, the latest first, and =1+1 stays text', () => {
  const records = [{ date: '2026-12-20', memo: 'Hairball', untracked: true }, { memo: '=1+1' }];

  expect(createReportText({ records })).toContain('Jan 9, 2027 =1+1 Dec 20, 2026 Hairball');
});

test('the header gives the range, the age and the targets', () => {
  const text = createReportText({ cat: { birthDate: '2016-04-12', targetKcal: 220, targetWeightKg: 4.3 } });

  expect(text).toContain('Momo Dec 11, 2026 – Jan 9, 2027 · 30 days');
  expect(text).toContain('Age 10 years (born Apr 12, 2016) Target weight 4.30 kg Daily calorie target 220 kcal');
});

test('the weight section gives the trend and flags a rapid loss', () => {
  const text = createReportText({ records: RAPID_LOSS });

  expect(text).toContain('Losing about 3% a week Least-squares fit of 3 weights');
  expect(text).toContain('faster than the 0.5–2% a week');
});

test("every weight is in the owner's unit", () => {
  const text = createReportText({ cat: { targetWeightKg: 4.3 }, records: RAPID_LOSS, weightUnit: 'lb' });

  expect(text).toContain('10.69 lb latest, Jan 9 −0.66 lb since Dec 26 1.21 lb above target');
  expect(text).not.toMatch(/\bkg\b/);
});

describe('with days of every status', () => {
  const records = [
    { date: '2027-01-05', entries: [], weightKg: 4.2 },
    { date: '2027-01-06', grams: 90, untracked: true, edited: true },
    { date: '2027-01-07', grams: 55, edited: true, targetKcal: 200 },
    { date: '2027-01-08', targetKcal: 200 },
    { date: '2027-01-09', targetKcal: 200 },
  ];

  test('each day of the range is counted once', () => {
    expect(createReportText({ records })).toContain('From plan 2 Edited 1 Not tracked 1 No meals recorded 26');
  });

  test('the intake covers only the tracked days with meals', () => {
    expect(createReportText({ records })).toContain('171 kcal a day on average 2 of 3 days within target');
  });

  test('the graphs have a point for the weight and for each of those days', () => {
    const charts = createReportHtml({ records }).match(/<svg viewBox.*?<\/svg>/gs);

    expect(charts.map((chart) => chart.match(/<circle/g).length)).toEqual([1, 3]);
  });
});

test('the plan lists each food by meal, then the total with the share of treats', () => {
  const text = createReportText({
    foods: [
      buildFood(),
      buildFood({ id: 'treat', name: 'Stick', kcalPer100g: 50, categoryId: SEEDED_CATEGORY_IDS.treat }),
    ],
    planEntries: [
      buildEntry({ foodId: 'treat', tagId: null, grams: 14, kcalPer100gSnapshot: 50 }),
      buildEntry({ id: 2 }),
    ],
  });

  expect(text).toContain(
    'Breakfast Chicken Dry 380 kcal per 100 g 40 g 152 kcal Any time Stick 50 kcal per 100 g 14 g 7 kcal ' +
      'Total per day · treats 4% 54 g 159 kcal',
  );
});

test('a report without records or a plan says what is missing', () => {
  const text = createReportText({ planEntries: [] });

  expect(text).toContain('Weight No weights in this period Calories No meals in this period');
  expect(text).toContain('No daily plan is set.');
});
