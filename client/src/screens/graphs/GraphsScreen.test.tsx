import {
  buildCat,
  buildData,
  buildDayRecord,
  buildEntry,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  TOMORROW,
  typeAndBlur,
} from '@mewtrition/test/app';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// The plot spans x = 40 to 320, so in one week the days are centered on 60, 100, … 300.
const CHART_SIZE = { width: 338, height: 224 };

function layOutChart() {
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: CHART_SIZE } });
}

async function openChart(records, ...labels) {
  await renderApp({ data: buildData({ dayRecords: records.map(buildDayRecord) }) });
  await pressControls('Graphs', ...labels);
  layOutChart();
}

async function tapChart(x) {
  await act(async () => fireGestureHandler(getByGestureTestId('chart-tap'), [{ x }]));
}

function getTooltipTexts() {
  const [date, value] = within(screen.getByLabelText('Open day')).getAllByText(/./);
  return [date.props.children, value.props.children];
}

/** Sends a screen reader's action, and returns the value that the screen reader then announces. */
function stepChart(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
  return screen.getByRole('adjustable').props['aria-valuetext'];
}

const WEIGHTS = [
  { date: '2027-01-04', weightKg: 4.3 },
  { date: '2027-01-08', weightKg: 4.2 },
];

test('acceptance 1, empty start: Graphs asks for the first cat', async () => {
  await renderApp();

  await pressControl('Graphs');

  expect(screen.getByText('Weight and calories over time will appear here.')).toBeOnTheScreen();
});

describe('acceptance 8, past edit: after a weight and a memo are entered for three days ago', () => {
  beforeEach(async () => {
    await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ date: '2027-01-06' })] }) });
    await pressControls('Calendar', /^Wednesday, January 6/);
    await typeAndBlur('Weight', '4.2');
    await typeAndBlur('Memo', 'vet visit');
  });

  test('the graph point for that date shows 4.2', async () => {
    await pressControls('Back', 'Graphs', '1 week');
    layOutChart();

    await tapChart(180);

    expect(getTooltipTexts()).toEqual(['Wed, Jan 6', '4.20 kg']);
  });

  test('the memo persists after a restart', async () => {
    await restartApp();

    await pressControls('Calendar', /^Wednesday, January 6/);

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('vet visit');
  });
});

test('a tap between two points selects the nearer one', async () => {
  await openChart(WEIGHTS, '1 week');

  await tapChart(170);

  expect(getTooltipTexts()).toEqual(['Mon, Jan 4', '4.30 kg']);
});

test('a drag selects the point nearest to where it ends', async () => {
  await openChart(WEIGHTS, '1 week');

  await act(async () => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 60 }, { x: 100 }, { x: 330 }]));

  expect(getTooltipTexts()).toEqual(['Fri, Jan 8', '4.20 kg']);
});

test('a second tap on the selected point hides the tooltip', async () => {
  await openChart(WEIGHTS, '1 week');
  await tapChart(100);

  await tapChart(100);

  expect(screen.queryByLabelText('Open day')).toBeNull();
});

test('changing the metric hides the tooltip', async () => {
  await openChart(WEIGHTS);
  await tapChart(300);

  await pressControl('Calories');

  expect(screen.queryByLabelText('Open day')).toBeNull();
});

test('the tooltip shows a weight that was corrected through Open day', async () => {
  await openChart(WEIGHTS, '1 week');
  await tapChart(100);

  await pressControl('Open day');
  await typeAndBlur('Weight', '4.35');
  await pressControl('Back');

  expect(getTooltipTexts()).toEqual(['Mon, Jan 4', '4.35 kg']);
});

test('in 1Y the tooltip gives the dates and the average of its week', async () => {
  await openChart(WEIGHTS, '1 year');

  await tapChart(320);

  expect(getTooltipTexts()).toEqual(['Jan 3 – Jan 9, 2027', '4.25 kg']);
});

test("in 1Y Open day opens the week's latest day with a value", async () => {
  await openChart(WEIGHTS, '1 year');
  await tapChart(320);

  await pressControl('Open day');

  expect(screen.getByText('January 8, 2027')).toBeOnTheScreen();
});

test('the chart has a text alternative', async () => {
  await openChart(WEIGHTS, '1 week');

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Weight graph, Jan 3 – Jan 9, 2027. Lowest point 4.20 kg, highest point 4.30 kg.',
  );
});

