import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';

import { findFoodByBarcode } from '../../domain/foods';
import type { FoodDestination, StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';

/** After a cancel the barcode is usually still in view, and would start the same lookup again at once. */
const RESCAN_DELAY_MS = 2000;

interface BarcodeLookup {
  /** The barcode whose request is in flight. */
  pendingBarcode: string | null;
  /** Replaces the scanner with Food Editor, for the owner's food or for the product that has `barcode`. */
  openBarcode: (barcode: string) => Promise<void>;
  /** Like `openBarcode`, but ignores the camera's repeated reads. */
  acceptScan: (barcode: string) => void;
  cancelLookup: () => void;
}

export function useBarcodeLookup(destination: FoodDestination | undefined): BarcodeLookup {
  const { productLookup, clock } = useServices();
  const navigation = useNavigation<StackScreenProps<'Scanner'>['navigation']>();
  const foods = useAppSelector(selectFoods);
  const [pendingBarcode, setPendingBarcode] = useState<string | null>(null);
  // Refs, because several reads can arrive before the next render.
  const nextScanTimeMs = useRef(0);
  const cancelCount = useRef(0);

  async function openBarcode(barcode: string): Promise<void> {
    nextScanTimeMs.current = Infinity;
    const food = findFoodByBarcode(foods, barcode);
    if (food) return navigation.replace('FoodEditor', { destination, foodId: food.id });

    const initialCancelCount = cancelCount.current;
    setPendingBarcode(barcode);
    const result = await productLookup.fetchProduct(barcode);
    if (cancelCount.current !== initialCancelCount || !navigation.isFocused()) return;
    const { name, imageUrl } = result.kind === 'success' ? result.value : { name: null, imageUrl: null };
    navigation.replace('FoodEditor', { destination, product: { barcode, name, imageUrl } });
  }

  function acceptScan(barcode: string): void {
    if (clock.getNow().getTime() < nextScanTimeMs.current) return;
    void notificationAsync(NotificationFeedbackType.Success);
    void openBarcode(barcode);
  }

  function cancelLookup(): void {
    cancelCount.current += 1;
    nextScanTimeMs.current = clock.getNow().getTime() + RESCAN_DELAY_MS;
    setPendingBarcode(null);
  }

  return { pendingBarcode, openBarcode, acceptScan, cancelLookup };
}
