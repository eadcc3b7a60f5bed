import { parseScannedBarcode } from '@mewtrition/contract';
import { CameraView, useCameraPermissions, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppStateChange } from '../hooks/useAppStateChange';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export interface CameraPermission {
  status: 'granted' | 'undetermined' | 'denied';
  /** iOS prompts only once. Android prompts again after one denial, and after a one-time grant expires. */
  canAskAgain: boolean;
  requestPermission: () => void;
  openSettings: () => void;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Receives a normalized barcode, repeatedly while it is in view. */
  onScan: (barcode: string) => void;
  onMountError: () => void;
}

export interface Camera {
  /** Null until the system has reported the permission. */
  usePermission: () => CameraPermission | null;
  /** Fills its parent. The camera runs while this is mounted and the app is in the foreground. */
  Preview: ComponentType<CameraPreviewProps>;
}

function useDevicePermission(): CameraPermission | null {
  const [response, requestPermission, refreshPermission] = useCameraPermissions();

  // The owner may have changed the permission in system settings.
  useAppStateChange((isActive) => {
    if (isActive) void refreshPermission();
  });

  if (!response) return null;
  return {
    status: response.status,
    canAskAgain: response.canAskAgain,
    requestPermission: () => void requestPermission(),
    openSettings: () => void openSettings(),
  };
}

function DevicePreview({ isTorchOn, onScan, onMountError }: CameraPreviewProps): ReactNode {
  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);

  function reportBarcode({ type, data }: BarcodeScanningResult): void {
    const barcode = parseScannedBarcode(type, data);
    if (barcode !== null) onScan(barcode);
  }

  // Unmounting stops the camera on both platforms; the `active` prop works only on iOS.
  if (!isAppActive) return null;
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={reportBarcode}
      onMountError={onMountError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = { usePermission: useDevicePermission, Preview: DevicePreview };
