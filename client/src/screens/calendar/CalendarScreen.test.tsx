import {
  buildCat,
  buildData,
  buildDayRecord,
  pressControl,
  pressControls,
  readStoredRecord,
  readStoredState,
  renderApp,
  resumeApp,
  TOMORROW,
  typeAndBlur,
} from '@mewtrition/test/app';
import { act, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

async function openCalendar(records = [], overrides = {}) {
  await renderApp({ data: buildData({ dayRecords: records.map(buildDayRecord), ...overrides }) });
  await pressControl('Calendar');
}

test('acceptance 1, empty start: Calendar asks for the first cat', async () => {
  await renderApp();

  await pressControl('Calendar');

  expect(screen.getByText("Each day's meals and weight will appear here.")).toBeOnTheScreen();
});

test('each day states its marks', async () => {
  await openCalendar([
    { date: '2027-01-02' },
    { date: '2027-01-03', grams: 30, edited: true },
    { date: '2027-01-04', grams: 50, targetKcal: 200 },
    { date: '2027-01-05', grams: 50, targetKcal: 180 },
    { date: '2027-01-06', weightKg: 4.2 },
    { date: '2027-01-07', untracked: true, targetKcal: 100, weightKg: 4.1 },
    { date: '2027-01-08', entries: [] },
  ]);

  const labels = screen.getAllByLabelText(/^\w+, January \d\b/).map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual([
    'Friday, January 1',
    'Saturday, January 2, From plan, 152 kcal',
    'Sunday, January 3, Edited, 114 kcal',
    'Monday, January 4, From plan, 190 kcal',
    'Tuesday, January 5, From plan, 190 kcal, Over target',
    'Wednesday, January 6, From plan, 152 kcal, 4.20 kg',
    'Thursday, January 7, Not tracked, 4.10 kg',
    'Friday, January 8, No meals recorded',
    'Saturday, January 9, Today, From plan, 152 kcal',
  ]);
});

test('the summary covers the tracked days of the month in view', async () => {
  await openCalendar([
    { date: '2026-12-31', grams: 90, targetKcal: 180, weightKg: 5 },
    { date: '2027-01-02', grams: 50, targetKcal: 180, weightKg: 4.7 },
    { date: '2027-01-03', grams: 90, targetKcal: 180, untracked: true },
    { targetKcal: 180, weightKg: 4.58 },
  ]);

  expect(screen.getByLabelText('171, kcal a day on average')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 2, days within target')).toBeOnTheScreen();
  expect(screen.getByLabelText('−0.12 kg, since Jan 2')).toBeOnTheScreen();
});

test('a record after today has no marks and stays out of the summary', async () => {
  await openCalendar([{ date: TOMORROW, grams: 90, weightKg: 4.2 }]);

  expect(screen.getByLabelText('Sunday, January 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('152, kcal a day on average')).toBeOnTheScreen();
});

test.each([
  [1, 'SMTWTFS'],
  [2, 'MTWTFSS'],
  [null, 'SMTWTFS'],
])("the device's first weekday %s gives the columns %s", async (firstWeekday, expected) => {
  useCalendars.mockReturnValue([{ firstWeekday }]);
  await openCalendar();

  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });

  expect(initials.map(({ props }) => props.children).join('')).toBe(expected);
});

test.each([
  ['Previous month', 'December 2026'],
  ['Next month', 'February 2027'],
])('%s shows %s', async (label, expected) => {
  await openCalendar();

  await pressControl(label);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [80, 'December 2026'],
  [-80, 'February 2027'],
  [-20, 'January 2027'],
])('a swipe of %i points shows %s', async (translationX, expected) => {
  await openCalendar();

  await act(async () => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Back to today returns to the current month', async () => {
  await openCalendar();

  await pressControls('Previous month', 'Previous month', 'Back to today');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test('the calendar follows today into a new month', async () => {
  await openCalendar();

  await resumeApp('2027-02-01');

  expect(screen.getByLabelText('Monday, February 1, Today, From plan, 152 kcal')).toBeOnTheScreen();
});

test("switching cats keeps the month and shows the other cat's days", async () => {
  const cats = [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })];
  await openCalendar([{ date: '2026-12-01' }, { catId: 'luna', date: '2026-12-01', grams: 20 }], { cats });

  await pressControls('Previous month', 'Luna');

  expect(screen.getByLabelText('Tuesday, December 1, From plan, 76 kcal')).toBeOnTheScreen();
});

test('with 400 days of records, day 1 opens through the month sheet', async () => {
  await openCalendar([], { cats: [buildCat({ createdDate: '2025-12-06' })], settings: { lastFilledDate: null } });

  await pressControls(/Choose a month$/, 'Previous year', 'Previous year', 'December 2025', /^Saturday, December 6/);

  expect(screen.getByText('December 6, 2025')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).toBeOnTheScreen();
});

test('a future day previews the plan and creates no record', async () => {
  await openCalendar();

  await pressControl('Wednesday, January 20');

  expect(screen.getByText(/It will be recorded from the plan shown here/)).toBeOnTheScreen();
  expect(await readStoredRecord('2027-01-20')).toBeUndefined();
});

describe('a day before the cat was added', () => {
  beforeEach(async () => {
    await openCalendar();
    await pressControls('Previous month', 'Tuesday, December 15');
  });

  test('is not stored by viewing it', async () => {
    await pressControl('Back');

    expect(Object.keys((await readStoredState()).days)).toEqual(['momo:2027-01']);
  });

  test('takes a weight without getting the meals of the plan', async () => {
    await typeAndBlur('Weight', '4.9');
    await pressControl('Back');

    expect(screen.getByLabelText('Tuesday, December 15, No meals recorded, 4.90 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, December 16')).toBeOnTheScreen();
  });
});
