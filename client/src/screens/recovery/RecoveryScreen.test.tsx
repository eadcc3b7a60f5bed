import {
  buildCat,
  buildData,
  buildDayRecord,
  pressControl,
  pressControls,
  readStoredRecord,
  renderApp,
  typeAndBlur,
  typeText,
} from '@mewtrition/test/app';
import { pickBackupFile } from '@mewtrition/test/app/backups';
import { corruptValue, dumpStorage, failWrites, setStoredVersion } from '@mewtrition/test/app/storageFaults';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { writeGeneration } from '../../store/persistence/writeGeneration';

const TODAYS_MEAL = 'Chicken Dry, 40 g, 152 kcal';

beforeEach(async () => {
  const dayRecords = ['2026-11-15', '2026-12-24'].map((date) => buildDayRecord({ date }));
  await writeGeneration(buildData({ cats: [buildCat({ photoUri: 'momo.jpg' })], dayRecords }));
});

test('a retry after a read error opens the records', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('I/O error'));
  await renderApp();
  expect(screen.getByText("Your records couldn't be opened")).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByLabelText(TODAYS_MEAL)).toBeOnTheScreen();
});

test('a newer format asks for an update and offers nothing that replaces the data', async () => {
  await setStoredVersion(2);

  await renderApp();

  expect(screen.getByText('Update Mewtrition')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});

describe('with a corrupt household', () => {
  beforeEach(() => corruptValue('household'));

  test('a retry that fails says so', async () => {
    await renderApp();

    await pressControl('Try again');

    expect(screen.getByText("Your records still couldn't be opened.")).toBeOnTheScreen();
  });

  test('cancelling the confirmation to start over changes nothing', async () => {
    const dump = await dumpStorage();
    await renderApp();

    await pressControls('Start over', 'Cancel');

    expect(await dumpStorage()).toEqual(dump);
  });

  test('starting over opens the first run', async () => {
    await renderApp();

    await pressControls('Start over', 'Delete everything');

    expect(screen.getByText('Add your first cat')).toBeOnTheScreen();
  });

  test('a failure to start over is reported', async () => {
    await renderApp();
    failWrites();

    await pressControls('Start over', 'Delete everything');

    expect(screen.getByText(/^That didn't work/)).toBeOnTheScreen();
  });

  test('a backup can be restored', async () => {
    const { documents } = await renderApp();

    await pressControl('Restore from a backup');
    await pickBackupFile(documents);
    await pressControls('Restore this backup', 'Replace');

    expect(screen.getByLabelText('Chicken Dry, 30 g, 114 kcal')).toBeOnTheScreen();
    expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  });
});

describe('with two corrupt months', () => {
  beforeEach(async () => {
    await corruptValue('month:momo:2026-12');
    await corruptValue('month:momo:2026-11');
  });

  test('the cat and the months are named', async () => {
    await renderApp();

    expect(screen.getByText('Momo')).toBeOnTheScreen();
    expect(screen.getByText('November 2026\nDecember 2026')).toBeOnTheScreen();
  });

  test('continuing opens the rest with its photos', async () => {
    const images = { 'momo.jpg': 'photo' };
    await renderApp({ services: { images } });

    await pressControl('Continue with the rest');

    expect(screen.getByLabelText(TODAYS_MEAL)).toBeOnTheScreen();
    expect(images).toEqual({ 'momo.jpg': 'photo' });
  });

  test('starting over deletes the photos', async () => {
    const images = { 'momo.jpg': 'photo' };
    await renderApp({ services: { images } });

    await pressControls('Start over', 'Delete everything');

    expect(images).toEqual({});
  });
});

describe('saving', () => {
  const BANNER_TEXT = /^Your latest changes aren't saved yet/;

  async function failToSaveWeight() {
    await renderApp();
    const endFault = failWrites();
    await typeAndBlur('Weight', '4.2');
    return endFault;
  }

  test('a failed write shows a banner', async () => {
    await failToSaveWeight();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('a retry that fails keeps the banner and says so', async () => {
    await failToSaveWeight();

    await pressControl('Try again');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Still couldn't save/)).toBeOnTheScreen();
  });

  test('a retry that succeeds stores the change and removes the banner', async () => {
    const endFault = await failToSaveWeight();
    endFault();

    await pressControl('Try again');

    expect((await readStoredRecord()).weightKg).toBe(4.2);
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('going to the background stores a change without any timer running', async () => {
    await renderApp();
    await typeText('Weight', '4.2');
    fireEvent(screen.getByLabelText('Weight'), 'blur');
    expect((await readStoredRecord()).weightKg).toBeNull();

    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect((await readStoredRecord()).weightKg).toBe(4.2);
  });
});
