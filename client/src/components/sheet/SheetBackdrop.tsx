import { BottomSheetBackdrop, useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode, RefObject } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  /** Null during the exit animation, when the sheet's owner has already unmounted it. */
  requestCloseRef: RefObject<(() => void) | null>;
}

export function SheetBackdrop({ requestCloseRef, ...backdropProps }: SheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();

  function dismissKeyboardOrSheet(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (requestCloseRef.current) requestCloseRef.current();
    else close();
  }

  // The library's own accessibility labels are in English only; the close button serves screen readers instead.
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable accessible={false} onPress={dismissKeyboardOrSheet} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}
