import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Input } from '../../components/form/Input';
import { IconButton } from '../../components/IconButton';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCategories } from '../../store/selectors';
import { spacing } from '../../theme/tokens';

interface FoodFilter {
  query: string;
  categoryId: string | null;
}

export const NO_FILTER: FoodFilter = { query: '', categoryId: null };

export function FoodFilters({
  filter,
  onChange,
}: {
  filter: FoodFilter;
  onChange: (filter: FoodFilter) => void;
}): ReactNode {
  const { t, formatLabel } = useLocalizer();
  const categories = useAppSelector(selectCategories);
  const options = [
    { categoryId: null, label: t('foodPicker.allCategories') },
    ...categories.map((category) => ({ categoryId: category.id, label: formatLabel(category) })),
  ];

  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textSecondary"
      label={t('foodPicker.clearSearch')}
      onPress={() => onChange({ ...filter, query: '' })}
    />
  );

  return (
    <View>
      <Input
        label={t('foodPicker.search')}
        placeholder={t('foodPicker.search')}
        icon="search-outline"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={filter.query !== '' && clearButton}
        frameStyle={styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {options.map(({ categoryId, label }) => (
          <Chip
            key={categoryId ?? 'all'}
            label={label}
            isSelected={categoryId === filter.categoryId}
            onPress={() => onChange({ ...filter, categoryId })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { minHeight: 48, marginHorizontal: spacing.gutter, marginTop: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
