import { getControl, openApp, pressControls, typeText } from '../browser/actions';
import { test } from './capture';

async function scrollToSharingSwitch(page) {
  await getControl(page, 'Share my foods').evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('scanner', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample', camera: 'undetermined', network: 'stalled' });
  await pressControls(page, 'Scan a barcode');
  await captureScreen('scanner-permission');
  await pressControls(page, 'Continue');
  await captureScreen('scanner');
  await pressControls(page, 'Flashlight', 'Type the barcode');
  await typeText(page, 'Barcode', '49012');
  await pressControls(page, 'Find product');
  await captureScreen('scanner-typing-error');
  await typeText(page, 'Barcode', '4901234567894');
  await pressControls(page, 'Find product');
  await captureScreen('scanner-lookup');
  await getControl(page, 'Save food').waitFor();
  await captureScreen('scanner-not-found');
});

test('scanner without the permission', async ({ page, captureScreen }) => {
  await openApp(page, { camera: 'denied' });
  await pressControls(page, 'Scan a barcode');
  await captureScreen('scanner-denied');
});

test('scanner whose camera does not start', async ({ page, captureScreen }) => {
  await openApp(page, { camera: 'failing' });
  await pressControls(page, 'Scan a barcode');
  await captureScreen('scanner-camera-failed');
});

test('community without a cat', async ({ page, captureScreen }) => {
  await openApp(page);
  await pressControls(page, 'Community');
  await captureScreen('community-no-cat');
});

test('community and sharing', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample' });
  await pressControls(page, 'Community');
  await captureScreen('community');
  await pressControls(page, /^Sharing is off/);
  await scrollToSharingSwitch(page);
  await captureScreen('sharing-off');
  await pressControls(page, 'Share my foods');
  await scrollToSharingSwitch(page);
  await captureScreen('sharing-on');
  await pressControls(page, 'Back');
  await captureScreen('community-sharing-on');

  await openApp(page, { date: '2027-01-24', network: 'offline' });
  await pressControls(page, 'Settings', 'Share my foods');
  await scrollToSharingSwitch(page);
  await captureScreen('sharing-pending-delete');
  await pressControls(page, 'Back', 'Community');
  await captureScreen('community-cached');
});

test('community without a connection', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample', network: 'stalled' });
  await pressControls(page, 'Community');
  await captureScreen('community-loading');
  await getControl(page, 'Try again').waitFor();
  await captureScreen('community-unreachable');
});

test('community without foods', async ({ page, captureScreen }) => {
  await openApp(page, { seed: 'sample', network: 'empty' });
  await pressControls(page, 'Community');
  await captureScreen('community-empty');
});

test('community with long and unknown names', async ({ page, baseURL, captureScreen }) => {
  const longName = 'Indoor Chicken & Rice for Sterilized Adult Cats with a Sensitive Digestion, 400 g';
  const foods = Array.from({ length: 50 }, (_, index) => {
    const barcode = String(2000000001000 + index);
    return { barcode, name: index % 2 ? barcode : longName, imageUrl: null, users: 12_850 - index, avgDays: 365.4 };
  });
  await page.route('**/v1/community/top', (route) => route.fulfill({ json: foods }));
  await openApp(page, { seed: 'sample', api: baseURL });
  await pressControls(page, 'Community');
  await page.getByText(/^Last updated/).waitFor();
  await page.getByText('Barcode 2000000001049').scrollIntoViewIfNeeded();
  await captureScreen('community-long-names');
});
