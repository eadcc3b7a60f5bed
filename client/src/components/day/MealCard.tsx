import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Food } from '../../domain/schemas';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card, TouchableCard } from '../Card';
import { FoodThumbnail } from '../FoodThumbnail';
import { Icon } from '../Icon';
import { joinLabels, RowText } from '../RowText';

export interface MealCardTexts {
  subtitle: string;
  value: string;
}

interface MealCardProps extends MealCardTexts {
  food: Food;
  onPress?: () => void;
}

export function MealCard({ food, subtitle, value, onPress }: MealCardProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const label = joinLabels(food.name, subtitle, value);
  const content = (
    <>
      <FoodThumbnail food={food} />
      <RowText title={food.name} subtitle={subtitle} maxTitleLines={3} />
      <View style={[styles.value, isStacked && styles.stackedValue]}>
        <AppText variant="rowValue" color="primary">
          {value}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
    </>
  );
  return onPress ? (
    <TouchableCard label={label} onPress={onPress} style={styles.card}>
      {content}
    </TouchableCard>
  ) : (
    <Card accessible aria-label={label} style={styles.card}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 14, paddingRight: spacing.md },
  value: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  stackedValue: { width: '100%' },
});
