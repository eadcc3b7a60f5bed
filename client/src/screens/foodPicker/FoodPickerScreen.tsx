import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getFood } from '../../domain/foods';
import type { Food } from '../../domain/schemas';
import { listSearchableFoods, searchFoods } from '../../domain/search';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectFoods } from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import { FoodFilters, NO_FILTER } from './FoodFilters';
import { FoodRow } from './FoodRow';
import { NewPortionSheet } from './NewPortionSheet';

export function FoodPickerScreen({ navigation, route }: StackScreenProps<'FoodPicker'>): ReactNode {
  const { destination, selectedFoodId } = route.params;
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const foods = useAppSelector(selectFoods);
  const [filter, setFilter] = useState(NO_FILTER);
  const searchableFoods = useMemo(() => listSearchableFoods(foods), [foods]);
  const hasFoods = searchableFoods.length > 0;
  const isLibrary = destination.kind === 'library';

  function editFood(food: Food): void {
    navigation.navigate('FoodEditor', { destination: { kind: 'library' }, foodId: food.id });
  }

  function selectFood(food: Food): void {
    navigation.setParams({ selectedFoodId: food.id });
  }

  const emptyState = hasFoods ? (
    <EmptyState
      icon="search-outline"
      title={t('foodPicker.noMatchTitle')}
      message={t('foodPicker.noMatchMessage')}
      action={{ label: t('foodPicker.showAll'), variant: 'tonal', onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <EmptyState icon="fish-outline" title={t('foodPicker.emptyTitle')} message={t('foodPicker.emptyMessage')} />
  );

  const footer = (
    <View style={[styles.footer, !isStacked && styles.row]}>
      <Button
        label={t('foodPicker.scan')}
        icon="barcode-outline"
        onPress={() => navigation.navigate('Scanner', { destination })}
        style={styles.footerButton}
      />
      <Button
        label={t('foodPicker.addManually')}
        variant="tonal"
        onPress={() => navigation.navigate('FoodEditor', { destination })}
        style={styles.footerButton}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t(isLibrary ? 'foodPicker.libraryTitle' : 'foodPicker.chooseTitle')} />}
      footer={footer}
      isScrollable={!hasFoods}
    >
      {hasFoods && <FoodFilters filter={filter} onChange={setFilter} />}
      {hasFoods ? (
        <FlashList
          data={searchFoods(searchableFoods, filter.query, filter.categoryId)}
          keyExtractor={(food) => food.id}
          renderItem={({ item }) => (
            <FoodRow
              food={item}
              onPress={isLibrary ? editFood : selectFood}
              onEdit={isLibrary ? undefined : editFood}
            />
          )}
          ListEmptyComponent={emptyState}
          // Otherwise a wider filter would keep the rows in view and hide new matches above them.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      ) : (
        emptyState
      )}
      {selectedFoodId !== undefined && !isLibrary && (
        <NewPortionSheet key={selectedFoodId} food={getFood(foods, selectedFoodId)} destination={destination} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  footerButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
