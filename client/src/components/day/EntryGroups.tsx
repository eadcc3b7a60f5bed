import type { ReactNode } from 'react';

import { sumKcal } from '../../domain/calories';
import type { MealEntry } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { joinDetails } from '../RowText';
import type { MealCardTexts } from './MealCard';
import { MealGroups } from './MealGroups';

interface EntryGroupsProps {
  entries: MealEntry[];
  onPressEntry?: (entry: MealEntry) => void;
}

/** A day's cards: grams under the name, with the planned grams when they differ, and kcal at the end. */
export function EntryGroups({ entries, onPressEntry }: EntryGroupsProps): ReactNode {
  const { t, formatGrams, formatKcal } = useLocalizer();

  function getCardTexts(entry: MealEntry): MealCardTexts {
    const differsFromPlan = entry.fromPlan && entry.grams !== entry.originalGrams;
    return {
      subtitle: joinDetails(
        formatGrams(entry.grams),
        differsFromPlan && t('meals.planned', { grams: formatGrams(entry.originalGrams) }),
      ),
      value: formatKcal(sumKcal([entry])),
    };
  }

  return <MealGroups entries={entries} getCardTexts={getCardTexts} onPressEntry={onPressEntry} />;
}
