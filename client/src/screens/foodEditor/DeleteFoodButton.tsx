import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Food } from '../../domain/schemas';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAllPlanItems, selectCats } from '../../store/selectors';
import { deleteFood } from '../../store/thunks/foods';

export function DeleteFoodButton({ food, onDeleted }: { food: Food; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const confirmAction = useConfirmation();
  const dispatch = useAppDispatch();
  const planItems = useAppSelector(selectAllPlanItems);
  const catsWithFood = useAppSelector(selectCats).filter((cat) =>
    planItems.some((item) => item.catId === cat.id && item.foodId === food.id),
  );

  function explainRefusal(): void {
    void dialogs.showDialog({
      title: t('foodEditor.deleteBlockedTitle'),
      message: t('foodEditor.deleteBlockedMessage', { names: catsWithFood.map((cat) => cat.name).join(', ') }),
      cancelLabel: t('common.ok'),
      options: [],
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('foodEditor.deleteTitle', { name: food.name }),
      message: t('foodEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    onDeleted();
    dispatch(deleteFood(food));
  }

  return (
    <Button
      label={t('foodEditor.delete')}
      icon="trash-outline"
      variant="destructive"
      onPress={catsWithFood.length > 0 ? explainRefusal : confirmDeletion}
    />
  );
}
