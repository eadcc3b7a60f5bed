import { createFakeCamera, simulateScan } from '@mewtrition/dev/fakes/camera';
import {
  advanceTime,
  buildData,
  buildFood,
  pressControl,
  pressControls,
  pressControlTwiceQuickly,
  readStoredState,
  renderApp,
  typeText,
} from '@mewtrition/test/app';
import { setUpBackendConnection } from '@mewtrition/test/app/backendConnection';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

const BARCODE = '4901234567894';
const IMAGE_URL = 'https://example.test/i/1.jpg';
const NOT_FOUND_TEXT = 'Product not found — enter details';
const SCAN_HINT = 'Hold the barcode inside the frame';

const backend = setUpBackendConnection();

async function openScanner({ foods = [], ...services } = {}) {
  const data = buildData({ foods, planItems: [] });
  const appServices = await renderApp({ data, services: { ...backend.services, ...services } });
  await pressControl('Scan a barcode');
  return appServices;
}

async function startScan(barcode = BARCODE) {
  act(() => simulateScan(barcode));
  await advanceTime();
}

async function completeScan(barcode) {
  await startScan(barcode);
  await backend.deliverResponses();
}

async function saveWithCalories() {
  await typeText('Calories', '80');
  await pressControl('Save food');
}

async function submitTypedBarcode(text) {
  await pressControl('Type the barcode');
  await typeText('Barcode', text);
  await pressControl('Find product');
  await backend.deliverResponses();
}

function expectNotFoundEditor(barcode = BARCODE) {
  expect(screen.getByText(NOT_FOUND_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(barcode);
}

test('acceptance 5, scan found: Food Editor has the name and image, and saving requires calories', async () => {
  await openScanner();

  await completeScan();
  await pressControl('Save food');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tuna Flakes 70 g');
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: IMAGE_URL });
  expect(screen.getByRole('alert')).toHaveTextContent(/kcal per 100 g/);
  expect((await readStoredState()).foods).toEqual([]);
});

test('acceptance 6, scan offline: Food Editor has the barcode and the not-found note', async () => {
  backend.server.fault = { type: 'drop' };
  await openScanner();

  await completeScan();

  expectNotFoundEditor();
});

test('acceptance 6, scan offline: a stalled response gives the not-found note after 8 s', async () => {
  backend.server.fault = { type: 'stall' };
  await openScanner();

  act(() => simulateScan(BARCODE));
  await advanceTime(8000);
  await backend.deliverResponses();

  expectNotFoundEditor();
});

