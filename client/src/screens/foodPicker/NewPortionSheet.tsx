import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AmountSheet } from '../../components/amount/AmountSheet';
import { TagField } from '../../components/amount/TagField';
import type { Food } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { FoodDestination, StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCat, selectToday } from '../../store/selectors';
import { entryAdded } from '../../store/slices/days';

interface NewPortionSheetProps {
  food: Food;
  destination: Exclude<FoodDestination, { kind: 'library' }>;
}

/** Asks for the grams and the meal of the selected food, then adds it to `destination` and leaves Food Picker. */
export function NewPortionSheet({ food, destination }: NewPortionSheetProps): ReactNode {
  const { t, formatDate, formatFoodEnergy } = useLocalizer();
  const navigation = useNavigation<StackScreenProps<'FoodPicker'>['navigation']>();
  const dispatch = useAppDispatch();
  const cat = useAppSelector((state) => selectCat(state, destination.catId));
  const today = useAppSelector(selectToday);
  const [tagId, setTagId] = useState<string | null>(null);

  function getSaveLabel(): string {
    if (destination.kind === 'plan') return t('foodPicker.addToPlan');
    if (destination.date === today) return t('foodPicker.addToToday');
    return t('foodPicker.addToDate', { date: formatDate(destination.date, 'monthDay') });
  }

  function addPortion(grams: number): void {
    const portion = { foodId: food.id, tagId, grams };
    if (destination.kind === 'plan') {
      navigation.popTo('PlanEditor', { catId: destination.catId, addedPortion: portion });
    } else if (cat) {
      dispatch(entryAdded({ cat, date: destination.date, portion, kcalPer100g: food.kcalPer100g }));
      navigation.goBack();
    }
  }

  return (
    <AmountSheet
      food={food}
      kcalPer100g={food.kcalPer100g}
      subtitle={formatFoodEnergy(food)}
      initialGrams={null}
      saveLabel={getSaveLabel()}
      onSave={addPortion}
      onClose={() => navigation.setParams({ selectedFoodId: undefined })}
    >
      <TagField tagId={tagId} onChange={setTagId} />
    </AmountSheet>
  );
}
