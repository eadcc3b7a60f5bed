import { useState, type ReactNode } from 'react';

import { AmountSheet } from '../../components/amount/AmountSheet';
import { TagField } from '../../components/amount/TagField';
import { getFood } from '../../domain/foods';
import { hasSameFoodAndTag } from '../../domain/plan';
import type { Portion } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';
import type { OpenedItem } from './usePlanDraft';

interface PlanItemSheetProps extends OpenedItem {
  portions: Portion[];
  onChange: (portions: Portion[]) => void;
  onClose: () => void;
}

export function PlanItemSheet({ portion, isDuplicate, portions, onChange, onClose }: PlanItemSheetProps): ReactNode {
  const { t, formatFoodEnergy } = useLocalizer();
  const food = getFood(useAppSelector(selectFoods), portion.foodId);
  const [tagId, setTagId] = useState(portion.tagId);
  const otherPortions = portions.filter((other) => !hasSameFoodAndTag(other, portion));
  const isTagTaken = otherPortions.some((other) => hasSameFoodAndTag(other, { ...portion, tagId }));

  function updatePortion(grams: number): void {
    onChange(portions.map((other) => (hasSameFoodAndTag(other, portion) ? { ...other, tagId, grams } : other)));
  }

  return (
    <AmountSheet
      food={food}
      kcalPer100g={food.kcalPer100g}
      subtitle={isDuplicate ? t('plan.duplicate') : formatFoodEnergy(food)}
      initialGrams={portion.grams}
      hasOtherChanges={tagId !== portion.tagId}
      saveLabel={t('common.done')}
      blockingError={isTagTaken ? t('plan.duplicate') : undefined}
      onSave={updatePortion}
      removal={{ label: t('plan.remove'), onRemove: () => onChange(otherPortions) }}
      onClose={onClose}
    >
      <TagField tagId={tagId} onChange={setTagId} />
    </AmountSheet>
  );
}
