import {
  buildCat,
  buildData,
  buildDayRecord,
  changeAppState,
  pressControl,
  pressControls,
  readStoredRecord,
  renderApp,
  TODAY,
  TOMORROW,
  typeAndBlur,
  typeText,
} from '@mewtrition/test/app';
import { screen } from '@testing-library/react-native';

const TWO_CATS = [buildCat(), buildCat({ id: 'luna', name: 'Luna', sortOrder: 1 })];

test('without an earlier weight the row shows a dash', async () => {
  await renderApp({ data: buildData() });

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('the previous weight is the latest one before today', async () => {
  const dayRecords = [
    buildDayRecord({ date: '2026-10-02', weightKg: 4.9 }),
    buildDayRecord({ date: '2026-10-30', weightKg: 4.62 }),
    buildDayRecord({ date: TODAY, weightKg: 4.5 }),
    buildDayRecord({ date: TOMORROW, weightKg: 4.4 }),
  ];

  await renderApp({ data: buildData({ dayRecords }) });

  expect(screen.getByText('4.62 kg on Oct 30, 2026')).toBeOnTheScreen();
});

test('a weight with a decimal comma is saved without marking the day as edited', async () => {
  await renderApp({ data: buildData() });

  await typeAndBlur('Weight', '4,25');

  expect(await readStoredRecord()).toMatchObject({ weightKg: 4.25, edited: false });
});

test('clearing the field removes the weight', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ weightKg: 4.2 })] }) });

  await typeAndBlur('Weight', '');

  expect(await readStoredRecord()).toMatchObject({ weightKg: null });
});

test('a weight outside the range is refused and stays in the field', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ weightKg: 4.2 })] }) });

  await typeAndBlur('Weight', '45');

  expect(screen.getByText('Enter a weight from 0.10 kg to 30.00 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('45');
  expect(await readStoredRecord()).toMatchObject({ weightKg: 4.2 });
});

test('switching cats saves a typed weight for the cat it was typed for', async () => {
  await renderApp({ data: buildData({ cats: TWO_CATS }) });

  await typeText('Weight', '4.2');
  await pressControl('Luna');

  expect(await readStoredRecord(TODAY, 'momo')).toMatchObject({ weightKg: 4.2 });
  expect(await readStoredRecord(TODAY, 'luna')).toMatchObject({ weightKg: null });
});

test('switching cats says that an invalid weight was not saved', async () => {
  await renderApp({ data: buildData({ cats: TWO_CATS }) });

  await typeText('Weight', '45');
  await pressControl('Luna');

  expect(screen.getByText('Not saved. Enter a weight from 0.10 kg to 30.00 kg.')).toBeOnTheScreen();
});

test('going to the background saves a typed weight', async () => {
  await renderApp({ data: buildData() });

  await typeText('Weight', '4.2');
  await changeAppState('background');

  expect(await readStoredRecord()).toMatchObject({ weightKg: 4.2 });
});

test('opening another screen saves a typed weight', async () => {
  await renderApp({ data: buildData() });

  await typeText('Weight', '4.2');
  await pressControl('Edit plan');

  expect(await readStoredRecord()).toMatchObject({ weightKg: 4.2 });
});

test('switching to pounds converts the display and not the stored weight', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ weightKg: 7.257 })] }) });

  await pressControls('Settings', /^Weight unit/, 'Pounds (lb)', 'Back');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('16.00');
  expect(await readStoredRecord()).toMatchObject({ weightKg: 7.257 });
});

test('retyping the displayed weight keeps the stored precision', async () => {
  await renderApp({ data: buildData({ dayRecords: [buildDayRecord({ weightKg: 7.257 })] }) });

  await typeAndBlur('Weight', '7.26');

  expect(await readStoredRecord()).toMatchObject({ weightKg: 7.257 });
});
