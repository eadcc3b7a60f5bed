import { useState } from 'react';

import { areEntriesEqual } from '../../domain/dayRecord';
import { getFood } from '../../domain/foods';
import { createPlanEntries, hasSameFoodAndTag } from '../../domain/plan';
import type { MealEntry, Portion } from '../../domain/schemas';
import { useAppSelector } from '../../store/hooks';
import { selectFoods, selectPlanEntries } from '../../store/selectors';

export interface OpenedItem {
  portion: Portion;
  /** The item was opened because the owner tried to add its food and tag a second time. */
  isDuplicate: boolean;
}

interface PlanDraft {
  entries: MealEntry[];
  hasChanges: boolean;
  setPortions: (portions: Portion[]) => void;
  openedItem: OpenedItem | null;
  setOpenedItem: (item: OpenedItem | null) => void;
}

/** The unsaved plan. Food Picker returns each new portion as the route parameter `addedPortion`. */
export function usePlanDraft(catId: string, addedPortion: Portion | undefined): PlanDraft {
  const foods = useAppSelector(selectFoods);
  const savedEntries = useAppSelector((state) => selectPlanEntries(state, catId));
  const [portions, setPortions] = useState<Portion[]>(savedEntries);
  const [openedItem, setOpenedItem] = useState<OpenedItem | null>(null);
  const [handledPortion, setHandledPortion] = useState<Portion>();

  if (addedPortion && addedPortion !== handledPortion) {
    setHandledPortion(addedPortion);
    const existingPortion = portions.find((portion) => hasSameFoodAndTag(portion, addedPortion));
    if (existingPortion) setOpenedItem({ portion: existingPortion, isDuplicate: true });
    else setPortions([...portions, addedPortion]);
  }

  // A food that only this unsaved plan uses can be deleted from Food Picker.
  const availablePortions = portions.filter((portion) => !getFood(foods, portion.foodId).archived);
  const entries = createPlanEntries(availablePortions, foods);
  return { entries, hasChanges: !areEntriesEqual(entries, savedEntries), setPortions, openedItem, setOpenedItem };
}
