import type { ReactNode } from 'react';

import { getServedGrams } from '../../domain/amounts';
import { sumKcal } from '../../domain/calories';
import { setEntryGrams } from '../../domain/dayRecord';
import { getFood } from '../../domain/foods';
import type { MealEntry } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDayRecord, selectFoods, selectTags, selectToday } from '../../store/selectors';
import { entryGramsSaved, entryRemovalUndone, entryRemoved, type CatDay } from '../../store/slices/days';
import { AmountSheet } from '../amount/AmountSheet';
import { joinDetails } from '../RowText';
import { showToast } from '../toast';

export interface OpenedEntry extends CatDay {
  entry: MealEntry;
}

/** The Amount sheet for one recorded meal entry. */
export function EntrySheet({ cat, date, entry, onClose }: OpenedEntry & { onClose: () => void }): ReactNode {
  const { t, formatDate, formatGrams, formatKcalOfTarget, formatTag } = useLocalizer();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const record = useAppSelector((state) => selectDayRecord(state, cat, date));
  const food = getFood(useAppSelector(selectFoods), entry.foodId);
  const tag = useAppSelector(selectTags).find(({ id }) => id === entry.tagId) ?? null;
  const entryKey = { cat, date, entryId: entry.id };

  function getCaption(grams: number): string {
    const total = formatKcalOfTarget(sumKcal(setEntryGrams(record, entry.id, grams).entries), record.targetKcal);
    return date === today
      ? t('amount.todayOnly', { total })
      : t('amount.dayOnly', { date: formatDate(date, 'monthDay'), total });
  }

  function removeEntry(): void {
    dispatch(entryRemoved(entryKey));
    showToast(t('meals.removed', { name: food.name }), {
      label: t('common.undo'),
      onPress: () => dispatch(entryRemovalUndone({ ...entryKey, previousRecord: record })),
    });
  }

  return (
    <AmountSheet
      food={food}
      kcalPer100g={entry.kcalPer100gSnapshot}
      subtitle={joinDetails(
        formatTag(tag),
        entry.fromPlan && t('meals.planned', { grams: formatGrams(entry.originalGrams) }),
      )}
      initialGrams={entry.grams}
      servedGrams={getServedGrams(entry)}
      getCaption={getCaption}
      saveLabel={t('common.save')}
      onSave={(grams) => dispatch(entryGramsSaved({ ...entryKey, grams }))}
      removal={{ label: t('amount.removeFromDay'), onRemove: removeEntry }}
      onClose={onClose}
    />
  );
}
