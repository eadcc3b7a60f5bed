import { advanceTime, changeAppState, pressControl, renderApp, resumeApp } from '@mewtrition/test/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { deviceCamera } from './camera';

// The responses of expo-modules-core's permission services.
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const DENIED_ONCE_ON_ANDROID = { status: 'denied', granted: false, canAskAgain: true };

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: require('expo').createPermissionHook({
      getMethod: () => mockGetPermission(),
      requestMethod: () => mockRequestPermission(),
    }),
  };
});

async function openScanner(permission = GRANTED) {
  mockGetPermission.mockResolvedValue(permission);
  await renderApp({ services: { camera: deviceCamera } });
  await pressControl('Scan a barcode');
}

async function emitCameraEvent(eventName, event) {
  fireEvent(screen.getByTestId('camera'), eventName, event);
  await advanceTime();
}

describe('permission', () => {
  test('the system prompt waits until the owner has read the reason', async () => {
    await openScanner(UNDETERMINED);

    expect(screen.getByText('Scan with your camera')).toBeOnTheScreen();
    expect(mockRequestPermission).not.toHaveBeenCalled();
  });

  test('granting it starts the camera', async () => {
    await openScanner(UNDETERMINED);
    mockRequestPermission.mockResolvedValue(GRANTED);

    await pressControl('Continue');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('denying it shows the explanation', async () => {
    await openScanner(UNDETERMINED);
    mockRequestPermission.mockResolvedValue(DENIED);

    await pressControl('Continue');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ask again')).toBeNull();
  });

  test('it can be requested again while the system allows that', async () => {
    await openScanner(DENIED_ONCE_ON_ANDROID);
    mockRequestPermission.mockResolvedValue(GRANTED);

    await pressControl('Ask again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('the denied state links to system settings', async () => {
    await openScanner(DENIED);

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('it is checked again on return from system settings', async () => {
    await openScanner(DENIED);
    mockGetPermission.mockResolvedValue(GRANTED);

    await resumeApp();

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

test('the camera reads EAN-13, EAN-8, UPC-A and UPC-E', async () => {
  await openScanner();

  expect(screen.getByTestId('camera')).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'],
  });
});

test.each([
  ['UPC-A on iOS', 'ean13', '050000429745', '0050000429745'],
  ['UPC-A on Android', 'upc_a', '050000429745', '0050000429745'],
  ['UPC-E', 'upc_e', '04252614', '0042100005264'],
  ['EAN-8', 'ean8', '04252614', '04252614'],
])('%s: a read of type %s with data %s gives barcode %s', async (_description, type, data, expectedBarcode) => {
  await openScanner();

  await emitCameraEvent('barcodeScanned', { type, data });

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(expectedBarcode);
});

test('a read that is not a product barcode is ignored', async () => {
  await openScanner();

  await emitCameraEvent('barcodeScanned', { type: 'ean13', data: '123' });

  expect(screen.getByText('Hold the barcode inside the frame')).toBeOnTheScreen();
});

test('the flashlight button turns the torch on', async () => {
  await openScanner();

  await pressControl('Flashlight');

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('the camera runs only in the foreground', async () => {
  await openScanner();

  await changeAppState('background');
  expect(screen.queryByTestId('camera')).toBeNull();

  await changeAppState('active');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('the camera stops when Food Editor opens', async () => {
  await openScanner();

  await emitCameraEvent('barcodeScanned', { type: 'ean13', data: '4901234567894' });

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a camera that failed to start can be started again', async () => {
  await openScanner();

  await emitCameraEvent('mountError', { message: 'Camera session was reset' });
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

  await pressControl('Try again');
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});
