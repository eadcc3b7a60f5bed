import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumKcal } from '../../domain/calories';
import { getFood } from '../../domain/foods';
import { groupEntriesByTag } from '../../domain/mealGroups';
import type { Food, MealEntry } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectFoods, selectTags } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { HeadingRow } from '../HeadingRow';
import { MealCard, type MealCardTexts } from './MealCard';

interface MealGroupsProps {
  entries: MealEntry[];
  getCardTexts: (entry: MealEntry, food: Food) => MealCardTexts;
  /** Omitted for a read-only list. */
  onPressEntry?: (entry: MealEntry) => void;
}

/** Food cards under a heading for each meal tag. */
export function MealGroups({ entries, getCardTexts, onPressEntry }: MealGroupsProps): ReactNode {
  const { formatKcal, formatTag } = useLocalizer();
  const foods = useAppSelector(selectFoods);
  const tags = useAppSelector(selectTags);

  function renderCard(entry: MealEntry): ReactNode {
    const food = getFood(foods, entry.foodId);
    const onPress = onPressEntry && ((): void => onPressEntry(entry));
    return <MealCard key={entry.id} food={food} {...getCardTexts(entry, food)} onPress={onPress} />;
  }

  return groupEntriesByTag(entries, tags).map((group) => (
    <View key={group.tag?.id ?? 'untagged'} style={styles.group}>
      <View style={styles.heading}>
        <HeadingRow title={formatTag(group.tag)} variant="label">
          <AppText color="textSecondary">{formatKcal(sumKcal(group.entries))}</AppText>
        </HeadingRow>
      </View>
      {group.entries.map(renderCard)}
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});
