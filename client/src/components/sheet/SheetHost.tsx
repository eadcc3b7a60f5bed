import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

export function useSheetRegistration(): void {
  const setSheetCount = use(SheetCountContext);
  if (!setSheetCount) throw new Error('Sheet requires a SheetHost ancestor');
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
