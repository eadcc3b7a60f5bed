import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findFoodByBarcode } from '../../domain/foods';
import type { CorrectionExtent } from '../../domain/propagation';
import type { Food } from '../../domain/schemas';
import { useDistantRecordsPrompt } from '../../hooks/useDistantRecordsPrompt';
import { useImageStorage } from '../../hooks/useImageStorage';
import type { FoodDestination, StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCats, selectFoods, selectSelectedCat, selectToday } from '../../store/selectors';
import { addFood, updateFood, type FoodDetails } from '../../store/thunks/foods';
import type { FoodFormOutput } from './foodForm';

interface FoodSaveOptions {
  food: Food | undefined;
  isFromLookup: boolean;
  destination: FoodDestination | undefined;
  correctionExtent: CorrectionExtent;
  exitEditor: (navigate?: () => void) => void;
}

/** Returns the handler for a valid form: it asks what is needed, stores the food and leaves the editor. */
export function useFoodSave(options: FoodSaveOptions): (output: FoodFormOutput) => Promise<void> {
  const { food, isFromLookup, correctionExtent, exitEditor } = options;
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation<StackScreenProps<'FoodEditor'>['navigation']>();
  const dispatch = useAppDispatch();
  const foods = useAppSelector(selectFoods);
  const cats = useAppSelector(selectCats);
  const selectedCat = useAppSelector(selectSelectedCat);
  const today = useAppSelector(selectToday);
  const storeImage = useImageStorage();
  const promptForDistantRecords = useDistantRecordsPrompt();

  async function offerToOpen(otherFood: Food): Promise<void> {
    const isAccepted = await dialogs.showDialog({
      title: t('foodEditor.barcodeTakenTitle'),
      message: t('foodEditor.barcodeTaken', { name: otherFood.name }),
      cancelLabel: t('prompts.keepEditing'),
      options: [{ label: t('foodEditor.openOtherFood'), value: true }],
    });
    const params = { destination: options.destination, foodId: otherFood.id };
    if (isAccepted) exitEditor(() => navigation.replace('FoodEditor', params));
  }

  async function promptForDestination(foodName: string): Promise<FoodDestination | null> {
    if (!selectedCat) return null;
    return dialogs.showDialog<FoodDestination>({
      title: t('foodEditor.saved'),
      message: t('foodEditor.offerMessage', { food: foodName, cat: selectedCat.name }),
      cancelLabel: t('foodEditor.notNow'),
      options: [
        { label: t('foodPicker.addToToday'), value: { kind: 'day', catId: selectedCat.id, date: today } },
        { label: t('foodPicker.addToPlan'), value: { kind: 'plan', catId: selectedCat.id } },
      ],
    });
  }

  function storeFood(details: FoodDetails, includesDistantRecords: boolean): string {
    if (!food) return dispatch(addFood(details));
    dispatch(updateFood(food, details, { extent: correctionExtent, includesDistantRecords }));
    return food.id;
  }

  return async ({ image, ...fields }) => {
    const barcodeOwner = fields.barcode === null ? undefined : findFoodByBarcode(foods, fields.barcode);
    if (barcodeOwner && barcodeOwner.id !== food?.id) return offerToOpen(barcodeOwner);

    const isKcalChanged = food !== undefined && fields.kcalPer100g !== food.kcalPer100g;
    const includesDistantRecords = await promptForDistantRecords(isKcalChanged ? cats.map((cat) => cat.id) : []);
    if (includesDistantRecords === null) return;

    const storedImage = await storeImage(image);
    // The owner can discard the form while its image downloads.
    if (!storedImage || !navigation.isFocused()) return;

    const imageRemoteUrl = image.fileName === null ? image.remoteUrl : (food?.imageRemoteUrl ?? null);
    const source = food?.source ?? (isFromLookup ? 'barcode' : 'manual');
    const details = { ...fields, imageUri: storedImage.fileName, imageRemoteUrl, source };
    const selectedFoodId = storeFood(details, includesDistantRecords);

    const destination = options.destination ?? (await promptForDestination(fields.name));
    if (!destination || destination.kind === 'library') exitEditor();
    else exitEditor(() => navigation.popTo('FoodPicker', { destination, selectedFoodId }));
  };
}
