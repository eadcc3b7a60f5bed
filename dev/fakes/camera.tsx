import type { Camera, CameraPermission, CameraPreviewProps } from '@mewtrition/client/src/services/camera';
import { foodTileColors, illustrationColors, themes } from '@mewtrition/client/src/theme/colors';
import { radii, spacing, typography } from '@mewtrition/client/src/theme/tokens';
import { createRef, useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { LaunchOptions } from '../launchOptions';

const SAMPLE_BARCODE = '4901234567894';

/** The widths of the drawn bars and of the gaps between them, alternating. They encode nothing. */
const STRIPE_WIDTHS = [...'11131121123222121221141231111111123111141312121331121132111'].map(Number);

const scanHandlerRef = createRef<CameraPreviewProps['onScan']>();

/** Reports `barcode` from the fake camera, as if it had come into view. */
export function simulateScan(barcode: string): void {
  if (!scanHandlerRef.current) throw new Error(`Cannot scan barcode=${barcode}: no camera preview is mounted`);
  scanHandlerRef.current(barcode);
}

/** Draws a package. Pressing its label scans a sample product. */
function FakePreview({ isTorchOn, onScan }: CameraPreviewProps): ReactNode {
  useImperativeHandle(scanHandlerRef, () => onScan);
  return (
    <>
      <View style={[styles.layer, isTorchOn ? styles.litScene : styles.scene]}>
        <View style={styles.package} />
      </View>
      <View style={[styles.layer, styles.labelLayer]}>
        <Pressable role="button" aria-label="Tap to scan" onPress={() => onScan(SAMPLE_BARCODE)} style={styles.label}>
          <View style={styles.stripes}>
            {STRIPE_WIDTHS.map((width, index) => (
              <View key={index} style={[{ flex: width }, index % 2 === 0 && styles.bar]} />
            ))}
          </View>
          <Text style={styles.caption}>Tap to scan</Text>
        </Pressable>
      </View>
    </>
  );
}

function FailingPreview({ onMountError }: CameraPreviewProps): ReactNode {
  useEffect(() => onMountError(), [onMountError]);
  return null;
}

/** Requesting the permission and opening system settings both grant it. */
export function createFakeCamera(mode: LaunchOptions['camera'] = 'granted'): Camera {
  let systemStatus = mode === 'failing' ? 'granted' : mode;

  function useFakePermission(): CameraPermission {
    const [status, setStatus] = useState(systemStatus);
    function grantPermission(): void {
      systemStatus = 'granted';
      setStatus(systemStatus);
    }
    return {
      status,
      canAskAgain: status !== 'denied',
      requestPermission: grantPermission,
      openSettings: grantPermission,
    };
  }

  return { usePermission: useFakePermission, Preview: mode === 'failing' ? FailingPreview : FakePreview };
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scene: { backgroundColor: colors.textSecondary },
  litScene: { backgroundColor: foodTileColors.dry.background },
  package: { width: 290, height: '56%', borderRadius: radii.sheet, backgroundColor: illustrationColors.kibble },
  // Above the scanner's frame, so that the label receives presses.
  labelLayer: { zIndex: 1, pointerEvents: 'box-none' },
  label: { gap: spacing.xs, padding: spacing.md, borderRadius: spacing.sm, backgroundColor: colors.surface },
  stripes: { flexDirection: 'row', width: 166, height: 60 },
  bar: { backgroundColor: colors.text },
  caption: { ...typography.captionStrong, color: colors.text, textAlign: 'center' },
});
