import { simulateScan } from '@mewtrition/dev/fakes/camera';
import {
  advanceTime,
  buildData,
  buildDayRecord,
  buildFood,
  pressControl,
  pressControls,
  readStoredState,
  renderApp,
  restartApp,
  resumeApp,
  setClock,
  TOMORROW,
  YESTERDAY,
} from '@mewtrition/test/app';
import { setUpBackendConnection } from '@mewtrition/test/app/backendConnection';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { INITIAL_OWNER_DATA } from '../../domain/initialData';
import { writeGeneration } from '../../store/persistence/writeGeneration';

const BARCODE = '2000000000015';
const MINUTE_MS = 60_000;

const backend = setUpBackendConnection();

/** The food has been eaten yesterday and today. */
async function openSettings(overrides = {}) {
  const dayRecords = [buildDayRecord({ date: YESTERDAY, grams: 37, weightKg: 4.25, memo: 'vet visit' })];
  const data = buildData({ foods: [buildFood({ barcode: BARCODE })], dayRecords, ...overrides });
  await renderApp({ data, services: backend.services });
  await pressControl('Settings');
}

async function setSharingWithoutResponse(isOn) {
  fireEvent(screen.getByLabelText('Share my foods'), 'valueChange', isOn);
  await advanceTime();
}

async function setSharing(isOn) {
  await setSharingWithoutResponse(isOn);
  await backend.deliverResponses();
}

async function setSharingOffline(isOn) {
  backend.server.fault = { type: 'drop' };
  await setSharing(isOn);
  backend.server.fault = null;
}

/** Returns the methods of the requests that `action` causes. */
async function recordMethods(action) {
  const previousCount = backend.server.requests.length;
  await action();
  await advanceTime();
  await backend.deliverResponses();
  return listMethods().slice(previousCount);
}

const listMethods = () => backend.server.requests.map(({ method }) => method);
const getLastSubmission = () => JSON.parse(backend.server.requests.findLast(({ method }) => method === 'POST').body);
const readStoredSharing = async () => (await readStoredState()).sharing;

const RETRY_TRIGGERS = [
  ['after 5 minutes', () => advanceTime(5 * MINUTE_MS)],
  ['on return to the foreground', () => resumeApp()],
  ['after a restart', () => restartApp()],
];

test('acceptance 10, sharing default: nothing is submitted for a day, until the toggle is turned on', async () => {
  await openSettings();

  await advanceTime(24 * 60 * MINUTE_MS);
  await resumeApp();
  await backend.deliverResponses();
  expect(backend.listRequestLines()).toEqual([]);

  await setSharing(true);
  expect(backend.listRequestLines()).toEqual(['POST /v1/community/submit']);
});

test('all traffic holds only barcodes, days used and the installId: no cat name, weight, memo or amount', async () => {
  await openSettings();

  await setSharing(true);
  await pressControls('Back', 'Scan a barcode');
  act(() => simulateScan('4901234567894'));
  await backend.deliverResponses();
  await pressControls('Back', 'Community');
  await backend.deliverResponses();
  await pressControl(/^Sharing is on/);
  await setSharing(false);

  const { installId } = await readStoredSharing();
  expect(backend.server.requests.map(({ method, path, body }) => [method, path, body])).toEqual([
    ['POST', '/v1/community/submit', `{"installId":"${installId}","items":[{"barcode":"${BARCODE}","daysUsed":2}]}`],
    ['GET', '/v1/product/4901234567894', ''],
    ['GET', '/v1/community/top', ''],
    ['DELETE', `/v1/community/${installId}`, ''],
  ]);
  // Node's fetch adds all of these except content-type.
  const headerNames = new Set(backend.server.requests.flatMap(({ headers }) => Object.keys(headers)));
  expect([...headerNames].sort().join(' ')).toBe(
    'accept accept-encoding accept-language connection content-length content-type host sec-fetch-mode user-agent',
  );
});

describe('the installId', () => {
  test('does not exist before the first opt-in', async () => {
    await openSettings();

    expect(await readStoredSharing()).toMatchObject({ shareCommunity: false, installId: null });
  });

  test('is named in the consent text', async () => {
    await openSettings();

    expect(screen.getByText(/with a random install ID/)).toBeOnTheScreen();
  });

  test('is not sent while it cannot be stored', async () => {
    await openSettings();
    AsyncStorage.multiSet.mockRejectedValue(new Error('Disk full'));
    // redux-persist logs the failed write.
    console.error.mockImplementation(() => {});

    expect(await recordMethods(() => setSharing(true))).toEqual([]);
  });
});