test('a screen reader steps through the points from the latest, and stops at the first', async () => {
  await openChart(WEIGHTS);

  expect(['decrement', 'decrement', 'decrement', 'increment'].map(stepChart)).toEqual([
    'Fri, Jan 8, 4.20 kg',
    'Mon, Jan 4, 4.30 kg',
    'Mon, Jan 4, 4.30 kg',
    'Fri, Jan 8, 4.20 kg',
  ]);
});

test.each([
  ['without entries is a gap', { entries: [] }, ['Sat, Jan 9', '152 kcal']],
  ['that is not tracked is a gap', { untracked: true }, ['Sat, Jan 9', '152 kcal']],
  ['whose entries are all 0 g is a real zero', { grams: 0 }, ['Wed, Jan 6', '0 kcal']],
])('a day %s', async (_description, overrides, expected) => {
  await openChart([{ date: '2027-01-06', ...overrides }], 'Calories', '1 week');

  await tapChart(180);

  expect(getTooltipTexts()).toEqual(expected);
});

test('the legend names the latest of several calorie targets', async () => {
  await openChart([{ date: '2027-01-08', targetKcal: 200 }, { targetKcal: 180 }], 'Calories');

  expect(screen.getByText('Target, latest 180 kcal')).toBeOnTheScreen();
});

test('a weight after today stays out of the graph', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ date: TOMORROW, weightKg: 4.2 })] }) });

  await pressControl('Graphs');

  expect(screen.getByText('No weight yet')).toBeOnTheScreen();
});

test("switching cats shows the other cat's graph", async () => {
  const cats = [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })];
  await renderApp({ data: buildData({ cats, dayRecords: WEIGHTS.map(buildDayRecord) }) });

  await pressControls('Graphs', 'Luna');

  expect(screen.getByText('Weigh Luna about once a week to see the trend here.')).toBeOnTheScreen();
});

test('the first weight can be entered from the empty graph', async () => {
  await renderApp({ data: buildData() });

  await pressControls('Graphs', "Add today's weight");
  await typeAndBlur('Weight', '4.2');
  await pressControl('Back');

  expect(screen.getByLabelText('4.20 kg, latest, Jan 9')).toBeOnTheScreen();
});

test('a range without weights names the last weight before it', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ date: '2026-10-05', weightKg: 4.6 })] }) });

  await pressControl('Graphs');

  expect(screen.getByText('The last one was 4.60 kg on Oct 5, 2026.')).toBeOnTheScreen();
});

test('a range without meals says so', async () => {
  await renderApp({ data: buildData({ planItems: [] }) });

  await pressControls('Graphs', 'Calories');

  expect(screen.getByText('No meals in this period')).toBeOnTheScreen();
});

test('Home, Day Detail, Calendar and Graphs show the same total for any day', async () => {
  const portion = fc.record({
    grams: fc.integer({ min: 0, max: 1000 }),
    kcalPer100gSnapshot: fc.integer({ min: 0, max: 10_000 }).map((tenths) => tenths / 10),
  });
  // Exactly 104.5 kcal, which a floating-point sum rounds down.
  const halfKcalPortions = [
    { grams: 14, kcalPer100gSnapshot: 345 },
    { grams: 40, kcalPer100gSnapshot: 83.5 },
    { grams: 6, kcalPer100gSnapshot: 380 },
  ];
  const property = fc.asyncProperty(fc.array(portion, { minLength: 1, maxLength: 5 }), async (portions) => {
    const entries = portions.map((overrides, index) => buildEntry({ id: index + 1, ...overrides }));
    await openChart([{ entries }], 'Calories');
    await tapChart(320);
    const [, total] = getTooltipTexts();

    await pressControl('Home');
    expect(screen.getByLabelText(`Total calories, ${total}`)).toBeOnTheScreen();
    await pressControl('Calendar');
    expect(screen.getByLabelText(`Saturday, January 9, Today, From plan, ${total}`)).toBeOnTheScreen();
    await pressControl(/^Saturday, January 9/);
    expect(screen.getByLabelText(new RegExp(`^${total}, \\d+ g, No calorie target`))).toBeOnTheScreen();
  });

  await fc.assert(
    property.afterEach(() => screen.unmount()),
    { seed: 1, numRuns: 6, examples: [[halfKcalPortions]] },
  );
});