describe('lookup', () => {
  test.each([404, 429, 503])('status %i gives the not-found note', async (status) => {
    backend.server.fault = { type: 'fail', status };
    await openScanner();

    await completeScan();

    expectNotFoundEditor();
  });

  test('five reads at once give one request and one editor', async () => {
    await openScanner();

    act(() => Array(5).fill(BARCODE).forEach(simulateScan));
    await backend.deliverResponses();

    expect(backend.listRequestLines()).toEqual(['GET /v1/product/4901234567894']);
    expect(screen.getAllByText('New food', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('reopening the scanner scans again', async () => {
    await openScanner();
    await completeScan();
    await pressControls('Back', 'Scan a barcode');

    await completeScan('2000000000046');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Salmon Pâté');
  });

  test('a response after Cancel is ignored', async () => {
    await openScanner();
    await startScan();
    expect(screen.getByText('Looking up the product…')).toBeOnTheScreen();

    await pressControl('Cancel');
    await backend.deliverResponses();

    expect(screen.getByText(SCAN_HINT)).toBeOnTheScreen();
  });

  test('after Cancel, reads are ignored for 2 s', async () => {
    await openScanner();
    await startScan();
    await pressControl('Cancel');

    await completeScan();
    expect(screen.getByText(SCAN_HINT)).toBeOnTheScreen();

    await advanceTime(2000);
    await completeScan();
    expect(screen.getByText('New food')).toBeOnTheScreen();
  });

  test('a response after the back gesture is ignored', async () => {
    await openScanner();
    await startScan();

    fireEvent(screen.getByText('Looking up the product…'), 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await backend.deliverResponses();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('saving', () => {
  test('the image is downloaded and stored', async () => {
    const images = {};
    await openScanner({ images });
    await completeScan();

    await saveWithCalories();

    const [food] = (await readStoredState()).foods;
    expect(food).toMatchObject({ barcode: BARCODE, source: 'barcode', imageRemoteUrl: IMAGE_URL });
    expect(images).toEqual({ [food.imageUri]: IMAGE_URL });
  });

  test('a failed download saves the food without its image', async () => {
    const { imageFiles } = await openScanner();
    jest.spyOn(imageFiles, 'downloadImage').mockRejectedValue(new Error('Download failed'));
    await completeScan();

    await saveWithCalories();

    expect((await readStoredState()).foods).toMatchObject([{ name: 'Tuna Flakes 70 g', imageUri: null }]);
  });

  test('a product name of 109 characters is saved with its first 80', async () => {
    backend.server.products = [{ barcode: BARCODE, name: 'x'.repeat(109), imageUrl: null }];
    await openScanner();
    await completeScan();

    await saveWithCalories();

    expect((await readStoredState()).foods).toMatchObject([{ name: 'x'.repeat(80) }]);
  });

  test("a food from the tab bar's scan button can be added to today", async () => {
    await openScanner();
    await completeScan();
    await saveWithCalories();

    await pressControl('Add to today');
    await typeText('Amount in grams', '70');
    await pressControl('Add to today');

    expect(screen.getByLabelText(/^Tuna Flakes 70 g, 70 g.*56 kcal/)).toBeOnTheScreen();
  });

  test("a food from the tab bar's scan button can be added to the plan", async () => {
    await openScanner();
    await completeScan();
    await saveWithCalories();

    await pressControl('Add to the plan');
    await typeText('Amount in grams', '70');
    await pressControls('Add to the plan', 'Save plan');

    expect((await readStoredState()).planItems).toMatchObject([{ grams: 70 }]);
  });

  test('a food that is scanned from Food Picker returns there, selected', async () => {
    await openScanner();
    await pressControls('Close', 'Set the plan', 'Add a food', 'Scan barcode');
    await completeScan();

    await saveWithCalories();

    expect(screen.getByText('Tuna Flakes 70 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount in grams')).toBeOnTheScreen();
  });
});

describe('a known barcode', () => {
  test('opens its food without a request', async () => {
    await openScanner({ foods: [buildFood({ barcode: BARCODE })] });

    await completeScan();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken Dry');
    expect(backend.server.requests).toEqual([]);
  });

  test('restores an archived food', async () => {
    await openScanner({ foods: [buildFood({ barcode: BARCODE, archived: true })] });

    await completeScan();
    await pressControl('Save food');

    expect((await readStoredState()).foods).toMatchObject([{ name: 'Chicken Dry', archived: false }]);
  });
});

describe('typing', () => {
  test('a barcode with spaces is looked up', async () => {
    await openScanner();

    await submitTypedBarcode('4 901234 567894');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tuna Flakes 70 g');
  });

  test('too few digits are refused and kept', async () => {
    await openScanner();

    await submitTypedBarcode('49012');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the 8 to 14 digits printed under the barcode.');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('49012');
  });

  test('submitting twice quickly sends one request', async () => {
    await openScanner();
    await pressControl('Type the barcode');
    await typeText('Barcode', BARCODE);

    await pressControlTwiceQuickly('Find product');
    await backend.deliverResponses();

    expect(backend.server.requests).toHaveLength(1);
  });

  test('a camera read does not interrupt it', async () => {
    await openScanner();
    await pressControl('Type the barcode');

    await completeScan();

    expect(backend.server.requests).toEqual([]);
  });
});

describe('without the camera permission', () => {
  test('a barcode can be typed', async () => {
    await openScanner({ camera: createFakeCamera('denied') });

    await submitTypedBarcode('96385074');

    expectNotFoundEditor('96385074');
  });

  test('a food can be added manually', async () => {
    await openScanner({ camera: createFakeCamera('denied') });

    await pressControl('Add manually');

    expect(screen.getByText('New food')).toBeOnTheScreen();
  });
});
