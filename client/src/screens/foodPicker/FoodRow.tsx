import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { FoodThumbnail } from '../../components/FoodThumbnail';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { Food } from '../../domain/schemas';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';

interface FoodRowProps {
  food: Food;
  onPress: (food: Food) => void;
  onEdit?: (food: Food) => void;
}

export function FoodRow({ food, onPress, onEdit }: FoodRowProps): ReactNode {
  const { t, formatFoodEnergy } = useLocalizer();
  const editLabel = t('common.editNamed', { name: food.name });
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<FoodThumbnail food={food} />}
        title={food.name}
        subtitle={formatFoodEnergy(food)}
        onPress={() => onPress(food)}
        trailing={onEdit && <IconButton icon="create-outline" label={editLabel} onPress={() => onEdit(food)} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm, paddingVertical: 0, paddingRight: spacing.md } });
