import {
  buildCat,
  buildData,
  buildDayRecord,
  buildFood,
  pickDate,
  pressControl,
  pressControls,
  readStoredRecord,
  renderApp,
  resumeApp,
  TODAY,
  TOMORROW,
  typeAndBlur,
  typeText,
  YESTERDAY,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

async function openYesterday(overrides) {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ date: YESTERDAY })], ...overrides }) });
  await pressControls('Open Saturday, January 9', 'Previous day');
}

test('editing past grams keeps the calories that the food had then', async () => {
  await openYesterday({ foods: [buildFood({ kcalPer100g: 400 })] });

  await pressControl(/^Chicken Dry/);
  await typeText('Amount in grams', '45');
  await pressControl('Save');

  expect(screen.getByLabelText('Chicken Dry, 45 g · plan 40 g, 171 kcal')).toBeOnTheScreen();
});

test('a past day is compared with the target that it had', async () => {
  await openYesterday({
    cats: [buildCat({ targetKcal: 180 })],
    dayRecords: [buildDayRecord({ date: YESTERDAY, grams: 50, targetKcal: 200 })],
  });

  expect(screen.getByLabelText(/^190 of 200 kcal, 50 g, 10 kcal under target/)).toBeOnTheScreen();
});

test('a food is added to the day that is shown', async () => {
  await openYesterday();

  await pressControls('Add food', /^Chicken Dry/, 'Increase by 1 g', 'Add to Jan 8');

  expect(await readStoredRecord(YESTERDAY)).toMatchObject({ edited: true, entries: [{ grams: 40 }, { grams: 1 }] });
});

test('removing an entry marks the day as edited', async () => {
  await openYesterday();

  await pressControls(/^Chicken Dry/, 'Remove from this day');

  expect(await readStoredRecord(YESTERDAY)).toMatchObject({ edited: true, entries: [] });
});

test('Undo restores a removed entry', async () => {
  await openYesterday();

  await pressControls(/^Chicken Dry/, 'Remove from this day', 'Undo');

  expect(await readStoredRecord(YESTERDAY)).toEqual(buildDayRecord({ date: YESTERDAY }));
});

test.each(['Next day', 'Back'])('%s saves a typed memo to the day it was typed for', async (label) => {
  await openYesterday();

  await typeText('Memo', 'vet visit');
  await pressControl(label);

  expect(await readStoredRecord(YESTERDAY)).toMatchObject({ memo: 'vet visit', edited: true });
  expect(await readStoredRecord(TODAY)).toMatchObject({ memo: null });
});

test('a memo that is too long is kept, and leaving asks first', async () => {
  await openYesterday();

  await typeText('Memo', 'a'.repeat(1001));
  await pressControls('Back', 'Keep editing');

  expect(screen.getByText('Keep the memo to 1000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('a'.repeat(1001));
});

test('a future day is a read-only preview that creates no record', async () => {
  await renderApp({ data: buildData() });

  await pressControls('Open Saturday, January 9', 'Next day');

  expect(screen.getByLabelText('Chicken Dry, 40 g, 152 kcal')).not.toHaveProp('role', 'button');
  expect(screen.queryByLabelText('Weight')).toBeNull();
  expect(await readStoredRecord(TOMORROW)).toBeUndefined();
});

test('a future day that already has a record previews that record', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ date: TOMORROW, grams: 50 })] }) });

  await pressControls('Open Saturday, January 9', 'Next day');

  expect(screen.getByLabelText(/^Chicken Dry, 50 g/)).toBeOnTheScreen();
});

test('switching apps keeps the trailing space of a memo that is being typed', async () => {
  await openYesterday();
  await typeText('Memo', 'vet ');

  await resumeApp();

  expect(screen.getByLabelText('Memo')).toHaveProp('value', 'vet ');
});

test('viewing a day before the cat was added writes nothing', async () => {
  await openYesterday({ cats: [buildCat({ createdDate: TODAY })], dayRecords: [] });

  await pressControl('Back');

  expect(await readStoredRecord(YESTERDAY)).toBeUndefined();
});

test('a weight on a day before the cat was added creates a record without meals', async () => {
  await openYesterday({ cats: [buildCat({ createdDate: TODAY })], dayRecords: [] });

  await typeAndBlur('Weight', '5.1');

  expect(await readStoredRecord(YESTERDAY)).toMatchObject({ weightKg: 5.1, entries: [] });
});

describe('not tracked', () => {
  const annotatedRecord = buildDayRecord({ date: YESTERDAY, weightKg: 4.2, memo: 'kennel', edited: true });

  test('marking a day keeps its weight and memo and hides its meals', async () => {
    await openYesterday({ dayRecords: [annotatedRecord] });

    await pressControls('Mark as not tracked…', 'Mark 1 day as not tracked');

    expect(await readStoredRecord(YESTERDAY)).toEqual({ ...annotatedRecord, untracked: true });
    expect(screen.queryByText('Chicken Dry')).toBeNull();
  });

  test('tracking a day again restores it exactly', async () => {
    await openYesterday({ dayRecords: [{ ...annotatedRecord, untracked: true }] });

    await pressControl('Track this day');

    expect(await readStoredRecord(YESTERDAY)).toEqual(annotatedRecord);
  });

  test('a range includes both of its ends and nothing else', async () => {
    await openYesterday({ settings: { lastFilledDate: null } });
    await pressControl('Mark as not tracked…');

    await pickDate('First day', '2027-01-02');
    await pressControl('Mark 7 days as not tracked');

    const records = await Promise.all(
      ['2027-01-01', '2027-01-02', YESTERDAY, TODAY].map((date) => readStoredRecord(date)),
    );
    expect(records.map((record) => record.untracked)).toEqual([false, true, true, false]);
  });

  test('a range can be tracked again at once', async () => {
    await openYesterday({
      dayRecords: ['2027-01-07', YESTERDAY].map((date) => buildDayRecord({ date, untracked: true })),
    });
    await pressControl('Change several days…');

    await pickDate('First day', '2027-01-07');
    await pressControl('Track 2 days again');

    expect(await readStoredRecord('2027-01-07')).toMatchObject({ untracked: false });
  });
});
