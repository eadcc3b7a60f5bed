import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { BarcodeSheet } from './BarcodeSheet';
import { LookupProgress } from './LookupProgress';
import { NoCameraState } from './NoCameraState';
import { useBarcodeLookup } from './useBarcodeLookup';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation, route }: StackScreenProps<'Scanner'>): ReactNode {
  const { destination } = route.params;
  const { usePermission } = useServices().camera;
  const permission = usePermission();
  const { pendingBarcode, openBarcode, acceptScan, cancelLookup } = useBarcodeLookup(destination);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  if (!permission) return null;

  function acceptScanUnlessTyping(barcode: string): void {
    if (!isTyping) acceptScan(barcode);
  }

  function openTypedBarcode(barcode: string): void {
    setIsTyping(false);
    void openBarcode(barcode);
  }

  return (
    <>
      <View aria-hidden={pendingBarcode !== null} collapsable={false} style={styles.content}>
        {permission.status === 'granted' && !hasCameraFailed ? (
          <Viewfinder
            onScan={acceptScanUnlessTyping}
            onMountError={() => setHasCameraFailed(true)}
            onTypeBarcode={() => setIsTyping(true)}
          />
        ) : (
          <NoCameraState
            permission={permission}
            onRestartCamera={() => setHasCameraFailed(false)}
            onTypeBarcode={() => setIsTyping(true)}
            onAddManually={() => navigation.replace('FoodEditor', { destination })}
          />
        )}
      </View>
      {pendingBarcode !== null && <LookupProgress barcode={pendingBarcode} onCancel={cancelLookup} />}
      {isTyping && <BarcodeSheet onSubmit={openTypedBarcode} onClose={() => setIsTyping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
