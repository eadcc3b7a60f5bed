import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { MealCardTexts } from '../../components/day/MealCard';
import { MealGroups } from '../../components/day/MealGroups';
import { joinDetails } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { listPackShortcuts } from '../../domain/amounts';
import { sumKcal } from '../../domain/calories';
import type { Food, MealEntry } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectCat } from '../../store/selectors';
import { EmptyPlan } from './EmptyPlan';
import { PlanItemSheet } from './PlanItemSheet';
import { PlanTotal } from './PlanTotal';
import { SavePlanButton } from './SavePlanButton';
import { usePlanDraft } from './usePlanDraft';

export function PlanEditorScreen({ navigation, route }: StackScreenProps<'PlanEditor'>): ReactNode {
  const { catId, addedPortion } = route.params;
  const { t, formatGrams, formatKcal } = useLocalizer();
  const cat = useAppSelector((state) => selectCat(state, catId));
  const { entries, hasChanges, setPortions, openedItem, setOpenedItem } = usePlanDraft(catId, addedPortion);
  if (!cat) return null;

  function getCardTexts(entry: MealEntry, food: Food): MealCardTexts {
    const packShortcut = listPackShortcuts(food).find(({ grams }) => grams === entry.grams);
    return {
      subtitle: joinDetails(formatKcal(sumKcal([entry])), packShortcut && t(`amount.${packShortcut.name}`)),
      value: formatGrams(entry.grams),
    };
  }

  return (
    <Screen
      header={<ScreenHeader title={t('plan.title', { name: cat.name })} subtitle={t('plan.subtitle')} />}
      footer={<SavePlanButton cat={cat} portions={entries} hasChanges={hasChanges} />}
    >
      <PlanTotal entries={entries} targetKcal={cat.targetKcal} />
      {entries.length === 0 && <EmptyPlan cat={cat} onCopy={setPortions} />}
      <MealGroups
        entries={entries}
        getCardTexts={getCardTexts}
        onPressEntry={(portion) => setOpenedItem({ portion, isDuplicate: false })}
      />
      <Button
        label={t('plan.addFood')}
        icon="add"
        variant="tonal"
        onPress={() => navigation.navigate('FoodPicker', { destination: { kind: 'plan', catId } })}
      />
      {openedItem && (
        <PlanItemSheet
          key={`${openedItem.portion.foodId}:${openedItem.portion.tagId}`}
          {...openedItem}
          portions={entries}
          onChange={setPortions}
          onClose={() => setOpenedItem(null)}
        />
      )}
    </Screen>
  );
}
