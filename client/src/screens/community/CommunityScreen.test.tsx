import {
  buildData,
  buildFood,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  resumeApp,
  TOMORROW,
  typeText,
} from '@mewtrition/test/app';
import { setUpBackendConnection } from '@mewtrition/test/app/backendConnection';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

const SALMON = { barcode: '2000000000046', name: 'Salmon Pâté', imageUrl: null, users: 1204, avgDays: 37.6 };

const backend = setUpBackendConnection();

beforeEach(() => {
  backend.server.communityFoods = [SALMON];
});

async function showCommunityTab() {
  await pressControl('Community');
  await backend.deliverResponses();
}

async function openCommunity(data = buildData()) {
  await renderApp({ data, time: '09:12', services: backend.services });
  await showCommunityTab();
}

test('acceptance 11, community offline: the cached list and its time show after a restart', async () => {
  await openCommunity();
  backend.server.fault = { type: 'drop' };
  await restartApp(TOMORROW);

  await showCommunityTab();

  expect(screen.getByText('Salmon Pâté')).toBeOnTheScreen();
  expect(screen.getByText('Last updated Jan 9, 9:12 AM')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't update the list.")).toBeOnTheScreen();
});

test('a row shows the name, the owners and the rounded average days', async () => {
  await openCommunity();

  expect(screen.getByLabelText('Salmon Pâté, 1,204 owners, 38 days on average, Add to your foods')).toBeOnTheScreen();
});

test("today's list shows its time without a date", async () => {
  await openCommunity();

  expect(screen.getByText('Last updated 9:12 AM')).toBeOnTheScreen();
});

test('a skeleton shows until the first list arrives', async () => {
  await renderApp({ data: buildData(), services: backend.services });

  await pressControl('Community');
  expect(screen.getByLabelText('Loading the most used foods')).toBeOnTheScreen();

  await backend.deliverResponses();
  expect(screen.queryByLabelText('Loading the most used foods')).toBeNull();
});

test('an empty list has its own state', async () => {
  backend.server.communityFoods = [];

  await openCommunity();

  expect(screen.getByText('No popular foods yet')).toBeOnTheScreen();
});

test('without a cat, the empty state shows and no list is requested', async () => {
  await openCommunity(buildData({ cats: [], planItems: [] }));

  expect(screen.getByText('Then see which foods other owners use most.')).toBeOnTheScreen();
  expect(backend.server.requests).toEqual([]);
});

describe('a failure without a cache', () => {
  beforeEach(async () => {
    backend.server.fault = { type: 'fail', status: 503 };
    await openCommunity();
  });

  test('shows that the service is unreachable', () => {
    expect(screen.getByText("Can't reach the service")).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    backend.server.fault = null;

    await pressControl('Try again');
    await backend.deliverResponses();

    expect(screen.getByText('Salmon Pâté')).toBeOnTheScreen();
  });
});

describe('refresh', () => {
  const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;
  const pullList = () => act(async () => getRefreshProps().onRefresh());

  test.each([
    ['pulling the list', pullList],
    ['returning to the tab', () => pressControls('Home', 'Community')],
    ['returning to the foreground', () => resumeApp()],
  ])('%s fetches the list again', async (_description, triggerRefresh) => {
    await openCommunity();
    backend.server.communityFoods = [{ ...SALMON, users: 3 }];

    await triggerRefresh();
    await backend.deliverResponses();

    expect(screen.getByText('3 owners')).toBeOnTheScreen();
  });

  test('the pull indicator shows until the request fails', async () => {
    await openCommunity();
    backend.server.fault = { type: 'drop' };

    await pullList();
    expect(getRefreshProps().refreshing).toBe(true);

    await backend.deliverResponses();
    expect(getRefreshProps().refreshing).toBe(false);
  });

  test('nothing is fetched while another tab is in view', async () => {
    await openCommunity();
    await pressControl('Home');

    await resumeApp();

    expect(backend.countRequestsInFlight()).toBe(0);
  });

  test('a list that violates the contract leaves the cache unchanged', async () => {
    await openCommunity();
    backend.server.communityFoods = [{ ...SALMON, users: 'many' }];

    await pullList();
    await backend.deliverResponses();

    expect(screen.getByText('1,204 owners')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  test("adds its food to the owner's foods", async () => {
    await openCommunity();

    await pressControl(/^Salmon Pâté/);
    await typeText('Calories', '90');
    await pressControls('Save food', 'Not now');

    expect(screen.getByLabelText(/^Salmon Pâté.*In your foods$/)).toBeOnTheScreen();
  });

  test('opens the food that already has its barcode', async () => {
    await openCommunity(buildData({ foods: [buildFood({ barcode: SALMON.barcode })] }));

    await pressControl(/^Salmon Pâté/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chicken Dry');
  });

  test('restores an archived food', async () => {
    await openCommunity(buildData({ foods: [buildFood({ barcode: SALMON.barcode, archived: true })], planItems: [] }));

    await pressControls(/Add to your foods$/, 'Save food', 'Not now');

    expect(screen.getByLabelText(/In your foods$/)).toBeOnTheScreen();
  });

  test('of an unknown product asks for its name', async () => {
    backend.server.communityFoods = [{ ...SALMON, name: SALMON.barcode }];
    await openCommunity();

    await pressControl(/^Barcode 2000000000046/);

    expect(screen.getByText('Product not found — enter details')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