describe('a submission', () => {
  test('is valid without any barcode food', async () => {
    await openSettings({ foods: [buildFood()] });

    await setSharing(true);

    expect(getLastSubmission().items).toEqual([]);
    expect(screen.getByText(/^Last sent 9:00 AM/)).toBeOnTheScreen();
  });

  test.each(RETRY_TRIGGERS)('that succeeded is not repeated %s', async (_description, triggerRetry) => {
    await openSettings();
    await setSharing(true);

    expect(await recordMethods(triggerRetry)).toEqual([]);
  });

  test('is not repeated on the same date after toggling', async () => {
    await openSettings();
    await setSharing(true);
    await setSharing(false);

    expect(await recordMethods(() => setSharing(true))).toEqual([]);
  });

  test('is sent with the new count after midnight', async () => {
    await openSettings();
    await setSharing(true);

    setClock(TOMORROW, '00:00');
    await recordMethods(() => advanceTime(MINUTE_MS));

    expect(getLastSubmission().items).toEqual([{ barcode: BARCODE, daysUsed: 3 }]);
  });

  test('that failed stays queued', async () => {
    await openSettings();

    await setSharingOffline(true);

    expect((await readStoredSharing()).queue).toEqual([{ barcode: BARCODE, daysUsed: 2, pending: true }]);
    expect(screen.getByText(/^Waiting to send/)).toBeOnTheScreen();
  });

  test.each(RETRY_TRIGGERS)('that failed is retried %s', async (_description, triggerRetry) => {
    await openSettings();
    await setSharingOffline(true);

    expect(await recordMethods(triggerRetry)).toEqual(['POST']);
    expect((await readStoredSharing()).queue).toMatchObject([{ pending: false }]);
  });

  test('is not sent when sharing is turned off while the installId is being stored', async () => {
    await openSettings();
    AsyncStorage.multiSet.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    await setSharing(true);

    await setSharing(false);

    expect(await recordMethods(() => advanceTime(1000))).toEqual(['DELETE']);
  });
});

describe('turning sharing off while offline', () => {
  beforeEach(async () => {
    await openSettings();
    await setSharingOffline(true);
    await setSharingOffline(false);
  });

  test('clears the queue and shows the pending delete', async () => {
    expect(await readStoredSharing()).toMatchObject({ queue: [], pendingDelete: true });
    expect(screen.getByText(/^Waiting to delete what you shared/)).toBeOnTheScreen();
  });

  test.each(RETRY_TRIGGERS)('retries the delete %s', async (_description, triggerRetry) => {
    expect(await recordMethods(triggerRetry)).toEqual(['DELETE']);
    expect(await readStoredSharing()).toMatchObject({ pendingDelete: false });
  });

  test('sends the delete before a new submission', async () => {
    await setSharingOffline(true);

    expect(await recordMethods(resumeApp)).toEqual(['DELETE', 'POST']);
  });

  test('keeps the installId for the delete when sharing is turned on again', async () => {
    const { installId } = await readStoredSharing();

    await setSharingOffline(true);

    expect(await readStoredSharing()).toMatchObject({ installId });
  });

  test('sends the delete after starting over, without a cat', async () => {
    await writeGeneration(INITIAL_OWNER_DATA);

    expect(await recordMethods(restartApp)).toEqual(['DELETE']);
  });
});

describe('turning sharing off while a submission is in flight', () => {
  beforeEach(async () => {
    await openSettings();
    await setSharingWithoutResponse(true);
    await setSharingWithoutResponse(false);
  });

  test('sends the delete after its response', async () => {
    expect(backend.countRequestsInFlight()).toBe(1);

    await backend.deliverResponses();

    expect(listMethods()).toEqual(['POST', 'DELETE']);
  });

  test('keeps that order when the store is reopened', async () => {
    await restartApp();
    expect(backend.countRequestsInFlight()).toBe(1);

    await backend.deliverResponses();

    expect(listMethods()).toEqual(['POST', 'DELETE']);
  });
});

test('the product data credit names the licenses and links to the source', async () => {
  await openSettings();

  await pressControl('Product data, Open Pet Food Facts contributors');

  expect(screen.getByText(/ODbL 1\.0.*DbCL 1\.0.*CC BY-SA 3\.0/)).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('https://world.openpetfoodfacts.org');
});
