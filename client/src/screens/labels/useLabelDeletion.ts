import { getFood } from '../../domain/foods';
import { GRAMS_RANGE } from '../../domain/limits';
import { findOversizedMerge } from '../../domain/plan';
import type { Label, PlanItem } from '../../domain/schemas';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { categoryDeleted, tagDeleted } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAllPlanItems, selectCats, selectFoods } from '../../store/selectors';
import type { LabelKind } from './labelKinds';

/** Returns a function that deletes a label after confirmation, or explains why a tag cannot be deleted. */
export function useLabelDeletion(kind: LabelKind, onDeleted: () => void): (label: Label) => Promise<void> {
  const { t, formatGrams, formatLabel } = useLocalizer();
  const { dialogs } = useServices();
  const confirmAction = useConfirmation();
  const dispatch = useAppDispatch();
  const cats = useAppSelector(selectCats);
  const foods = useAppSelector(selectFoods);
  const planItems = useAppSelector(selectAllPlanItems);

  async function explainRefusal(oversizedItem: PlanItem): Promise<void> {
    const message = t('labels.mergeBlockedMessage', {
      food: getFood(foods, oversizedItem.foodId).name,
      cat: cats.find((cat) => cat.id === oversizedItem.catId)?.name ?? '',
      grams: formatGrams(oversizedItem.grams),
      max: formatGrams(GRAMS_RANGE.max),
    });
    await dialogs.showDialog({
      title: t('labels.mergeBlockedTitle'),
      message,
      cancelLabel: t('common.ok'),
      options: [],
    });
  }

  return async (label) => {
    const oversizedItem = kind === 'tags' ? findOversizedMerge(planItems, label.id) : undefined;
    if (oversizedItem) return explainRefusal(oversizedItem);

    const isConfirmed = await confirmAction({
      title: t('labels.deleteTitle', { name: formatLabel(label) }),
      message: t(`labels.${kind}.deleteMessage`),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    dispatch(kind === 'tags' ? tagDeleted({ tagId: label.id }) : categoryDeleted({ categoryId: label.id }));
    onDeleted();
  };
}
